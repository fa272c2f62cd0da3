import { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Overlay } from './Overlay';

interface DialogProps {
  title: string;
  message?: string;
  /** Buttons, stacked with the main one first. */
  actions: ReactNode;
  onClose(): void;
  children?: ReactNode;
}

/** A dialog that is open while it is mounted. */
export function Dialog({ title, message, actions, onClose, children }: DialogProps): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const margins = { marginTop: top + spacing.lg, marginBottom: bottom + spacing.lg };
  useAnnouncement(title);

  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={() => onClose()}
          style={[styles.panel, margins]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: 342,
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: spacing.xl, paddingBottom: spacing.sm },
  actions: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.md },
}));
