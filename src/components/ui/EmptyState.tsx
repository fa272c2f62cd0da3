import { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Illustration, IllustrationName } from './Illustration';

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills its parent. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Illustration name={illustration} />
      <AppText role="heading" variant="title" align="center" style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" align="center" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: spacing.xxxl,
  },
  text: { width: '100%', maxWidth: 320 },
  actions: { maxWidth: '100%', alignItems: 'center', gap: spacing.sm, marginTop: spacing.lg },
});
