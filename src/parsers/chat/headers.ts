import { HeaderLayout } from './headerLayouts';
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
  layout: HeaderLayout;
}

/** Returns the text's length after the last line. */
export function findNextLineOffset(text: string, lineOffset: number): number {
  return text.indexOf('\n', lineOffset) + 1 || text.length;
}

function createPartParser<Part extends { format: string }>(
  parsePart: (text: string) => Part | null,
  requiredFormat: string | undefined,
): (text: string) => Part | null {
  return memoizeParser(text => {
    const part = parsePart(text);
    return requiredFormat === undefined || part?.format === requiredFormat ? part : null;
  });
}

/**
 * Returns a function that reads the header of the line at an offset, or gives null. When `format`
 * has a date and a time, only headers in their formats are read.
 */
export function createHeaderReader(
  text: string,
  format: Pick<Header, 'layout'> & Partial<Pick<Header, 'date' | 'time'>>,
): (lineOffset: number) => Header | null {
  const { layout } = format;
  const { pattern, groups } = layout;
  const parseDate = createPartParser(parseWrittenDate, format.date?.format);
  const parseTime = createPartParser(parseWrittenTime, format.time?.format);

  return lineOffset => {
    pattern.lastIndex = lineOffset;
    const match = pattern.exec(text);
    if (match === null) {
      return null;
    }
    const date = parseDate(match[groups.date]);
    const time = parseTime(match[groups.clock] + match[groups.suffix]);
    return date && time && { lineOffset, bodyOffset: pattern.lastIndex, date, time, layout };
  };
}

export function haveSameFormat(first: Header, second: Header): boolean {
  return (
    first.layout === second.layout &&
    first.date.format === second.date.format &&
    first.time.format === second.time.format
  );
}
