import { DateOrder } from '../../types/chat';
import { Header } from './headers';

/**
 * Returns whether the file pads a date field with a zero, or null when that is uncertain. A pasted
 * block can neither open the file nor enclose its real messages, whatever its length.
 */
function findZeroPadding(headers: Header[], fieldIndex: number): boolean | null {
  let firstPadding: boolean | null = null;
  let lastPadding: boolean | null = null;
  headers.forEach(({ date }) => {
    lastPadding = date.zeroPadding[fieldIndex] ?? lastPadding;
    firstPadding ??= lastPadding;
  });
  const enclosingPadding = firstPadding === lastPadding ? firstPadding : null;
  return headers[0].date.zeroPadding[fieldIndex] ?? enclosingPadding;
}

/** Removes a header with `04/02/26` from a file that writes `2/4/26`, and the reverse. */
export function removeDifferentlyPaddedHeaders(headers: Header[]): Header[] {
  return [0, 1].reduce((remainingHeaders, fieldIndex) => {
    const isPadded = findZeroPadding(remainingHeaders, fieldIndex);
    return isPadded === null
      ? remainingHeaders
      : remainingHeaders.filter(({ date }) => date.zeroPadding[fieldIndex] !== !isPadded);
  }, headers);
}

export function getSentAt({ date, time }: Header, dateOrder: DateOrder): string {
  return `${date[dateOrder]}T${time.value}`;
}

/**
 * Removes headers whose date does not exist in `dateOrder`, and those copied on the same iPhone.
 * A copy has the file's format, but iOS ends a message with CRLF and breaks its lines with LF. An
 * editor can mix line endings too, so the copy must also be older than the message around it.
 */
export function removePastedHeaders(
  text: string,
  headers: Header[],
  dateOrder: DateOrder,
): Header[] {
  const endsMessagesWithCrlf = headers[0].hasBrackets && text.includes('\r\n');
  let outerHeader = headers[0];
  return headers.filter(header => {
    const isCopy =
      endsMessagesWithCrlf &&
      text[header.lineOffset - 2] !== '\r' &&
      getSentAt(header, dateOrder) < getSentAt(outerHeader, dateOrder);
    if (isCopy || header.date[dateOrder] === null) {
      return false;
    }
    outerHeader = header;
    return true;
  });
}
