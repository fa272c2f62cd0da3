import { errorCodes, isErrorWithCode, pick, types } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import ImagePicker from 'react-native-image-crop-picker';
import { PickedFile, Pickers } from '../types/services/media';
import { AppError } from '../utils/errors';
import { toPath } from './fileUrls';
import { IncomingFiles } from './incomingFiles';
import { copyPickedFile, isContentUri, releasePickedFile } from './pickedFiles';

const MAX_LIBRARY_SELECTION_COUNT = 10_000;

async function openDocumentPicker(type: string[], allowMultiple: boolean): Promise<PickedFile[]> {
  // In `import` mode iOS hands over a copy. In `open` mode it would hand over the original.
  const documents = await pick({ mode: 'import', type, allowMultiSelection: allowMultiple });
  return documents.map(({ uri, name, size }) => ({
    uri: isContentUri(uri) ? uri : toPath(uri),
    fileName: name,
    sizeBytes: size,
  }));
}

async function openMediaLibrary(): Promise<PickedFile[]> {
  if (Platform.OS === 'android') {
    // On Android, image-crop-picker re-encodes HEIC and WebP whatever its options.
    return openDocumentPicker([types.images, types.video], true);
  }
  // Only this combination keeps an image's bytes and a video's streams.
  const assets = await ImagePicker.openPicker({
    mediaType: 'any',
    multiple: true,
    maxFiles: MAX_LIBRARY_SELECTION_COUNT,
    compressImageQuality: 1,
    compressVideoPreset: 'Passthrough',
  });
  return assets.map(({ path, filename, size }) => ({
    uri: toPath(path),
    fileName: filename ?? null,
    sizeBytes: size,
  }));
}

async function openCamera(): Promise<PickedFile[]> {
  const photo = await ImagePicker.openCamera({ mediaType: 'photo', compressImageQuality: 1 });
  return [{ uri: toPath(photo.path), fileName: null, sizeBytes: photo.size }];
}

function handlePickerError(error: unknown): PickedFile[] {
  switch (isErrorWithCode(error) ? error.code : null) {
    case errorCodes.OPERATION_CANCELED:
    case 'E_PICKER_CANCELLED':
      return [];
    case 'E_NO_CAMERA_PERMISSION':
      throw new AppError('cameraDenied', 'camera permission was denied');
    case 'E_NO_LIBRARY_PERMISSION':
      throw new AppError('libraryDenied', 'photo library permission was denied');
    default:
      throw error;
  }
}

export function createPickers(incomingFiles: IncomingFiles): Pickers {
  return {
    copyPickedFile,
    releasePickedFile,
    subscribeToIncomingFiles: incomingFiles.subscribeToFiles,
    pickMedia: () => openMediaLibrary().catch(handlePickerError),
    takePhoto: () => openCamera().catch(handlePickerError),
    pickDocuments: ({ allowMultiple }) =>
      openDocumentPicker([types.allFiles], allowMultiple).catch(handlePickerError),
  };
}
