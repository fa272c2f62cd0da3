/* Drives the Linking mock of React Native's Jest preset. */
import { randomUUID } from 'node:crypto';
import { Linking } from 'react-native';
import { registerCleanup } from '../fixtures/cleanups';

export function setInitialUrl(url: string) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  registerCleanup(() => jest.mocked(Linking.getInitialURL).mockResolvedValue(null));
}

/** Sends the event to the newest listener. */
export function emitUrl(url: string) {
  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url });
}

/** Builds the URL that IncomingFiles.kt builds. */
export function buildAndroidShareUrl(files: object[]) {
  return `daybinder-files:${encodeURIComponent(JSON.stringify(files))}#${randomUUID()}`;
}
