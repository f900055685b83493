import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ComparisonEntry } from '../../../lib/analysis/comparison';
import type { AnalysisScope } from '../../../lib/analysis/shot-string-analysis';
import { getSeries } from '../../../lib/comparison/series';
import type { SpreadMeasure } from '../../../lib/comparison/verdicts';
import { joinDetails } from '../../../lib/i18n/descriptions';
import { IntervalBar } from '../../charts/interval-bar';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useLocalization } from '../../hooks/use-localization';
import { Column, Row } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

interface IntervalRowProps {
  entry: ComparisonEntry;
  offset: number;
  measure: SpreadMeasure;
  scope: AnalysisScope;
  scaleMaxMps: number;
}

export function IntervalRow({
  entry,
  offset,
  measure,
  scope,
  scaleMaxMps,
}: IntervalRowProps): ReactElement {
  const { t, formatters } = useLocalization();
  const isCompact = useIsCompact();
  const { letter, color } = getSeries(offset);
  const quantity = measure === 'standardDeviation' ? 'standardDeviation' : 'velocity';
  const valueMps = entry.statistics[`${measure}Mps`];
  const interval = entry.intervals[measure];
  const letterLabel = (
    <Text weight="semibold" color={color} maxFontSizeMultiplier={1.3} style={styles.letter}>
      {letter}
    </Text>
  );
  if (!interval || valueMps === null) {
    const lacksPlateau = scope === 'plateau' && entry.usableShotCount === null;
    return (
      <Row accessible gap={8} style={styles.row}>
        {letterLabel}
        <Column grow>
          <Caption>{t(lacksPlateau ? 'plateau.none' : 'statistics.intervalNeedsShots')}</Caption>
        </Column>
      </Row>
    );
  }

  const lower = formatters.formatValue(quantity, interval.lowerMps);
  const upper = formatters.formatValue(quantity, interval.upperMps);
  const Figures = isCompact ? Column : Row;
  return (
    <Row
      accessible
      role="group"
      aria-label={joinDetails([
        letter,
        formatters.formatQuantity(quantity, valueMps),
        t('statistics.interval', { lower, upper }),
      ])}
      gap={8}
      style={styles.row}
    >
      {letterLabel}
      <Column grow>
        <IntervalBar
          valueMps={valueMps}
          interval={interval}
          scaleMaxMps={scaleMaxMps}
          color={color}
        />
      </Column>
      <Figures style={isCompact ? styles.stackedFigures : styles.inlineFigures}>
        <Text weight="semibold" align="right" maxFontSizeMultiplier={1.3} style={styles.value}>
          {formatters.formatValue(quantity, valueMps)}
        </Text>
        <Caption align="right" maxFontSizeMultiplier={1.3} style={!isCompact && styles.bounds}>
          {lower}–{upper}
        </Caption>
      </Figures>
    </Row>
  );
}

// The figures have a fixed width, so that all bars have the same length and share one scale.
const styles = StyleSheet.create({
  row: { minHeight: 24 },
  letter: { width: 16 },
  inlineFigures: { width: 132 },
  stackedFigures: { width: 104 },
  value: { flexGrow: 1 },
  bounds: { width: 84 },
});
