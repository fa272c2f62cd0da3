import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { ComponentProps, ReactNode } from 'react';
import { useTheme } from '../../context/ThemeContext';
import { ColorName } from '../../theme/Theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A category color. It takes precedence over `color`. */
  tint?: string;
}

/** Decorative: the enclosing control carries the label. */
export function Icon({ name, size = 22, color = 'textSecondary', tint }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={tint ?? colors[color]} />;
}
