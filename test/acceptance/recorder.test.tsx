import { screen, waitFor } from '@testing-library/react-native';
import { createCaseFixture } from '../fixtures/appFixture';
import { pressControl } from '../fixtures/renderApp';
import { recordOnScreen, renderRecorder } from '../fixtures/renderRecorder';

test('acceptance check 7: with the microphone denied, the recorder explains and links to settings', async () => {
  const app = await createCaseFixture();
  app.permissions.deniedNames.add('microphone');

  await renderRecorder(app);
  await pressControl('Open Settings');

  expect(screen.getByText(/Daybinder needs the microphone to record/)).toBeOnTheScreen();
  expect(app.permissions.settingsOpenCount).toBe(1);
});

test('acceptance check 8: a recording of 10 s is listed as 0:10 and plays back', async () => {
  const app = await createCaseFixture();
  await renderRecorder(app);

  await recordOnScreen(app, 10_000);
  await pressControl('Stop');
  await pressControl('Play R-1');

  expect(screen.getByTestId('recording-row')).toHaveTextContent(/R-1 · 0:10/);
  await waitFor(() => expect(app.audioPlayer.isPlaying).toBe(true));
});
