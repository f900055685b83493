import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  type CostRow,
  roundEstimatedShotsLost,
  type SweepAnalysis,
} from '../../../lib/analysis/sweep-analysis';
import type { Localization } from '../../../lib/i18n/localization';
import { formatSetting } from '../../../lib/i18n/sweep-descriptions';
import type { ColorToken } from '../../../lib/theme/palette';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Column, Row } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

interface Cell {
  text: string;
  detail?: string;
  color?: ColorToken;
}

interface CostColumn {
  title: string;
  getCell: (row: CostRow) => Cell;
}

function getGainCell({ formatters }: Localization, row: CostRow): Cell {
  const { velocity, energy } = formatters.quantities;
  const noiseMark = row.isWithinNoise ? '*' : '';
  return {
    text: `${formatters.formatDifference('velocity', row.velocityGainMps)} ${velocity.symbol}${noiseMark}`,
    detail: `${formatters.formatDifference('energy', row.energyGainJoules)} ${energy.symbol}`,
  };
}

/** A measured loss takes precedence over an estimated one. */
function getShotsLostCell({ t, formatters }: Localization, row: CostRow): Cell {
  const { shotsLost, estimatedShotsPerFill } = row;
  const lostCount = shotsLost ?? roundEstimatedShotsLost(row);
  const detail =
    estimatedShotsPerFill === null
      ? undefined
      : t('sweepCost.shotsPerFill', { shotCount: formatters.formatNumber(estimatedShotsPerFill) });
  if (lostCount === null) return { text: '—', detail };
  const text = (shotsLost === null ? '≈' : '') + formatters.formatNumber(lostCount);
  return { text, detail, color: lostCount > 0 ? 'error' : undefined };
}

/** What each step past the knee gains in velocity and energy, and loses in shots per fill. */
export function CostCard({ analysis }: { analysis: SweepAnalysis }): ReactElement {
  const localization = useLocalization();
  const { t, formatters } = localization;
  const isCompact = useIsCompact();
  const { sweep, curve, costRows } = analysis;
  const hasEstimate = costRows.some((row) => row.estimatedShotsPerFill !== null);
  const hasShotsLost = hasEstimate || costRows.some((row) => row.shotsLost !== null);
  const candidateColumns: (CostColumn | false)[] = [
    {
      title: t(`sweep.parameter.${sweep.parameter}`),
      getCell: (row) => ({ text: formatSetting(localization, sweep, row.settingValue) }),
    },
    !(isCompact && hasShotsLost) && {
      title: t('statistics.average'),
      getCell: (row) => ({
        text: formatters.formatQuantity('velocity', curve[row.stepNumber - 1]?.meanMps ?? null),
      }),
    },
    { title: t('sweepCost.gained'), getCell: (row) => getGainCell(localization, row) },
    hasShotsLost && {
      title: t('sweepCost.shotsLost'),
      getCell: (row) => getShotsLostCell(localization, row),
    },
  ];
  const columns = candidateColumns.filter((column) => column !== false);
  return (
    <Card>
      <Text role="heading" weight="semibold">
        {t('sweepCost.title')}
      </Text>
      <Row aria-hidden gap={4} align="flex-end">
        {columns.map(({ title }, index) => (
          <Caption
            key={title}
            align={index > 0 ? 'right' : undefined}
            maxFontSizeMultiplier={1.3}
            style={styles.header}
          >
            {title}
          </Caption>
        ))}
      </Row>
      {costRows.map((row) => (
        <Fragment key={row.stepNumber}>
          <Divider />
          <TableRow cells={columns.map(({ title, getCell }) => ({ title, ...getCell(row) }))} />
        </Fragment>
      ))}
      <Divider />
      <Column gap={4}>
        <Caption>{t('sweepCost.comparisonNote')}</Caption>
        {costRows.some((row) => row.isWithinNoise) && <Caption>{t('sweepCost.noiseNote')}</Caption>}
        {hasEstimate && <Caption>{t('sweepCost.estimateNote')}</Caption>}
        {!hasShotsLost && <Caption>{t('sweepCost.shotsLostHint')}</Caption>}
      </Column>
    </Card>
  );
}

/** A screen reader gets each row as one phrase, with the column titles in it. */
function TableRow({ cells }: { cells: (Cell & { title: string })[] }): ReactElement {
  const label = cells
    .map(({ title, text, detail }) => [title, text, detail].join(' ').trim())
    .join(', ');
  return (
    <Row accessible role="group" aria-label={label} gap={4} align="flex-start">
      {cells.map(({ title, text, detail, color }, index) => (
        <Column key={title} grow align={index > 0 ? 'flex-end' : undefined}>
          <Text
            weight={index === 0 || color ? 'semibold' : 'regular'}
            color={color}
            maxFontSizeMultiplier={1.3}
          >
            {text}
          </Text>
          {detail !== undefined && (
            <Caption align="right" maxFontSizeMultiplier={1.3}>
              {detail}
            </Caption>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { flex: 1 } });
