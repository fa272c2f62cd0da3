import { AudioPlayer } from '../../src/types/services/audio';
import { getFileUrl } from './fileUrls';
import { waitForMediaEvent } from './mediaEvents';

async function loadDuration(audio: HTMLAudioElement): Promise<void> {
  await waitForMediaEvent(audio, 'loadedmetadata');
  if (audio.duration === Infinity) {
    // MediaRecorder writes no duration. The browser finds it when a seek reaches the end.
    audio.currentTime = Number.MAX_SAFE_INTEGER;
    await waitForMediaEvent(audio, 'seeked');
    audio.currentTime = 0;
    await waitForMediaEvent(audio, 'seeked');
  }
}

export function createAudioElementPlayer(): AudioPlayer {
  let activeAudio: HTMLAudioElement | undefined;

  function releaseAudio(): void {
    if (activeAudio) {
      activeAudio.ontimeupdate = null;
      activeAudio.onended = null;
      activeAudio.pause();
      activeAudio = undefined;
    }
  }

  return {
    async startPlayback(path, listener) {
      releaseAudio();
      const audio = new Audio(getFileUrl(path));
      activeAudio = audio;
      await loadDuration(audio);
      if (activeAudio !== audio) {
        return;
      }
      audio.ontimeupdate = () =>
        listener.onProgress({
          positionMs: Math.round(audio.currentTime * 1000),
          durationMs: Math.round(audio.duration * 1000),
        });
      audio.onended = () => listener.onEnd();
      await audio.play();
    },
    pausePlayback: async () => activeAudio?.pause(),
    resumePlayback: async () => activeAudio?.play(),
    async seekPlayback(positionMs) {
      if (activeAudio) {
        activeAudio.currentTime = positionMs / 1000;
      }
    },
    stopPlayback: async () => releaseAudio(),
  };
}
