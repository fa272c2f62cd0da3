import { readFileSync } from 'node:fs';
import { relative } from 'node:path';
import { DATABASE_FILE_NAME } from '../../src/database/openDatabase';
import { AppDependencies } from '../../src/types/dependencies';
import { resolveDataPath } from '../../src/utils/paths';
import { listFilesRecursively } from '../fixtures/testFiles';
import { Model } from './model';
import { CHAT_MESSAGE_COUNT, computeSha256 } from './sourceFiles';
import { StoredRecord } from './storedRecords';

const SELECT_REFERENCED_FILES = `
  SELECT file_uri, size_bytes, sha256 FROM evidence
  UNION ALL SELECT file_uri, size_bytes, sha256 FROM recordings
  UNION ALL SELECT thumbnail_uri, NULL, NULL FROM evidence WHERE thumbnail_uri IS NOT NULL
  UNION ALL SELECT report_image_uri, NULL, NULL FROM evidence WHERE report_image_uri IS NOT NULL
  UNION ALL SELECT value ->> 'fileUri', value ->> 'sizeBytes', NULL
    FROM reports, json_each(reports.volumes)`;

const SELECT_ORPHANED_ROWS = `
  SELECT 'foreign key of ' || "table" AS problem FROM pragma_foreign_key_check
  UNION ALL SELECT 'link to a missing message' FROM event_messages
    WHERE (evidence_id, message_index) NOT IN (SELECT evidence_id, message_index FROM chat_messages)
  UNION ALL SELECT 'tag of missing evidence' FROM evidence_tags
    WHERE (case_id, number) NOT IN (SELECT case_id, number FROM evidence)
  UNION ALL SELECT 'incomplete parsed chat' FROM evidence WHERE chat_status = 'parsed'
    AND (SELECT count(*) FROM chat_messages WHERE evidence_id = evidence.id) != ${CHAT_MESSAGE_COUNT}
  UNION ALL SELECT 'generating report' FROM reports WHERE status = 'generating'
  UNION ALL SELECT 'pending deletion' FROM pending_deletions
  UNION ALL SELECT 'pending import' FROM pending_imports
  UNION ALL SELECT 'pending recording' FROM pending_recordings`;

export function expectConfirmedRecords(model: Model, storedRecords: StoredRecord[]) {
  const storedById = new Map(storedRecords.map(record => [record.id, record]));

  function serializeRecord({ id, caseId, content, linkedIds = [] }: StoredRecord) {
    // Deleting an item also removes the links to it.
    return [id, caseId, content, linkedIds.filter(itemId => storedById.has(itemId)).sort()].join();
  }

  const storedVersions = new Set(storedRecords.map(serializeRecord));
  const lostRecords = [...model.confirmedRecords.values()].filter(record => {
    const versions = [record, ...model.unconfirmedEdits.filter(({ id }) => id === record.id)];
    return !versions.some(version => storedVersions.has(serializeRecord(version)));
  });
  const undeletedRecords = storedRecords.filter(({ id }) => model.deletedIds.has(id));
  expect({ lostRecords, undeletedRecords }).toEqual({ lostRecords: [], undeletedRecords: [] });
}

/** Every row has its unchanged file, and every file has a row. */
export async function expectFilesToMatchRows({ database, fileStore }: AppDependencies) {
  const rows = await database.execute(SELECT_REFERENCED_FILES);
  const storedUris = [fileStore.dataDirectory, fileStore.cacheDirectory]
    .flatMap(listFilesRecursively)
    .map(path => relative(fileStore.dataDirectory, path))
    .filter(fileUri => !fileUri.startsWith(DATABASE_FILE_NAME));
  expect(storedUris.sort()).toEqual(rows.map(row => row.file_uri).sort());

  for (const row of rows) {
    const bytes = readFileSync(resolveDataPath(fileStore, String(row.file_uri)));
    if (row.size_bytes !== null) {
      expect(bytes.length).toBe(row.size_bytes);
    }
    if (row.sha256 !== null) {
      expect(computeSha256(bytes)).toBe(row.sha256);
    }
  }
}

export async function expectNoOrphanedRows({ database }: AppDependencies) {
  expect(await database.execute(SELECT_ORPHANED_ROWS)).toEqual([]);
}

export async function expectDatabaseIntegrity({ database }: AppDependencies) {
  expect(await database.execute('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
}
