import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { Provider as StoreProvider } from 'react-redux';
import { createAppFixture } from '../../../test/fixtures/appFixture';
import { pressControl } from '../../../test/fixtures/renderApp';
import { writeTestFile } from '../../../test/fixtures/testFiles';
import { ServicesContext } from '../../context/ServicesContext';
import { createStore } from '../../store/createStore';
import { AudioPlayer } from './AudioPlayer';

// The thumb is 16 wide, so its center travels 72 points: one for each second of the file.
const BAR_WIDTH = 88;
const getBarX = (seconds: number) => 8 + seconds;

async function renderPlayer(props: { path?: string; durationMs?: number } = {}) {
  const app = await createAppFixture();
  const store = await createStore(app);
  render(
    <ServicesContext value={app}>
      <StoreProvider store={store}>
        <NavigationContainer>
          <AudioPlayer path={writeTestFile('voice.aac', 'audio')} {...props} />
        </NavigationContainer>
      </StoreProvider>
    </ServicesContext>,
  );
  fireEvent(screen.getByRole('slider'), 'layout', {
    nativeEvent: { layout: { width: BAR_WIDTH } },
  });
  return app;
}

async function renderPlayingPlayer(elapsedMs = 20_000) {
  const app = await renderPlayer();
  await pressControl('Play');
  await waitFor(() => expect(app.audioPlayer.isPlaying).toBe(true));
  await act(async () => app.audioPlayer.advancePlayback(elapsedMs));
  return app;
}

test('tells screen readers the position and the duration', async () => {
  await renderPlayingPlayer();

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '0:20 of 1:12' });
});

test('resumes at the position of the pause', async () => {
  const { audioPlayer } = await renderPlayingPlayer();

  await pressControl('Pause');
  await waitFor(() => expect(audioPlayer.isPlaying).toBe(false));
  await pressControl('Play');

  await waitFor(() => expect(audioPlayer).toMatchObject({ isPlaying: true, positionMs: 20_000 }));
});

test.each([
  ['Skip forward 15 seconds', 20_000, 35_000],
  ['Skip back 15 seconds', 20_000, 5000],
  ['Skip back 15 seconds', 4000, 0],
])('"%s" moves from %d ms to %d ms', async (label, elapsedMs, expectedPositionMs) => {
  const { audioPlayer } = await renderPlayingPlayer(elapsedMs);

  await pressControl(label);

  await waitFor(() => expect(audioPlayer.positionMs).toBe(expectedPositionMs));
});

test('ends playback on a skip past the end', async () => {
  const { audioPlayer } = await renderPlayingPlayer(70_000);

  await pressControl('Skip forward 15 seconds');

  await waitFor(() => expect(audioPlayer.isPlaying).toBe(false));
});

test('seeks to a tap on the bar', async () => {
  const { audioPlayer } = await renderPlayingPlayer();

  act(() =>
    fireGestureHandler(getByGestureTestId('seek-tap'), [{ state: State.ACTIVE, x: getBarX(54) }]),
  );

  await waitFor(() => expect(audioPlayer.positionMs).toBe(54_000));
});

test('seeks to the end of a drag', async () => {
  const { audioPlayer } = await renderPlayingPlayer();

  act(() =>
    fireGestureHandler(getByGestureTestId('seek-drag'), [
      { state: State.ACTIVE, x: getBarX(20) },
      { state: State.END, x: getBarX(9) },
    ]),
  );

  await waitFor(() => expect(audioPlayer.positionMs).toBe(9000));
});

test("seeks by a twentieth of the file on a screen reader's adjust gesture", async () => {
  const { audioPlayer } = await renderPlayingPlayer();

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  await waitFor(() => expect(audioPlayer.positionMs).toBe(23_600));
});

test('starts at a position that was chosen before playing', async () => {
  const { audioPlayer } = await renderPlayer({ durationMs: 72_000 });

  await pressControl('Skip forward 15 seconds');
  await pressControl('Play');

  await waitFor(() => expect(audioPlayer).toMatchObject({ isPlaying: true, positionMs: 15_000 }));
});

test('returns to the start at the end of the file', async () => {
  await renderPlayingPlayer(72_000);

  expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '0:00 of 1:12' });
});

test('keeps the position when a call ends playback early', async () => {
  const { audioPlayer } = await renderPlayingPlayer();

  act(() => audioPlayer.emitEnd());

  expect(screen.getByRole('slider')).toHaveAccessibilityValue({ text: '0:20 of 1:12' });
});

test('stops when the app goes to the background', async () => {
  const { audioPlayer, lifecycle } = await renderPlayingPlayer();

  lifecycle.emitState('background');

  await waitFor(() => expect(audioPlayer.isPlaying).toBe(false));
});

test('stops a file that finishes loading after the player has unmounted', async () => {
  const { audioPlayer } = await renderPlayer();
  const startPlayback = jest.spyOn(audioPlayer, 'startPlayback');

  fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  screen.unmount();
  await waitFor(() => expect(startPlayback).toHaveBeenCalled());
  await startPlayback.mock.results[0].value;

  await waitFor(() => expect(audioPlayer.isPlaying).toBe(false));
});

test('says so when the file cannot be played', async () => {
  await renderPlayer({ path: `${writeTestFile('voice.aac', 'audio')}.missing` });

  await pressControl('Play');

  expect(await screen.findByText(/could not be played/)).toBeOnTheScreen();
});
