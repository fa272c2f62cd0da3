import * as keychain from '../../test/mocks/keychain';
import { SECRET_NAMES } from '../types/services/storage';
import { secretStore } from './secretStore';

jest.mock('react-native-keychain', () => require('../../test/mocks/keychain'));

beforeEach(() => keychain.keychainItems.clear());

test('keeps each secret in its own item', async () => {
  await Promise.all(SECRET_NAMES.map(name => secretStore.set(name, name)));

  expect(await Promise.all(SECRET_NAMES.map(name => secretStore.get(name)))).toEqual(SECRET_NAMES);
});

test('stores a secret for this device only, without a biometric prompt', async () => {
  await secretStore.set('databaseKey', 'key');

  expect(keychain.keychainItems.get('databaseKey')).toMatchObject({
    accessible: keychain.ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
});

test('resolves null for a missing secret', async () => {
  expect(await secretStore.get('databaseKey')).toBeNull();
});

test('rejects for an unreadable secret', async () => {
  keychain.getGenericPassword.mockRejectedValueOnce(new Error('decryption failed'));

  await expect(secretStore.get('databaseKey')).rejects.toThrow('decryption failed');
});

test('rejects a write that resolved false', async () => {
  keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(secretStore.set('databaseKey', 'key')).rejects.toThrow('returned false');
});

test('clears every secret', async () => {
  await Promise.all(SECRET_NAMES.map(name => secretStore.set(name, 'value')));

  await secretStore.clear();

  expect(keychain.keychainItems.size).toBe(0);
});
