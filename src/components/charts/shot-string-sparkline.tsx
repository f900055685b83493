import type { ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { getShotRole } from '../../lib/analysis/shot-role';
import { analyseShotString } from '../../lib/analysis/shot-string-analysis';
import { createLinePath } from '../../lib/charts/paths';
import type { Size } from '../../lib/charts/plot';
import { calculateSparklinePoints } from '../../lib/charts/sparkline-geometry';
import type { ShotString } from '../../lib/model/shot-string';
import { useAppTheme } from '../hooks/use-app-theme';

/** A miniature of a string's curve. It is decorative: the figures beside it say the same. */
export function ShotStringSparkline({
  shotString,
  ...size
}: Size & { shotString: ShotString }): ReactElement {
  const { colors } = useAppTheme();
  const { velocitiesMps, plateau } = analyseShotString(shotString);
  const points = calculateSparklinePoints(velocitiesMps, size);
  const regularCount = shotString.shots.filter(
    (shot) => getShotRole(shot, plateau) === 'regular',
  ).length;
  return (
    <Svg aria-hidden {...size}>
      <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
        <Path d={createLinePath(points.slice(regularCount - 1))} stroke={colors.error} />
        <Path d={createLinePath(points.slice(0, regularCount))} stroke={colors.primary} />
      </G>
    </Svg>
  );
}
