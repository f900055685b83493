import type { ReactElement } from 'react';
import { type Units, unitsSchema } from '../../../lib/model/settings';
import { useAppDispatch, useAppSelector } from '../../../lib/store/hooks';
import { selectUnits, unitsChanged } from '../../../lib/store/settings-slice';
import { type Unit, UNIT_SYMBOLS } from '../../../lib/units/conversion';
import { UnitPresetControl } from '../../forms/unit-preset-control';
import { useLocalization } from '../../hooks/use-localization';
import { Card } from '../../ui/card';
import { Divider } from '../../ui/divider';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { Column, Row } from '../../ui/stack';
import { Text } from '../../ui/text';

export function UnitsSection(): ReactElement {
  const { t } = useLocalization();
  return (
    <Section title={t('unitPresets.label')}>
      <Card isList>
        <Column style={{ padding: 12 }}>
          <UnitPresetControl />
        </Column>
        <Divider />
        <Column gap={8} style={{ padding: 12, paddingLeft: 16 }}>
          <UnitRow dimension="velocity" label={t('shots.velocity')} />
          <UnitRow dimension="pressure" label={t('settings.pressure')} />
          <UnitRow dimension="mass" label={t('settings.weight')} />
          <UnitRow dimension="energy" label={t('statistics.energy')} />
        </Column>
      </Card>
    </Section>
  );
}

function UnitRow({ dimension, label }: { dimension: keyof Units; label: string }): ReactElement {
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const choices: Unit[] = unitsSchema.shape[dimension].options;
  return (
    <Row gap={8}>
      <Text variant="title" weight="medium" maxFontSizeMultiplier={1.15} style={{ flex: 1 }}>
        {label}
      </Text>
      <Column style={{ width: '45%' }}>
        <SegmentedControl
          label={label}
          options={choices.map((unit) => ({ value: unit, label: UNIT_SYMBOLS[unit] }))}
          value={units[dimension]}
          onChange={(unit) => dispatch(unitsChanged({ [dimension]: unit }))}
        />
      </Column>
    </Row>
  );
}
