import { BackupFile, RecordPage } from '../../types/backupFormat';
import { Timestamp } from '../../types/dates';
import { FileStore } from '../../types/services/storage';
import { COPY_SUFFIXES } from './backupHeader';
import { stageFile } from './stageFile';
import { writeTextFile } from './textFiles';

const ENTRY_NAME_LENGTH = 6;

export interface BackupWriter {
  addPage(tableName: string, jsonRows: string[]): Promise<void>;
  /** Leaves an unreadable file out of the manifest. */
  addFile(fileUri: string): Promise<void>;
  writeManifest(manifestNames: string[], createdAt: Timestamp): Promise<void>;
}

/** Writes the entries of a backup into `directory`, under consecutive numbers. */
export function createBackupWriter(fileStore: FileStore, directory: string): BackupWriter {
  const pages: RecordPage[] = [];
  const files: BackupFile[] = [];
  let entryCount = 0;

  function allocateEntryName(): string {
    entryCount += 1;
    return String(entryCount).padStart(ENTRY_NAME_LENGTH, '0');
  }

  /** Resolves the hash of `text`. */
  async function writeCopies(entryNames: string[], text: string): Promise<string> {
    const [path, ...copyPaths] = entryNames.map(entryName => `${directory}/${entryName}`);
    await writeTextFile(fileStore, path, text);
    for (const copyPath of copyPaths) {
      await fileStore.copyFile(path, copyPath);
    }
    return fileStore.hashFile(path);
  }

  return {
    async addPage(table, jsonRows) {
      const entryNames = COPY_SUFFIXES.map(allocateEntryName);
      const sha256 = await writeCopies(entryNames, `[${jsonRows.join(',\n')}]`);
      pages.push({ table, rowCount: jsonRows.length, entryNames, sha256 });
    },

    async addFile(fileUri) {
      const entryName = allocateEntryName();
      const sha256 = await stageFile(fileStore, fileUri, `${directory}/${entryName}`);
      if (sha256 !== null) {
        files.push({ fileUri, entryName, sha256 });
      }
    },

    async writeManifest(manifestNames, createdAt) {
      await writeCopies(manifestNames, JSON.stringify({ createdAt, pages, files }));
    },
  };
}
