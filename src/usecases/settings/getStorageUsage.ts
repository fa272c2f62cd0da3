import { DATABASE_FILE_NAME } from '../../database/openDatabase';
import { listCases } from '../../repositories/caseRepository';
import { AppDependencies } from '../../types/dependencies';
import { DirectoryEntry, FileStore } from '../../types/services/storage';

const FILE_COLLECTIONS = ['evidence', 'recordings', 'reports'] as const;
/** `other` is the database, temporary copies and data that a restore set aside. */
export const STORAGE_KINDS = [...FILE_COLLECTIONS, 'other'] as const;
export type StorageKind = (typeof STORAGE_KINDS)[number];

/** Sizes in bytes. */
export type StorageUsage = Record<StorageKind, number>;

async function listFiles(fileStore: FileStore, directory: string): Promise<DirectoryEntry[]> {
  // A running job can delete a directory between its parent's listing and its own.
  const entries = await fileStore.listDirectory(directory).catch(async error => {
    if (await fileStore.exists(directory)) {
      throw error;
    }
    return [];
  });
  const fileLists = [];
  for (const entry of entries) {
    fileLists.push(entry.isDirectory ? await listFiles(fileStore, entry.path) : [entry]);
  }
  return fileLists.flat();
}

function getStorageKind(fileUri: string): StorageKind {
  const collectionName = /^cases\/[^/]+\/([^/]+)\//.exec(fileUri)?.[1];
  return FILE_COLLECTIONS.find(name => name === collectionName) ?? 'other';
}

/** Measures the files on disk, because rows hold no sizes for thumbnails and other copies. */
export async function getStorageUsage({
  database,
  fileStore,
}: AppDependencies): Promise<StorageUsage> {
  const usage = { evidence: 0, recordings: 0, reports: 0, other: 0 };
  const hasCases = (await listCases(database)).length > 0;

  for (const { path, sizeBytes } of await listFiles(fileStore, fileStore.dataDirectory)) {
    const fileUri = path.slice(fileStore.dataDirectory.length + 1);
    // Without a case, the database holds only its schema, which is not the user's data.
    if (hasCases || !fileUri.startsWith(DATABASE_FILE_NAME)) {
      usage[getStorageKind(fileUri)] += sizeBytes;
    }
  }
  for (const { sizeBytes } of await listFiles(fileStore, fileStore.cacheDirectory)) {
    usage.other += sizeBytes;
  }
  return usage;
}
