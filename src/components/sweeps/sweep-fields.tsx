import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { SweepFormValues } from '../../lib/forms/sweep-form';
import { type SweepParameter, sweepSchema } from '../../lib/model/sweep';
import { Field } from '../forms/field';
import { FieldPair } from '../forms/field-pair';
import { QuantityField, TextField } from '../forms/text-field';
import { useLocalization } from '../hooks/use-localization';
import { ProjectileField } from '../projectiles/projectile-field';
import { SegmentedControl } from '../ui/segmented-control';

interface SweepFieldsProps {
  parameter: SweepParameter;
  calibreMm: number;
}

/** The fields that apply to every step of a sweep. Requires a `FormProvider`. */
export function SweepFields({ parameter, calibreMm }: SweepFieldsProps): ReactElement {
  const { t } = useLocalization();
  const { control } = useFormContext<SweepFormValues>();
  const projectile = useController({ control, name: 'projectile' });
  const settingOrder = useController({ control, name: 'settingOrder' });
  const fixedFieldProps = { control, hint: t('sweepSetup.fixedHint') };
  return (
    <>
      {parameter === 'hammer' && (
        <Field label={t('sweepSetup.direction')}>
          <SegmentedControl
            label={t('sweepSetup.direction')}
            options={sweepSchema.shape.settingOrder.options.map((value) => ({
              value,
              label: t(`sweepSetup.${value}`),
            }))}
            value={settingOrder.field.value}
            onChange={settingOrder.field.onChange}
          />
        </Field>
      )}
      <ProjectileField
        value={projectile.field.value}
        calibreMm={calibreMm}
        onChange={projectile.field.onChange}
        errorMessage={projectile.fieldState.error?.message}
      />
      <FieldPair>
        {parameter === 'hammer' ? (
          <QuantityField
            {...fixedFieldProps}
            name="regulatorPressureBar"
            quantity="pressure"
            label={t('setup.regulator')}
          />
        ) : (
          <TextField {...fixedFieldProps} name="hammerSetting" label={t('setup.hammer')} />
        )}
        <TextField
          selectTextOnFocus
          control={control}
          name="shotsPerStep"
          inputMode="numeric"
          label={t('sweepSetup.shotsPerStep')}
        />
      </FieldPair>
    </>
  );
}
