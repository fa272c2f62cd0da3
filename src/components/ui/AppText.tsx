import { ReactNode } from 'react';
import { Text, TextProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { ColorName } from '../../theme/Theme';
import { textStyles, TextVariant } from '../../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[textStyles[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
