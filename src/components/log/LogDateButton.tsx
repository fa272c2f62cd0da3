import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { sizes, spacing } from '../../theme/metrics';
import { LocalDate } from '../../types/dates';
import { AppText } from '../ui/AppText';
import { DateTimePrompt } from '../ui/DateTimePrompt';
import { FutureDateBadge } from '../ui/FutureDateBadge';
import { Icon } from '../ui/Icon';
import { usePrompt } from '../ui/OverlayProvider';
import { Touchable } from '../ui/Touchable';

interface LogDateButtonProps {
  value: LocalDate;
  onChange(date: LocalDate): void;
}

/** The entry's date as the heading of the page. */
export function LogDateButton({ value, onChange }: LogDateButtonProps): ReactNode {
  const showPrompt = usePrompt();
  const dateText = useDateFormatter().formatDate(value, 'full');

  async function chooseDate(): Promise<void> {
    const date = await showPrompt<LocalDate>(close => (
      <DateTimePrompt title="Date" mode="date" initialValue={value} onClose={close} />
    ));
    if (date !== undefined) {
      onChange(date);
    }
  }

  return (
    <View>
      <Touchable aria-label={`Date: ${dateText}`} onPress={chooseDate} style={styles.button}>
        <AppText variant="title" style={styles.date}>
          {dateText}
        </AppText>
        <Icon name="chevron-down" color="textTertiary" />
      </Touchable>
      <FutureDateBadge date={value} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  date: { flexShrink: 1 },
});
