import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useBottomInset } from '../../hooks/useBottomInset';
import { sizes, spacing } from '../../theme/metrics';

// Leaves room for a ScreenFooter and a field's error or suggestions below the caret.
const KEYBOARD_OFFSET = sizes.button + 2 * spacing.xxxl;

/** Scrolling content with the screen margin and a gap between its children. */
export function ScreenBody({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.scrollContent}
    >
      <View style={[styles.content, { paddingBottom }]}>{children}</View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
