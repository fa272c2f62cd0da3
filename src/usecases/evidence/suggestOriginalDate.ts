import { parseExifDate } from '../../parsers/exifDate';
import { parseFileNameDate } from '../../parsers/fileNameDate';
import { LocalDate } from '../../types/dates';
import { EvidenceItem } from '../../types/evidence';
import { PendingImport } from '../../types/evidenceImport';
import { FileStore } from '../../types/services/storage';
import { toLocalDate } from '../../utils/dates';
import { resolveDataPath } from '../../utils/paths';

const METADATA_SIZE_BYTES = 256 * 1024;
const MAX_METADATA_OFFSET_BYTES = 16 * 1024 * 1024;
// These containers can store their EXIF block after the pixels.
const TRAILING_METADATA_TYPES = [
  'image/heic',
  'image/heif',
  'image/avif',
  'image/tiff',
  'image/webp',
];

type StoredOriginal = Pick<EvidenceItem, 'kind' | 'mimeType' | 'fileUri'>;
export type DateFields = Pick<EvidenceItem, 'originalDate' | 'originalDateSource'>;

export function buildDateFields(
  originalDate: LocalDate | null,
  source: EvidenceItem['originalDateSource'],
): DateFields {
  return { originalDate, originalDateSource: originalDate === null ? null : source };
}

async function readExifDate(
  fileStore: FileStore,
  { mimeType, fileUri }: StoredOriginal,
): Promise<LocalDate | null> {
  const path = resolveDataPath(fileStore, fileUri);
  const parsePrefix = async (length: number): Promise<LocalDate | null> =>
    parseExifDate(await fileStore.readBytes(path, { offset: 0, length }));

  const date = await parsePrefix(METADATA_SIZE_BYTES);
  return date === null && TRAILING_METADATA_TYPES.includes(mimeType)
    ? parsePrefix(MAX_METADATA_OFFSET_BYTES)
    : date;
}

/** The day of the import is suggested only for a photo that was just taken. */
export async function suggestOriginalDate(
  fileStore: FileStore,
  { source, startedAt, fileName, details }: PendingImport,
  original: StoredOriginal,
): Promise<DateFields> {
  if (details.originalDate !== undefined) {
    return buildDateFields(details.originalDate, 'user');
  }
  if (source === 'camera') {
    return buildDateFields(toLocalDate(startedAt), 'camera');
  }
  const exifDate = original.kind === 'image' ? await readExifDate(fileStore, original) : null;
  return exifDate === null
    ? buildDateFields(parseFileNameDate(fileName ?? ''), 'fileName')
    : buildDateFields(exifDate, 'exif');
}
