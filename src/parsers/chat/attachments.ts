/** The words of a marker are translated, so only its punctuation is matched. */
const MARKER_PATTERNS = [
  // iOS: `<attached: 00000012-PHOTO.jpg>`, `< pièce jointe : 00000012-PHOTO.jpg >`
  /<[^<>:：]{1,40}[:：]([^<>]{1,255})>/,
  // Android: `IMG-20260204-WA0001.jpg (file attached)`. Older iOS: `photo.jpg <attached>`
  /^(.{1,255})[(（<][^()（）<>]{1,40}[)）>]\s*$/,
];
const MAX_MARKER_LINE_LENGTH = 600;

/** Returns the file names that the first line of a message may refer to. */
export function listAttachmentNames(text: string): string[] {
  const [firstLine] = text.slice(0, MAX_MARKER_LINE_LENGTH).split('\n', 1);
  return MARKER_PATTERNS.flatMap(pattern => pattern.exec(firstLine)?.[1] ?? []);
}
