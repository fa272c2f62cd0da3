import { DateOrder } from '../../types/chat';
import { Header } from './headers';
import { WrittenDate } from './writtenDate';

/**
 * Returns whether the file pads a date field with a zero, or null when that is uncertain. A pasted
 * block can neither open the file nor enclose its real messages, whatever its length.
 */
function findZeroPadding(dates: WrittenDate[], fieldIndex: number): boolean | null {
  const paddings = dates.flatMap(date => date.zeroPadding[fieldIndex] ?? []);
  const enclosingPadding = paddings.at(0) === paddings.at(-1) ? paddings.at(0) : null;
  return dates[0].zeroPadding[fieldIndex] ?? enclosingPadding ?? null;
}

/**
 * Returns the distinct dates of `headers` in file order, without a `04/02/26` that was pasted into
 * a file that writes `2/4/26`, or the reverse.
 */
export function listOwnDates(headers: Header[]): WrittenDate[] {
  const dates = [...new Set(headers.map(header => header.date))];
  const filePaddings = dates[0].zeroPadding.map((_, index) => findZeroPadding(dates, index));
  return dates.filter(date =>
    filePaddings.every(
      (isPadded, index) => isPadded === null || date.zeroPadding[index] !== !isPadded,
    ),
  );
}

export function getSentAt({ date, time }: Header, dateOrder: DateOrder): string {
  return `${date[dateOrder]}T${time.value}`;
}

/**
 * Removes headers whose date is not one of `ownDates` or does not exist in `dateOrder`, and those
 * copied on the same iPhone. Such a copy has the file's format, but iOS ends a message with CRLF
 * and breaks its lines with LF. An editor can mix line endings too, so a copy must also be older
 * than the message around it.
 */
export function removePastedHeaders(
  text: string,
  headers: Header[],
  { ownDates, dateOrder }: { ownDates: WrittenDate[]; dateOrder: DateOrder },
): Header[] {
  const validDates = new Set(ownDates.filter(date => date[dateOrder] !== null));
  const endsMessagesWithCrlf = headers[0].layout.hasBrackets && text.includes('\r\n');
  let outerHeader = headers[0];
  return headers.filter(header => {
    const isCopy =
      endsMessagesWithCrlf &&
      text[header.lineOffset - 2] !== '\r' &&
      getSentAt(header, dateOrder) < getSentAt(outerHeader, dateOrder);
    if (isCopy || !validDates.has(header.date)) {
      return false;
    }
    outerHeader = header;
    return true;
  });
}
