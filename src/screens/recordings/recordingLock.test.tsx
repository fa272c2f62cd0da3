import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createLockFixture, PIN } from '../../../test/fixtures/lockFixture';
import { createTestRecording } from '../../../test/fixtures/recordingFixture';
import { pressControl } from '../../../test/fixtures/renderApp';
import { enterPin, renderUnlockedApp, suspendApp } from '../../../test/fixtures/renderLock';
import { recordOnScreen } from '../../../test/fixtures/renderRecorder';

/** The case has one recording, and the app locks as soon as it goes to the background. */
async function renderLockableRecordings() {
  const app = await createLockFixture({ autoLockSeconds: 0 });
  await createTestRecording(app);
  await renderUnlockedApp(app);
  fireEvent.press(screen.getByText('Separation 2026'));
  await pressControl('Recordings', 'tab');
  return app;
}

test('stops playback when the app locks', async () => {
  const { audioPlayer } = await renderLockableRecordings();
  await pressControl('Play R-1');
  await waitFor(() => expect(audioPlayer.isPlaying).toBe(true));

  await pressControl('Case menu');
  await pressControl('Lock now');

  await waitFor(() => expect(audioPlayer.isPlaying).toBe(false));
});

test('says after the unlock that the recording was interrupted and saved', async () => {
  const app = await renderLockableRecordings();
  await pressControl('New recording');
  await recordOnScreen(app, 3000);

  await suspendApp(app, 1000);
  await enterPin(PIN);

  expect(await screen.findByText(/\(0:03\) is saved as R-2/)).toBeOnTheScreen();
});

test('returns to the list after an unlock when the save ended behind the lock', async () => {
  const app = await renderLockableRecordings();
  await pressControl('New recording');
  await recordOnScreen(app, 3000);

  fireEvent.press(screen.getByRole('button', { name: 'Stop' }));
  await suspendApp(app, 1000);
  await enterPin(PIN);

  expect(await screen.findByText(/^R-2 · 0:03/)).toBeOnTheScreen();
});

test('still explains a denied microphone after an unlock', async () => {
  const app = await renderLockableRecordings();
  app.permissions.deniedNames.add('microphone');
  await pressControl('New recording');
  await screen.findByText('Microphone access is off');

  await suspendApp(app, 1000);
  await enterPin(PIN);
  await screen.findByRole('heading', { name: 'New recording' });

  expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
});
