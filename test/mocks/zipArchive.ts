/* Mocks react-native-zip-archive. An operation runs until the test finishes it. */
import { createNativeError } from './platform';

type ProgressListener = (event: { progress: number }) => void;

const progressListeners = new Set<ProgressListener>();
let isCancelled = false;
let settleOperation: () => void;

function startOperation() {
  isCancelled = false;
  return new Promise<void>((resolve, reject) => {
    settleOperation = () => (isCancelled ? reject(createNativeError('ERR_CANCELLED')) : resolve());
  });
}

export function finishOperation() {
  settleOperation();
}

export function emitProgress(progress: number) {
  progressListeners.forEach(listener => listener({ progress }));
}

export const NO_COMPRESSION = 0;
export const zip = jest.fn(startOperation);
export const zipWithPassword = jest.fn(startOperation);
export const unzip = jest.fn(startOperation);
export const unzipWithPassword = jest.fn(startOperation);
export const listContents = jest.fn();

/** Only sets a flag, which the operation reads between two entries. */
export const cancel = jest.fn(async () => {
  isCancelled = true;
});

export function subscribe(listener: ProgressListener) {
  progressListeners.add(listener);
  return { remove: () => progressListeners.delete(listener) };
}
