import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { createLockFixture, PIN } from '../../../test/fixtures/lockFixture';
import { enterText, pressControl, renderApp } from '../../../test/fixtures/renderApp';
import {
  emitLifecycleState,
  enterPin,
  openSettings,
  renderUnlockedApp,
  suspendApp,
} from '../../../test/fixtures/renderLock';

function isTextMounted(text: string) {
  return screen.queryAllByText(text, { includeHiddenElements: true }).length > 0;
}

afterEach(() => jest.restoreAllMocks());

test('mounts no case content on a cold start', async () => {
  renderApp(await createLockFixture());

  await screen.findByText('Enter your PIN');

  expect(isTextMounted('Cases')).toBe(false);
});

test('unmounts case content on "Lock now"', async () => {
  await renderUnlockedApp(await createLockFixture());

  await pressControl('Lock now');

  expect(screen.getByText('Enter your PIN')).toBeOnTheScreen();
  expect(isTextMounted('Separation 2026')).toBe(false);
});

test('covers the screen and hides it from screen readers in the app switcher', async () => {
  const app = await createLockFixture();
  await renderUnlockedApp(app);

  await emitLifecycleState(app, 'inactive');

  expect(screen.getByTestId('privacy-cover')).toBeOnTheScreen();
  expect(screen.queryByText('Separation 2026')).not.toBeOnTheScreen();
});

test('dismisses the keyboard in the app switcher', async () => {
  const app = await createLockFixture();
  await renderUnlockedApp(app);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await emitLifecycleState(app, 'inactive');

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('shows the same screen after a return within the timeout', async () => {
  const app = await createLockFixture();
  await renderUnlockedApp(app);

  await suspendApp(app, 59_000);

  expect(screen.getByText('Separation 2026')).toBeOnTheScreen();
});

test('unmounts an open sheet after the timeout', async () => {
  const app = await createLockFixture();
  await renderUnlockedApp(app);
  await openSettings();
  await pressControl(/^Auto-lock/);
  await waitFor(() => expect(isTextMounted('Immediately')).toBe(true));

  await suspendApp(app, 60_000);

  expect(isTextMounted('Immediately')).toBe(false);
});

test('returns to the same form with its draft after unlocking', async () => {
  const app = await createLockFixture();
  await renderUnlockedApp(app);
  fireEvent.press(screen.getByText('Separation 2026'));
  await pressControl('Add event');
  await enterText('Title', 'Late handover');

  await suspendApp(app, 60_000);
  await enterPin(PIN);

  expect(await screen.findByDisplayValue('Late handover')).toBeOnTheScreen();
});

test('stays locked when the PIN verifier is unreadable', async () => {
  const app = await createLockFixture();
  jest.spyOn(console, 'warn').mockImplementation();
  await app.secretStore.set('pinVerifierA', 'corrupt');
  await app.secretStore.set('pinVerifierB', 'corrupt');
  renderApp(app);

  await enterPin(PIN);

  expect(screen.getByText(/could not be checked/)).toBeOnTheScreen();
  expect(isTextMounted('Cases')).toBe(false);
});
