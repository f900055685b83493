import type { ReactElement } from 'react';
import type { Projectile } from '../../../lib/model/projectile';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Divider } from '../../ui/divider';
import { Statistic } from '../../ui/figure';
import { Row } from '../../ui/stack';
import { Text } from '../../ui/text';

export function ProjectileFactsCard({ projectile }: { projectile: Projectile }): ReactElement {
  const { t, formatters } = useLocalization();
  const { source, kind, weightGr, calibreMm, ballisticCoefficient } = projectile;
  return (
    <Card style={{ gap: 12 }}>
      <Row align="flex-start" justify="space-between" gap={8}>
        <Statistic
          variant="headline"
          label={t('projectile.weight')}
          value={formatters.formatValue('mass', weightGr)}
          unit={formatters.quantities.mass.symbol}
        />
        <Chip label={t(`projectile.kinds.${kind}`)} />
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
