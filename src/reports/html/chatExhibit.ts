import { ChatMessage, ChatSummary, DateOrder } from '../../types/chat';
import { EvidenceItem } from '../../types/evidence';
import { DateFormatter } from '../../utils/dateFormatter';
import { formatCount, formatInteger } from '../../utils/format';
import { NumberedEvent } from '../types';
import { formatEventNumbers } from './exhibitHeader';
import { markup, Markup, renderUserText } from './markup';
import { renderReference } from './pageLink';
import { Column, renderRow, renderTable, splitIntoBatches, TableRow } from './table';
import { renderEncodingNotice } from './textExhibit';

const COLUMNS: Column[] = [
  { label: 'Sent', width: 82 },
  { label: 'Sender', width: 96 },
  { label: 'Message' },
  { label: 'Timeline', width: 54 },
];

const DATE_ORDER_LABELS: Record<DateOrder, string> = { dmy: 'day first', mdy: 'month first' };

interface ChatFacts extends ChatSummary {
  /** The user's answer. Null when the file's own dates decide the order. */
  dateOrder: DateOrder | null;
}

interface CitedMessage extends ChatMessage {
  citingEvents: NumberedEvent[];
}

function renderGap(messageCount: number): TableRow[] {
  const label = `${formatCount(messageCount, 'message')} not shown`;
  const row = markup`<tr class="gap short"><td colspan="${COLUMNS.length}">${label}</td></tr>`;
  return messageCount > 0 ? [{ ...row, estimatedLineCount: 1 }] : [];
}

function renderMessage(
  { sentAt, sender, text, citingEvents }: CitedMessage,
  { formatDate, formatTime }: DateFormatter,
): TableRow {
  const [date, time] = sentAt.split('T');
  return renderRow([
    [markup`<div class="strong">${formatDate(date)}</div>`, formatTime(time)],
    sender === null
      ? markup`<span class="muted">System notice</span>`
      : renderUserText(sender, 'strong'),
    renderUserText(text),
    renderReference(formatEventNumbers(citingEvents)),
  ]);
}

function renderIntroduction(
  citedCount: number,
  { messageCount, firstMessageAt, lastMessageAt, dateOrder }: ChatFacts,
  { formatDate }: DateFormatter,
): Markup {
  const [firstDate, lastDate] = [firstMessageAt, lastMessageAt].map(sentAt =>
    formatDate(sentAt.split('T')[0]),
  );
  const dateOrderNote =
    dateOrder &&
    ` Its dates can be read in two ways; the person who added it chose ${DATE_ORDER_LABELS[dateOrder]}.`;
  return markup`<p class="notice">Only the messages that the timeline cites are printed:
    ${formatInteger(citedCount)} of ${formatInteger(messageCount)} in this chat export, which runs from
    ${firstDate} to ${lastDate}. Times are as the export gives them.${dateOrderNote}</p>`;
}

/** Returns the body of each print call. `messages` is not empty, and is in the file's order. */
export function renderChatExhibit(
  item: EvidenceItem,
  chat: ChatFacts,
  messages: CitedMessage[],
  formatter: DateFormatter,
): Markup[] {
  const rows = [
    ...renderGap(messages[0].messageIndex),
    ...messages.flatMap((message, index) => {
      const nextMessageIndex = messages[index + 1]?.messageIndex ?? chat.messageCount;
      const gapRows = renderGap(nextMessageIndex - message.messageIndex - 1);
      return [renderMessage(message, formatter), ...gapRows];
    }),
  ];
  const notices = [
    renderIntroduction(messages.length, chat, formatter),
    renderEncodingNotice(item),
  ];
  return splitIntoBatches(rows).map(
    (batch, index) => markup`${index === 0 && notices}${renderTable(COLUMNS, batch)}`,
  );
}
