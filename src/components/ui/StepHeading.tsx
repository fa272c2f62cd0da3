import { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, IconName } from './Icon';
import { useIsShortScreen } from './useIsShortScreen';

const ICON_CIRCLE_SIZE = 64;

interface StepHeadingProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The steps of a flow share one screen, so each announces its title to screen readers. */
export function StepHeading({ icon, title, message }: StepHeadingProps): ReactNode {
  const styles = useStyles();
  const isShortScreen = useIsShortScreen();
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      {!isShortScreen && (
        <View style={styles.iconCircle}>
          <Icon name={icon} size={30} color="primary" />
        </View>
      )}
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="textSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: spacing.sm, padding: spacing.sm },
  iconCircle: {
    width: ICON_CIRCLE_SIZE,
    height: ICON_CIRCLE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
}));
