import { MAX_TEXT_SIZE_BYTES } from '../../constants/evidenceLimits';
import { AppDependencies } from '../../types/dependencies';
import { EvidenceItem } from '../../types/evidence';
import { opensAsConversation } from '../../utils/chatStatus';
import { resolveDataPath } from '../../utils/paths';
import { truncateText } from '../../utils/truncateText';
import { createImageCopies, createVideoThumbnail, ImageFields } from './imageCopies';
import { readTextFile } from './readTextFile';

const TEXT_PREVIEW_LENGTH = 200;

/** Everything about an item that can be rebuilt from its original file. */
export interface DerivedData {
  fields: ImageFields & Pick<EvidenceItem, 'textPreview' | 'hasUnsupportedEncoding'>;
  /** For `insertPassages`, in the transaction that inserts the item. */
  passages: string[];
}

export const NO_DERIVED_DATA: DerivedData = {
  fields: {
    thumbnailUri: null,
    reportImageUri: null,
    reportImageWidth: null,
    reportImageHeight: null,
    textPreview: null,
    hasUnsupportedEncoding: false,
  },
  passages: [],
};

function buildDerivedData(
  fields: Partial<DerivedData['fields']>,
  passages: string[] = [],
): DerivedData {
  return { fields: { ...NO_DERIVED_DATA.fields, ...fields }, passages };
}

/** Writes image copies into the directory of `fileUri`. Writes nothing to the database. */
export async function createDerivedData(
  dependencies: AppDependencies,
  {
    kind,
    fileUri,
    sizeBytes,
    chatStatus,
  }: Pick<EvidenceItem, 'kind' | 'fileUri' | 'sizeBytes' | 'chatStatus'>,
): Promise<DerivedData> {
  if (kind === 'image') {
    return buildDerivedData(await createImageCopies(dependencies, fileUri));
  }
  if (kind === 'video') {
    return buildDerivedData(await createVideoThumbnail(dependencies, fileUri));
  }
  if (kind === 'text' && sizeBytes <= MAX_TEXT_SIZE_BYTES && !opensAsConversation(chatStatus)) {
    const path = resolveDataPath(dependencies.fileStore, fileUri);
    const { passages, hasUnsupportedEncoding } = await readTextFile(dependencies, path);
    const textPreview = truncateText(passages.slice(0, 2).join('').trim(), TEXT_PREVIEW_LENGTH);
    return buildDerivedData({ textPreview, hasUnsupportedEncoding }, passages);
  }
  return NO_DERIVED_DATA;
}
