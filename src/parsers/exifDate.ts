import ExifReader from 'exifreader';
import { LocalDate } from '../types/dates';
import { buildLocalDate } from './calendarDate';

// The DateTime tag is excluded: an editor sets it to the day of the last change.
const CAPTURE_TAGS = ['DateTimeOriginal', 'DateTimeDigitized'] as const;
const EXIF_DATE_PATTERN = /^((?:19|20)\d\d)[:/-](\d\d)[:/-](\d\d)/;

function readCaptureTags(bytes: Uint8Array): string[] {
  try {
    const { exif } = ExifReader.load(bytes, {
      expanded: true,
      includeTags: { exif: [...CAPTURE_TAGS] },
    });
    return CAPTURE_TAGS.map(name => exif?.[name]?.description ?? '');
  } catch {
    // The library throws for an unknown format and for an image without metadata.
    return [];
  }
}

/** Returns the day on the camera's clock. `bytes` can be the start of the file only. */
export function parseExifDate(bytes: Uint8Array): LocalDate | null {
  const dates = readCaptureTags(bytes).map(value => {
    const match = EXIF_DATE_PATTERN.exec(value);
    return match && buildLocalDate(match[1], match[2], match[3]);
  });
  return dates.find(date => date !== null) ?? null;
}
