import { ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../constants/pin';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { sizes, spacing } from '../../theme/metrics';
import { textStyles } from '../../theme/typography';
import { AppLogo } from '../ui/AppLogo';
import { AppText } from '../ui/AppText';
import { useIsShortScreen } from '../ui/useIsShortScreen';
import { PinDots } from './PinDots';
import { PinKeypad } from './PinKeypad';

export interface PinEntryProps {
  title: string;
  hint?: string;
  submitLabel?: string;
  /** Disables the keypad and says why. */
  disabledMessage?: string;
  /** Resolves with an error for the user, or null. The entered digits are cleared either way. */
  onSubmit(pin: string): Promise<string | null>;
  /** Shown below the keypad. */
  children?: ReactNode;
}

export function PinEntry({
  title,
  hint,
  submitLabel = 'Continue',
  disabledMessage,
  onSubmit,
  children,
}: PinEntryProps): ReactNode {
  const { haptics } = useServices();
  const isShortScreen = useIsShortScreen();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.sm;
  const [pin, setPin] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const problem = disabledMessage ?? error;
  useAnnouncement(title);
  useAnnouncement(error ?? undefined);

  function editPin(getNextPin: (currentPin: string) => string): void {
    if (!isBusy) {
      setError(null);
      setPin(getNextPin);
    }
  }

  async function submitPin(): Promise<void> {
    if (isBusy) {
      return;
    }
    setIsBusy(true);
    const submitError = await onSubmit(pin);
    if (submitError !== null) {
      haptics.playFeedback('error');
    }
    setError(submitError);
    setPin('');
    setIsBusy(false);
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {!isShortScreen && <AppLogo />}
      <AppText role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </AppText>
      <PinDots count={pin.length} />
      <AppText
        variant={problem ? 'smallMedium' : 'small'}
        color={problem ? 'danger' : 'textSecondary'}
        align="center"
        style={styles.status}
      >
        {problem ?? hint}
      </AppText>
      <PinKeypad
        submitLabel={submitLabel}
        canSubmit={pin.length >= MIN_PIN_LENGTH}
        isDisabled={disabledMessage !== undefined}
        isBusy={isBusy}
        onDigit={digit => editPin(currentPin => (currentPin + digit).slice(0, MAX_PIN_LENGTH))}
        onDelete={() => editPin(currentPin => currentPin.slice(0, -1))}
        onSubmit={submitPin}
      />
      <View style={styles.footer}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  title: { marginTop: spacing.sm },
  // Both reserve their height, so that the keys stay under the thumb when a message changes.
  status: { minHeight: 2 * textStyles.small.lineHeight + spacing.sm, maxWidth: 320 },
  footer: { minHeight: sizes.button, maxWidth: 320, justifyContent: 'flex-end' },
});
