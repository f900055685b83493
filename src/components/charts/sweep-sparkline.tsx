import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { SweepAnalysis } from '../../lib/analysis/sweep-analysis';
import { createDotsPath, createLinePath } from '../../lib/charts/paths';
import type { Size } from '../../lib/charts/plot';
import { calculateSweepSparklinePoints } from '../../lib/charts/sweep-chart-geometry';
import { useAppTheme } from '../hooks/use-app-theme';

/** A miniature of a sweep's curve. It is decorative: the text beside it names the knee. */
export function SweepSparkline({
  analysis: { curve, knee },
  ...size
}: Size & { analysis: SweepAnalysis }): ReactElement {
  const { colors } = useAppTheme();
  const points = calculateSweepSparklinePoints(curve, size);
  const kneePoint = knee.status === 'found' ? points[knee.stepNumber - 1] : undefined;
  return (
    <Svg aria-hidden {...size}>
      <G fill="none" stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round">
        <Path d={createLinePath(points)} strokeWidth={2} />
        <Path d={createDotsPath(points)} strokeWidth={4} />
      </G>
      {kneePoint && <Circle cx={kneePoint.x} cy={kneePoint.y} r={4} fill={colors.tertiary} />}
    </Svg>
  );
}
