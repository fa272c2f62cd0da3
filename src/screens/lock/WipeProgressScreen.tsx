import { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Screen } from '../../components/ui/Screen';
import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/metrics';

const TITLE = 'Deleting all data';

export function WipeProgressScreen(): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(TITLE);
  return (
    <Screen>
      <View style={styles.content}>
        <ActivityIndicator aria-label={TITLE} size="large" color={colors.primary} />
        <AppText role="heading" variant="title" align="center">
          {TITLE}
        </AppText>
        <AppText color="textSecondary" align="center">
          If Daybinder closes first, it finishes the next time it opens.
        </AppText>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
});
