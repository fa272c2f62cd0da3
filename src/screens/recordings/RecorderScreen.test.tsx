import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createCaseFixture } from '../../../test/fixtures/appFixture';
import { pressControl } from '../../../test/fixtures/renderApp';
import { recordOnScreen, renderRecorder } from '../../../test/fixtures/renderRecorder';

const LEGAL_REMINDER = /may be against the law where you live/;

async function renderRunningRecorder() {
  const app = await createCaseFixture();
  await renderRecorder(app);
  await recordOnScreen(app, 3000);
  await screen.findByText('0:03');
  return app;
}

async function renderDeniedRecorder() {
  const app = await createCaseFixture();
  app.permissions.deniedNames.add('microphone');
  const requestPermission = jest.spyOn(app.permissions, 'requestPermission');
  await renderRecorder(app);
  return { app, requestPermission };
}

test('asks for the microphone only when the screen transition has ended', async () => {
  const { requestPermission } = await renderDeniedRecorder();
  expect(requestPermission).not.toHaveBeenCalled();

  fireEvent(screen.getByText(LEGAL_REMINDER), 'appear');

  expect(requestPermission).toHaveBeenCalledWith('microphone');
});

test('offers Record after the microphone is allowed in the system settings', async () => {
  const { app } = await renderDeniedRecorder();
  await pressControl('Open Settings');

  app.lifecycle.emitState('background');
  app.permissions.deniedNames.clear();
  app.lifecycle.emitState('active');

  expect(await screen.findByRole('button', { name: 'Record' })).toBeEnabled();
});

test('shows the legal reminder again on a later opening', async () => {
  await renderRunningRecorder();
  await pressControl('Stop');
  await screen.findByTestId('recording-row');

  await pressControl('New recording');

  expect(await screen.findByText(LEGAL_REMINDER)).toBeOnTheScreen();
});

test('continues the elapsed time after a pause', async () => {
  const app = await renderRunningRecorder();

  await pressControl('Pause');
  await pressControl('Resume');
  await screen.findByRole('button', { name: 'Pause' });
  app.audioRecorder.captureAudio(2000);

  expect(await screen.findByText('0:05')).toBeOnTheScreen();
});

test('draws the newest level as the last bar of the meter', async () => {
  const app = await renderRunningRecorder();

  act(() => app.audioRecorder.captureAudio(100, -30));

  expect(screen.getByTestId('level-meter', { hidden: true }).props.d).toMatch(/v44M[\d. ]+v25$/);
});

test('renders only the meter for a new level', async () => {
  const app = await renderRunningRecorder();
  const listHostElements = () => screen.root.findAll(element => typeof element.type === 'string');
  const previousProps = new Set(listHostElements().map(element => element.props));

  act(() => app.audioRecorder.captureAudio(100, -30));

  const renderedElements = listHostElements().filter(({ props }) => !previousProps.has(props));
  expect(renderedElements.map(element => element.type)).toEqual([
    'RNSVGSvgView',
    'RNSVGGroup',
    'RNSVGPath',
  ]);
});

test('goes on recording when the user declines to leave', async () => {
  const app = await renderRunningRecorder();

  await pressControl('Close');
  await pressControl('Keep recording');

  expect(await screen.findByRole('button', { name: 'Stop' })).toBeEnabled();
  expect(app.audioRecorder.isRecording).toBe(true);
});

test('saves the recording when the user confirms leaving', async () => {
  await renderRunningRecorder();

  await pressControl('Close');
  await pressControl('Stop and save');

  expect(await screen.findByTestId('recording-row')).toHaveTextContent(/R-1 · 0:03/);
});

test('withdraws the question about leaving when the recording is interrupted', async () => {
  const app = await renderRunningRecorder();
  await pressControl('Close');
  await screen.findByText('Stop recording?');

  app.audioRecorder.captureAudio(5000, -160);

  await screen.findByText('Recording interrupted');
  expect(screen.queryByText('Stop recording?')).not.toBeOnTheScreen();
});

test('starts one recording on a double tap', async () => {
  const app = await createCaseFixture();
  const startRecording = jest.spyOn(app.audioRecorder, 'startRecording');
  await renderRecorder(app);
  const recordButton = await screen.findByRole('button', { name: 'Record', disabled: false });

  fireEvent.press(recordButton);
  fireEvent.press(recordButton);
  await pressControl('Stop');
  await screen.findByText('Ready');

  expect(startRecording).toHaveBeenCalledTimes(1);
});

test('says why a recording was interrupted and where it is saved', async () => {
  const app = await renderRunningRecorder();

  app.lifecycle.emitState('background');
  app.lifecycle.emitState('active');

  expect(
    await screen.findByText(
      'It stopped when Daybinder left the screen. What you recorded (0:03) is saved as R-1.',
    ),
  ).toBeOnTheScreen();
});

test('lists an interrupted recording with its note', async () => {
  const app = await renderRunningRecorder();
  app.audioRecorder.captureAudio(5000, -160);
  await screen.findByText('Recording interrupted');

  await pressControl('Close');

  expect(await screen.findByTestId('recording-row')).toHaveTextContent(/Interrupted/);
});

test('says that a recording stopped at the 4 hour limit', async () => {
  const app = await renderRunningRecorder();

  app.audioRecorder.skipToPosition(4 * 60 * 60 * 1000);

  expect(await screen.findByText(/can be up to 4 hours long/)).toBeOnTheScreen();
});

test('saves a recording on a second try after its save failed', async () => {
  const app = await renderRunningRecorder();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest.spyOn(app.fileStore, 'hashFile').mockRejectedValueOnce(new Error('read failed'));

  await pressControl('Stop');
  await pressControl('Try again');
  await screen.findByText('Recording saved');
  await pressControl('Close');

  await waitFor(() => expect(screen.getByTestId('recording-row')).toHaveTextContent(/0:03/));
});
