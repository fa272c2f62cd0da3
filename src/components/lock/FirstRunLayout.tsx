import { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme/metrics';
import { AppLogo } from '../ui/AppLogo';
import { AppText } from '../ui/AppText';
import { Banner } from '../ui/Banner';
import { Screen } from '../ui/Screen';

interface FirstRunLayoutProps {
  title: string;
  message: string;
  error?: string;
  /** The main button. It scrolls with the content, so that the text above it is seen first. */
  action: ReactNode;
  children: ReactNode;
}

export function FirstRunLayout({
  title,
  message,
  error,
  action,
  children,
}: FirstRunLayoutProps): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Screen>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <AppLogo />
        <View style={styles.titles}>
          <AppText role="heading" variant="display">
            {title}
          </AppText>
          <AppText color="textSecondary">{message}</AppText>
        </View>
        {children}
        <View style={styles.footer}>
          {error !== undefined && <Banner tone="danger" message={error} />}
          {action}
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.xl },
  titles: { gap: spacing.sm, marginTop: spacing.sm },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.md },
});
