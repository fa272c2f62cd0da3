import { BackupTable, listFileUris } from '../../repositories/backupTableDefinition';
import { evidenceRowSchema } from '../../repositories/evidenceRepository';
import { StoredRow } from '../../types/backupFormat';
import { AppDependencies } from '../../types/dependencies';
import { resolveDataPath } from '../../utils/paths';
import { createDerivedData } from '../evidence/createDerivedData';
import { FileIndex } from './createFileIndex';

interface RecordMove {
  fileIndex: FileIndex;
  table: BackupTable;
  /** The row as the backup holds it. */
  sourceRow: StoredRow;
  /** The same record with the ids and paths that it gets on this phone. */
  targetRow: StoredRow;
}

async function rebuildImageCopies(
  dependencies: AppDependencies,
  evidenceRow: StoredRow,
): Promise<StoredRow> {
  const { fields } = await createDerivedData(dependencies, evidenceRowSchema.parse(evidenceRow));
  const { thumbnailUri, reportImageUri, reportImageWidth, reportImageHeight } = fields;
  return { ...evidenceRow, thumbnailUri, reportImageUri, reportImageWidth, reportImageHeight };
}

/** Moves a record's extracted files into the data directory. Resolves the row to insert. */
export async function moveRecordFiles(
  dependencies: AppDependencies,
  { fileIndex, table, sourceRow, targetRow }: RecordMove,
): Promise<StoredRow> {
  const { fileStore } = dependencies;
  const sourceFiles = table.getFiles(sourceRow);
  const targetFiles = table.getFiles(targetRow);
  if (sourceFiles === null || targetFiles === null) {
    return targetRow;
  }

  const sourcePaths = listFileUris(sourceFiles).map(fileIndex.findExtractedPath);
  await fileStore.createDirectory(resolveDataPath(fileStore, targetFiles.directoryUri));
  for (const [index, targetUri] of listFileUris(targetFiles).entries()) {
    const sourcePath = sourcePaths[index];
    if (sourcePath !== undefined) {
      await fileStore.movePath(sourcePath, resolveDataPath(fileStore, targetUri));
    }
  }
  // A restorable record has its originals, so only an image copy can be absent.
  return sourcePaths.includes(undefined) ? rebuildImageCopies(dependencies, targetRow) : targetRow;
}
