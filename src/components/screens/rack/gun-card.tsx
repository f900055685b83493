import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { analyseShotString } from '../../../lib/analysis/shot-string-analysis';
import { describeProjectile, describeTune } from '../../../lib/i18n/descriptions';
import type { RackRow } from '../../../lib/store/gun-selectors';
import { ShotStringSparkline } from '../../charts/shot-string-sparkline';
import { useIsCompact } from '../../hooks/use-is-compact';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Figure } from '../../ui/figure';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/stack';
import { Caption, Text } from '../../ui/text';

export function GunCard({ row, onPress }: { row: RackRow; onPress: () => void }): ReactElement {
  const { t, formatters } = useLocalization();
  const { gun, featured, sweepCount } = row;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={8} align="flex-start">
        <Text variant="appBar" style={styles.name}>
          {gun.name}
        </Text>
        <Chip label={formatters.formatCalibre(gun.calibreMm)} />
      </Row>
      {featured ? (
        <FeaturedTune {...featured} />
      ) : (
        <Text color="onSurfaceVariant">
          {t(sweepCount > 0 ? 'rack.onlySweeps' : 'rack.noStrings')}
        </Text>
      )}
    </Card>
  );
}

function FeaturedTune({ kind, shotString }: NonNullable<RackRow['featured']>): ReactElement {
  const localization = useLocalization();
  const { t, formatters } = localization;
  const isCompact = useIsCompact();
  const { statistics, plateau } = analyseShotString(shotString);
  return (
    <>
      <Row gap={4} align="flex-start">
        {kind === 'best' && (
          <View accessible role="img" aria-label={t('rack.bestTune')}>
            <Icon name="star" size={15} color="tertiary" />
          </View>
        )}
        <Row grow wrap style={styles.setup}>
          <Caption style={styles.shrink}>
            {describeProjectile(localization, shotString.projectile)}
          </Caption>
          <Caption style={styles.shrink}>{describeTune(localization, shotString)}</Caption>
        </Row>
      </Row>
      <Row justify="space-between" style={styles.figures}>
        <Figure
          variant="headline"
          value={formatters.formatValue('velocity', statistics.meanMps)}
          unit={formatters.quantities.velocity.symbol}
        />
        <ShotStringSparkline shotString={shotString} width={isCompact ? 84 : 132} height={44} />
      </Row>
      <Row wrap style={styles.details}>
        <InlineStatistic
          label={t('statistics.standardDeviation')}
          value={formatters.formatValue('standardDeviation', statistics.standardDeviationMps)}
        />
        {plateau && (
          <InlineStatistic
            label={t('statistics.usableShots')}
            value={formatters.formatNumber(plateau.usableShotCount)}
          />
        )}
      </Row>
      {kind === 'latest' && <Caption>{t('rack.latestString')}</Caption>}
    </>
  );
}

function InlineStatistic({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <Text color="onSurfaceVariant">
      {label} <Text weight="semibold">{value}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4 },
  name: { flex: 1, marginTop: 2 },
  setup: { columnGap: 12 },
  shrink: { flexShrink: 1 },
  figures: { marginTop: 4 },
  details: { columnGap: 20 },
});
