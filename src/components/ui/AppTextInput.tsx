import { ReactNode, Ref } from 'react';
import { TextInput, TextInputProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { textStyles, TextVariant } from '../../theme/typography';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  variant?: TextVariant;
}

/** A frameless themed input. Autofill is off so that no other app receives what is typed. */
export function AppTextInput({
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  return (
    <TextInput
      autoComplete="off"
      importantForAutofill="no"
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textTertiary}
      cursorColor={colors.primary}
      textAlignVertical={inputProps.multiline ? 'top' : 'center'}
      {...inputProps}
      style={[textStyles[variant], { color: colors.textPrimary }, style]}
    />
  );
}
