import type { ReactElement } from 'react';
import { Circle, G, Line, Path } from 'react-native-svg';
import type { Plot, Point } from '../../lib/charts/plot';
import { findEnergyLimitY } from '../../lib/charts/shot-chart-geometry';
import type { ColorToken } from '../../lib/theme/palette';
import { useAppTheme } from '../hooks/use-app-theme';
import { useLocalization } from '../hooks/use-localization';
import { ChartLabel } from './chart-label';

const LABEL_HEIGHT = 18;

interface VerticalMarkerProps {
  plot: Plot;
  x: number;
  color: ColorToken;
  label: string;
  labelEdge?: 'top' | 'bottom';
  /** The height of a horizontal line whose label this line would otherwise cross. */
  gapY?: number | null;
}

/** A dashed vertical line, labelled on whichever side has more room. */
export function VerticalMarker({
  plot,
  x,
  color,
  label,
  labelEdge = 'bottom',
  gapY = null,
}: VerticalMarkerProps): ReactElement {
  const { colors } = useAppTheme();
  const linePath =
    gapY === null
      ? `M${x} 0V${plot.bottom}`
      : `M${x} 0V${gapY - LABEL_HEIGHT}M${x} ${gapY}V${plot.bottom}`;
  const isLabelLeft = x > (plot.left + plot.right) / 2;
  return (
    <G>
      <Path d={linePath} stroke={colors[color]} strokeDasharray="4 3" />
      <ChartLabel
        x={isLabelLeft ? x - 6 : x + 6}
        y={labelEdge === 'top' ? plot.top + 2 : plot.bottom - 4}
        anchor={isLabelLeft ? 'end' : 'start'}
        color={color}
        text={label}
      />
    </G>
  );
}

interface EnergyLimitLineProps {
  plot: Plot;
  energyLimitJoules: number;
  weightGr: number;
  labelAnchor?: 'start' | 'end';
}

export function EnergyLimitLine({
  plot,
  energyLimitJoules,
  weightGr,
  labelAnchor = 'start',
}: EnergyLimitLineProps): ReactElement | null {
  const { colors } = useAppTheme();
  const { t, formatters } = useLocalization();
  const y = findEnergyLimitY(plot, energyLimitJoules, weightGr);
  if (y === null) return null;
  const limit = formatters.formatQuantity('energyLimit', energyLimitJoules);
  return (
    <G>
      <Line
        x1={plot.left}
        x2={plot.right}
        y1={y}
        y2={y}
        stroke={colors.tertiary}
        strokeDasharray="8 3"
      />
      <ChartLabel
        x={labelAnchor === 'start' ? plot.left + 4 : plot.right - 4}
        y={y < plot.top + 12 ? y + 14 : y - 5}
        anchor={labelAnchor}
        color="tertiary"
        text={t('energyLimit.chartLabel', { limit })}
      />
    </G>
  );
}

interface PointRingProps {
  point: Point;
  radius: number;
  color: ColorToken;
}

/** Highlights the selected point, or the one that is recording. */
export function PointRing({ point, radius, color }: PointRingProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Circle
      cx={point.x}
      cy={point.y}
      r={radius}
      fill="none"
      stroke={colors[color]}
      strokeOpacity={0.7}
      strokeWidth={1.5}
    />
  );
}
