import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Plateau } from '../../lib/analysis/plateau';
import { analyseShotString } from '../../lib/analysis/shot-string-analysis';
import type { ShotString } from '../../lib/model/shot-string';
import { ShotChart } from '../charts/shot-chart';
import { useLocalization } from '../hooks/use-localization';
import { Card } from '../ui/card';
import { ExplanationButton } from '../ui/explanation-sheet';
import { Column, Row } from '../ui/stack';
import { Caption, Text } from '../ui/text';
import { useToggleExclusion } from './use-toggle-exclusion';

const EXPLANATION_TOPICS = ['plateau', 'dropOff'] as const;

interface PlateauCardProps {
  shotString: ShotString;
  energyLimitJoules: number | null;
  chartHeight: number;
}

/** The shot chart below what it shows: the usable shots, the plateau's figures and the drop-off. */
export function PlateauCard({
  shotString,
  energyLimitJoules,
  chartHeight,
}: PlateauCardProps): ReactElement {
  const { t } = useLocalization();
  const toggleExclusion = useToggleExclusion(shotString.id);
  const { plateau } = analyseShotString(shotString);
  return (
    <Card style={styles.card}>
      <Row gap={8} align="flex-start">
        {plateau ? (
          <PlateauSummary plateau={plateau} isHeadline={shotString.status === 'finished'} />
        ) : (
          <Column grow>
            <Text weight="semibold">{t('plateau.none')}</Text>
            <Caption>{t('plateau.noneHint')}</Caption>
          </Column>
        )}
        <ExplanationButton topics={EXPLANATION_TOPICS} />
      </Row>
      <ShotChart
        shotString={shotString}
        height={chartHeight}
        energyLimitJoules={energyLimitJoules}
        onLongPressShot={toggleExclusion}
      />
      {plateau?.dropOffIndex === null && <Caption>{t('plateau.noDropOff')}</Caption>}
    </Card>
  );
}

function PlateauSummary({
  plateau,
  isHeadline,
}: {
  plateau: Plateau;
  isHeadline: boolean;
}): ReactElement {
  const { t, formatters } = useLocalization();
  const count = plateau.usableShotCount;
  return (
    <Row grow wrap justify="space-between" style={styles.summary}>
      <Text weight="semibold" color={isHeadline ? 'onSurface' : 'primary'}>
        <Text variant={isHeadline ? 'headline' : 'statistic'} color="primary">
          {count}
        </Text>{' '}
        {t('plateau.usableShots', { count })}
      </Text>
      <Column>
        <Caption>
          {t('plateau.range', { first: plateau.firstIndex, last: plateau.lastIndex })}
        </Caption>
        <Caption>
          {t('plateau.figures', {
            average: formatters.formatQuantity('velocity', plateau.meanMps),
            standardDeviation: formatters.formatValue(
              'standardDeviation',
              plateau.standardDeviationMps,
            ),
          })}
        </Caption>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 12, paddingHorizontal: 14 },
  summary: { columnGap: 8 },
});
