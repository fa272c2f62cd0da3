import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  ExternalCachesDirectoryPath,
  ExternalDirectoryPath,
  LibraryDirectoryPath,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { toPath } from './fileUrls';

/** Android's `applicationId` and the iOS bundle identifier. */
export const APPLICATION_ID = 'app.daybinder';

export function getDataDirectory(): string {
  return Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Application Support/data`
    : `${DocumentDirectoryPath}/data`;
}

/** Lists the directories into which iOS copies documents that come from other apps. */
export function getInboxDirectories(): string[] {
  if (Platform.OS !== 'ios') {
    return [];
  }
  return [
    `${toPath(DocumentDirectoryPath)}/Inbox`,
    `${toPath(TemporaryDirectoryPath)}/${APPLICATION_ID}-Inbox`,
  ];
}

/** Lists every directory in which the system or a library leaves copies of the user's files. */
export function getTemporaryDirectories(): string[] {
  const platformDirectories =
    Platform.OS === 'ios'
      ? [TemporaryDirectoryPath, ...getInboxDirectories()]
      : // Both are null while external storage is unmounted. The camera writes to the second.
        [ExternalCachesDirectoryPath, ExternalDirectoryPath].filter(Boolean);
  return [CachesDirectoryPath, ...platformDirectories].map(toPath);
}
