import { DateTimePickerProps } from '../../types/services/views';
import { parseLocalDate, toLocalDate, toLocalTime } from '../../utils/dates';

type PickerMode = DateTimePickerProps['mode'];

// A day without a daylight saving change, so that every time exists on it.
const TIME_REFERENCE_DATE = '2001-01-10';

export function parsePickerValue(mode: PickerMode, value: string): Date {
  return mode === 'date' ? parseLocalDate(value) : parseLocalDate(TIME_REFERENCE_DATE, value);
}

export function formatPickerValue(mode: PickerMode, date: Date): string {
  return mode === 'date' ? toLocalDate(date) : toLocalTime(date);
}
