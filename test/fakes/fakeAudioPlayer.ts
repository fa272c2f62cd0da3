import { AudioPlayer } from '../../src/types/services/audio';

export interface FakeAudioPlayer extends AudioPlayer {
  isPlaying: boolean;
}

export function createFakeAudioPlayer(): FakeAudioPlayer {
  const setPlaying = async (isPlaying: boolean) => {
    player.isPlaying = isPlaying;
  };
  const player: FakeAudioPlayer = {
    isPlaying: false,
    startPlayback: () => setPlaying(true),
    pausePlayback: () => setPlaying(false),
    resumePlayback: () => setPlaying(true),
    seekPlayback: async () => undefined,
    stopPlayback: () => setPlaying(false),
  };
  return player;
}
