import { normalizeSpacing } from './characters';

/*
 * The words of a marker are translated, so only its punctuation is matched. iOS puts the marker
 * after a caption, and Android puts it on the line above.
 */

// `<attached: 00000012-PHOTO.jpg>`, `< pièce jointe : 00000012-PHOTO.jpg >`
const IOS_MARKER_PATTERN = /<[^<>:：\n]{1,40}[:：]([^<>\n]{1,255})>/;
// `IMG-20260204-WA0001.jpg (file attached)`
const ANDROID_MARKER_PATTERN = /^(.{1,255})[(（][^()（）\n]{1,40}[)）] ?(?:\n|$)/;

interface AttachmentMarker {
  text: string;
  fileName: string;
}

/** iOS decomposes the accented letters of entry names. */
export function normalizeFileName(fileName: string): string {
  return normalizeSpacing(fileName).normalize();
}

/** Returns the parts of a message that look like a marker. Ordinary words can look like one too. */
export function listAttachmentMarkers(text: string): AttachmentMarker[] {
  return [IOS_MARKER_PATTERN, ANDROID_MARKER_PATTERN].flatMap(pattern => {
    const match = pattern.exec(text);
    return match === null ? [] : { text: match[0], fileName: normalizeFileName(match[1]) };
  });
}

/** Returns `text` without the marker that attaches `fileName`. */
export function getAttachmentCaption(text: string, fileName: string): string {
  const marker = listAttachmentMarkers(text).find(
    candidate => candidate.fileName === normalizeFileName(fileName),
  );
  return text
    .replace(marker?.text ?? '', '')
    .replaceAll('\u200e', '')
    .trim();
}
