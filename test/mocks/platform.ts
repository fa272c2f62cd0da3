import { Platform } from 'react-native';
import { registerCleanup } from '../fixtures/cleanups';

export const PLATFORM_NAMES = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORM_NAMES)[number];

/** Sets `Platform.OS` for the current test. */
export function setPlatform(platformName: PlatformName) {
  const property = jest.replaceProperty(Platform, 'OS', platformName);
  registerCleanup(() => property.restore());
}

/** Builds the error with which a native module rejects. */
export function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code });
}
