import { scanTable } from '../../repositories/backupRepository';
import { BackupTable, listFileUris } from '../../repositories/backupTableDefinition';
import { BACKUP_TABLES } from '../../repositories/backupTables';
import { SqlExecutor } from '../../types/database';
import { AppDependencies } from '../../types/dependencies';
import { throwIfAborted } from '../../utils/async';
import { BackupWriter, createBackupWriter } from './createBackupWriter';
import { processEach, scaleProgress, StepOptions } from './progress';

// A page is parsed in one piece, so its length bounds the memory that a restore needs.
const TARGET_PAGE_LENGTH = 500_000;

interface Snapshot {
  transaction: SqlExecutor;
  writer: BackupWriter;
  /** Collects the files that the rows name. */
  fileUris: string[];
  signal?: AbortSignal;
}

async function writeTablePages(snapshot: Snapshot, table: BackupTable): Promise<void> {
  const { transaction, writer, fileUris, signal } = snapshot;
  const jsonRows: string[] = [];
  let pageLength = 0;

  await scanTable(transaction, table, async rows => {
    throwIfAborted(signal);
    for (const row of rows) {
      const files = table.getFiles(row);
      fileUris.push(...(files ? listFileUris(files) : []));
      const json = JSON.stringify(row);
      jsonRows.push(json);
      pageLength += json.length;
      if (pageLength >= TARGET_PAGE_LENGTH) {
        await writer.addPage(table.name, jsonRows.splice(0));
        pageLength = 0;
      }
    }
  });
  if (jsonRows.length > 0) {
    await writer.addPage(table.name, jsonRows);
  }
}

/** Writes every entry of a backup, unencrypted, into `directory`. */
export async function stageBackupEntries(
  { clock, database, fileStore }: AppDependencies,
  { directory, manifestNames }: { directory: string; manifestNames: string[] },
  options: StepOptions,
): Promise<void> {
  const writer = createBackupWriter(fileStore, directory);
  const fileUris: string[] = [];

  // One transaction, so that a concurrent import or edit is wholly inside or outside the snapshot.
  const createdAt = await database.runTransaction(async transaction => {
    const snapshot = { transaction, writer, fileUris, signal: options.signal };
    await processEach(BACKUP_TABLES, scaleProgress(options, 0, 0.2), table =>
      writeTablePages(snapshot, table),
    );
    return clock.now();
  });

  // Stored files are never modified, so they can be copied while the database is in use again.
  await processEach(fileUris, scaleProgress(options, 0.2, 1), writer.addFile);
  await writer.writeManifest(manifestNames, createdAt);
}
