import { listeners, sound } from '../../test/mocks/sound';
import { createAudioPlayer } from './audioPlayer';

jest.mock('react-native-nitro-sound', () => require('../../test/mocks/sound'));

const player = createAudioPlayer();

async function startPlayback() {
  const listener = { onProgress: jest.fn(), onEnd: jest.fn() };
  await player.startPlayback('/data/1.aac', listener);
  return listener;
}

test('reports progress in milliseconds', async () => {
  const { onProgress } = await startPlayback();

  listeners.playback?.({ currentPosition: 400, duration: 10_000 });

  expect(onProgress).toHaveBeenCalledWith({ positionMs: 400, durationMs: 10_000 });
});

test('reports the end to the listener of the newest file only', async () => {
  const firstListener = await startPlayback();
  const secondListener = await startPlayback();

  listeners.playbackEnd?.({ currentPosition: 10_000, duration: 10_000 });

  expect(firstListener.onEnd).not.toHaveBeenCalled();
  expect(secondListener.onEnd).toHaveBeenCalledTimes(1);
});

test('reports no progress after a stop', async () => {
  const { onProgress } = await startPlayback();

  await player.stopPlayback();
  listeners.playback?.({ currentPosition: 400, duration: 10_000 });

  expect(onProgress).not.toHaveBeenCalled();
});

test('seeks in milliseconds', async () => {
  await player.seekPlayback(15_000);

  expect(sound.seekToPlayer).toHaveBeenCalledWith(15_000);
});
