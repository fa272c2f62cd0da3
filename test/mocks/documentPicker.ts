/* Mocks @react-native-documents/picker. */
import { randomUUID } from 'node:crypto';
import { pathToFileURL } from 'node:url';
import { KeepLocalCopyOptions } from '@react-native-documents/picker';
import { CachesDirectoryPath, writeSandboxFile } from './fileSystem';

/** What each content URI yields. An Error interrupts the copy. */
export const providerContents = new Map<string, string | Error>();

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };
export const types = { allFiles: '*/*', images: 'image/*', video: 'video/*' };
export const isErrorWithCode = (error: object) => 'code' in error;
export const pick = jest.fn();

/** A failed copy resolves, and leaves its partial file. */
export async function keepLocalCopy({ files: [{ uri, fileName }] }: KeepLocalCopyOptions) {
  const content = providerContents.get(uri);
  const path = `${CachesDirectoryPath}/${randomUUID()}/${fileName}`;
  if (content instanceof Error) {
    writeSandboxFile(path, 'partial');
    return [{ status: 'error', copyError: content.message }];
  }
  return [{ status: 'success', localUri: pathToFileURL(writeSandboxFile(path, content)).href }];
}
