import { ItemProblem, OriginalFile, OriginalsArchive } from '../../types/backup';
import { AppDependencies } from '../../types/dependencies';
import { FileStore } from '../../types/services/storage';
import { toLocalDate } from '../../utils/dates';
import { sumSizeBytes } from '../../utils/sizes';
import { createExportedArchive, EXPORT_SPACE_FACTOR } from '../backup/exportedArchive';
import { processEach, scaleProgress, StepOptions } from '../backup/progress';
import { stageFile } from '../backup/stageFile';
import {
  deleteStagingDirectory,
  resetStagingDirectory,
  throwIfAbortedOrFull,
} from '../backup/staging';
import { writeTextFile } from '../backup/textFiles';
import { assertFreeSpace } from '../files/assertFreeSpace';
import { listPlannedFiles, planOriginals } from './planOriginals';

export interface OriginalsRequest {
  reportId: string;
  /** Selects AES-256. */
  password?: string;
}

/** Copies `files` into `directory` and writes their SHA256SUMS. Resolves the problems found. */
async function stageOriginals(
  fileStore: FileStore,
  { files, directory }: { files: OriginalFile[]; directory: string },
  options: StepOptions,
): Promise<ItemProblem[]> {
  const checksumLines: string[] = [];
  const problems: ItemProblem[] = [];

  await processEach(files, options, async ({ label, fileUri, fileName, sha256 }) => {
    const stagedSha256 = await stageFile(fileStore, fileUri, `${directory}/${fileName}`);
    if (stagedSha256 === null) {
      problems.push({ kind: 'missing', label });
      return;
    }
    if (sha256 !== null && sha256 !== stagedSha256) {
      problems.push({ kind: 'changed', label });
    }
    checksumLines.push(`${stagedSha256}  ${fileName}\n`);
  });

  await writeTextFile(fileStore, `${directory}/SHA256SUMS`, checksumLines.join(''));
  return problems;
}

/** Writes a ZIP file of a report and the files that it lists into the cache directory. */
export async function createOriginalsArchive(
  dependencies: AppDependencies,
  { reportId, password }: OriginalsRequest,
  options: StepOptions = {},
): Promise<OriginalsArchive> {
  const { clock, fileStore } = dependencies;
  const plan = await planOriginals(dependencies, reportId);
  const files = listPlannedFiles(plan);
  await assertFreeSpace(fileStore, EXPORT_SPACE_FACTOR * sumSizeBytes(files));

  try {
    const directory = await resetStagingDirectory(fileStore, 'originals');
    const problems = await stageOriginals(
      fileStore,
      { files, directory },
      scaleProgress(options, 0, 0.4),
    );
    const fileName = `Report and files ${toLocalDate(clock.now())}.zip`;
    const archive = await createExportedArchive(
      dependencies,
      { sourceDirectory: directory, fileName, password },
      scaleProgress(options, 0.4, 1),
    );
    return {
      archive,
      isEncrypted: password !== undefined,
      problems: [...plan.deletedItems, ...problems],
    };
  } catch (error) {
    await throwIfAbortedOrFull(fileStore, options.signal);
    throw error;
  } finally {
    await deleteStagingDirectory(fileStore, 'originals');
  }
}
