import { ReactNode, useState } from 'react';
import { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { FormTextField } from '../forms/FormTextField';
import { IconButton } from '../ui/IconButton';
import { TextFieldProps } from '../ui/TextField';

interface SecretFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
}

/** A masked field whose text the user can reveal. The keyboard never corrects it. */
export function SecretField<Input extends FieldValues, Output>(
  props: SecretFieldProps<Input, Output>,
): ReactNode {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormTextField
      {...props}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          iconSize={22}
          color="textTertiary"
          label={isRevealed ? 'Hide text' : 'Show text'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
