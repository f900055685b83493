import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ComparisonEntry } from '../../../lib/analysis/comparison';
import type { AnalysisScope } from '../../../lib/analysis/shot-string-analysis';
import { getShotStringTitle, joinDetails } from '../../../lib/i18n/descriptions';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectGun } from '../../../lib/store/log-selectors';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useLocalization } from '../../hooks/use-localization';
import { Figure } from '../../ui/figure';
import { Column } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { SeriesBadge } from './series-badge';

interface ComparedStringRowProps {
  entry: ComparisonEntry;
  offset: number;
  scope: AnalysisScope;
  showsGunName: boolean;
  onPress: () => void;
}

export function ComparedStringRow({
  entry: { shotString, statistics, meanEnergyJoules, usableShotCount },
  offset,
  scope,
  showsGunName,
  onPress,
}: ComparedStringRowProps): ReactElement {
  const localization = useLocalization();
  const { t, formatters } = localization;
  const isCompact = useIsCompact();
  const gun = useAppSelector((state) => selectGun(state, shotString.gunId));
  const isPlateauScope = scope === 'plateau';
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <SeriesBadge offset={offset} />
      <Column grow gap={2}>
        <Text weight="semibold">{getShotStringTitle(localization, shotString)}</Text>
        <Caption>{joinDetails([showsGunName && gun?.name, shotString.projectile.name])}</Caption>
        {isPlateauScope && usableShotCount === null ? (
          <Caption color="tertiary" weight="medium">
            {t('plateau.none')}
          </Caption>
        ) : (
          <Caption>
            {joinDetails([
              !isPlateauScope && t('shots.count', { count: statistics.shotCount }),
              usableShotCount === null
                ? t('compare.noPlateau')
                : t('compare.usableShots', { count: usableShotCount }),
            ])}
          </Caption>
        )}
      </Column>
      {statistics.meanMps !== null && (
        <Column align="flex-end">
          <Figure
            variant={isCompact ? 'title' : 'statistic'}
            value={formatters.formatValue('velocity', statistics.meanMps)}
            unit={formatters.quantities.velocity.symbol}
          />
          <Caption>{formatters.formatQuantity('energy', meanEnergyJoules)}</Caption>
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 8,
  },
});
