import type { ReactElement } from 'react';
import { joinDetails } from '../../lib/i18n/descriptions';
import type { Projectile } from '../../lib/model/projectile';
import { useLocalization } from '../hooks/use-localization';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Column } from '../ui/stack';
import { Caption, Text } from '../ui/text';

interface ProjectileRowProps {
  projectile: Projectile;
  isSelected?: boolean;
  onPress: () => void;
}

export function ProjectileRow({
  projectile,
  isSelected = false,
  onPress,
}: ProjectileRowProps): ReactElement {
  const { t, formatters } = useLocalization();
  const { source, maker, name, kind, calibreMm, weightGr, ballisticCoefficient } = projectile;
  return (
    <ListRow
      title={name}
      description={joinDetails([
        source === 'user' && t('projectile.own'),
        maker,
        t(`projectile.kinds.${kind}`),
        formatters.formatCalibre(calibreMm),
      ])}
      color={isSelected ? 'primary' : undefined}
      leading={isSelected && <Icon name="check" color="primary" />}
      trailing={
        <Column align="flex-end" gap={2}>
          <Text variant="title">{formatters.formatQuantity('mass', weightGr)}</Text>
          {ballisticCoefficient && (
            <Caption>
              {t('projectile.shortBallisticCoefficient', {
                value: formatters.formatValue('ballisticCoefficient', ballisticCoefficient.value),
                dragModel: ballisticCoefficient.dragModel,
              })}
            </Caption>
          )}
        </Column>
      }
      onPress={onPress}
    />
  );
}
