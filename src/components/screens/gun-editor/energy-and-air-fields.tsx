import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import {
  ENERGY_LIMIT_SHORTCUTS,
  type GunDraft,
  type GunFormValues,
} from '../../../lib/forms/gun-form';
import { convertFromUnit, UNIT_SYMBOLS } from '../../../lib/units/conversion';
import { QuantityField } from '../../forms/text-field';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { ChoiceChip } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Column, Row } from '../../ui/stack';

interface EnergyAndAirFieldsProps {
  draft: GunDraft;
  /** Receives a shortcut's exact energy, which the field shows rounded. */
  onSelectLimit: (energyLimitJoules: number) => void;
}

/** Collapsed to one row until the user asks for it, or the gun has either value. */
export function EnergyAndAirFields({
  draft,
  onSelectLimit,
}: EnergyAndAirFieldsProps): ReactElement {
  const { t, formatters } = useLocalization();
  const { control, setValue } = useFormContext<GunFormValues>();
  const limitText = useWatch({ control, name: 'energyLimitJoules' });
  const [isExpanded, setIsExpanded] = useState(
    draft.energyLimitJoules !== null || draft.reservoirVolumeCm3 !== null,
  );

  if (!isExpanded) {
    return (
      <Card isList style={{ marginTop: 4 }}>
        <ListRow
          title={t('gunEditor.energyAndAir')}
          description={t('gunEditor.energyAndAirHint')}
          trailing={<Icon name="chevron-down" color="onSurfaceVariant" />}
          aria-expanded={false}
          onPress={() => setIsExpanded(true)}
        />
      </Card>
    );
  }
  return (
    <>
      <Column>
        <QuantityField
          control={control}
          name="energyLimitJoules"
          quantity="energyLimit"
          label={t('gunEditor.energyLimit')}
          placeholder={t('common.optional')}
          hint={t('gunEditor.energyLimitHint')}
        />
        <Row
          wrap
          role="radiogroup"
          aria-label={t('gunEditor.energyLimitShortcuts')}
          style={{ columnGap: 8 }}
        >
          {ENERGY_LIMIT_SHORTCUTS.map(({ value, unit }) => {
            const energyJoules = convertFromUnit(value, unit);
            const text = formatters.formatInput('energyLimit', energyJoules);
            return (
              <ChoiceChip
                key={energyJoules}
                label={`${formatters.formatNumber(value, 0, 1)} ${UNIT_SYMBOLS[unit]}`}
                isSelected={draft.energyLimitJoules === energyJoules && limitText === text}
                onPress={() => {
                  onSelectLimit(energyJoules);
                  setValue('energyLimitJoules', text, { shouldDirty: true, shouldValidate: true });
                }}
              />
            );
          })}
        </Row>
      </Column>
      <QuantityField
        control={control}
        name="reservoirVolumeCm3"
        quantity="volume"
        label={t('gunEditor.reservoirVolume')}
        placeholder={t('common.optional')}
        hint={t('gunEditor.reservoirVolumeHint')}
      />
    </>
  );
}
