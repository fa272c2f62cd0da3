import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

export interface DecodedText {
  /** Every line ends with `\n`. */
  text: string;
  hasUnsupportedEncoding: boolean;
}

const REPLACEMENT_CHARACTER = '\uFFFD';

/** Decodes UTF-8, or UTF-16 with a byte order mark. */
export function decodeText(bytes: Uint8Array): DecodedText {
  const text = legacyHookDecode(bytes)
    .replace(/\r\n?/g, '\n')
    // SQLite's text functions stop at a NUL character.
    .replaceAll('\0', REPLACEMENT_CHARACTER);
  return { text, hasUnsupportedEncoding: text.includes(REPLACEMENT_CHARACTER) };
}
