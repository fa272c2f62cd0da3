import { z } from 'zod';
import { booleanColumn, createJsonColumn, toColumnName } from '../database/columns';
import { caseSchema } from '../types/case';
import { ambiguousDateSchema, chatChoicesSchema, chatMessageSchema } from '../types/chat';
import { timelineEventSchema } from '../types/event';
import { logEntrySchema } from '../types/logEntry';
import { toLocalDate } from '../utils/dates';
import { formatEvidenceLabel, formatRecordingLabel } from '../utils/itemLabels';
import { getRecordDirectoryUri } from '../utils/paths';
import { BackupTable, defineBackupTable } from './backupTableDefinition';
import { evidenceRowSchema } from './evidenceRepository';
import { recordingRowSchema } from './recordingRepository';
import { reportRowSchema } from './reportRepository';

const CASE_CHILD_KEYS = { primaryKey: ['id'], foreignKeys: { cases: ['caseId'] } };
const EVIDENCE_CHILD_KEYS = { foreignKeys: { evidence: ['evidenceId'] } };

function defineLinkTable(name: string, targetTable: string, targetProperty: string): BackupTable {
  const primaryKey = ['eventId', targetProperty];
  return defineBackupTable({
    name,
    nouns: ['link', 'links'],
    rowSchema: z.object({ eventId: z.string(), [targetProperty]: z.string() }),
    primaryKey,
    foreignKeys: { events: ['eventId'], [targetTable]: [targetProperty] },
    orderColumns: primaryKey.map(toColumnName),
  });
}

export const CASE_TABLE = defineBackupTable({
  name: 'cases',
  nouns: ['case', 'cases'],
  rowSchema: caseSchema.extend({ lastEvidenceNumber: z.int(), lastRecordingNumber: z.int() }),
  primaryKey: ['id'],
  foreignKeys: {},
});

/** Everything that a backup holds. A table comes after the tables that it references. */
export const BACKUP_TABLES: BackupTable[] = [
  CASE_TABLE,
  defineBackupTable({
    ...CASE_CHILD_KEYS,
    name: 'evidence',
    nouns: ['evidence item', 'evidence items'],
    rowSchema: evidenceRowSchema,
    embeddedIdProperties: ['fileUri', 'thumbnailUri', 'reportImageUri'],
    getFiles: item => ({
      label: formatEvidenceLabel(item),
      directoryUri: getRecordDirectoryUri('evidence', item),
      originals: [item],
      derivedUris: [item.thumbnailUri, item.reportImageUri].filter(uri => uri !== null),
    }),
  }),
  defineBackupTable({
    ...EVIDENCE_CHILD_KEYS,
    name: 'evidence_passages',
    nouns: ['text passage', 'text passages'],
    rowSchema: z.object({ evidenceId: z.string(), passageIndex: z.int(), text: z.string() }),
  }),
  defineBackupTable({
    ...EVIDENCE_CHILD_KEYS,
    name: 'chats',
    nouns: ['chat setting', 'chat settings'],
    rowSchema: chatChoicesSchema.extend({
      evidenceId: z.string(),
      ambiguousDate: createJsonColumn(ambiguousDateSchema).nullable(),
      preamble: z.string().nullable(),
    }),
  }),
  // Messages are not parsed again, because a later parser could shift the indices that events cite.
  defineBackupTable({
    ...EVIDENCE_CHILD_KEYS,
    name: 'chat_messages',
    nouns: ['chat message', 'chat messages'],
    rowSchema: chatMessageSchema.extend({ evidenceId: z.string(), startsDay: booleanColumn }),
  }),
  defineBackupTable({
    ...CASE_CHILD_KEYS,
    name: 'recordings',
    nouns: ['recording', 'recordings'],
    rowSchema: recordingRowSchema,
    embeddedIdProperties: ['fileUri'],
    getFiles: recording => ({
      label: formatRecordingLabel(recording),
      directoryUri: getRecordDirectoryUri('recordings', recording),
      originals: [recording],
      derivedUris: [],
    }),
  }),
  defineBackupTable({
    ...CASE_CHILD_KEYS,
    name: 'log_entries',
    nouns: ['log entry', 'log entries'],
    rowSchema: logEntrySchema,
  }),
  defineBackupTable({
    ...CASE_CHILD_KEYS,
    name: 'events',
    nouns: ['event', 'events'],
    rowSchema: timelineEventSchema
      .omit({ evidenceIds: true, recordingIds: true, logIds: true, messageLinks: true })
      .extend({ isKey: booleanColumn }),
  }),
  defineLinkTable('event_evidence', 'evidence', 'evidenceId'),
  defineLinkTable('event_recordings', 'recordings', 'recordingId'),
  defineLinkTable('event_log_entries', 'log_entries', 'logEntryId'),
  defineBackupTable({
    name: 'event_messages',
    nouns: ['cited message', 'cited messages'],
    rowSchema: z.object({ eventId: z.string(), evidenceId: z.string(), messageIndex: z.int() }),
    foreignKeys: { event_evidence: ['eventId', 'evidenceId'] },
    orderColumns: ['event_id', 'evidence_id', 'message_index'],
  }),
  defineBackupTable({
    ...CASE_CHILD_KEYS,
    name: 'reports',
    nouns: ['report', 'reports'],
    rowSchema: reportRowSchema,
    condition: "status <> 'generating'",
    embeddedIdProperties: [
      'options',
      'volumes',
      'listedEvidence',
      'listedRecordings',
      'failedExhibits',
    ],
    getFiles: report => ({
      label: `Report ${toLocalDate(report.createdAt)}`,
      directoryUri: getRecordDirectoryUri('reports', report),
      originals: report.volumes,
      derivedUris: [],
    }),
  }),
];
