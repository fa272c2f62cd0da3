import { Linking } from 'react-native';
import { PickedFile } from '../types/services/media';
import { Unsubscribe } from '../types/services/system';
import { createTaskQueue } from '../utils/async';
import { logError } from '../utils/logger';
import { resolveIncomingUrl } from './incomingUrls';

type FilesListener = (files: PickedFile[]) => void;

/** Files sent by "Open in Daybinder". Each is held until there is a listener, and reported once. */
export interface IncomingFiles {
  subscribeToFiles(listener: FilesListener): Unsubscribe;
  /** Lists the files that no listener has received yet. */
  listPendingFiles(): Promise<PickedFile[]>;
}

export function createIncomingFiles(): IncomingFiles {
  const enqueueTask = createTaskQueue();
  const listeners = new Set<FilesListener>();
  const receivedUrls = new Set<string>();
  const pendingFiles: PickedFile[] = [];

  async function receiveUrl(url: string): Promise<void> {
    receivedUrls.add(url);
    pendingFiles.push(...(await resolveIncomingUrl(url)));
  }

  // The initial URL changes when Android starts a new activity in a running process.
  async function receiveInitialUrl(): Promise<void> {
    const url = await Linking.getInitialURL();
    if (url && !receivedUrls.has(url)) {
      await receiveUrl(url);
    }
  }

  function receiveAndReport(receive: () => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      await receive().catch(error => logError('receiveIncomingUrl', error));
      if (listeners.size > 0 && pendingFiles.length > 0) {
        const files = pendingFiles.splice(0);
        listeners.forEach(listener => listener(files));
      }
    });
  }

  Linking.addEventListener('url', ({ url }) => receiveAndReport(() => receiveUrl(url)));

  return {
    subscribeToFiles(listener) {
      listeners.add(listener);
      receiveAndReport(receiveInitialUrl);
      return () => listeners.delete(listener);
    },
    async listPendingFiles() {
      await receiveAndReport(receiveInitialUrl);
      return [...pendingFiles];
    },
  };
}
