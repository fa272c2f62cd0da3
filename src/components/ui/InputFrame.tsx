import { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, sizes } from '../../theme/metrics';

interface InputFrameProps {
  isFocused?: boolean;
  hasError?: boolean;
  children: ReactNode;
}

/** The bordered box around a text input or a picker. */
export function InputFrame({ isFocused, hasError, children }: InputFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isFocused && styles.focused, hasError && styles.invalid]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
