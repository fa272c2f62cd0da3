/*
 * The words of a marker are translated, so only its punctuation is matched. iOS puts the marker
 * after a caption, and Android puts it on the line above.
 */

// `<attached: 00000012-PHOTO.jpg>`, `< pièce jointe : 00000012-PHOTO.jpg >`
const IOS_MARKER_PATTERN = /<[^<>:：\n]{1,40}[:：]([^<>\n]{1,255})>/;
// `IMG-20260204-WA0001.jpg (file attached)`
const ANDROID_MARKER_PATTERN = /^(.{1,255})[(（][^()（）\n]{1,40}[)）] ?(?:\n|$)/;

/** Returns the file names that a message may refer to. */
export function listAttachmentNames(text: string): string[] {
  return [IOS_MARKER_PATTERN, ANDROID_MARKER_PATTERN].flatMap(
    pattern => pattern.exec(text)?.[1] ?? [],
  );
}
