import { listFileUris, RecordFiles } from '../../repositories/backupTableDefinition';
import { ExtractedBackup, ItemProblem } from '../../types/backup';

const FILE_NAME_PATTERN = /^\w[\w.-]{0,99}$/;

export interface FileIndex {
  /** Returns undefined unless the backup holds an intact entry for `fileUri`. */
  findExtractedPath(fileUri: string): string | undefined;
  findProblem(files: RecordFiles): ItemProblem['kind'] | null;
}

function isDirectChildFile(fileUri: string, directoryUri: string): boolean {
  const prefix = `${directoryUri}/`;
  return fileUri.startsWith(prefix) && FILE_NAME_PATTERN.test(fileUri.slice(prefix.length));
}

/** Looks up the extracted entries by the paths that the rows hold. */
export function createFileIndex(backup: ExtractedBackup): FileIndex {
  const filesByUri = new Map(backup.manifest.files.map(file => [file.fileUri, file]));
  const damagedEntryNames = new Set(backup.damagedEntryNames);

  return {
    findExtractedPath(fileUri) {
      const file = filesByUri.get(fileUri);
      return file && !damagedEntryNames.has(file.entryName)
        ? `${backup.directory}/${file.entryName}`
        : undefined;
    },

    findProblem(files) {
      // A path is untrusted input, and could otherwise name the database or another record's file.
      if (!listFileUris(files).every(fileUri => isDirectChildFile(fileUri, files.directoryUri))) {
        return 'damaged';
      }
      for (const { fileUri, sha256 } of files.originals) {
        const file = filesByUri.get(fileUri);
        if (file === undefined) {
          return 'missing';
        }
        if (damagedEntryNames.has(file.entryName)) {
          return 'damaged';
        }
        if (sha256 !== undefined && sha256 !== file.sha256) {
          return 'changed';
        }
      }
      return null;
    },
  };
}
