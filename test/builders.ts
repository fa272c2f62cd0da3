import { v4 as createUuid } from 'uuid';
import { Case } from '../src/types/case';
import { TimelineEvent } from '../src/types/event';
import { EvidenceItem } from '../src/types/evidence';
import { LogEntry } from '../src/types/logEntry';
import { Recording } from '../src/types/recording';
import { buildEventFields } from '../src/utils/eventFields';
import { getRecordDirectoryUri } from '../src/utils/paths';

type Overrides<Entity> = Partial<Entity> & { caseId: string };

const TIMESTAMP = new Date('2026-12-04T18:00').getTime();

export function buildCase(overrides: Partial<Case> = {}): Case {
  return {
    id: createUuid(),
    title: 'Separation 2026',
    otherPartyLabel: null,
    jurisdictionNote: null,
    marriageDate: null,
    separationDate: null,
    lawyerQuestions: null,
    notes: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildEvent(overrides: Overrides<TimelineEvent>): TimelineEvent {
  return {
    id: createUuid(),
    ...buildEventFields({ title: 'House valued', date: '2026-12-04' }),
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Builds the row only; no file is written. */
export function buildEvidence(overrides: Overrides<EvidenceItem>): EvidenceItem {
  const id = createUuid();
  return {
    id,
    number: 1,
    kind: 'pdf',
    title: 'Savings statement',
    fileUri: `${getRecordDirectoryUri('evidence', { id, ...overrides })}/original.pdf`,
    fileName: 'scan.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1000,
    sha256: 'a'.repeat(64),
    originalDate: null,
    originalDateSource: null,
    sourceNote: null,
    tags: [],
    thumbnailUri: null,
    reportImageUri: null,
    reportImageWidth: null,
    reportImageHeight: null,
    textPreview: null,
    hasUnsupportedEncoding: false,
    chatStatus: null,
    importedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Builds the row only; no file is written. */
export function buildRecording(overrides: Overrides<Recording>): Recording {
  const id = createUuid();
  return {
    id,
    number: 1,
    title: 'Voice note',
    fileUri: `${getRecordDirectoryUri('recordings', { id, ...overrides })}/audio.aac`,
    mimeType: 'audio/aac',
    sizeBytes: 1000,
    sha256: 'b'.repeat(64),
    durationMs: 72_000,
    recordedAt: TIMESTAMP,
    recordedDate: '2026-12-04',
    isInterrupted: false,
    notes: null,
    ...overrides,
  };
}

export function buildLogEntry(overrides: Overrides<LogEntry>): LogEntry {
  return {
    id: createUuid(),
    date: '2026-12-04',
    mood: null,
    body: 'A quiet day.',
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}
