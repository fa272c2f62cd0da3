import { ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { hideToast } from '../../store/toastSlice';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

const DURATIONS_MS = { success: 2500, error: 6000 };
const ICONS = { success: 'check-circle-outline', error: 'alert-circle-outline' } as const;

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const toast = useAppSelector(state => state.toast.current);
  const bottom = useSafeAreaInsets().bottom + sizes.floatingButton + spacing.xxl;
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    haptics.playFeedback(toast.tone);
    const timeout = setTimeout(() => dispatch(hideToast()), DURATIONS_MS[toast.tone]);
    return () => clearTimeout(timeout);
  }, [dispatch, haptics, toast]);

  if (toast === null) {
    return null;
  }
  return (
    <View style={[styles.container, { bottom }]}>
      <KeyboardStickyView style={styles.centered}>
        <Row role="status" style={styles.toast}>
          <Icon name={ICONS[toast.tone]} size={20} color="background" />
          <AppText variant="smallMedium" color="background" style={styles.message}>
            {toast.message}
          </AppText>
        </Row>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  centered: { alignItems: 'center' },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.textPrimary,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  message: { flexShrink: 1 },
}));
