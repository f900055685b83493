import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import type { SetupFormValues } from '../../lib/forms/shot-string-form';
import { useLocalization } from '../hooks/use-localization';
import { ProjectileField } from '../projectiles/projectile-field';
import { FieldPair } from './field-pair';
import { QuantityField, TextField } from './text-field';

/** The fields of `createSetupFormSchema`. Render them inside the form's `FormProvider`. */
export function SetupFields({ calibreMm }: { calibreMm: number }): ReactElement {
  return (
    <>
      <TuneFields calibreMm={calibreMm} />
      <StartPressureField />
    </>
  );
}

/** The projectile, the hammer setting and the regulator pressure. */
export function TuneFields({ calibreMm }: { calibreMm: number }): ReactElement {
  const { t } = useLocalization();
  const { control } = useFormContext<SetupFormValues>();
  const { field, fieldState } = useController({ control, name: 'projectile' });
  return (
    <>
      <ProjectileField
        value={field.value}
        calibreMm={calibreMm}
        onChange={field.onChange}
        errorMessage={fieldState.error?.message}
      />
      <FieldPair>
        <TextField
          control={control}
          name="hammerSetting"
          label={t('setup.hammer')}
          placeholder={t('common.optional')}
          autoCorrect={false}
          selectTextOnFocus
        />
        <QuantityField
          control={control}
          name="regulatorPressureBar"
          quantity="pressure"
          label={t('setup.regulator')}
          placeholder={t('common.optional')}
        />
      </FieldPair>
    </>
  );
}

export function StartPressureField(): ReactElement {
  const { t } = useLocalization();
  const { control } = useFormContext<SetupFormValues>();
  return (
    <QuantityField
      control={control}
      name="startPressureBar"
      quantity="pressure"
      label={t('setup.startPressure')}
      placeholder={t('common.optional')}
    />
  );
}
