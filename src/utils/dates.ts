import { format, formatISO, parseISO } from 'date-fns';
import { DatePrecision, LocalDate, LocalMonth, LocalTime, Timestamp } from '../types/dates';

export function toLocalDate(instant: Timestamp | Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

export function toLocalTime(instant: Timestamp | Date): LocalTime {
  return format(instant, 'HH:mm');
}

export function toLocalMonth(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

/** Unlike `new Date(date)`, parses in the phone's time zone. Noon exists on every day. */
export function parseLocalDate(date: LocalDate, time: LocalTime = '12:00'): Date {
  return parseISO(`${date}T${time}`);
}

export function getPeriodStart(date: LocalDate, precision: DatePrecision): LocalDate {
  switch (precision) {
    case 'day':
      return date;
    case 'month':
      return `${toLocalMonth(date)}-01`;
    case 'year':
      return `${date.slice(0, 4)}-01-01`;
  }
}
