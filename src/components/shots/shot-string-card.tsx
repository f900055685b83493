import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { analyseShotString } from '../../lib/analysis/shot-string-analysis';
import {
  describeProjectile,
  getShotStringDate,
  getShotStringTitle,
  joinDetails,
} from '../../lib/i18n/descriptions';
import type { ShotString } from '../../lib/model/shot-string';
import { ShotStringSparkline } from '../charts/shot-string-sparkline';
import { useIsCompact } from '../hooks/use-is-compact';
import { useLocalization } from '../hooks/use-localization';
import { Card } from '../ui/card';
import { Chip } from '../ui/chip';
import { Statistic } from '../ui/figure';
import { Row } from '../ui/stack';
import { Caption, Text } from '../ui/text';
import { SyncStateLabel } from './sync-state-label';

interface ShotStringCardProps {
  shotString: ShotString;
  isBestTune: boolean;
  onPress: () => void;
}

export function ShotStringCard({
  shotString,
  isBestTune,
  onPress,
}: ShotStringCardProps): ReactElement {
  const localization = useLocalization();
  const { t, formatters } = localization;
  const isCompact = useIsCompact();
  const { statistics, plateau, velocitiesMps } = analyseShotString(shotString);
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row wrap justify="space-between" style={styles.titleRow}>
        <Text variant="title" style={styles.title}>
          {getShotStringTitle(localization, shotString)}
        </Text>
        {isBestTune && <Chip icon="star" color="tertiary" label={t('rack.bestTune')} />}
      </Row>
      <Caption>
        {joinDetails([
          describeProjectile(localization, shotString.projectile),
          getShotStringDate(localization, shotString),
        ])}
      </Caption>
      <Row gap={8} align="flex-end" justify="space-between" style={styles.figures}>
        <Row grow wrap style={{ columnGap: isCompact ? 12 : 20 }}>
          <Statistic
            label={t('statistics.average')}
            value={formatters.formatValue('velocity', statistics.meanMps)}
            unit={formatters.quantities.velocity.symbol}
          />
          <Statistic
            label={t('statistics.standardDeviation')}
            value={formatters.formatValue('standardDeviation', statistics.standardDeviationMps)}
          />
          <Statistic
            label={t(plateau ? 'statistics.usable' : 'statistics.shots')}
            value={formatters.formatNumber(plateau?.usableShotCount ?? velocitiesMps.length)}
          />
        </Row>
        <ShotStringSparkline shotString={shotString} width={isCompact ? 48 : 96} height={36} />
      </Row>
      <SyncStateLabel shotStringId={shotString.id} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: 14 },
  titleRow: { columnGap: 8, rowGap: 4 },
  title: { flexShrink: 1 },
  figures: { marginTop: 6 },
});
