import { EncryptedBackup, ExtractedBackup } from '../../types/backup';
import { BackupManifest, backupManifestSchema } from '../../types/backupFormat';
import { AppServices } from '../../types/dependencies';
import { AppError } from '../../utils/errors';
import { assertFreeSpace } from '../files/assertFreeSpace';
import { processEach, scaleProgress, StepOptions } from './progress';
import { throwIfAbortedOrFull } from './staging';
import { readJsonFile } from './textFiles';

interface Extraction extends EncryptedBackup {
  password: string;
  /** An empty output directory. */
  directory: string;
}

/** Resolves false when damage stopped the archiver. Rejects for an abort or a full disk. */
async function tryExtract(
  { archiver, fileStore }: AppServices,
  { archivePath, password, directory }: Extraction,
  options: StepOptions & { entryNames?: string[] },
): Promise<boolean> {
  try {
    await archiver.extractArchive({
      archivePath,
      password,
      outputDirectory: directory,
      ...options,
    });
    return true;
  } catch {
    await throwIfAbortedOrFull(fileStore, options.signal);
    return false;
  }
}

/** No hash covers a manifest, so it counts only if the archiver accepts its authentication code. */
async function extractManifest(
  services: AppServices,
  extraction: Extraction,
  { entryName, signal }: { entryName: string; signal?: AbortSignal },
): Promise<BackupManifest | null> {
  const path = `${extraction.directory}/${entryName}`;
  const isExtracted = await tryExtract(services, extraction, { entryNames: [entryName], signal });
  return isExtracted ? readJsonFile(services.fileStore, path, backupManifestSchema) : null;
}

function listHashedEntries({
  pages,
  files,
}: BackupManifest): { entryName: string; sha256: string }[] {
  const pageEntries = pages.flatMap(({ entryNames, sha256 }) =>
    entryNames.map(entryName => ({ entryName, sha256 })),
  );
  return [...pageEntries, ...files];
}

/** Decrypts every entry and compares it with its hash in the manifest. */
export async function extractBackup(
  services: AppServices,
  extraction: Extraction,
  options: StepOptions,
): Promise<ExtractedBackup> {
  const { fileStore } = services;
  const { directory } = extraction;
  const { signal } = options;
  await assertFreeSpace(fileStore, extraction.extractedSizeBytes);

  const damagedEntryNames: string[] = [];
  let manifest: BackupManifest | null = null;
  for (const { entryName } of extraction.headers) {
    const manifestCopy = await extractManifest(services, extraction, { entryName, signal });
    if (manifestCopy === null) {
      damagedEntryNames.push(entryName);
    }
    manifest ??= manifestCopy;
  }
  if (manifest === null) {
    throw new AppError('damagedBackup', 'no copy of the manifest is valid');
  }

  // The archiver stops at the first damaged entry. Those after it are then extracted one by one.
  await tryExtract(services, extraction, scaleProgress(options, 0, 0.7));
  await processEach(
    listHashedEntries(manifest),
    scaleProgress(options, 0.7, 1),
    async ({ entryName, sha256 }) => {
      const isIntact = async (): Promise<boolean> =>
        (await fileStore.hashFile(`${directory}/${entryName}`).catch(() => null)) === sha256;
      if (await isIntact()) {
        return;
      }
      await tryExtract(services, extraction, { entryNames: [entryName], signal });
      if (!(await isIntact())) {
        damagedEntryNames.push(entryName);
      }
    },
  );
  return { directory, manifest, damagedEntryNames };
}
