import { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectTrack } from '../../store/playbackSlice';
import { seekAudio, stopAudio } from '../../store/playbackThunks';
import { Banner } from '../ui/Banner';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { PlayButton } from './PlayButton';
import { SeekBar } from './SeekBar';
import { usePlaybackGuard } from './usePlaybackGuard';

const SKIP_DURATION_MS = 15_000;

interface AudioPlayerProps {
  /** Absolute. */
  path: string;
  /** The stored duration. Without it, seeking becomes available once playback has started. */
  durationMs?: number;
}

/** A seek bar with play, pause and skip controls. It has no frame and fills its parent's width. */
export function AudioPlayer({ path, durationMs: storedDurationMs }: AudioPlayerProps): ReactNode {
  const dispatch = useAppDispatch();
  const track = useAppSelector(state => selectTrack(state, path));
  const durationMs = storedDurationMs ?? track.durationMs;
  usePlaybackGuard(path);

  function seekTo(positionMs: number): void {
    if (positionMs < durationMs) {
      dispatch(seekAudio(path, Math.max(0, Math.round(positionMs))));
    } else {
      dispatch(stopAudio(path));
      dispatch(seekAudio(path, 0));
    }
  }

  return (
    <View style={styles.player}>
      {track.status === 'failed' && (
        <Banner tone="danger" message="This audio could not be played. Tap Play to try again." />
      )}
      <SeekBar positionMs={track.positionMs} durationMs={durationMs} onSeek={seekTo} />
      <Row gap="xl" style={styles.controls}>
        <IconButton
          icon="rewind-15"
          iconSize={28}
          label="Skip back 15 seconds"
          isDisabled={durationMs === 0}
          onPress={() => seekTo(track.positionMs - SKIP_DURATION_MS)}
        />
        <PlayButton path={path} variant="player" />
        <IconButton
          icon="fast-forward-15"
          iconSize={28}
          label="Skip forward 15 seconds"
          isDisabled={durationMs === 0}
          onPress={() => seekTo(track.positionMs + SKIP_DURATION_MS)}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  player: { alignSelf: 'stretch' },
  controls: { justifyContent: 'center' },
});
