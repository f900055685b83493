import { type ReactElement, useState } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import type { SweepAnalysis } from '../../lib/analysis/sweep-analysis';
import { isSameSetting } from '../../lib/analysis/sweep-settings';
import { createDotsPath, createLinePath } from '../../lib/charts/paths';
import type { Size } from '../../lib/charts/plot';
import { findEnergyLimitY } from '../../lib/charts/shot-chart-geometry';
import {
  calculateSweepChartGeometry,
  type StepPoint,
  type SweepChartGeometry,
} from '../../lib/charts/sweep-chart-geometry';
import { joinDetails } from '../../lib/i18n/descriptions';
import {
  describeSetting,
  SETTING_QUANTITIES,
  summariseSweep,
} from '../../lib/i18n/sweep-descriptions';
import { createTint } from '../../lib/theme/palette';
import { useAppTheme } from '../hooks/use-app-theme';
import { useLocalization } from '../hooks/use-localization';
import { Column } from '../ui/stack';
import { Caption } from '../ui/text';
import { ChartAxes } from './chart-axes';
import { ChartFrame } from './chart-frame';
import { ChartGestures } from './chart-gestures';
import { ChartLabel } from './chart-label';
import { EnergyLimitLine, PointRing, VerticalMarker } from './chart-markers';
import { PointTooltip } from './point-tooltip';

const BAND_LABEL_WIDTH = 60;
const LIMIT_LABEL_WIDTH = 100;
const LABEL_HEIGHT = 24;

interface SweepChartProps {
  analysis: SweepAnalysis;
  height: number;
  energyLimitJoules: number | null;
  /** The setting of the step that is recording, whose point gets a ring. */
  currentSettingValue?: number;
}

/** Mean velocity against setting, with error bars, the knee marker and the 95–97% band. */
export function SweepChart(props: SweepChartProps): ReactElement {
  const localization = useLocalization();
  const { t, formatters } = localization;
  return (
    <Column gap={4}>
      <ChartFrame height={props.height} summary={summariseSweep(localization, props.analysis)}>
        {(size) => <SweepPlot {...props} size={size} />}
      </ChartFrame>
      <Caption align="center">
        {t(`sweepChart.legend.${props.analysis.sweep.parameter}`, {
          velocityUnit: formatters.quantities.velocity.symbol,
          pressureUnit: formatters.quantities.pressure.symbol,
        })}
      </Caption>
    </Column>
  );
}

function SweepPlot({
  analysis,
  size,
  energyLimitJoules,
  currentSettingValue,
}: SweepChartProps & { size: Size }): ReactElement {
  const { colors } = useAppTheme();
  const localization = useLocalization();
  const { t, formatters } = localization;
  const [selectedSettingValue, setSelectedSettingValue] = useState<number>();
  const { sweep } = analysis;
  const geometry = calculateSweepChartGeometry(analysis, size, {
    velocityFactor: formatters.quantities.velocity.factor,
    settingFactor: formatters.quantities[SETTING_QUANTITIES[sweep.parameter]].factor,
  });
  const { plot, points, kneePoint } = geometry;
  const findPoint = (settingValue: number | undefined): StepPoint | undefined =>
    settingValue === undefined
      ? undefined
      : points.find(({ step }) => isSameSetting(step.settingValue, settingValue));
  const selectedPoint = findPoint(selectedSettingValue);
  const highlightedPoint = selectedPoint ?? findPoint(currentSettingValue);
  const { weightGr } = sweep.projectile;
  const limitY =
    energyLimitJoules === null ? null : findEnergyLimitY(plot, energyLimitJoules, weightGr);
  // The limit's label moves to the right end where the rising curve would cross it.
  const isLimitLabelAtEnd =
    limitY !== null && points.some(({ x, y }) => x < plot.left + LIMIT_LABEL_WIDTH && y < limitY);
  return (
    <ChartGestures
      points={points}
      onTap={(point) => setSelectedSettingValue(point?.step.settingValue)}
    >
      <Svg {...size}>
        <ChartAxes plot={plot} />
        <TuningBand geometry={geometry} limitLabelY={isLimitLabelAtEnd ? limitY : null} />
        {energyLimitJoules !== null && (
          <EnergyLimitLine
            plot={plot}
            energyLimitJoules={energyLimitJoules}
            weightGr={weightGr}
            labelAnchor={isLimitLabelAtEnd ? 'end' : 'start'}
          />
        )}
        {kneePoint && (
          <VerticalMarker
            plot={plot}
            x={kneePoint.x}
            color="tertiary"
            label={t('sweepChart.knee')}
            gapY={isLimitLabelAtEnd && kneePoint.x > plot.right - LIMIT_LABEL_WIDTH ? limitY : null}
          />
        )}
        <G fill="none" stroke={colors.primary} strokeLinecap="round" strokeLinejoin="round">
          <Path d={createLinePath(points)} strokeWidth={2} />
          <Path d={geometry.errorBarsPath} strokeWidth={1.25} />
          <Path d={createDotsPath(points)} strokeWidth={geometry.dotDiameter} />
        </G>
        {kneePoint && <Circle cx={kneePoint.x} cy={kneePoint.y} r={6} fill={colors.tertiary} />}
        {highlightedPoint && <PointRing point={highlightedPoint} radius={9} color="primary" />}
      </Svg>
      {selectedPoint && (
        <PointTooltip
          point={selectedPoint}
          chartSize={size}
          text={joinDetails([
            describeSetting(localization, sweep, selectedPoint.step.settingValue),
            formatters.formatQuantity('velocity', selectedPoint.step.meanMps),
          ])}
        />
      )}
    </ChartGestures>
  );
}

interface TuningBandProps {
  geometry: SweepChartGeometry;
  /** Where the energy limit is labelled at the right end. The band's label yields to it. */
  limitLabelY: number | null;
}

function TuningBand({ geometry, limitLabelY }: TuningBandProps): ReactElement | null {
  const { plot, band, kneePoint } = geometry;
  const { colors } = useAppTheme();
  const { t } = useLocalization();
  if (!band || !kneePoint) return null;
  // The label moves left of the knee marker where the marker would cross it.
  const labelEndX = plot.right - kneePoint.x < BAND_LABEL_WIDTH ? kneePoint.x : plot.right;
  const labelY = (band.top + band.bottom) / 2 + 4;
  const isLabelVisible = limitLabelY === null || Math.abs(labelY - limitLabelY) > LABEL_HEIGHT;
  return (
    <G>
      <Rect
        x={plot.left}
        y={band.top}
        width={plot.right - plot.left}
        height={band.bottom - band.top}
        fill={createTint(colors.primary)}
      />
      {isLabelVisible && (
        <ChartLabel
          x={labelEndX - 6}
          y={labelY}
          anchor="end"
          color="primary"
          text={t('sweepChart.band')}
        />
      )}
    </G>
  );
}
