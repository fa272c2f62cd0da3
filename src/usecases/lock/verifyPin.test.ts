import {
  createLockFixture,
  PIN,
  verifyWrongPins,
  WRONG_PIN,
} from '../../../test/fixtures/lockFixture';
import { getRemainingLockoutMs } from './pinAttempts';
import { verifyPin } from './verifyPin';

const YEAR_MS = 365 * 24 * 60 * 60_000;

test('accepts the PIN', async () => {
  expect(await verifyPin(await createLockFixture(), PIN)).toBe('correct');
});

test.each([WRONG_PIN, `${PIN}0`, ''])('rejects the PIN "%s"', async pin => {
  expect(await verifyPin(await createLockFixture(), pin)).toBe('incorrect');
});

test('locks out for 30 s at the fifth failure and doubles up to 15 min', async () => {
  const app = await createLockFixture();
  const lockoutSeconds = [];

  while (lockoutSeconds.length < 11) {
    await verifyPin(app, WRONG_PIN);
    const lockoutMs = await getRemainingLockoutMs(app);
    lockoutSeconds.push(lockoutMs / 1000);
    app.clock.advanceTime(lockoutMs);
  }

  expect(lockoutSeconds).toEqual([0, 0, 0, 0, 30, 60, 120, 240, 480, 900, 900]);
});

test('refuses the correct PIN until the lockout ends', async () => {
  const app = await createLockFixture();
  await verifyWrongPins(app, 5);

  app.clock.advanceTime(29_999);
  expect(await verifyPin(app, PIN)).toBe('lockedOut');
  app.clock.advanceTime(1);
  expect(await verifyPin(app, PIN)).toBe('correct');
});

test('resets the counter after the correct PIN', async () => {
  const app = await createLockFixture();
  await verifyWrongPins(app, 4);

  await verifyPin(app, PIN);
  await verifyWrongPins(app, 4);

  expect(await getRemainingLockoutMs(app)).toBe(0);
});

test('counts an attempt that is interrupted during hashing', async () => {
  const app = await createLockFixture();
  await verifyWrongPins(app, 4);
  jest.spyOn(app.crypto, 'deriveKey').mockRejectedValue(new Error('process killed'));

  await expect(verifyPin(app, WRONG_PIN)).rejects.toThrow('process killed');

  expect(await getRemainingLockoutMs(app)).toBe(30_000);
});

test('does not check a PIN whose attempt cannot be stored', async () => {
  const app = await createLockFixture();
  jest.spyOn(app.secretStore, 'set').mockRejectedValue(new Error('disk full'));

  await expect(verifyPin(app, PIN)).rejects.toThrow('disk full');
});

test('limits the lockout to its step when the clock is set back', async () => {
  const app = await createLockFixture();
  await verifyWrongPins(app, 5);

  app.clock.advanceTime(-YEAR_MS);
  expect(await getRemainingLockoutMs(app)).toBe(30_000);
  app.clock.advanceTime(30_000);

  expect(await verifyPin(app, PIN)).toBe('correct');
});

test('rejects when the verifier is missing', async () => {
  const app = await createLockFixture();
  await app.secretStore.clear();

  await expect(verifyPin(app, PIN)).rejects.toThrow('PIN verifier');
});
