/* Mocks react-native-biometrics. Keys behave as on Android. */
let hasValidKey = false;

export const isSensorAvailable = jest.fn();
export const showPrompt = jest.fn(async () => ({ success: true }));

export function enrollNewFinger() {
  hasValidKey = false;
}

export default class NativeBiometrics {
  isSensorAvailable = isSensorAvailable;

  async createKeys() {
    hasValidKey = true;
  }

  async deleteKeys() {
    hasValidKey = false;
  }

  async createSignature() {
    if (!hasValidKey) {
      throw new Error('Error generating signature: Key permanently invalidated');
    }
    return showPrompt();
  }
}
