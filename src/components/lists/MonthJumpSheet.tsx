import { ReactNode } from 'react';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { LocalMonth } from '../../types/dates';
import { MonthCount } from '../../types/paging';
import { isYearGroup } from '../../utils/monthListLayout';
import { Chip } from '../ui/Chip';
import { ChipGroup } from '../ui/ChipGroup';
import { Section } from '../ui/Section';
import { Sheet } from '../ui/Sheet';

interface MonthJumpSheetProps {
  months: MonthCount[];
  currentMonth: LocalMonth;
  /** Receives an index into `months`, or no value when the user cancels. */
  onClose(monthIndex?: number): void;
}

export function MonthJumpSheet({ months, currentMonth, onClose }: MonthJumpSheetProps): ReactNode {
  const { formatDate } = useDateFormatter();
  const years = [...new Set(months.map(({ month }) => month.slice(0, 4)))];

  return (
    <Sheet title="Jump to a month" onClose={onClose}>
      {years.map(year => (
        <Section key={year} title={year}>
          <ChipGroup>
            {months.map(
              ({ month }, index) =>
                month.startsWith(year) && (
                  <Chip
                    key={month}
                    role="radio"
                    label={
                      isYearGroup(month) ? 'No month' : formatDate(`${month}-01`, 'shortMonth')
                    }
                    isSelected={month === currentMonth}
                    onPress={() => onClose(index)}
                  />
                ),
            )}
          </ChipGroup>
        </Section>
      ))}
    </Sheet>
  );
}
