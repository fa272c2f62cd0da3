import { AppDependencies } from '../../types/dependencies';
import { EvidenceItem } from '../../types/evidence';
import { GeneratedImage } from '../../types/services/media';
import { FileStore } from '../../types/services/storage';
import { resolveDataPath } from '../../utils/paths';
import { assertFreeSpace } from '../files/assertFreeSpace';

export type ImageFields = Pick<
  EvidenceItem,
  'thumbnailUri' | 'reportImageUri' | 'reportImageWidth' | 'reportImageHeight'
>;

interface ImageFormat {
  fileName: string;
  maxWidth: number;
  quality: number;
}

const REPORT_IMAGE: ImageFormat = { fileName: 'report.jpg', maxWidth: 1200, quality: 82 };
const THUMBNAIL: ImageFormat = { fileName: 'thumbnail.jpg', maxWidth: 480, quality: 72 };

function getSiblingUri(fileUri: string, fileName: string): string {
  return fileUri.replace(/[^/]+$/, fileName);
}

/** Resolves null for a source that cannot be decoded, and rejects when storage is the cause. */
async function awaitDecodedImage(
  fileStore: FileStore,
  decoding: Promise<GeneratedImage>,
): Promise<GeneratedImage | null> {
  try {
    return await decoding;
  } catch {
    await assertFreeSpace(fileStore, 0);
    return null;
  }
}

async function saveResizedImage(
  { fileStore, imageResizer }: AppDependencies,
  { sourcePath, originalUri }: { sourcePath: string; originalUri: string },
  { fileName, maxWidth, quality }: ImageFormat,
): Promise<(GeneratedImage & { fileUri: string }) | null> {
  const resizing = imageResizer.resizeImage({ sourcePath, maxWidth, quality });
  const image = await awaitDecodedImage(fileStore, resizing);
  if (image === null) {
    return null;
  }
  const fileUri = getSiblingUri(originalUri, fileName);
  const path = resolveDataPath(fileStore, fileUri);
  await fileStore.movePath(image.path, path);
  return { ...image, path, fileUri };
}

export async function createImageCopies(
  dependencies: AppDependencies,
  originalUri: string,
): Promise<Partial<ImageFields>> {
  const sourcePath = resolveDataPath(dependencies.fileStore, originalUri);
  const reportImage = await saveResizedImage(
    dependencies,
    { sourcePath, originalUri },
    REPORT_IMAGE,
  );
  if (reportImage === null) {
    return {};
  }
  const thumbnail = await saveResizedImage(
    dependencies,
    { sourcePath: reportImage.path, originalUri },
    THUMBNAIL,
  );
  return {
    thumbnailUri: thumbnail?.fileUri ?? null,
    reportImageUri: reportImage.fileUri,
    reportImageWidth: reportImage.width,
    reportImageHeight: reportImage.height,
  };
}

export async function createVideoThumbnail(
  dependencies: AppDependencies,
  originalUri: string,
): Promise<Partial<ImageFields>> {
  const { fileStore, imageResizer } = dependencies;
  const extraction = imageResizer.extractVideoFrame(resolveDataPath(fileStore, originalUri));
  const frame = await awaitDecodedImage(fileStore, extraction);
  if (frame === null) {
    return {};
  }
  try {
    const thumbnail = await saveResizedImage(
      dependencies,
      { sourcePath: frame.path, originalUri },
      THUMBNAIL,
    );
    return { thumbnailUri: thumbnail?.fileUri ?? null };
  } finally {
    await fileStore.deletePath(frame.path);
  }
}

export async function deleteImageCopies(fileStore: FileStore, originalUri: string): Promise<void> {
  for (const { fileName } of [REPORT_IMAGE, THUMBNAIL]) {
    await fileStore.deletePath(resolveDataPath(fileStore, getSiblingUri(originalUri, fileName)));
  }
}
