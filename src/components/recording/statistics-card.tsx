import { type ReactElement, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { analyseShotString } from '../../lib/analysis/shot-string-analysis';
import type { ShotString } from '../../lib/model/shot-string';
import { useIsCompact } from '../hooks/use-is-compact';
import { useLocalization } from '../hooks/use-localization';
import { Card } from '../ui/card';
import { ExplanationSheet } from '../ui/explanation-sheet';
import { Statistic } from '../ui/figure';
import { Row } from '../ui/stack';

/** With larger system text, five columns no longer fit side by side on a phone. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.05;

/** The running figures. Each column has a fixed share of the width, so that nothing shifts. */
export function StatisticsCard({ shotString }: { shotString: ShotString }): ReactElement {
  const { t, formatters } = useLocalization();
  const isCompact = useIsCompact();
  const hasLargeText = useWindowDimensions().fontScale > MAX_SINGLE_ROW_FONT_SCALE && isCompact;
  const [isExplanationOpen, setIsExplanationOpen] = useState(false);
  const { statistics, meanEnergyJoules } = analyseShotString(shotString);
  const { formatValue, quantities } = formatters;
  const columns = [
    {
      flex: 4.6,
      label: t('statistics.shots'),
      value: formatters.formatNumber(statistics.shotCount),
    },
    { flex: 6, label: t('statistics.average'), value: formatValue('velocity', statistics.meanMps) },
    {
      flex: 5,
      label: t('statistics.standardDeviation'),
      value: formatValue('standardDeviation', statistics.standardDeviationMps),
    },
    {
      flex: 5,
      label: t('statistics.extremeSpread'),
      value: formatValue('velocity', statistics.extremeSpreadMps),
    },
    {
      flex: 5.8,
      label: t('statistics.energy'),
      value: formatValue('energy', meanEnergyJoules),
      unit: quantities.energy.symbol,
    },
  ];
  return (
    <>
      <Card
        onPress={() => setIsExplanationOpen(true)}
        style={isCompact ? styles.compactCard : styles.card}
      >
        <Row wrap={hasLargeText} align="flex-start" style={styles.columns}>
          {columns.map(({ flex, ...statistic }) => (
            <View key={statistic.label} style={hasLargeText ? styles.gridCell : { flex }}>
              <Statistic {...statistic} variant={isCompact ? 'title' : 'statistic'} />
            </View>
          ))}
        </Row>
      </Card>
      {isExplanationOpen && (
        <ExplanationSheet
          topics={['standardDeviation', 'extremeSpread']}
          onClose={() => setIsExplanationOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, paddingRight: 8 },
  columns: { rowGap: 4 },
  gridCell: { width: '33%' },
  compactCard: { paddingVertical: 8, paddingLeft: 10, paddingRight: 6 },
});
