import { ReactNode, useState } from 'react';
import { AccessibilityActionEvent, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createThemedStyles } from '../../context/ThemeContext';
import { radii, sizes, spacing } from '../../theme/metrics';
import { formatDuration } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';

const THUMB_SIZE = 16;
const DRAG_THRESHOLD = 4;
const ACCESSIBILITY_STEP_COUNT = 20;
const MIN_ACCESSIBILITY_STEP_MS = 1000;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SeekBarProps {
  positionMs: number;
  /** 0 means unknown, and disables the bar. */
  durationMs: number;
  /** `positionMs` can lie outside the file. */
  onSeek(positionMs: number): void;
}

/** Seeks by drag, by tap and by a screen reader's adjust gesture. */
export function SeekBar({ positionMs, durationMs, onSeek }: SeekBarProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const isEnabled = durationMs > 0;
  const shownPositionMs = Math.max(0, Math.min(dragPositionMs ?? positionMs, durationMs));
  const positionText = formatDuration(shownPositionMs);
  const durationText = formatDuration(durationMs);
  const playedFraction = isEnabled ? shownPositionMs / durationMs : 0;

  const toPositionMs = (x: number): number =>
    ((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * durationMs;
  const drag = Gesture.Pan()
    .withTestId('seek-drag')
    .runOnJS(true)
    .enabled(isEnabled)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ x }) => setDragPositionMs(toPositionMs(x)))
    .onEnd(({ x }, isCompleted) => isCompleted && onSeek(toPositionMs(x)))
    .onFinalize(() => setDragPositionMs(null));
  const tap = Gesture.Tap()
    .withTestId('seek-tap')
    .runOnJS(true)
    .enabled(isEnabled)
    .onStart(({ x }) => onSeek(toPositionMs(x)));

  function adjustPosition({ nativeEvent }: AccessibilityActionEvent): void {
    const stepMs = Math.max(durationMs / ACCESSIBILITY_STEP_COUNT, MIN_ACCESSIBILITY_STEP_MS);
    onSeek(positionMs + (nativeEvent.actionName === 'increment' ? stepMs : -stepMs));
  }

  return (
    <View>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          role="slider"
          aria-label="Playback position"
          aria-disabled={!isEnabled}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(playedFraction * 100)}
          aria-valuetext={isEnabled ? `${positionText} of ${durationText}` : positionText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={adjustPosition}
          onLayout={event => setWidth(event.nativeEvent.layout.width)}
          style={styles.target}
        >
          <View style={styles.track} />
          <View style={[styles.playedTrack, { flex: playedFraction }]} />
          <View style={[styles.thumb, !isEnabled && styles.disabledThumb]} />
          <View style={{ flex: 1 - playedFraction }} />
        </View>
      </GestureDetector>
      <Row aria-hidden isSpread style={styles.times}>
        <TimeLabel text={positionText} />
        <TimeLabel text={isEnabled ? durationText : '–:––'} />
      </Row>
    </View>
  );
}

function TimeLabel({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="caption" color="textTertiary" style={useStyles().time}>
      {text}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { height: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  track: {
    position: 'absolute',
    width: '100%',
    height: 4,
    borderRadius: radii.bar,
    backgroundColor: colors.illustrationLine,
  },
  playedTrack: {
    height: 4,
    borderTopLeftRadius: radii.bar,
    borderBottomLeftRadius: radii.bar,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  disabledThumb: { backgroundColor: colors.borderStrong },
  times: { marginTop: -spacing.sm, pointerEvents: 'none' },
  time: { fontVariant: ['tabular-nums'] },
}));
