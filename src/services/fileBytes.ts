import { appendFile, read, stat, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { ByteRange } from '../types/services/storage';

/** Bytes reach native code as base64. Chunks keep a whole file's encoding out of memory. */
export const CHUNK_SIZE_BYTES = 1024 * 1024;

export async function readBytes(path: string, range?: ByteRange): Promise<Uint8Array> {
  const { size } = await stat(path);
  const { offset, length } = range ?? { offset: 0, length: size };
  // Android rejects a read that starts at the end of the file.
  const bytes = new Uint8Array(Math.max(0, Math.min(length, size - offset)));

  for (let position = 0; position < bytes.length; position += CHUNK_SIZE_BYTES) {
    const chunkLength = Math.min(CHUNK_SIZE_BYTES, bytes.length - position);
    const chunk = toByteArray(await read(path, chunkLength, offset + position, 'base64'));
    if (chunk.length !== chunkLength) {
      throw new Error(`read returned ${chunk.length} bytes, expected ${chunkLength}`);
    }
    bytes.set(chunk, position);
  }
  return bytes;
}

export async function appendBytes(path: string, bytes: Uint8Array): Promise<void> {
  for (let position = 0; position < bytes.length; position += CHUNK_SIZE_BYTES) {
    const chunk = bytes.subarray(position, position + CHUNK_SIZE_BYTES);
    await appendFile(path, fromByteArray(chunk), 'base64');
  }
}

export async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
  await writeFile(path, '', 'base64');
  await appendBytes(path, bytes);
}
