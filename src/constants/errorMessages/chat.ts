const KEPT_AS_FILE = 'It was saved as an ordinary file and won’t open as a conversation.';

export const CHAT_ERROR_MESSAGES = {
  chatTooManyMessages: `This chat has more than 500,000 messages. ${KEPT_AS_FILE}`,
  chatTextTooLarge: `This chat has more than 100 MB of text. ${KEPT_AS_FILE}`,
  chatTooManyEntries: `This chat’s ZIP holds more than 20,000 files. ${KEPT_AS_FILE}`,
  chatArchiveTooLarge: `This chat’s ZIP is larger than 2 GB when unpacked. ${KEPT_AS_FILE}`,
  chatDateOrderNeeded:
    'The dates in this chat can be read in two ways. Open it to choose the right one.',
  chatUnreadable: 'This file can’t be read as a conversation. The file itself is still saved.',
  chatEntryUnreadable:
    'This part of the chat can’t be unpacked. It may have been damaged when the chat was exported.',
  chatAlreadyCited:
    'Messages from this chat are on your timeline. Remove them from their events first.',
};
