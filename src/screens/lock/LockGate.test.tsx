import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { toPickedFile } from '../../../test/fakes/fakePickers';
import { createLockFixture, PIN } from '../../../test/fixtures/lockFixture';
import { enterText, pressControl, renderApp } from '../../../test/fixtures/renderApp';
import {
  emitLifecycleState,
  enterPin,
  openSettings,
  renderUnlockedApp,
  suspendApp,
} from '../../../test/fixtures/renderLock';
import { writeTestFile } from '../../../test/fixtures/testFiles';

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

test('unmounts a preloaded timeline on "Lock now"', async () => {
  await renderUnlockedApp(await createLockFixture());
  await waitFor(() => expect(isTextMounted('No events yet')).toBe(true));

  await pressControl('Lock now');

  expect(isTextMounted('No events yet')).toBe(false);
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

test('locks when the background event arrives only after the suspension', async () => {
  const app = await createLockFixture();
  await renderUnlockedApp(app);

  app.clock.advanceTime(120_000);
  await suspendApp(app, 0);

  expect(isTextMounted('Separation 2026')).toBe(false);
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

describe('with an immediate lock and a picker that reports the app as in the background', () => {
  async function openPicker() {
    const app = await createLockFixture({ autoLockSeconds: 0 });
    const files = [toPickedFile(writeTestFile('letter.txt', 'Dear Sam'))];
    let resolvePicker = () => {};
    jest.spyOn(app.pickers, 'pickDocuments').mockImplementation(() => {
      app.lifecycle.emitState('background');
      return new Promise(resolve => {
        resolvePicker = () => resolve(files);
      });
    });
    await renderUnlockedApp(app);
    fireEvent.press(screen.getByText('Separation 2026'));
    await pressControl('Evidence', 'tab');
    await pressControl('Add evidence');
    await pressControl(/^Document/);
    await screen.findByTestId('privacy-cover');
    return { app, resolvePicker };
  }

  test('stays unlocked when the picker resolves within 60 s, before the active event', async () => {
    const { app, resolvePicker } = await openPicker();

    app.clock.advanceTime(59_000);
    resolvePicker();
    await waitFor(() => expect(isTextMounted('Added as E-1')).toBe(true));
    await emitLifecycleState(app, 'active');

    expect(screen.getByText('Added as E-1')).toBeOnTheScreen();
  });

  test('locks after 60 s and still imports what was picked', async () => {
    const { app, resolvePicker } = await openPicker();

    app.clock.advanceTime(60_000);
    await emitLifecycleState(app, 'active');
    resolvePicker();
    await enterPin(PIN);

    expect(await screen.findByText('Added as E-1')).toBeOnTheScreen();
  });
});
