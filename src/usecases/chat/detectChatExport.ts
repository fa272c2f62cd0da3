import {
  MAX_CHAT_ENTRY_COUNT,
  MAX_CHAT_MESSAGE_COUNT,
  MAX_CHAT_UNPACKED_BYTES,
} from '../../constants/chatLimits';
import { ErrorCode } from '../../constants/errorMessages';
import { convertCarriageReturns } from '../../parsers/chat/exportFormat';
import { parseChatExport } from '../../parsers/chat/parseChatExport';
import { AppServices } from '../../types/dependencies';
import { getErrorCode } from '../../utils/errors';
import { findTranscript, Transcript } from './findTranscript';

export type ChatDetection =
  | { chatStatus: 'pending' | null; limitCode: null }
  /** `limitCode` selects the message that tells the user which limit the file exceeds. */
  | { chatStatus: 'overLimit'; limitCode: ErrorCode };

function countLines(text: string): number {
  let lineCount = 1;
  for (let index = text.indexOf('\n'); index !== -1; index = text.indexOf('\n', index + 1)) {
    lineCount += 1;
  }
  return lineCount;
}

async function findExceededLimit({ text, entries }: Transcript): Promise<ErrorCode | null> {
  if (entries.length > MAX_CHAT_ENTRY_COUNT) {
    return 'chatTooManyEntries';
  }
  if (entries.reduce((sum, entry) => sum + entry.sizeBytes, 0) > MAX_CHAT_UNPACKED_BYTES) {
    return 'chatArchiveTooLarge';
  }
  if (text === null) {
    return 'chatTextTooLarge';
  }
  // Counting lines is far quicker than parsing, and settles all but the longest files.
  const hasTooManyMessages =
    countLines(convertCarriageReturns(text)) > MAX_CHAT_MESSAGE_COUNT &&
    (await parseChatExport(text)).status === 'tooManyMessages';
  return hasTooManyMessages ? 'chatTooManyMessages' : null;
}

/** Decides whether the text or ZIP file at `path` is a chat export, and checks every limit. */
export async function detectChatExport(
  services: AppServices,
  path: string,
): Promise<ChatDetection> {
  const transcript = await findTranscript(services, path).catch((error: unknown) => {
    // An encrypted or damaged entry leaves the ZIP an ordinary file.
    if (getErrorCode(error) === 'chatEntryUnreadable') {
      return null;
    }
    throw error;
  });
  if (transcript === null) {
    return { chatStatus: null, limitCode: null };
  }
  const limitCode = await findExceededLimit(transcript);
  return limitCode === null
    ? { chatStatus: 'pending', limitCode }
    : { chatStatus: 'overLimit', limitCode };
}
