import { renderChatExhibit } from '../../reports/html/chatExhibit';
import { getExhibitLayout } from '../../reports/pageLayout';
import { NumberedEvent, Part } from '../../reports/types';
import { getChatSummary, listChatMessagesByIndex } from '../../repositories/chatMessageRepository';
import { getChatDetails } from '../../repositories/chatRepository';
import { EvidenceItem } from '../../types/evidence';
import { Generation } from './generation';
import { groupEvents } from './groupEvents';

/** Returns no parts for a chat that was not parsed, or of which `citingEvents` cite no message. */
export async function printChatExhibit(
  { database, formatter, layout, printBody }: Generation,
  item: EvidenceItem,
  citingEvents: NumberedEvent[],
): Promise<Part[]> {
  const eventsByMessage = groupEvents(citingEvents, ({ messageLinks }) =>
    messageLinks.filter(link => link.evidenceId === item.id).map(link => link.messageIndex),
  );
  if (item.chatStatus !== 'parsed' || eventsByMessage.size === 0) {
    return [];
  }
  const summary = await getChatSummary(database, item.id);
  const { dateOrder } = await getChatDetails(database, item.id);
  const messages = await listChatMessagesByIndex(database, item.id, [...eventsByMessage.keys()]);
  const citedMessages = messages.map(message => ({
    ...message,
    citingEvents: eventsByMessage.get(message.messageIndex) ?? [],
  }));

  const parts: Part[] = [];
  for (const body of renderChatExhibit(item, { ...summary, dateOrder }, citedMessages, formatter)) {
    parts.push(await printBody(body, getExhibitLayout(layout)));
  }
  return parts;
}
