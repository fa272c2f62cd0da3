import { access } from 'node:fs/promises';
import { AudioPlayer, PlaybackListener } from '../../src/types/services/audio';

const PROGRESS_INTERVAL_MS = 200;

export interface FakeAudioPlayer extends AudioPlayer {
  isPlaying: boolean;
  loadedPath: string | null;
  positionMs: number;
  /** The duration that is reported for every file. */
  durationMs: number;
  /** Plays for `elapsedMs`, or to the end of the file. */
  advancePlayback(elapsedMs: number): void;
  /** What nitro-sound emits at the end of a file, and on iOS also when a call comes in. */
  emitEnd(): void;
}

/** Like nitro-sound, it rejects a missing file and any command while no file is loaded. */
export function createFakeAudioPlayer(): FakeAudioPlayer {
  let listener: PlaybackListener | undefined;

  async function updateLoadedPlayer(changes: Partial<FakeAudioPlayer>) {
    if (player.loadedPath === null) {
      throw new Error('No player instance');
    }
    Object.assign(player, changes);
  }

  const player: FakeAudioPlayer = {
    isPlaying: false,
    loadedPath: null,
    positionMs: 0,
    durationMs: 72_000,
    async startPlayback(path, playbackListener) {
      await player.stopPlayback();
      await access(path);
      listener = playbackListener;
      Object.assign(player, { loadedPath: path, positionMs: 0, isPlaying: true });
    },
    pausePlayback: () => updateLoadedPlayer({ isPlaying: false }),
    resumePlayback: () => updateLoadedPlayer({ isPlaying: true }),
    seekPlayback: positionMs => updateLoadedPlayer({ positionMs }),
    async stopPlayback() {
      listener = undefined;
      Object.assign(player, { loadedPath: null, isPlaying: false });
    },
    advancePlayback(elapsedMs) {
      const targetPositionMs = player.positionMs + elapsedMs;
      while (player.isPlaying && player.positionMs < targetPositionMs) {
        player.positionMs += PROGRESS_INTERVAL_MS;
        if (player.positionMs >= player.durationMs) {
          player.emitEnd();
        } else {
          listener?.onProgress({ positionMs: player.positionMs, durationMs: player.durationMs });
        }
      }
    },
    emitEnd() {
      player.isPlaying = false;
      listener?.onProgress({ positionMs: player.durationMs, durationMs: player.durationMs });
      listener?.onEnd();
    },
  };
  return player;
}
