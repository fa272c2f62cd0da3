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

  const sourceUris = listFileUris(sourceFiles);
  const intactPaths = sourceUris
    .map(fileIndex.findExtractedPath)
    .filter(path => path !== undefined);
  // A restorable record has its originals, which are listed first. Its image copies are either
  // all moved or all rebuilt.
  const isEveryFileIntact = intactPaths.length === sourceUris.length;
  const movedPaths = isEveryFileIntact
    ? intactPaths
    : intactPaths.slice(0, sourceFiles.originals.length);

  const targetUris = listFileUris(targetFiles);
  await fileStore.createDirectory(resolveDataPath(fileStore, targetFiles.directoryUri));
  for (const [index, sourcePath] of movedPaths.entries()) {
    await fileStore.movePath(sourcePath, resolveDataPath(fileStore, targetUris[index]));
  }
  return isEveryFileIntact ? targetRow : rebuildImageCopies(dependencies, targetRow);
}
