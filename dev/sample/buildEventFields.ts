import { LocalDate } from '../../src/types/dates';
import { EventFields, EventLinks } from '../../src/types/event';
import { EvidenceItem } from '../../src/types/evidence';
import { LogEntry } from '../../src/types/logEntry';
import { Recording } from '../../src/types/recording';
import { CHAT_MESSAGES } from './content/chatMessages';
import { SampleEvent } from './sampleTypes';

export interface SavedRecords {
  evidence: EvidenceItem[];
  recordings: Pick<Recording, 'id' | 'recordedDate'>[];
  logEntries: LogEntry[];
}

function getIds(records: { id: string }[]): string[] {
  return records.map(record => record.id);
}

function buildMessageLinks(evidenceId: string, date: LocalDate): EventLinks['messageLinks'] {
  return CHAT_MESSAGES.flatMap(([messageDate], messageIndex) =>
    messageDate === date ? [{ evidenceId, messageIndex }] : [],
  );
}

function buildLinks(
  { date, evidenceTitle, citesChat }: SampleEvent,
  records: SavedRecords,
): EventLinks {
  const evidenceIds = getIds(
    records.evidence.filter(item => item.originalDate === date || item.title === evidenceTitle),
  );
  const chatIds = citesChat
    ? getIds(records.evidence.filter(item => item.chatStatus === 'parsed'))
    : [];
  return {
    evidenceIds: [...evidenceIds, ...chatIds],
    recordingIds: getIds(records.recordings.filter(recording => recording.recordedDate === date)),
    logIds: getIds(records.logEntries.filter(entry => entry.date === date)),
    messageLinks: chatIds.flatMap(chatId => buildMessageLinks(chatId, date)),
  };
}

export function buildEventFields(event: SampleEvent, records: SavedRecords): EventFields {
  return {
    title: event.title,
    date: event.date,
    datePrecision: event.datePrecision ?? 'day',
    time: event.time ?? null,
    category: event.category,
    description: event.description ?? null,
    isKey: event.isKey ?? false,
    ...buildLinks(event, records),
  };
}
