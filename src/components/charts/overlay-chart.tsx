import { type ReactElement, useState } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { AnalysisScope } from '../../lib/analysis/shot-string-analysis';
import {
  calculateOverlayGeometry,
  OVERLAY_LABEL_DIAMETER,
  type OverlayCurve,
} from '../../lib/charts/overlay-geometry';
import { createDotsPath, createLinePath } from '../../lib/charts/paths';
import type { Size } from '../../lib/charts/plot';
import { getSeries } from '../../lib/comparison/series';
import { joinDetails } from '../../lib/i18n/descriptions';
import { describeShot } from '../../lib/i18n/shot-descriptions';
import type { Shot, ShotString } from '../../lib/model/shot-string';
import { useAppTheme } from '../hooks/use-app-theme';
import { useLocalization } from '../hooks/use-localization';
import { ChartAxes } from './chart-axes';
import { ChartFrame } from './chart-frame';
import { ChartGestures } from './chart-gestures';
import { ChartLabel } from './chart-label';
import { PointTooltip } from './point-tooltip';

const CHART_HEIGHT = 220;

interface OverlayChartProps {
  shotStrings: readonly ShotString[];
  scope: AnalysisScope;
  /** What a screen reader says instead of the picture. */
  summary: string;
}

/** Velocity against shot number for several strings, each curve ending in its letter. */
export function OverlayChart(props: OverlayChartProps): ReactElement {
  return (
    <ChartFrame height={CHART_HEIGHT} summary={props.summary}>
      {(size) => <OverlayPlot {...props} size={size} />}
    </ChartFrame>
  );
}

function OverlayPlot({
  shotStrings,
  scope,
  size,
}: OverlayChartProps & { size: Size }): ReactElement {
  const localization = useLocalization();
  const [selectedShot, setSelectedShot] = useState<Shot>();
  const velocityFactor = localization.formatters.quantities.velocity.factor;
  const { plot, curves } = calculateOverlayGeometry(shotStrings, { scope, size, velocityFactor });
  const points = curves.flatMap((curve) => curve.points);
  const selectedPoint = points.find(({ shot }) => shot === selectedShot);
  return (
    <ChartGestures points={points} onTap={(point) => setSelectedShot(point?.shot)}>
      <Svg {...size}>
        <ChartAxes plot={plot} />
        {curves.map((curve) => (
          <CurveLine key={curve.seriesOffset} curve={curve} />
        ))}
        {curves.map((curve) => (
          <CurveLabel key={curve.seriesOffset} curve={curve} />
        ))}
      </Svg>
      {selectedPoint && (
        <PointTooltip
          point={selectedPoint}
          chartSize={size}
          text={joinDetails([
            getSeries(selectedPoint.seriesOffset).letter,
            describeShot(localization, selectedPoint.shot),
          ])}
        />
      )}
    </ChartGestures>
  );
}

function CurveLine({ curve: { seriesOffset, points } }: { curve: OverlayCurve }): ReactElement {
  const { colors } = useAppTheme();
  const stroke = colors[getSeries(seriesOffset).color];
  return (
    <G fill="none" stroke={stroke} strokeLinecap="round" strokeLinejoin="round">
      <Path d={createLinePath(points)} strokeWidth={1.5} />
      <Path d={createDotsPath(points)} strokeWidth={3.5} />
    </G>
  );
}

function CurveLabel({ curve }: { curve: OverlayCurve }): ReactElement {
  const { colors } = useAppTheme();
  const { letter, color } = getSeries(curve.seriesOffset);
  const { x, y } = curve.labelCenter;
  return (
    <G>
      <Circle cx={x} cy={y} r={OVERLAY_LABEL_DIAMETER / 2} fill={colors[color]} />
      <ChartLabel x={x} y={y + 4} anchor="middle" text={letter} color="surface" />
    </G>
  );
}
