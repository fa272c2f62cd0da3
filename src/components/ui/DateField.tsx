import { ReactNode } from 'react';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useToday } from '../../hooks/useToday';
import { DatePrecision, LocalDate } from '../../types/dates';
import { getPeriodStart } from '../../utils/dates';
import { DateTimePrompt } from './DateTimePrompt';
import { FieldProps } from './Field';
import { FutureDateBadge } from './FutureDateBadge';
import { usePrompt } from './OverlayProvider';
import { PeriodPickerSheet } from './PeriodPickerSheet';
import { PickerField } from './PickerField';

export interface DateFieldProps extends FieldProps {
  value: LocalDate | null;
  precision?: DatePrecision;
  /** Receives null only when `isOptional` is set. */
  onChange(date: LocalDate | null): void;
}

export function DateField({
  value,
  precision = 'day',
  onChange,
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { formatDate } = useDateFormatter();
  const showPrompt = usePrompt();
  const today = useToday();

  async function chooseDate(): Promise<void> {
    const initialValue = value ?? today;
    const date = await showPrompt<LocalDate>(close =>
      precision === 'day' ? (
        <DateTimePrompt
          title={fieldProps.label}
          mode="date"
          initialValue={initialValue}
          onClose={close}
        />
      ) : (
        <PeriodPickerSheet precision={precision} initialValue={initialValue} onClose={close} />
      ),
    );
    if (date !== undefined) {
      onChange(date);
    }
  }

  return (
    <PickerField
      {...fieldProps}
      icon="calendar-outline"
      valueText={value && formatDate(value, precision)}
      placeholder="Add date"
      onPress={chooseDate}
      onClear={fieldProps.isOptional ? () => onChange(null) : undefined}
    >
      <FutureDateBadge date={value && getPeriodStart(value, precision)} />
    </PickerField>
  );
}
