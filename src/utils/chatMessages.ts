import { LocalDate, LocalTime } from '../types/dates';
import { DateFormatter } from './dateFormatter';

export function splitSentAt(sentAt: string): { date: LocalDate; time: LocalTime } {
  const [date, time] = sentAt.split('T');
  return { date, time };
}

/** For example `Dec 4, 2026 at 5:12 PM`. */
export function formatSentAt({ formatDate, formatTime }: DateFormatter, sentAt: string): string {
  const { date, time } = splitSentAt(sentAt);
  return `${formatDate(date)} at ${formatTime(time)}`;
}
