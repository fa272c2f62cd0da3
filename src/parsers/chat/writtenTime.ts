import { LocalTime } from '../../types/dates';
import { padTwoDigits } from '../../utils/format';
import { DIGIT_RANGES, normalizeSpacing, parseDigits } from './characters';
import { DAY_PERIODS, DayPeriod, FILLER_WORDS } from './dayPeriods';

export interface WrittenTime {
  /** Equal for times with the same punctuation, filler words and set of day period markers. */
  format: string;
  value: LocalTime;
}

const NUMBER_PATTERN = new RegExp(`([${DIGIT_RANGES}]+)`);

function convertTo24Hours(hour: number, period: DayPeriod | undefined): number {
  if (period === undefined || hour > 12) {
    return hour;
  }
  const hoursIntoPeriod = (hour + 24 - period.firstHour) % 12;
  return (period.firstHour + hoursIntoPeriod) % 24;
}

/**
 * `rawText` holds an hour, a minute and the words around them. Returns null for an unknown word,
 * because it could be a marker that moves the time by 12 hours.
 */
export function parseWrittenTime(rawText: string): WrittenTime | null {
  const [prefix, hourField, separator, minuteField, suffix] =
    normalizeSpacing(rawText).split(NUMBER_PATTERN);
  const marker = `${prefix} ${suffix}`
    .split(/[ ,،]/)
    .filter(word => word !== '' && !FILLER_WORDS.has(word))
    .join(' ');
  const period = DAY_PERIODS.get(marker);
  const hour = convertTo24Hours(parseDigits(hourField), period);
  const minute = parseDigits(minuteField);
  if ((marker !== '' && period === undefined) || hour > 23 || minute > 59) {
    return null;
  }
  const layout = `${prefix.trim()}#${separator}#${suffix.trim()}`;
  return {
    format: period === undefined ? layout : layout.replace(marker, period.markerSet),
    value: `${padTwoDigits(hour)}:${padTwoDigits(minute)}`,
  };
}
