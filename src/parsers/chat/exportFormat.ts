import { HEADER_LAYOUTS } from './headerLayouts';
import { createHeaderReader, findNextLineOffset, haveSameFormat, Header } from './headers';
import { createBodyParser, MessageBody } from './messageBody';
import { hasNoticePhrase, isOpeningNotice } from './notices';

/** The number of characters that decide the format. One message can have 65,536. */
export const SAMPLE_LENGTH = 100_000;
const MAX_SAMPLE_HEADER_COUNT = 200;
const MAX_PREAMBLE_LINE_COUNT = 10;

/** What logs, diaries and schedules write between a timestamp and a colon. */
const NON_PERSON_PATTERNS = [
  /\b(TRACE|DEBUG|INFO|NOTICE|WARN|WARNING|ERROR|FATAL|CRITICAL)\b|^\[|\[\d+\]$/,
  /^(debug|info|warn|warning|error|status|event|entry|notes?|reminder|todo|update)$/i,
  /\S (said|says|wrote|told|asked|called|texted|was|arrived)\b/,
  /^\d{1,2}[:.]\d{2}\b/,
];
const PROGRAM_NAME_PATTERN = /^[a-z][\w./-]*$/;
const LONE_CARRIAGE_RETURN_PATTERN = /\r[^\r\n]/;

export interface ExportFormat {
  /** The first message cannot be a pasted one, so its header has the file's own format. */
  firstHeader: Header;
  senders: Set<string>;
}

interface SampleLine extends MessageBody {
  header: Header;
}

/** Converts the CR line endings of classic Mac OS. CRLF stays: see `removePastedHeaders`. */
export function convertCarriageReturns(text: string): string {
  return LONE_CARRIAGE_RETURN_PATTERN.test(text.slice(0, SAMPLE_LENGTH))
    ? text.replace(/\r(?!\n)/g, '\n')
    : text;
}

function listSampleLines(sample: string): SampleLine[] {
  const readers = HEADER_LAYOUTS.map(layout => createHeaderReader(sample, { layout }));
  const parseBody = createBodyParser(new Set());
  const lines: SampleLine[] = [];
  let offset = 0;
  while (offset < sample.length && lines.length < MAX_SAMPLE_HEADER_COUNT) {
    const header = readers.reduce<Header | null>(
      (found, readHeader) => found ?? readHeader(offset),
      null,
    );
    offset = findNextLineOffset(sample, offset);
    if (header !== null) {
      lines.push({ header, ...parseBody(sample.slice(header.bodyOffset, offset)) });
    }
  }
  return lines;
}

function isChatLine({ header, sender, labelLength, text }: SampleLine): boolean {
  if (sender === null) {
    return labelLength > 0 || hasNoticePhrase(text);
  }
  // Logs share `[2026-02-04 22:35:10]` with Swedish iPhones. Android never writes seconds.
  const hasLogTimestamp = header.layout.hasSeconds && header.date.text === header.date.mdy;
  if (hasLogTimestamp && (!header.layout.hasBrackets || PROGRAM_NAME_PATTERN.test(sender))) {
    return false;
  }
  return !NON_PERSON_PATTERNS.some(pattern => pattern.test(sender));
}

function isConversation(lines: SampleLine[]): boolean {
  const hasOpeningNotice = lines[0].sender === null && isOpeningNotice(lines[0].text);
  return hasOpeningNotice || lines.filter(isChatLine).length * 2 >= lines.length;
}

function countNonBlankLines(text: string): number {
  return text.split('\n').filter(line => line.trim() !== '').length;
}

/** Returns null unless `text` is a chat export. Only its first SAMPLE_LENGTH characters count. */
export function detectExportFormat(text: string): ExportFormat | null {
  const sample = convertCarriageReturns(text.slice(0, SAMPLE_LENGTH));
  const sampleLines = listSampleLines(sample);
  const firstChatLine = sampleLines.find(isChatLine);
  if (firstChatLine === undefined) {
    return null;
  }
  const lines = sampleLines.filter(line => haveSameFormat(line.header, firstChatLine.header));
  const firstHeader = lines[0].header;
  const preambleLineCount = countNonBlankLines(sample.slice(0, firstHeader.lineOffset));
  if (preambleLineCount > MAX_PREAMBLE_LINE_COUNT || !isConversation(lines)) {
    return null;
  }
  return { firstHeader, senders: new Set(lines.flatMap(line => line.sender ?? [])) };
}
