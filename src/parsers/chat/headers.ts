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

export interface HeaderScanner {
  /** The offset of the next line. It equals the text's length after the last line. */
  offset: number;
  /** Advances by one line and returns that line's header, if it has one. */
  scanLine(): Header | null;
}

export function createHeaderScanner(text: string, layouts: HeaderLayout[]): HeaderScanner {
  const parseDate = memoizeParser(parseWrittenDate);
  const parseTime = memoizeParser(parseWrittenTime);

  function readHeader(lineOffset: number, layout: HeaderLayout): Header | null {
    const { pattern, groups } = layout;
    pattern.lastIndex = lineOffset;
    const match = pattern.exec(text);
    if (match === null) {
      return null;
    }
    const date = parseDate(match[groups.date]);
    const time = parseTime(match[groups.clock] + match[groups.suffix]);
    return date && time && { lineOffset, bodyOffset: pattern.lastIndex, date, time, layout };
  }

  const scanner: HeaderScanner = {
    offset: 0,
    scanLine() {
      const lineOffset = scanner.offset;
      const lineEnd = text.indexOf('\n', lineOffset);
      scanner.offset = lineEnd === -1 ? text.length : lineEnd + 1;
      let header: Header | null = null;
      for (let index = 0; header === null && index < layouts.length; index += 1) {
        header = readHeader(lineOffset, layouts[index]);
      }
      return header;
    },
  };
  return scanner;
}

export function haveSameFormat(first: Header, second: Header): boolean {
  return (
    first.layout === second.layout &&
    first.date.format === second.date.format &&
    first.time.format === second.time.format
  );
}
