import { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { LEVEL_HISTORY_LENGTH } from '../../store/recorderSlice';

const MIN_LEVEL_DB = -60;
const BAR_WIDTH = 4;
const BAR_PITCH = 7;
const METER_WIDTH = LEVEL_HISTORY_LENGTH * BAR_PITCH;
const METER_HEIGHT = 104;

function getBarHeight(levelDb: number): number {
  const fraction = Math.max(0, Math.min(1, 1 - levelDb / MIN_LEVEL_DB));
  // Squaring keeps background noise low, so that speech stands out.
  return Math.max(1, Math.round(fraction ** 2 * (METER_HEIGHT - BAR_WIDTH)));
}

/** One vertical line for each level, with the newest on the right. */
function buildBarsPath(levelsDb: number[]): string {
  const firstLevelIndex = levelsDb.length - LEVEL_HISTORY_LENGTH;
  return Array.from({ length: LEVEL_HISTORY_LENGTH }, (_, barIndex) => {
    const height = getBarHeight(levelsDb[firstLevelIndex + barIndex] ?? MIN_LEVEL_DB);
    return `M${(barIndex + 0.5) * BAR_PITCH} ${(METER_HEIGHT - height) / 2}v${height}`;
  }).join('');
}

/** Selects the levels itself, so that ten samples a second render nothing else. */
export function LevelMeter({ isLive }: { isLive: boolean }): ReactNode {
  const { colors } = useTheme();
  const levelsDb = useAppSelector(state => state.recorder.levelsDb);
  return (
    <Svg
      aria-hidden
      width="100%"
      height={METER_HEIGHT}
      viewBox={`0 0 ${METER_WIDTH} ${METER_HEIGHT}`}
    >
      <Path
        testID="level-meter"
        d={buildBarsPath(levelsDb)}
        stroke={isLive ? colors.primary : colors.borderStrong}
        strokeWidth={BAR_WIDTH}
        strokeLinecap="round"
      />
    </Svg>
  );
}
