import { enrollNewFace, getGenericPassword } from '../../test/mocks/keychain';
import { enrollNewFinger, isSensorAvailable, showPrompt } from '../../test/mocks/nativeBiometrics';
import { createNativeError, PlatformName, setPlatform } from '../../test/mocks/platform';
import { getBiometrics } from './biometrics';

jest.mock('react-native-biometrics', () => require('../../test/mocks/nativeBiometrics'));
jest.mock('react-native-keychain', () => require('../../test/mocks/keychain'));

async function enableBiometrics(platformName: PlatformName) {
  setPlatform(platformName);
  const biometrics = getBiometrics();
  await biometrics.createCredential();
  return biometrics;
}

test.each([
  ['FaceID', 'faceId'],
  ['TouchID', 'touchId'],
  ['Biometrics', 'generic'],
])('reports a %s sensor as %s', async (biometryType, kind) => {
  isSensorAvailable.mockResolvedValue({ available: true, biometryType });

  expect(await getBiometrics().getSensor()).toEqual({ status: 'available', kind });
});

test.each([
  ['Error Domain=com.apple.LocalAuthentication Code=-8 "Biometry is locked out."', 'lockedOut'],
  ['Error Domain=com.apple.LocalAuthentication Code=-7 "No identities"', 'unavailable'],
  ['BIOMETRIC_ERROR_HW_UNAVAILABLE', 'lockedOut'],
  ['BIOMETRIC_ERROR_NONE_ENROLLED', 'unavailable'],
])('reports the sensor error %s as %s', async (error, status) => {
  isSensorAvailable.mockResolvedValue({ available: false, error });

  expect(await getBiometrics().getSensor()).toEqual({ status });
});

describe.each([
  ['ios', enrollNewFace],
  ['android', enrollNewFinger],
] as const)('on %s', (platformName, changeEnrollment) => {
  test('a successful scan authenticates', async () => {
    const biometrics = await enableBiometrics(platformName);

    expect(await biometrics.authenticate('Unlock')).toBe('success');
  });

  test('a new enrollment invalidates the credential', async () => {
    const biometrics = await enableBiometrics(platformName);

    changeEnrollment();

    expect(await biometrics.authenticate('Unlock')).toBe('invalidated');
  });

  test('a deleted credential does not authenticate', async () => {
    const biometrics = await enableBiometrics(platformName);

    await biometrics.deleteCredential();

    expect(await biometrics.authenticate('Unlock')).toBe('invalidated');
  });
});

test('a cancelled iOS prompt fails', async () => {
  const biometrics = await enableBiometrics('ios');
  getGenericPassword.mockRejectedValueOnce(createNativeError('E_AUTH_CANCELED'));

  expect(await biometrics.authenticate('Unlock')).toBe('failed');
});

test('a cancelled Android prompt fails', async () => {
  const biometrics = await enableBiometrics('android');
  showPrompt.mockResolvedValueOnce({ success: false });

  expect(await biometrics.authenticate('Unlock')).toBe('failed');
});

test('an Android lockout fails without invalidating the credential', async () => {
  const biometrics = await enableBiometrics('android');
  showPrompt.mockRejectedValueOnce(new Error('Too many attempts'));

  expect(await biometrics.authenticate('Unlock')).toBe('failed');
});
