import { PickedFile, Pickers } from '../../src/types/services/media';
import { AppError } from '../../src/utils/errors';
import { getDeviceSettings } from './deviceSettings';
import { writeFile } from './opfs';

const filesByUri = new Map<string, File>();
const incomingFileListeners = new Set<(files: PickedFile[]) => void>();
const undeliveredFiles: PickedFile[] = [];

export function registerPickedFile(file: File): PickedFile {
  const uri = `picked:${crypto.randomUUID()}`;
  filesByUri.set(uri, file);
  return { uri, fileName: file.name, sizeBytes: file.size };
}

function deliverIncomingFiles(): void {
  if (incomingFileListeners.size > 0 && undeliveredFiles.length > 0) {
    const files = undeliveredFiles.splice(0);
    incomingFileListeners.forEach(listener => listener(files));
  }
}

/** Simulates "Open in Daybinder" in another app. */
export function sendIncomingFiles(files: File[]): void {
  undeliveredFiles.push(...files.map(registerPickedFile));
  deliverIncomingFiles();
}

async function openFileInput(options: {
  accept: string;
  multiple: boolean;
}): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    ...options,
    type: 'file',
    hidden: true,
  });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? [], registerPickedFile);
}

function assertPermission(errorCode: 'cameraDenied' | 'libraryDenied'): void {
  if (getDeviceSettings().arePermissionsDenied) {
    throw new AppError(errorCode, 'arePermissionsDenied is set');
  }
}

export const fileInputPickers: Pickers = {
  async pickMedia() {
    assertPermission('libraryDenied');
    return openFileInput({ accept: 'image/*,video/*', multiple: true });
  },
  async takePhoto() {
    assertPermission('cameraDenied');
    return openFileInput({ accept: 'image/*', multiple: false });
  },
  pickDocuments: ({ allowMultiple }) => openFileInput({ accept: '', multiple: allowMultiple }),
  subscribeToIncomingFiles(listener) {
    incomingFileListeners.add(listener);
    deliverIncomingFiles();
    return () => incomingFileListeners.delete(listener);
  },
  async copyPickedFile({ uri }, destinationPath) {
    const file = filesByUri.get(uri);
    if (file === undefined) {
      throw new Error(`uri ${uri} was released or predates a reload`);
    }
    await writeFile(destinationPath, file);
  },
  async releasePickedFile({ uri }) {
    filesByUri.delete(uri);
  },
};
