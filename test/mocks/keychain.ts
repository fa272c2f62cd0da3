/* Mocks react-native-keychain. */
interface ItemOptions {
  service: string;
  accessControl?: string;
}

export const keychainItems = new Map<string, ItemOptions & { password: string }>();

export const ACCESS_CONTROL = { BIOMETRY_CURRENT_SET: 'BiometryCurrentSet' };
export const ACCESSIBLE = {
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'AccessibleWhenPasscodeSetThisDeviceOnly',
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

/** Resolves false for a missing item. */
export const getGenericPassword = jest.fn(
  async ({ service }: ItemOptions) => keychainItems.get(service) ?? false,
);

export const setGenericPassword = jest.fn(
  async (_username: string, password: string, options: ItemOptions): Promise<object | false> => {
    keychainItems.set(options.service, { ...options, password });
    return { service: options.service };
  },
);

export const resetGenericPassword = async ({ service }: ItemOptions) =>
  keychainItems.delete(service);

/** On iOS, a new enrollment makes the items bound to the previous set unfindable. */
export function enrollNewFace() {
  for (const [service, item] of keychainItems) {
    if (item.accessControl === ACCESS_CONTROL.BIOMETRY_CURRENT_SET) {
      keychainItems.delete(service);
    }
  }
}
