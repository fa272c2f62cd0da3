import { DIGIT_RANGES, INVISIBLE_MARK_RANGES } from './characters';
import { memoizeParser } from './memoize';
import { parseWrittenDate, WrittenDate } from './writtenDate';
import { parseWrittenTime, WrittenTime } from './writtenTime';

/** A timestamp at the start of a line. It begins a message unless it was pasted into one. */
export interface Header {
  lineOffset: number;
  /** The offset of the sender, or of a notice's text. */
  bodyOffset: number;
  date: WrittenDate;
  time: WrittenTime;
  hasBrackets: boolean;
  hasSeconds: boolean;
  isDateFirst: boolean;
}

const DIGIT = `[${DIGIT_RANGES}]`;
const MARKS = `[${INVISIBLE_MARK_RANGES}]{0,3}`;
const SPACE = '[ \u00a0\u202f]';
const WORDS = `[^${DIGIT_RANGES}\\n]{0,24}?`;
const DATE_SEPARATOR = `${MARKS}[./-]${SPACE}?`;
const DATE = `${DIGIT}{1,4}${DATE_SEPARATOR}${DIGIT}{1,2}${DATE_SEPARATOR}${DIGIT}{1,4}(?!${DIGIT})\\.?`;
const CLOCK = `${DIGIT}{1,2}(?:[:.]|${SPACE}h${SPACE})${DIGIT}{2}`;
const SECONDS = `(?:[:.]|${SPACE}min${SPACE})${DIGIT}{2}`;
const TERMINATOR = `(?:(\\])|${SPACE}[-–])(?:${SPACE}|(?![^\\r\\n]))`;

/** Matches `2/4/26, 10:35 PM - ` and `[04.02.26, 22:35:10] `, with the date before or after. */
const HEADER_PATTERN = new RegExp(
  `${MARKS}(\\[)?${MARKS}(${DATE})?(${WORDS}${CLOCK})(${SECONDS})?(${WORDS})(${DATE})?${TERMINATOR}`,
  'y',
);

export interface HeaderScanner {
  /** The offset of the next line. It equals the text's length after the last line. */
  offset: number;
  /** Advances by one line and returns that line's header, if it has one. */
  scanLine(): Header | null;
}

export function createHeaderScanner(text: string): HeaderScanner {
  const parseDate = memoizeParser(parseWrittenDate);
  const parseTime = memoizeParser(parseWrittenTime);

  function readHeader(lineOffset: number): Header | null {
    HEADER_PATTERN.lastIndex = lineOffset;
    const match = HEADER_PATTERN.exec(text);
    if (match === null) {
      return null;
    }
    const [header, opening, leadingDate, clock, seconds, suffix, trailingDate, closing] = match;
    const hasBrackets = opening !== undefined;
    const isDateFirst = leadingDate !== undefined;
    if (hasBrackets !== (closing !== undefined) || isDateFirst === (trailingDate !== undefined)) {
      return null;
    }
    const date = parseDate(leadingDate ?? trailingDate);
    const time = parseTime(clock + suffix);
    if (date === null || time === null) {
      return null;
    }
    const bodyOffset = lineOffset + header.length;
    const hasSeconds = seconds !== undefined;
    return { lineOffset, bodyOffset, date, time, hasBrackets, hasSeconds, isDateFirst };
  }

  const scanner: HeaderScanner = {
    offset: 0,
    scanLine() {
      const lineOffset = scanner.offset;
      const lineEnd = text.indexOf('\n', lineOffset);
      scanner.offset = lineEnd === -1 ? text.length : lineEnd + 1;
      return readHeader(lineOffset);
    },
  };
  return scanner;
}

export function haveSameFormat(first: Header, second: Header): boolean {
  return (
    first.hasBrackets === second.hasBrackets &&
    first.hasSeconds === second.hasSeconds &&
    first.isDateFirst === second.isDateFirst &&
    first.date.format === second.date.format &&
    first.time.format === second.time.format
  );
}
