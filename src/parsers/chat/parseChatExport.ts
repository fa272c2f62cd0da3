import { MAX_CHAT_MESSAGE_COUNT } from '../../constants/chatLimits';
import { AmbiguousDate, ChatMessage, DateOrder } from '../../types/chat';
import { JobOptions } from '../../types/jobs';
import { PageRange } from '../../types/paging';
import { ArchiveEntry } from '../../types/services/archive';
import { throwIfAborted, yieldToEventLoop } from '../../utils/async';
import { createAttachmentFinder } from './archiveEntries';
import { decideDateOrder } from './dateOrder';
import { convertCarriageReturns, detectExportFormat } from './exportFormat';
import { createHeaderReader, findNextLineOffset, Header } from './headers';
import { createBodyParser } from './messageBody';
import { getSentAt, listOwnDates, removePastedHeaders } from './pastedHeaders';

const LINES_PER_STEP = 10_000;

export interface ParsedChat {
  status: 'parsed';
  preamble: string;
  /** Null unless the `dateOrder` option was needed. */
  ambiguousDate: AmbiguousDate | null;
  messageCount: number;
  /** Builds messages on demand, so that a long chat is not held in memory twice. */
  readMessages(range: PageRange): ChatMessage[];
}

export type ChatParseResult =
  | ParsedChat
  | { status: 'ambiguousDateOrder'; ambiguousDate: AmbiguousDate }
  | { status: 'tooManyMessages' }
  | { status: 'notChat' };

interface ParseOptions extends JobOptions {
  /** The user's answer. It is ignored when the file's own dates decide the order. */
  dateOrder?: DateOrder | null;
  /** The entries of the ZIP that holds the text, among which attachments are looked up. */
  entries?: ArchiveEntry[];
}

/** Lists the headers in the format of `firstHeader`, and stops soon after the message limit. */
async function scanHeaders(
  text: string,
  firstHeader: Header,
  { signal, onProgress }: JobOptions,
): Promise<Header[]> {
  const readHeader = createHeaderReader(text, firstHeader);
  const headers: Header[] = [];
  let offset = 0;
  for (let lineCount = 1; offset < text.length; lineCount += 1) {
    const header = readHeader(offset);
    offset = findNextLineOffset(text, offset);
    if (header !== null) {
      headers.push(header);
    }
    if (lineCount % LINES_PER_STEP === 0) {
      if (headers.length > MAX_CHAT_MESSAGE_COUNT) {
        break;
      }
      onProgress?.({ completed: offset, total: text.length });
      await yieldToEventLoop();
      throwIfAborted(signal);
    }
  }
  return headers;
}

function createMessageReader(
  text: string,
  headers: Header[],
  context: { dateOrder: DateOrder; senders: Set<string>; entries: ArchiveEntry[] },
): ParsedChat['readMessages'] {
  const { dateOrder } = context;
  const parseBody = createBodyParser(context.senders);
  const findAttachment = createAttachmentFinder(context.entries);
  return ({ offset, limit }) =>
    headers.slice(offset, offset + limit).map((header, index) => {
      const messageIndex = offset + index;
      const body = parseBody(text.slice(header.bodyOffset, headers[messageIndex + 1]?.lineOffset));
      return {
        messageIndex,
        sentAt: getSentAt(header, dateOrder),
        sender: body.sender,
        prefix: text.slice(header.lineOffset, header.bodyOffset + body.labelLength),
        text: body.text,
        startsDay: header.date[dateOrder] !== headers[messageIndex - 1]?.date[dateOrder],
        attachmentEntryName: findAttachment(body.text),
      };
    });
}

/** Parses a WhatsApp export. The result depends on nothing but the arguments. */
export async function parseChatExport(
  fileText: string,
  { dateOrder: chosenOrder, entries = [], ...jobOptions }: ParseOptions = {},
): Promise<ChatParseResult> {
  const format = detectExportFormat(fileText);
  if (format === null) {
    return { status: 'notChat' };
  }
  const text = convertCarriageReturns(fileText);
  const scannedHeaders = await scanHeaders(text, format.firstHeader, jobOptions);
  if (scannedHeaders.length > MAX_CHAT_MESSAGE_COUNT) {
    return { status: 'tooManyMessages' };
  }

  const ownDates = listOwnDates(scannedHeaders);
  const decision = decideDateOrder(ownDates);
  const buildResult = (dateOrder: DateOrder, ambiguousDate: AmbiguousDate | null): ParsedChat => {
    const headers = removePastedHeaders(text, scannedHeaders, { ownDates, dateOrder });
    return {
      status: 'parsed',
      preamble: text.slice(0, headers[0].lineOffset).replaceAll('\r', '').trim(),
      ambiguousDate,
      messageCount: headers.length,
      readMessages: createMessageReader(text, headers, { ...format, dateOrder, entries }),
    };
  };

  if (typeof decision === 'string') {
    return buildResult(decision, null);
  }
  return chosenOrder
    ? buildResult(chosenOrder, decision)
    : { status: 'ambiguousDateOrder', ambiguousDate: decision };
}
