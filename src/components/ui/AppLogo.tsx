import { ReactNode } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { darkTheme, lightTheme } from '../../theme/Theme';

const { primary, accent, surface, illustrationLine } = lightTheme.colors;

/** The launcher icon. Its colors are the same in both themes. */
export function AppLogo({ size = 56 }: { size?: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={primary} />
      <Rect x={62} y={26} width={14} height={12} rx={3} fill={accent} />
      <Rect x={62} y={42} width={14} height={12} rx={3} fill={darkTheme.colors.primary} />
      <Rect x={62} y={58} width={14} height={12} rx={3} fill={darkTheme.colors.primary} />
      <Rect x={23} y={18} width={45} height={60} rx={7} fill={surface} />
      <Path d="M35 32v32" stroke={primary} strokeWidth={2} />
      {[32, 48, 64].map(y => (
        <Circle key={y} cx={35} cy={y} r={4} fill={primary} />
      ))}
      <Path
        d="M45 32h13M45 48h13M45 64h8"
        stroke={illustrationLine}
        strokeWidth={4}
        strokeLinecap="round"
      />
    </Svg>
  );
}
