import { pbkdf2Sync } from 'node:crypto';
import { createAppFixture } from '../../../test/fixtures/appFixture';
import { createLockFixture, PIN } from '../../../test/fixtures/lockFixture';
import { getSettings } from '../../repositories/settingsRepository';
import { readMirroredSecret } from './mirroredSecret';
import { PIN_VERIFIER } from './pinSecrets';
import { setPin } from './setPin';
import { verifyPin } from './verifyPin';

test('stores only a salted PBKDF2-SHA256 hash of 600,000 iterations', async () => {
  const app = await createAppFixture();

  await setPin(app, PIN);

  const verifier = await readMirroredSecret(app.secretStore, PIN_VERIFIER);
  const salt = Buffer.from(verifier?.saltHex ?? '', 'hex');
  expect(verifier).toEqual({
    saltHex: expect.stringMatching(/^[\da-f]{32}$/),
    iterationCount: 600_000,
    hashHex: pbkdf2Sync(PIN, salt, 600_000, 32, 'sha256').toString('hex'),
  });
});

test('uses a new salt for the same PIN', async () => {
  const app = await createLockFixture();
  const previousVerifier = await readMirroredSecret(app.secretStore, PIN_VERIFIER);

  await setPin(app, PIN);

  expect(await readMirroredSecret(app.secretStore, PIN_VERIFIER)).not.toEqual(previousVerifier);
});

test('replaces the previous PIN', async () => {
  const app = await createLockFixture();

  await setPin(app, '00112233');

  expect(await verifyPin(app, PIN)).toBe('incorrect');
  expect(await verifyPin(app, '00112233')).toBe('correct');
});

test.each(['123', '123456789', '12a4', '1234\n'])('rejects the PIN %j', async pin => {
  await expect(setPin(await createAppFixture(), pin)).rejects.toMatchObject({ code: 'invalidPin' });
});

test('leaves the lock off when the verifier cannot be stored', async () => {
  const app = await createAppFixture();
  jest.spyOn(app.secretStore, 'set').mockRejectedValue(new Error('keychain failure'));

  await expect(setPin(app, PIN)).rejects.toThrow('keychain failure');

  expect(await getSettings(app.database)).toMatchObject({ lockStatus: 'notSetUp' });
});
