import { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes } from '../../theme/metrics';
import { ColorName } from '../../theme/Theme';
import { Icon, IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  color?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
  /** When given, the button is announced as a checkbox. */
  isChecked?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textPrimary',
  iconSize = 24,
  isDisabled,
  isChecked,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
