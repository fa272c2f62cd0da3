import { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon, IconName } from '../ui/Icon';
import { ScreenBody } from '../ui/ScreenBody';
import { ScreenFooter } from '../ui/ScreenFooter';
import { LegalReminderBanner } from './LegalReminderBanner';

interface RecorderNoticeProps {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons. */
  children: ReactNode;
}

/** Replaces the recorder's controls, below the legal reminder. */
export function RecorderNotice({ icon, title, message, children }: RecorderNoticeProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(`${title}. ${message}`);
  return (
    <>
      <ScreenBody>
        <LegalReminderBanner />
        <View style={styles.notice}>
          <View style={styles.iconCircle}>
            <Icon name={icon} size={40} color="primary" />
          </View>
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        </View>
      </ScreenBody>
      <ScreenFooter>{children}</ScreenFooter>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  iconCircle: {
    alignSelf: 'center',
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
}));
