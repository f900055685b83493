import type { ReactElement } from 'react';
import type { Projectile } from '../../../lib/model/projectile';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Divider } from '../../ui/divider';
import { Statistic } from '../../ui/figure';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';

export function ProjectileFactsCard({ projectile }: { projectile: Projectile }): ReactElement {
  const { t, formatters } = useLocalization();
  const { source, maker, name, weightGr, calibreMm, ballisticCoefficient } = projectile;
  return (
    <Card style={{ gap: 12 }}>
      <Column gap={2}>
        <Text role="heading" variant="statistic">
          {name}
        </Text>
        {maker !== null && <Text color="onSurfaceVariant">{maker}</Text>}
      </Column>
      <Row align="flex-start" justify="space-between" gap={8}>
        <Statistic
          variant="headline"
          label={t('projectile.weight')}
          value={formatters.formatValue('mass', weightGr)}
          unit={formatters.quantities.mass.symbol}
        />
        {source === 'user' && <Chip color="primary" label={t('projectile.own')} />}
      </Row>
      <Divider />
      <Row wrap justify="space-between" gap={12}>
        <Statistic label={t('projectile.calibre')} value={formatters.formatCalibre(calibreMm)} />
        <Statistic
          label={t('projectile.ballisticCoefficient')}
          value={
            ballisticCoefficient
              ? formatters.formatValue('ballisticCoefficient', ballisticCoefficient.value)
              : t('projectile.unknownCoefficient')
          }
          unit={ballisticCoefficient?.dragModel}
          color={ballisticCoefficient ? undefined : 'onSurfaceVariant'}
        />
      </Row>
      {!ballisticCoefficient && source === 'catalogue' && (
        <Text color="onSurfaceVariant">{t('projectile.unknownCoefficientHint')}</Text>
      )}
    </Card>
  );
}
