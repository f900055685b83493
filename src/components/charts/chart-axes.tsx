import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import type { Plot } from '../../lib/charts/plot';
import { useAppTheme } from '../hooks/use-app-theme';
import { useLocalization } from '../hooks/use-localization';
import { ChartLabel } from './chart-label';

export function ChartAxes({ plot }: { plot: Plot }): ReactElement {
  const { colors } = useAppTheme();
  const { formatters } = useLocalization();
  const gridPath = plot.yTicks
    .map((tick) => `M${plot.left} ${tick.position}H${plot.right}`)
    .join('');
  return (
    <G>
      <Path d={gridPath} stroke={colors.outlineVariant} />
      {plot.yTicks.map(({ value, position }) => (
        <ChartLabel
          key={`y${value}`}
          x={plot.left - 8}
          y={position + 4}
          anchor="end"
          text={formatters.formatNumber(value)}
        />
      ))}
      {plot.xTicks.map(({ value, position }) => (
        <ChartLabel
          key={`x${value}`}
          x={position}
          y={plot.bottom + 19}
          anchor="middle"
          text={formatters.formatNumber(value, 0, 3)}
        />
      ))}
    </G>
  );
}
