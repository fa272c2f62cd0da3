import { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

function buildCirclePath(x: number, y: number, radius: number): string {
  return `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
}

/** SVG paths on the front page: `outline` is stroked, `solid` is filled, `lines` stand for text. */
const DRAWINGS = {
  timeline: {
    outline: `M82 60v54${buildCirclePath(82, 120, 5.5)}`,
    solid: buildCirclePath(82, 60, 6) + buildCirclePath(82, 90, 6),
    lines: 'M98 60h32M98 90h26M98 120h16',
  },
  evidence: {
    outline: 'M81 50h48a5 5 0 0 1 5 5v40a5 5 0 0 1-5 5H81a5 5 0 0 1-5-5V55a5 5 0 0 1 5-5z',
    solid: `M83 93l15-22 11 15 6-7 12 14z${buildCirclePath(120, 64, 5)}`,
    lines: 'M79 115h52M79 130h30',
  },
  recordings: {
    outline: 'M86 78a19 19 0 0 0 38 0M105 97v10M96 107h18',
    solid: 'M94 60a11 11 0 0 1 22 0v18a11 11 0 0 1-22 0z',
    lines: 'M78 127v2M89 123v10M100 120v16M111 124v8M122 121v14M133 127v2',
  },
  log: {
    outline: 'M78 128c6-9 9 5 15-2s8 2 12 2',
    solid: 'M111 131l2-10 17-17 8 8-17 17z',
    lines: 'M79 56h52M79 72h52M79 88h40M79 104h22',
  },
  reports: {
    outline: 'M76 72h58',
    solid: `M76 50h38v11H76z${[88, 106, 124].map(y => buildCirclePath(130, y, 3.5)).join('')}`,
    lines: 'M79 88h36M79 106h28M79 124h34',
  },
  search: {
    outline: `${buildCirclePath(101, 76, 19)}M115 90l15 15`,
    solid: '',
    lines: 'M93 76h16M79 118h52M79 132h30',
  },
  error: {
    outline: buildCirclePath(105, 78, 26),
    solid: `M102 65a3 3 0 0 1 6 0v15a3 3 0 0 1-6 0z${buildCirclePath(105, 91, 3.5)}`,
    lines: 'M79 120h52M90 134h30',
  },
  lock: {
    outline: 'M93 74v-9a12 12 0 0 1 24 0v9',
    solid: 'M90 73h30a5 5 0 0 1 5 5v21a5 5 0 0 1-5 5H90a5 5 0 0 1-5-5V78a5 5 0 0 1 5-5z',
    lines: 'M79 120h52M90 134h30',
  },
};

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({ name }: { name: IllustrationName }): ReactNode {
  const { colors } = useTheme();
  const { outline, solid, lines } = DRAWINGS[name];
  return (
    <Svg aria-hidden width={210} height={180} viewBox="0 0 210 180">
      <Circle cx={105} cy={90} r={82} fill={colors.primarySoft} />
      <G fill={colors.surface} stroke={colors.illustrationLine}>
        <Rect x={34} y={45} width={70} height={98} rx={10} transform="rotate(-9 69 94)" />
        <Rect x={106} y={45} width={70} height={98} rx={10} transform="rotate(9 141 94)" />
      </G>
      <Rect x={142} y={48} width={14} height={18} rx={3} fill={colors.accent} />
      <Rect
        x={62}
        y={32}
        width={86}
        height={116}
        rx={11}
        fill={colors.surface}
        stroke={colors.primary}
        strokeWidth={2}
      />
      <G fill="none" strokeLinecap="round">
        <Path d={lines} stroke={colors.illustrationLine} strokeWidth={6} />
        <Path d={outline} stroke={colors.primary} strokeWidth={2.5} />
      </G>
      <Path d={solid} fill={colors.primary} />
    </Svg>
  );
}
