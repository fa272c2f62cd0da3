import { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles, useTheme } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Touchable, TouchableProps } from '../ui/Touchable';
import { useIsShortScreen } from '../ui/useIsShortScreen';

const DIGIT_ROWS = ['123', '456', '789'];

interface PinKeypadProps {
  submitLabel: string;
  canSubmit: boolean;
  isDisabled: boolean;
  isBusy: boolean;
  onDigit(digit: string): void;
  onDelete(): void;
  onSubmit(): void;
}

/** Has a submit key, because submitting on the last digit would reveal the PIN's length. */
export function PinKeypad({
  submitLabel,
  canSubmit,
  isDisabled,
  isBusy,
  onDigit,
  onDelete,
  onSubmit,
}: PinKeypadProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isShortScreen = useIsShortScreen();

  function renderDigitKey(digit: string): ReactNode {
    return (
      <Key key={digit} disabled={isDisabled} onPress={() => onDigit(digit)} style={styles.digitKey}>
        <AppText variant="keypad" maxFontSizeMultiplier={1.4}>
          {digit}
        </AppText>
      </Key>
    );
  }

  return (
    <View style={isShortScreen ? styles.compactKeypad : styles.keypad}>
      {DIGIT_ROWS.map(digits => (
        <Row key={digits} gap="xl">
          {[...digits].map(renderDigitKey)}
        </Row>
      ))}
      <Row gap="xl">
        <Key aria-label="Delete last digit" disabled={isDisabled} onPress={onDelete}>
          <Icon name="backspace-outline" size={26} color="textPrimary" />
        </Key>
        {renderDigitKey('0')}
        <Key
          aria-label={submitLabel}
          aria-busy={isBusy}
          disabled={isDisabled || !canSubmit}
          onPress={onSubmit}
          style={styles.submitKey}
        >
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.onPrimary} />
          ) : (
            <Icon name="arrow-right" size={28} color="onPrimary" />
          )}
        </Key>
      </Row>
    </View>
  );
}

function Key({ onPress, style, ...touchableProps }: TouchableProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const isShortScreen = useIsShortScreen();
  return (
    <Touchable
      {...touchableProps}
      hitSlop={spacing.xs}
      onPress={event => {
        haptics.playFeedback('selection');
        onPress?.(event);
      }}
      style={[styles.key, isShortScreen && styles.compactKey, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  keypad: { gap: spacing.md, marginTop: spacing.lg },
  compactKeypad: { gap: spacing.sm },
  key: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  compactKey: { width: 60, height: 60 },
  digitKey: { backgroundColor: colors.surfaceMuted },
  submitKey: { backgroundColor: colors.primary },
}));
