import { mergeUint8Arrays } from '@cantoo/pdf-lib';

const MARKER_PREFIX = 0xff;
const MARKER_LENGTH = 2;
const START_OF_SCAN = 0xda;
/** APP1 holds EXIF, GPS and XMP data, APP13 holds IPTC data, and COM holds comments. */
const METADATA_MARKERS = [0xe1, 0xed, 0xfe];

/** Removes the metadata segments without decoding the image. */
export function stripJpegMetadata(bytes: Uint8Array): Uint8Array {
  const keptRanges: Uint8Array[] = [];
  let rangeStart = 0;
  let offset = MARKER_LENGTH;
  while (bytes[offset] === MARKER_PREFIX && bytes[offset + 1] !== START_OF_SCAN) {
    const segmentEnd = offset + MARKER_LENGTH + bytes[offset + 2] * 256 + bytes[offset + 3];
    if (METADATA_MARKERS.includes(bytes[offset + 1])) {
      keptRanges.push(bytes.subarray(rangeStart, offset));
      rangeStart = segmentEnd;
    }
    offset = segmentEnd;
  }
  return rangeStart === 0 ? bytes : mergeUint8Arrays([...keptRanges, bytes.subarray(rangeStart)]);
}
