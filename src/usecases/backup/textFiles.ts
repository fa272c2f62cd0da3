import { z } from 'zod';
import { decodeText } from '../../parsers/decodeText';
import { FileStore } from '../../types/services/storage';

export function writeTextFile(fileStore: FileStore, path: string, text: string): Promise<void> {
  return fileStore.writeBytes(path, new TextEncoder().encode(text));
}

/** Resolves null when the file is not JSON or does not match `schema`. */
export async function readJsonFile<Value>(
  fileStore: FileStore,
  path: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const { text } = decodeText(await fileStore.readBytes(path));
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
