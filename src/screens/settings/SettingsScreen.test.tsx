import { screen, waitFor } from '@testing-library/react-native';
import { version } from '../../../package.json';
import { AppFixture, createCaseFixture } from '../../../test/fixtures/appFixture';
import {
  createBiometricFixture,
  createLockFixture,
  PIN,
  verifyWrongPins,
  WRONG_PIN,
} from '../../../test/fixtures/lockFixture';
import { pressControl, renderApp, renderCasesScreen } from '../../../test/fixtures/renderApp';
import {
  enterPin,
  openSettings,
  renderUnlockedApp,
  requestWipe,
  suspendApp,
} from '../../../test/fixtures/renderLock';
import { listCases } from '../../repositories/caseRepository';
import { darkTheme } from '../../theme/Theme';
import { verifyPin } from '../../usecases/lock/verifyPin';

async function renderWithoutLock() {
  await renderCasesScreen(await createCaseFixture());
  await openSettings();
}

async function renderWithPin(app: AppFixture) {
  await renderUnlockedApp(app);
  await openSettings();
  return app;
}

async function renderWithBiometrics() {
  const app = await createBiometricFixture();
  renderApp(app);
  await openSettings();
  return app;
}

test('warns about a skipped lock until a PIN is set', async () => {
  await renderWithoutLock();
  await screen.findByText(/No lock is set/);

  await pressControl('Set a PIN');
  await enterPin(PIN);
  await enterPin(PIN);

  await screen.findByRole('button', { name: 'Change PIN' });
  expect(screen.queryByText(/No lock is set/)).not.toBeOnTheScreen();
});

test('changes the PIN after the current one is entered', async () => {
  const app = await renderWithPin(await createLockFixture());

  await pressControl('Change PIN');
  await enterPin(PIN);
  await enterPin('97531');
  await enterPin('97531');

  await screen.findByText('PIN changed');
  expect(await verifyPin(app, '97531')).toBe('correct');
});

test('counts a wrong PIN in "Change PIN" toward the lockout of the Unlock screen', async () => {
  const app = await renderWithPin(await createLockFixture({ autoLockSeconds: 0 }));
  await verifyWrongPins(app, 4);

  await pressControl('Change PIN');
  await enterPin(WRONG_PIN);
  await suspendApp(app, 5000);

  await screen.findByText(/Try again in 0:25/);
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeDisabled();
});

test('requires the PIN to turn biometrics on', async () => {
  const app = await createLockFixture();
  app.biometrics.sensor = { status: 'available', kind: 'faceId' };
  await renderWithPin(app);

  await pressControl(/Face ID/, 'switch');
  await screen.findByText('Enter your PIN');
  expect(app.biometrics.hasCredential).toBe(false);
  await enterPin(PIN);

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('keeps biometrics off when they are removed from the phone and added again', async () => {
  const app = await renderWithBiometrics();

  app.biometrics.sensor = { status: 'unavailable' };
  await suspendApp(app, 1000);
  app.biometrics.sensor = { status: 'available', kind: 'faceId' };
  await suspendApp(app, 1000);

  expect(await screen.findByRole('switch', { checked: false })).toBeOnTheScreen();
});

test('applies a new auto-lock timeout', async () => {
  const app = await renderWithPin(await createLockFixture());

  await pressControl(/^Auto-lock/);
  await pressControl('Immediately', 'radio');
  await screen.findByRole('button', { name: /Immediately/ });
  await suspendApp(app, 0);

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
});

test('applies the dark appearance', async () => {
  await renderWithoutLock();

  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');

  const color = darkTheme.colors.textPrimary;
  await waitFor(() => expect(screen.getByText('Storage used')).toHaveStyle({ color }));
});

test('shows the version of package.json', async () => {
  await renderWithoutLock();

  expect(await screen.findByText(`Daybinder ${version}`)).toBeOnTheScreen();
});

test('opens the disclaimer', async () => {
  await renderWithoutLock();

  await pressControl('Disclaimer and privacy');

  expect(await screen.findByText(/not a law firm/)).toBeOnTheScreen();
});

describe('"Delete all data"', () => {
  test('is disabled until DELETE is typed', async () => {
    await renderWithoutLock();

    await requestWipe('DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('needs only the typed word when no lock is set', async () => {
    await renderWithoutLock();

    await requestWipe();

    expect(await screen.findByText('Before you begin')).toBeOnTheScreen();
  });

  test('accepts a biometric scan', async () => {
    await renderWithBiometrics();

    await requestWipe();

    expect(await screen.findByText('Before you begin')).toBeOnTheScreen();
  });

  test('deletes nothing when the identity check is closed after a wrong PIN', async () => {
    const { database } = await renderWithPin(await createLockFixture());

    await requestWipe();
    await enterPin(WRONG_PIN);
    await pressControl('Close');

    await screen.findByText('This cannot be undone');
    expect(await listCases(database)).toHaveLength(1);
  });
});
