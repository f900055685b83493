import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { analyseShotString } from '../../../lib/analysis/shot-string-analysis';
import { getShotStringIntervals } from '../../../lib/analysis/shot-string-intervals';
import type { Interval } from '../../../lib/analysis/statistics';
import type { ShotString } from '../../../lib/model/shot-string';
import { IntervalBar } from '../../charts/interval-bar';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { ExplanationButton } from '../../ui/explanation-sheet';
import { Statistic } from '../../ui/figure';
import { Column, Row } from '../../ui/stack';
import { Caption } from '../../ui/text';

/** Leaves room on the bar beyond the interval's upper bound. */
const SCALE_HEADROOM = 1.2;

/** The figures of the whole string, with the 95% intervals of SD and ES. */
export function SpreadCard({ shotString }: { shotString: ShotString }): ReactElement {
  const { t, formatters } = useLocalization();
  const { statistics, meanEnergyJoules } = analyseShotString(shotString);
  const intervals = getShotStringIntervals(shotString);
  const total = shotString.shots.length;
  return (
    <Card style={styles.card}>
      <Row align="flex-start" gap={8}>
        <Row grow wrap gap={8} justify="space-between">
          <Statistic
            label={t('statistics.average')}
            value={formatters.formatValue('velocity', statistics.meanMps)}
            unit={formatters.quantities.velocity.symbol}
          />
          <Statistic
            label={t('statistics.energy')}
            value={formatters.formatValue('energy', meanEnergyJoules)}
            unit={formatters.quantities.energy.symbol}
          />
          <Statistic
            label={t('statistics.shots')}
            value={formatters.formatNumber(statistics.shotCount)}
            unit={statistics.shotCount < total ? t('statistics.ofTotal', { total }) : undefined}
          />
        </Row>
        <ExplanationButton topics={['standardDeviation', 'extremeSpread', 'intervals']} />
      </Row>
      <SpreadRow
        label={t('statistics.standardDeviation')}
        quantity="standardDeviation"
        valueMps={statistics.standardDeviationMps}
        interval={intervals.standardDeviation}
      />
      <SpreadRow
        label={t('statistics.extremeSpread')}
        quantity="velocity"
        valueMps={statistics.extremeSpreadMps}
        interval={intervals.extremeSpread}
      />
    </Card>
  );
}

interface SpreadRowProps {
  label: string;
  quantity: 'standardDeviation' | 'velocity';
  valueMps: number | null;
  interval: Interval | null;
}

function SpreadRow({ label, quantity, valueMps, interval }: SpreadRowProps): ReactElement {
  const { t, formatters } = useLocalization();
  return (
    <Row gap={8}>
      <Column style={styles.figure}>
        <Statistic label={label} value={formatters.formatValue(quantity, valueMps)} />
      </Column>
      <Column grow gap={2}>
        {interval && valueMps !== null ? (
          <>
            <IntervalBar
              valueMps={valueMps}
              interval={interval}
              scaleMaxMps={interval.upperMps * SCALE_HEADROOM}
            />
            <Caption>
              {t('statistics.interval', {
                lower: formatters.formatValue(quantity, interval.lowerMps),
                upper: formatters.formatQuantity(quantity, interval.upperMps),
              })}
            </Caption>
          </>
        ) : (
          <Caption>{t('statistics.intervalNeedsShots')}</Caption>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, padding: 14 },
  figure: { minWidth: 72 },
});
