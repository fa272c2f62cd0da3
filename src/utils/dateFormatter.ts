import { LocalDate, LocalTime, Timestamp } from '../types/dates';
import { LocaleSettings } from '../types/services/system';
import { toLocalDate, toLocalTime } from './dates';

/** The first three names equal the values of DatePrecision. Examples are for `en-US`. */
const DATE_STYLES = {
  day: { year: 'numeric', month: 'short', day: 'numeric' }, // Dec 4, 2026
  month: { year: 'numeric', month: 'long' }, // December 2026
  year: { year: 'numeric' }, // 2026
  full: { weekday: 'long', year: 'numeric', month: 'short', day: 'numeric' }, // Friday, Dec 4, 2026
  monthAndDay: { month: 'short', day: 'numeric' }, // Dec 4
  shortMonth: { month: 'short' }, // Dec
  weekday: { weekday: 'long' }, // Friday
  shortWeekday: { weekday: 'short' }, // Fri
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface DateFormatter {
  formatDate(date: LocalDate, style?: keyof typeof DATE_STYLES): string;
  formatTime(time: LocalTime): string;
  /** For example `Dec 19, 2026 at 11:02 AM`, in the phone's time zone. */
  formatTimestamp(timestamp: Timestamp): string;
}

export function createDateFormatter(locale: LocaleSettings): DateFormatter {
  const timeStyle: Intl.DateTimeFormatOptions = {
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
  };
  // Constructing an Intl.DateTimeFormat costs far more than using one.
  const formats = new Map<Intl.DateTimeFormatOptions, Intl.DateTimeFormat>();

  // Parsing and formatting both use UTC, so the phone's time zone cannot shift the value.
  function formatParts(
    date: LocalDate,
    time: LocalTime,
    style: Intl.DateTimeFormatOptions,
  ): string {
    const format =
      formats.get(style) ??
      new Intl.DateTimeFormat(locale.languageTag, {
        ...style,
        timeZone: 'UTC',
        calendar: 'gregory',
      });
    formats.set(style, format);
    return format.format(new Date(`${date}T${time}:00Z`));
  }

  const formatter: DateFormatter = {
    formatDate: (date, style = 'day') => formatParts(date, '12:00', DATE_STYLES[style]),
    formatTime: time => formatParts('2000-01-01', time, timeStyle),
    formatTimestamp: timestamp =>
      `${formatter.formatDate(toLocalDate(timestamp))} at ${formatter.formatTime(toLocalTime(timestamp))}`,
  };
  return formatter;
}
