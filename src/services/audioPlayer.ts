import { createSound } from 'react-native-nitro-sound';
import { AudioPlayer } from '../types/services/audio';

const PROGRESS_INTERVAL_SECONDS = 0.2;

export function createAudioPlayer(): AudioPlayer {
  const sound = createSound();
  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);

  async function stopPlayback(): Promise<void> {
    sound.removePlayBackListener();
    sound.removePlaybackEndListener();
    await sound.stopPlayer();
  }

  return {
    stopPlayback,
    async startPlayback(path, listener) {
      // On iOS, startPlayer would leave the previous file's progress timer running.
      await stopPlayback();
      sound.addPlayBackListener(({ currentPosition, duration }) =>
        listener.onProgress({ positionMs: currentPosition, durationMs: duration }),
      );
      sound.addPlaybackEndListener(() => listener.onEnd());
      await sound.startPlayer(path);
    },
    async pausePlayback() {
      await sound.pausePlayer();
    },
    async resumePlayback() {
      await sound.resumePlayer();
    },
    async seekPlayback(positionMs) {
      await sound.seekToPlayer(positionMs);
    },
  };
}
