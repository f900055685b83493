import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { SweepAnalysis } from '../../../lib/analysis/sweep-analysis';
import { describeBandSettings } from '../../../lib/i18n/sweep-descriptions';
import { SweepChart } from '../../charts/sweep-chart';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Column } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

const CHART_HEIGHT = 220;

interface CurveCardProps {
  analysis: SweepAnalysis;
  energyLimitJoules: number | null;
}

/** The chart, above the velocities and settings of its 95–97% band. */
export function CurveCard({ analysis, energyLimitJoules }: CurveCardProps): ReactElement {
  const localization = useLocalization();
  const { t, formatters } = localization;
  const { sweep, band } = analysis;
  return (
    <Card style={styles.card}>
      <SweepChart analysis={analysis} height={CHART_HEIGHT} energyLimitJoules={energyLimitJoules} />
      {band && (
        <>
          <Divider />
          <Column gap={2}>
            <Text weight="semibold" color="primary">
              {t('sweepResult.bandTitle', {
                lower: formatters.formatValue('velocity', band.lowerMps),
                upper: formatters.formatQuantity('velocity', band.upperMps),
              })}
            </Text>
            <Caption>{describeBandSettings(localization, sweep, band)}</Caption>
          </Column>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 12, gap: 10 } });
