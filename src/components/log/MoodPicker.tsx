import { ReactNode } from 'react';
import { View } from 'react-native';
import { MOOD_DISPLAY } from '../../constants/moods';
import { useServices } from '../../context/ServicesContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, spacing } from '../../theme/metrics';
import { Mood, MOODS } from '../../types/logEntry';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { InlineButton } from '../ui/InlineButton';
import { Row } from '../ui/Row';
import { Touchable } from '../ui/Touchable';

interface MoodPickerProps {
  value: Mood | null;
  onChange(mood: Mood | null): void;
}

export function MoodPicker({ value, onChange }: MoodPickerProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();

  function toggleMood(mood: Mood): void {
    haptics.playFeedback('selection');
    onChange(mood === value ? null : mood);
  }

  return (
    <View style={styles.picker}>
      <Row isSpread canWrap>
        <AppText variant="small" color="textTertiary">
          {value === null ? 'Mood (optional)' : 'Mood'}
        </AppText>
        {value !== null && <InlineButton label="Clear mood" onPress={() => onChange(null)} />}
      </Row>
      <View role="radiogroup" aria-label="Mood" style={styles.options}>
        {MOODS.map(mood => {
          const { label, icon } = MOOD_DISPLAY[mood];
          const isSelected = mood === value;
          const color = isSelected ? 'primary' : 'textTertiary';
          return (
            <Touchable
              key={mood}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => toggleMood(mood)}
              style={[styles.option, isSelected && styles.selectedOption]}
            >
              <Icon name={icon} size={24} color={color} />
              <AppText variant="caption" color={color} align="center" maxFontSizeMultiplier={1.6}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  picker: { gap: spacing.sm },
  options: { flexDirection: 'row' },
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: 6,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.background,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
}));
