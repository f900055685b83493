import type { ReactElement } from 'react';
import type { ComparisonEntry } from '../../../lib/analysis/comparison';
import type { AnalysisScope } from '../../../lib/analysis/shot-string-analysis';
import { getSeries } from '../../../lib/comparison/series';
import { OverlayChart } from '../../charts/overlay-chart';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Column } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

interface CurvesCardProps {
  entries: ComparisonEntry[];
  scope: AnalysisScope;
}

export function CurvesCard({ entries, scope }: CurvesCardProps): ReactElement | null {
  const { t, formatters } = useLocalization();
  const curveSummaries = entries.flatMap(({ statistics: { shotCount, meanMps } }, offset) =>
    shotCount === 0
      ? []
      : t('compare.curveSummary', {
          letter: getSeries(offset).letter,
          count: shotCount,
          average: formatters.formatQuantity('velocity', meanMps),
        }),
  );
  if (curveSummaries.length === 0) return null;

  return (
    <Card>
      <Column>
        <Text role="heading" weight="semibold">
          {t('compare.curves')}
        </Text>
        <Caption>{formatters.quantities.velocity.symbol}</Caption>
      </Column>
      <OverlayChart
        shotStrings={entries.map(({ shotString }) => shotString)}
        scope={scope}
        summary={curveSummaries.join(' ')}
      />
    </Card>
  );
}
