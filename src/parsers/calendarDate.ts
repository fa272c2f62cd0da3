import { LocalDate, localDateSchema } from '../types/dates';

/** Returns null for a day that the calendar does not have. */
export function buildLocalDate(year: string, month: string, day: string): LocalDate | null {
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return localDateSchema.safeParse(date).success ? date : null;
}
