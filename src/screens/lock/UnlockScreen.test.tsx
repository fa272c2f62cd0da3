import { screen, waitFor } from '@testing-library/react-native';
import { createBiometricFixture, PIN } from '../../../test/fixtures/lockFixture';
import { pressControl, renderApp } from '../../../test/fixtures/renderApp';
import { emitLifecycleState, enterPin } from '../../../test/fixtures/renderLock';
import { yieldToEventLoop } from '../../utils/async';

async function renderAfterScan(app: Awaited<ReturnType<typeof createBiometricFixture>>) {
  renderApp(app);
  await screen.findByText('Separation 2026');
  return jest.spyOn(app.biometrics, 'authenticate');
}

test('unlocks with a scan on a cold start, without a tap', async () => {
  renderApp(await createBiometricFixture());

  expect(await screen.findByText('Separation 2026')).toBeOnTheScreen();
});

test('accepts the PIN after a failed scan', async () => {
  const app = await createBiometricFixture();
  app.biometrics.scanResult = 'failed';
  renderApp(app);

  await enterPin(PIN);

  expect(await screen.findByText('Separation 2026')).toBeOnTheScreen();
});

test('does not scan by itself after "Lock now"', async () => {
  const authenticate = await renderAfterScan(await createBiometricFixture());

  await pressControl('Lock now');
  await enterPin(PIN);

  expect(authenticate).not.toHaveBeenCalled();
});

test('scans on request', async () => {
  await renderAfterScan(await createBiometricFixture());
  await pressControl('Lock now');

  await pressControl('Use Face ID');

  expect(await screen.findByText('Separation 2026')).toBeOnTheScreen();
});

test('delays the prompt until the app is in the foreground', async () => {
  const app = await createBiometricFixture({ autoLockSeconds: 0 });
  const authenticate = await renderAfterScan(app);

  await emitLifecycleState(app, 'background');
  expect(authenticate).not.toHaveBeenCalled();
  await emitLifecycleState(app, 'active');

  await waitFor(() => expect(authenticate).toHaveBeenCalledTimes(1));
});

describe.each(['inactive', 'background'] as const)('a prompt that reports %s', state => {
  async function renderWithPrompt(result: 'success' | 'failed') {
    const app = await createBiometricFixture({ autoLockSeconds: 0 });
    const authenticate = jest.spyOn(app.biometrics, 'authenticate').mockImplementation(async () => {
      app.lifecycle.emitState(state);
      await yieldToEventLoop();
      return result;
    });
    renderApp(app);
    await screen.findByTestId('privacy-cover');
    await authenticate.mock.results[0].value;
    await emitLifecycleState(app, 'active');
    return authenticate;
  }

  test('does not reopen after it is cancelled', async () => {
    const authenticate = await renderWithPrompt('failed');

    await enterPin(PIN);

    expect(authenticate).toHaveBeenCalledTimes(1);
  });

  test('does not lock the app again after it succeeds', async () => {
    const authenticate = await renderWithPrompt('success');

    await screen.findByText('Separation 2026');

    expect(authenticate).toHaveBeenCalledTimes(1);
  });
});

test.each([
  { cause: 'a new enrollment', changes: { hasCredential: false } },
  { cause: 'their removal', changes: { sensor: { status: 'unavailable' } } },
])('stops offering biometrics after $cause and says why', async ({ changes }) => {
  const app = await createBiometricFixture();
  Object.assign(app.biometrics, changes);

  renderApp(app);

  expect(await screen.findByText(/only your PIN works now/)).toBeOnTheScreen();
  expect(screen.queryByText('Use Face ID')).not.toBeOnTheScreen();
});
