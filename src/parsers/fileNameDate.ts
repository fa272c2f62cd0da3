import { LocalDate } from '../types/dates';
import { buildLocalDate } from './calendarDate';

interface DateFormat {
  pattern: RegExp;
  /** Returns every reading of the captured groups, with null for an impossible one. */
  parseGroups(groups: string[]): (LocalDate | null)[];
}

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const MONTH_SPELLINGS = [...MONTH_NAMES, 'sept', ...MONTH_NAMES.map(name => name.slice(0, 3))];

const YEAR = '((?:19|20)\\d\\d)';
const NUMBER = '(\\d\\d?)';
const ORDINAL = `${NUMBER}(?:st|nd|rd|th)?`;
const MONTH_NAME = `(?<![a-z])(${MONTH_SPELLINGS.join('|')})`;
const SEPARATOR = '[-_., ]';
const COMPACT_TIME = '(?:[01]\\d|2[0-3])[0-5]\\d(?:[0-5]\\d(?:\\d{3})?)?';

/** UUIDs, hashes and Facebook's photo ids hold digit runs that only look like dates. */
const IDENTIFIER_PATTERN =
  /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|[\da-f]{24,}|\d+_\d{14,}_\d+_[no]\b/gi;

function compilePattern(source: string): RegExp {
  return new RegExp(`(?<!\\d)${source}(?!\\d)`, 'gi');
}

function toMonthNumber(spelling: string): string {
  return String(MONTH_NAMES.findIndex(name => name.startsWith(spelling.toLowerCase())) + 1);
}

const DATE_FORMATS: DateFormat[] = [
  {
    // Screenshot 2026-03-04 at 9.15.02 AM
    pattern: compilePattern(`${YEAR}(${SEPARATOR} ?)${NUMBER}\\2${NUMBER}`),
    parseGroups: ([year, , month, day]) => [buildLocalDate(year, month, day)],
  },
  {
    // IMG-20260203-WA0001 and IMG20260304091502. The narrow year range excludes most other numbers.
    pattern: compilePattern(`(199\\d|20[0-3]\\d)(\\d\\d)(\\d\\d)(?:${COMPACT_TIME})?`),
    parseGroups: ([year, month, day]) => [buildLocalDate(year, month, day)],
  },
  {
    // 2026年3月4日
    pattern: compilePattern(`${YEAR}[年년] ?${NUMBER}[月월] ?${NUMBER}`),
    parseGroups: ([year, month, day]) => [buildLocalDate(year, month, day)],
  },
  {
    // 24.03.2026 and 03-24-2026
    pattern: compilePattern(`${NUMBER}(${SEPARATOR})${NUMBER}\\2${YEAR}`),
    parseGroups: ([first, , second, year]) => [
      buildLocalDate(year, first, second),
      buildLocalDate(year, second, first),
    ],
  },
  {
    // Scan Mar 4, 2026
    pattern: compilePattern(`${MONTH_NAME}${SEPARATOR}*${ORDINAL}${SEPARATOR}+${YEAR}`),
    parseGroups: ([month, day, year]) => [buildLocalDate(year, toMonthNumber(month), day)],
  },
  {
    // Scan 4 March 2026
    pattern: compilePattern(`${ORDINAL}${SEPARATOR}{0,2}${MONTH_NAME}${SEPARATOR}*${YEAR}`),
    parseGroups: ([day, month, year]) => [buildLocalDate(year, toMonthNumber(month), day)],
  },
  {
    // 2026-Mar-04
    pattern: compilePattern(`${YEAR}(${SEPARATOR}?)${MONTH_NAME}\\2(\\d\\d)`),
    parseGroups: ([year, , month, day]) => [buildLocalDate(year, toMonthNumber(month), day)],
  },
];

/** Returns null unless `fileName` can be read as exactly one existing day. */
export function parseFileNameDate(fileName: string): LocalDate | null {
  const text = fileName.replace(IDENTIFIER_PATTERN, '#');
  const matches = DATE_FORMATS.flatMap(({ pattern, parseGroups }) =>
    Array.from(text.matchAll(pattern), match => ({
      start: match.index,
      end: match.index + match[0].length,
      readings: parseGroups(match.slice(1)),
    })),
  ).sort((first, second) => first.start - second.start);

  // In 04-03-2026-09-15, the overlapping match 2026-09-15 is a year and a time.
  const dates = matches
    .filter((match, index) => index === 0 || match.start >= matches[index - 1].end)
    .flatMap(match => match.readings)
    .filter(date => date !== null);
  return new Set(dates).size === 1 ? dates[0] : null;
}
