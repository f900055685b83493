import { max } from 'd3-array';
import type { ReactElement, ReactNode } from 'react';
import type { Comparison } from '../../../lib/analysis/comparison';
import type { AnalysisScope } from '../../../lib/analysis/shot-string-analysis';
import { describeVerdicts, type SpreadMeasure } from '../../../lib/comparison/verdicts';
import { joinDetails } from '../../../lib/i18n/descriptions';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { ExplanationButton } from '../../ui/explanation-sheet';
import { Icon, type IconName } from '../../ui/icon';
import { Column, Row } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';
import { IntervalRow } from './interval-row';

/** Leaves room on the bars beyond the highest upper bound. */
const SCALE_HEADROOM = 1.05;

interface SpreadComparisonCardProps {
  comparison: Comparison;
  measure: SpreadMeasure;
  scope: AnalysisScope;
}

/** The SD or the ES of each string on one scale, and the verdict on each pair. */
export function SpreadComparisonCard({
  comparison: { entries, pairs },
  measure,
  scope,
}: SpreadComparisonCardProps): ReactElement {
  const localization = useLocalization();
  const { t, formatters } = localization;
  const highestBoundMps = max(entries, ({ intervals }) => intervals[measure]?.upperMps) ?? 0;
  const { overlappingPairs, separatePairs } = describeVerdicts(localization, pairs, measure);
  return (
    <Card>
      <Row gap={8} align="flex-start">
        <Column grow>
          <Text role="heading" weight="semibold">
            {t(`explanations.${measure}.title`)}
          </Text>
          <Caption>
            {joinDetails([
              formatters.quantities.velocity.symbol,
              t('explanations.intervals.title'),
            ])}
          </Caption>
        </Column>
        <ExplanationButton topics={[measure, 'intervals']} />
      </Row>
      {entries.map((entry, offset) => (
        <IntervalRow
          key={entry.shotString.id}
          entry={entry}
          offset={offset}
          measure={measure}
          scope={scope}
          scaleMaxMps={highestBoundMps * SCALE_HEADROOM}
        />
      ))}
      {overlappingPairs.length > 0 && (
        <VerdictLine icon="approximately-equal">
          <Text weight="semibold">{t('compare.notDistinguishable')}</Text>{' '}
          {overlappingPairs.join(', ')}
        </VerdictLine>
      )}
      {separatePairs.map((description) => (
        <VerdictLine key={description} icon="check">
          <Text weight="semibold">{description}</Text>
        </VerdictLine>
      ))}
    </Card>
  );
}

function VerdictLine({ icon, children }: { icon: IconName; children: ReactNode }): ReactElement {
  return (
    <Row gap={6} align="flex-start">
      <Icon name={icon} size={18} color="onSurfaceVariant" />
      <Column grow>
        <Text color="onSurfaceVariant">{children}</Text>
      </Column>
    </Row>
  );
}
