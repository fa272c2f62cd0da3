import { screen } from '@testing-library/react-native';
import { importEvidence } from '../../src/usecases/evidence/importEvidence';
import { toPickedFile } from '../fakes/fakePickers';
import { createTestServices } from '../fixtures/appFixture';
import { createLockFixture, PIN, WRONG_PIN } from '../fixtures/lockFixture';
import { pressControl, renderApp } from '../fixtures/renderApp';
import { enterPin, openSettings, renderUnlockedApp, requestWipe } from '../fixtures/renderLock';
import { writeTestFile } from '../fixtures/testFiles';

test('acceptance check 1: a fresh install shows the Notice, then Lock setup', async () => {
  renderApp(createTestServices());
  expect(await screen.findByText(/not a law firm/)).toBeOnTheScreen();

  await pressControl('I understand');

  expect(await screen.findByRole('heading', { name: 'Choose a PIN' })).toBeOnTheScreen();
});

test('acceptance check 2: after a relaunch, PIN 1234 opens the empty Cases screen', async () => {
  const services = createTestServices();
  renderApp(services);
  await pressControl('I understand');
  await enterPin('1234');
  await enterPin('1234');
  await screen.findByText('Create your first case');

  screen.unmount();
  renderApp(services);
  await screen.findByRole('heading', { name: 'Enter your PIN' });
  await enterPin('1234');

  expect(await screen.findByText('Create your first case')).toBeOnTheScreen();
});

test('acceptance check 3: five wrong PINs disable the keypad for 30 s, also after a restart', async () => {
  const app = await createLockFixture();
  renderApp(app);
  for (const pin of Array(5).fill(WRONG_PIN)) {
    await enterPin(pin);
  }
  expect(screen.getByText(/Try again in 0:30/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

  screen.unmount();
  app.clock.advanceTime(29_000);
  renderApp(app);
  await screen.findByText(/Try again in 0:01/);
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

  app.clock.advanceTime(1000);
  expect(await screen.findByRole('button', { name: '1', disabled: false })).toBeOnTheScreen();
});

test('acceptance check 12: "Delete all data" returns to the Notice, and storage used reads 0', async () => {
  const app = await createLockFixture();
  const file = toPickedFile(writeTestFile('letter.txt', 'a'.repeat(5000)));
  await importEvidence(app, { caseId: app.caseId, file });
  await app.database.close();
  await renderUnlockedApp(app);
  await openSettings();
  await screen.findByText('5 KB');

  await requestWipe();
  await enterPin(PIN);

  expect(await screen.findByRole('heading', { name: 'Before you begin' })).toBeOnTheScreen();
  await pressControl('I understand');
  await pressControl('Skip');
  await screen.findByText('Create your first case');
  await openSettings();
  expect(await screen.findByTestId('storage-total')).toHaveTextContent('0 B');
});
