import { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { createThemedStyles } from '../../context/ThemeContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { spacing } from '../../theme/metrics';

/** Holds a screen's main button, above the home bar or the keyboard. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
