import { format } from 'date-fns';
import { parseLocalDate } from '../../../src/utils/dates';
import { CHAT_MESSAGES } from '../content/chatMessages';

/** Uses the format of WhatsApp for Android in the en-US locale. */
export function createChatExport(): Blob {
  return new Blob(
    CHAT_MESSAGES.map(
      ([date, time, sender, text]) =>
        `${format(parseLocalDate(date, time), 'M/d/yy, h:mm a')} - ${sender}: ${text}\n`,
    ),
  );
}
