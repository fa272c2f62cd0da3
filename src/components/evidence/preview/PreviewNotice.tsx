import { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/metrics';
import { AppText } from '../../ui/AppText';
import { Icon, IconName } from '../../ui/Icon';

interface PreviewNoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Controls below the message. */
  children?: ReactNode;
}

/** Fills the preview area when there is no content to show. */
export function PreviewNotice({ icon, title, message, children }: PreviewNoticeProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Icon name={icon} size={44} color="primary" />
      <AppText variant="bodyStrong" align="center" numberOfLines={2} style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText variant="small" color="textSecondary" align="center" style={styles.text}>
          {message}
        </AppText>
      )}
      {children && <View style={styles.controls}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.lg,
  },
  text: { width: '100%', maxWidth: 320 },
  controls: { maxWidth: '100%', marginTop: spacing.sm },
});
