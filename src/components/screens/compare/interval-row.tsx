import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ComparisonEntry } from '../../../lib/analysis/comparison';
import type { AnalysisScope } from '../../../lib/analysis/shot-string-analysis';
import { getSeries } from '../../../lib/comparison/series';
import type { SpreadMeasure } from '../../../lib/comparison/verdicts';
import { joinDetails } from '../../../lib/i18n/descriptions';
import { TYPE_SCALE } from '../../../lib/theme/typography';
import { IntervalBar } from '../../charts/interval-bar';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useLocalization } from '../../hooks/use-localization';
import { Column, Row } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

const DIGIT_WIDTH_EM = 0.6;
const MAX_FONT_SCALE = 1.3;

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
  const { fontScale } = useWindowDimensions();
  const { letter, color } = getSeries(offset);
  const quantity = measure === 'standardDeviation' ? 'standardDeviation' : 'velocity';
  const valueMps = entry.statistics[`${measure}Mps`];
  const interval = entry.intervals[measure];
  const letterLabel = (
    <Text
      weight="semibold"
      color={color}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.letter}
    >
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
  // Every row reserves room for the longest figure on the scale, so that all bars are equally long.
  const figureLength = formatters.formatValue(quantity, scaleMaxMps).length;
  const digitWidthEm = DIGIT_WIDTH_EM * Math.min(fontScale, MAX_FONT_SCALE);
  const valueWidth = figureLength * digitWidthEm * TYPE_SCALE.body.fontSize;
  const boundsWidth = (2 * figureLength + 1) * digitWidthEm * TYPE_SCALE.caption.fontSize;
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
      <Figures align={isCompact ? 'flex-end' : 'baseline'} gap={isCompact ? 0 : 4}>
        <Text
          weight="semibold"
          align="right"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ minWidth: valueWidth }}
        >
          {formatters.formatValue(quantity, valueMps)}
        </Text>
        <Caption
          align="right"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={{ minWidth: boundsWidth }}
        >
          {lower}–{upper}
        </Caption>
      </Figures>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 24 }, letter: { width: 16 } });
