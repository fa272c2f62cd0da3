import { ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { LocalDate } from '../../types/dates';
import { getPeriodStart } from '../../utils/dates';
import { padTwoDigits } from '../../utils/format';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { ChipGroup } from './ChipGroup';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Sheet } from './Sheet';

const OPTION_COUNT = 12;
const MIN_YEAR = 1900;
const MAX_YEAR = 2100;

interface PeriodPickerSheetProps {
  precision: 'month' | 'year';
  initialValue: LocalDate;
  /** Receives the first day of the chosen period, or no value when the user cancels. */
  onClose(date?: LocalDate): void;
}

/** Returns the months of `year`, or the years that end with `year`. */
function listPeriodStarts(precision: 'month' | 'year', year: number): LocalDate[] {
  return Array.from({ length: OPTION_COUNT }, (_, index) =>
    precision === 'month'
      ? `${year}-${padTwoDigits(index + 1)}-01`
      : `${year - OPTION_COUNT + index + 1}-01-01`,
  );
}

/** Neither platform has a native picker for a month or a year. */
export function PeriodPickerSheet({
  precision,
  initialValue,
  onClose,
}: PeriodPickerSheetProps): ReactNode {
  const { formatDate } = useDateFormatter();
  const [year, setYear] = useState(Number(initialValue.slice(0, 4)));
  const isMonth = precision === 'month';
  const yearStep = isMonth ? 1 : OPTION_COUNT;

  return (
    <Sheet title={`Choose a ${precision}`} onClose={onClose}>
      <Row isSpread>
        <IconButton
          icon="chevron-left"
          label="Earlier"
          isDisabled={year <= MIN_YEAR}
          onPress={() => setYear(year - yearStep)}
        />
        <AppText variant="bodyStrong" aria-live="polite">
          {isMonth ? year : `${year - OPTION_COUNT + 1} – ${year}`}
        </AppText>
        <IconButton
          icon="chevron-right"
          label="Later"
          isDisabled={year >= MAX_YEAR}
          onPress={() => setYear(year + yearStep)}
        />
      </Row>
      <ChipGroup>
        {listPeriodStarts(precision, year).map(date => (
          <View key={date} style={styles.cell}>
            <Chip
              role="radio"
              label={formatDate(date, isMonth ? 'shortMonth' : 'year')}
              isSelected={date === getPeriodStart(initialValue, precision)}
              onPress={() => onClose(date)}
            />
          </View>
        ))}
      </ChipGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  cell: { flexBasis: '30%', flexGrow: 1 },
});
