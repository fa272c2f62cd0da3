import { createBiometricFixture } from '../../../test/fixtures/lockFixture';
import { getSettings } from '../../repositories/settingsRepository';
import { disableBiometrics } from './disableBiometrics';
import { verifyBiometrics } from './verifyBiometrics';

test('accepts a successful scan', async () => {
  expect(await verifyBiometrics(await createBiometricFixture(), 'Unlock')).toBe(true);
});

test('shows no prompt while the setting is off', async () => {
  const app = await createBiometricFixture();
  await disableBiometrics(app);
  const authenticate = jest.spyOn(app.biometrics, 'authenticate');

  expect(await verifyBiometrics(app, 'Unlock')).toBe(false);
  expect(authenticate).not.toHaveBeenCalled();
});

test.each([
  { cause: 'a failed scan', changes: { scanResult: 'failed' }, biometricEnabled: true },
  { cause: 'a lockout', changes: { sensor: { status: 'lockedOut' } }, biometricEnabled: true },
  { cause: 'removal', changes: { sensor: { status: 'unavailable' } }, biometricEnabled: false },
  { cause: 'a new enrollment', changes: { hasCredential: false }, biometricEnabled: false },
])(
  'refuses after $cause and leaves biometricEnabled $biometricEnabled',
  async ({ changes, biometricEnabled }) => {
    const app = await createBiometricFixture();
    Object.assign(app.biometrics, changes);

    expect(await verifyBiometrics(app, 'Unlock')).toBe(false);
    expect(await getSettings(app.database)).toMatchObject({ biometricEnabled });
  },
);
