import { check, request } from 'react-native-permissions';
import { setPlatform } from '../../test/mocks/platform';
import { permissions } from './permissions';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
  ['android', 'camera', 'android.permission.CAMERA'],
] as const)('on %s requests the %s as %s', async (platformName, name, nativeName) => {
  setPlatform(platformName);

  await permissions.requestPermission(name);

  expect(request).toHaveBeenCalledWith(nativeName);
});

test.each([
  ['granted', true],
  ['denied', false],
  ['blocked', false],
  ['unavailable', false],
] as const)('resolves the status %s as %s', async (status, expected) => {
  jest.mocked(request).mockResolvedValueOnce(status);

  expect(await permissions.requestPermission('microphone')).toBe(expected);
});

test('checks a permission without showing a dialog', async () => {
  jest.mocked(check).mockResolvedValueOnce('denied');

  expect(await permissions.isGranted('microphone')).toBe(false);
  expect(request).not.toHaveBeenCalled();
});
