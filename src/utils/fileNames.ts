import sanitizeFileName from 'sanitize-filename';

// 50 code points take at most 200 of the 255 bytes that file systems allow.
const MAX_BASE_NAME_LENGTH = 50;
const EXTENSION_PATTERN = /^(.+)(\.[a-z\d]{1,10})$/is;

/** `extension` includes its dot, or is empty. */
export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const match = EXTENSION_PATTERN.exec(fileName);
  return match
    ? { baseName: match[1], extension: match[2] }
    : { baseName: fileName, extension: '' };
}

/** Turns user text into one path segment that is valid on Android, iOS, macOS and Windows. */
export function toSafeFileName(fileName: string): string {
  const { baseName, extension } = splitFileName(fileName);
  const truncatedName = Array.from(baseName).slice(0, MAX_BASE_NAME_LENGTH).join('').trim();
  return `${sanitizeFileName(truncatedName, { replacement: '_' }) || 'file'}${extension}`;
}
