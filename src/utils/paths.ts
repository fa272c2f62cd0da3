import { FileStore } from '../types/services/storage';

/*
 * Rows hold paths relative to the data directory, because its absolute path changes when iOS
 * updates the app. Each record has a directory of its own, so one deletion removes all its files.
 */

/** Holds databases that failed to open, with their files, after a backup replaced them. */
export const SET_ASIDE_DIRECTORY_URI = 'set-aside';

export function getCaseDirectoryUri(caseId: string): string {
  return `cases/${caseId}`;
}

export function getRecordDirectoryUri(
  collection: 'evidence' | 'recordings' | 'reports',
  record: { id: string; caseId: string },
): string {
  return `${getCaseDirectoryUri(record.caseId)}/${collection}/${record.id}`;
}

export function resolveDataPath(fileStore: FileStore, fileUri: string): string {
  return `${fileStore.dataDirectory}/${fileUri}`;
}
