import { stat } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import { z } from 'zod';
import { PickedFile } from '../types/services/media';
import { APPLICATION_ID, getInboxDirectories } from './deviceDirectories';
import { isInsideDirectory, toPath } from './fileUrls';

// IncomingFiles.kt writes `daybinder-files:<percent-encoded JSON>#<UUID>`.
const ANDROID_URL_PATTERN = /^daybinder-files:([^#]+)#/;
const CONTENT_AUTHORITY_PATTERN = /^content:\/\/([^/]+)/;

const sharedFilesSchema = z.array(
  z.object({
    uri: z.string(),
    fileName: z.string().nullable().catch(null),
    sizeBytes: z.number().nonnegative().nullable().catch(null),
  }),
);

function isForeignContentUri(uri: string): boolean {
  const match = CONTENT_AUTHORITY_PATTERN.exec(uri);
  return match !== null && !decodeURIComponent(match[1]).includes(APPLICATION_ID);
}

function parseAndroidUrl(url: string): PickedFile[] {
  const match = ANDROID_URL_PATTERN.exec(url);
  const files = match ? sharedFilesSchema.parse(JSON.parse(decodeURIComponent(match[1]))) : [];
  return files.filter(file => isForeignContentUri(file.uri));
}

async function resolveIosUrl(url: string): Promise<PickedFile[]> {
  const path = toPath(url);
  if (!getInboxDirectories().some(directory => isInsideDirectory(path, directory))) {
    return [];
  }
  const fileName = path.slice(path.lastIndexOf('/') + 1).normalize();
  return [{ uri: path, fileName, sizeBytes: (await stat(path)).size }];
}

/** The sending app controls `url`, so anything that could name a private file is dropped. */
export async function resolveIncomingUrl(url: string): Promise<PickedFile[]> {
  return Platform.OS === 'ios' ? resolveIosUrl(url) : parseAndroidUrl(url);
}
