import { ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppTextInput, AppTextInputProps } from './AppTextInput';
import { Field, FieldProps } from './Field';
import { InputFrame } from './InputFrame';

export interface TextFieldProps extends FieldProps, AppTextInputProps {
  /** An IconButton inside the frame. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <InputFrame isFocused={isFocused} hasError={error !== undefined}>
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multilineInput, style]}
        />
        {trailing}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1, minWidth: 0, paddingHorizontal: 14, paddingVertical: spacing.md },
  multilineInput: { minHeight: 96 },
});
