import { LocalDate } from '../../types/dates';
import { convertCalendarDate } from './calendars';
import { DIGIT_RANGES, normalizeSpacing, parseDigits } from './characters';

export interface WrittenDate {
  text: string;
  /** Equal for dates with the same separators, year position and year length. */
  format: string;
  /** For the two fields other than the year. Null for a value from 10 up, which shows neither. */
  zeroPadding: (boolean | null)[];
  /** The reading in each date order. Both are the same when the year comes first. */
  dmy: LocalDate | null;
  mdy: LocalDate | null;
}

const NUMBER_PATTERN = new RegExp(`[${DIGIT_RANGES}]+`, 'g');
// Korean puts even a two-digit year first: `26. 2. 4.`
const KOREAN_LAYOUT = '#. #. #.';
// Nepali puts a two-digit year first and Marathi last, and both use these digits.
const AMBIGUOUS_YEAR_PATTERN = /^[\u0966-\u096f]{2}$/;

function getZeroPadding(field: string): boolean | null {
  return parseDigits(field) < 10 ? field.length > 1 : null;
}

/** `rawText` holds three numbers. Returns null when they are a date in neither order. */
export function parseWrittenDate(rawText: string): WrittenDate | null {
  const text = normalizeSpacing(rawText);
  const layout = text.replace(NUMBER_PATTERN, '#');
  const fields: string[] = text.match(NUMBER_PATTERN) ?? [];
  const isYearFirst = fields[0].length === 4 || (layout === KOREAN_LAYOUT && fields[2].length < 4);
  const [yearField, ...otherFields] = isYearFirst ? fields : [fields[2], fields[0], fields[1]];
  if (![2, 4].includes(yearField.length) || AMBIGUOUS_YEAR_PATTERN.test(yearField)) {
    return null;
  }

  const year = parseDigits(yearField);
  const [first, second] = otherFields.map(parseDigits);
  const mdy = convertCalendarDate(year, first, second);
  const dmy = isYearFirst ? mdy : convertCalendarDate(year, second, first);
  if (dmy === null && mdy === null) {
    return null;
  }
  const format = `${layout}|${isYearFirst}|${yearField.length}`;
  return { text, format, zeroPadding: otherFields.map(getZeroPadding), dmy, mdy };
}
