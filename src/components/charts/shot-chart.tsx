import { type ReactElement, useState } from 'react';
import Svg, { G, Line, Path, Rect } from 'react-native-svg';
import type { Size } from '../../lib/charts/plot';
import {
  calculateShotChartGeometry,
  type ShotChartGeometry,
} from '../../lib/charts/shot-chart-geometry';
import { describeShot, summariseShotString } from '../../lib/i18n/shot-descriptions';
import type { Shot, ShotString } from '../../lib/model/shot-string';
import { createTint } from '../../lib/theme/palette';
import { useAppTheme } from '../hooks/use-app-theme';
import { useLocalization } from '../hooks/use-localization';
import { ChartAxes } from './chart-axes';
import { ChartFrame } from './chart-frame';
import { ChartGestures } from './chart-gestures';
import { EnergyLimitLine, PointRing, VerticalMarker } from './chart-markers';
import { PointTooltip } from './point-tooltip';

interface ShotChartProps {
  shotString: ShotString;
  height: number;
  energyLimitJoules: number | null;
  onLongPressShot?: (shot: Shot) => void;
}

/** Velocity against shot number, with the plateau band and the drop-off marker. */
export function ShotChart(props: ShotChartProps): ReactElement {
  const localization = useLocalization();
  return (
    <ChartFrame height={props.height} summary={summariseShotString(localization, props.shotString)}>
      {(size) => <ShotPlot {...props} size={size} />}
    </ChartFrame>
  );
}

function ShotPlot({
  shotString,
  size,
  energyLimitJoules,
  onLongPressShot,
}: ShotChartProps & { size: Size }): ReactElement {
  const { colors } = useAppTheme();
  const localization = useLocalization();
  const { t, formatters } = localization;
  const [selectedIndex, setSelectedIndex] = useState<number>();
  const geometry = calculateShotChartGeometry(
    shotString,
    size,
    formatters.quantities.velocity.factor,
  );
  const { plot, points, band, dropOff } = geometry;
  const selectedPoint = points.find((point) => point.shot.index === selectedIndex);
  const highlightedPoint = selectedPoint ?? (shotString.status === 'recording' && points.at(-1));
  return (
    <ChartGestures
      points={points}
      onTap={(point) => setSelectedIndex(point?.shot.index)}
      onLongPress={(point) => onLongPressShot?.(point.shot)}
    >
      <Svg {...size}>
        <ChartAxes plot={plot} />
        {band && (
          <G>
            <Rect
              x={band.x}
              y={band.y}
              width={band.width}
              height={band.height}
              rx={4}
              fill={createTint(colors.primary)}
            />
            <Line
              x1={band.x}
              x2={band.x + band.width}
              y1={band.meanY}
              y2={band.meanY}
              stroke={colors.primary}
              strokeOpacity={0.6}
              strokeDasharray="3 4"
            />
          </G>
        )}
        {energyLimitJoules !== null && (
          <EnergyLimitLine
            plot={plot}
            energyLimitJoules={energyLimitJoules}
            weightGr={shotString.projectile.weightGr}
          />
        )}
        {dropOff && (
          <VerticalMarker
            plot={plot}
            x={dropOff.x}
            color="error"
            label={t('plateau.dropOffMarker', { index: dropOff.index })}
            labelEdge={dropOff.x > size.width * 0.55 ? 'bottom' : 'top'}
          />
        )}
        <ShotDots geometry={geometry} />
        {highlightedPoint && (
          <PointRing
            point={highlightedPoint}
            radius={8}
            color={highlightedPoint.role === 'droppedOff' ? 'error' : 'primary'}
          />
        )}
      </Svg>
      {selectedPoint && (
        <PointTooltip
          point={selectedPoint}
          chartSize={size}
          text={describeShot(localization, selectedPoint.shot)}
        />
      )}
    </ChartGestures>
  );
}

const HOLLOW_DOT_DIAMETER = 9;

function ShotDots({ geometry }: { geometry: ShotChartGeometry }): ReactElement {
  const { colors } = useAppTheme();
  const { linePath, dotPaths, dotDiameter } = geometry;
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={linePath} stroke={colors.onSurfaceVariant} strokeOpacity={0.6} />
      <Path d={dotPaths.regular} stroke={colors.primary} strokeWidth={dotDiameter} />
      <Path d={dotPaths.droppedOff} stroke={colors.error} strokeWidth={dotDiameter} />
      <Path
        d={dotPaths.excluded}
        stroke={colors.onSurfaceVariant}
        strokeWidth={HOLLOW_DOT_DIAMETER}
      />
      <Path d={dotPaths.excluded} stroke={colors.surface} strokeWidth={HOLLOW_DOT_DIAMETER - 3} />
    </G>
  );
}
