import type { ReactElement } from 'react';
import { getShotStringStatistics } from '../../lib/analysis/shot-string-analysis';
import { getShotStringDate, getShotStringTitle, joinDetails } from '../../lib/i18n/descriptions';
import type { ShotString } from '../../lib/model/shot-string';
import { useLocalization } from '../hooks/use-localization';
import { Figure } from '../ui/figure';
import { ListRow, type ListRowProps } from '../ui/list-row';
import { Column } from '../ui/stack';
import { Caption } from '../ui/text';

interface ShotStringSummaryRowProps extends Omit<ListRowProps, 'title' | 'trailing'> {
  shotString: ShotString;
}

/** A string's title, average and SD. `description` is a line above its shot count and date. */
export function ShotStringSummaryRow({
  shotString,
  description,
  ...rowProps
}: ShotStringSummaryRowProps): ReactElement {
  const localization = useLocalization();
  const { t, formatters } = localization;
  const { shotCount, meanMps, standardDeviationMps } = getShotStringStatistics(shotString);
  const countAndDate = joinDetails([
    t('shots.count', { count: shotCount }),
    getShotStringDate(localization, shotString),
  ]);
  return (
    <ListRow
      {...rowProps}
      title={getShotStringTitle(localization, shotString)}
      description={description ? `${description}\n${countAndDate}` : countAndDate}
      trailing={
        <Column align="flex-end" gap={2}>
          <Figure
            variant="title"
            value={formatters.formatValue('velocity', meanMps)}
            unit={formatters.quantities.velocity.symbol}
          />
          <Caption>
            {t('statistics.standardDeviation')}{' '}
            {formatters.formatValue('standardDeviation', standardDeviationMps)}
          </Caption>
        </Column>
      }
    />
  );
}
