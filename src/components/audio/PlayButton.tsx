import { ReactNode } from 'react';
import { createThemedStyles } from '../../context/ThemeContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { selectTrack } from '../../store/playbackSlice';
import { pauseAudio, playAudio } from '../../store/playbackThunks';
import { radii, sizes } from '../../theme/metrics';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface PlayButtonProps {
  path: string;
  variant: 'player' | 'row';
  /** Follows "Play" or "Pause" in the label that screen readers get. */
  trackName?: string;
  onPlay?(): void;
}

export function PlayButton({ path, variant, trackName, onPlay }: PlayButtonProps): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector(state => selectTrack(state, path).status === 'playing');
  const isFilled = variant === 'player' || isPlaying;
  const actionLabel = isPlaying ? 'Pause' : 'Play';

  function togglePlayback(): void {
    if (isPlaying) {
      dispatch(pauseAudio(path));
    } else {
      dispatch(playAudio(path));
      onPlay?.();
    }
  }

  return (
    <Touchable
      aria-label={trackName ? `${actionLabel} ${trackName}` : actionLabel}
      onPress={togglePlayback}
      style={[styles.button, styles[variant], isFilled && styles.filled]}
    >
      <Icon
        name={isPlaying ? 'pause' : 'play'}
        size={variant === 'player' ? 32 : 24}
        color={isFilled ? 'onPrimary' : 'primary'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primarySoft,
  },
  player: { width: sizes.floatingButton, height: sizes.floatingButton },
  row: { width: sizes.touchTarget, height: sizes.touchTarget },
  filled: { backgroundColor: colors.primary },
}));
