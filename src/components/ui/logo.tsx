import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { DARK_PALETTE } from '../../lib/theme/palette';

/** The app icon, in the same colours in both themes. */
export function Logo({ size }: { size: number }): ReactElement {
  const { background, outlineVariant, primary, tertiary } = DARK_PALETTE;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect
        x={0.5}
        y={0.5}
        width={99}
        height={99}
        rx={24}
        fill={background}
        stroke={outlineVariant}
      />
      <Path
        d="M18 78 L40 42 Q47 31 60 30 L84 29"
        fill="none"
        stroke={primary}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Circle cx={48} cy={34} r={11} fill={tertiary} stroke={background} strokeWidth={4} />
    </Svg>
  );
}
