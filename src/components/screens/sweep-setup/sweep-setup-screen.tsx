import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { createSweepSetupFormSchema, getSweepFormValues } from '../../../lib/forms/sweep-form';
import { joinDetails } from '../../../lib/i18n/descriptions';
import type { Gun } from '../../../lib/model/gun';
import { type SweepParameter, sweepSchema } from '../../../lib/model/sweep';
import { useAppDispatch, useAppSelector } from '../../../lib/store/hooks';
import { selectGun, selectRecordingShotString } from '../../../lib/store/log-selectors';
import { selectSweepDefaults } from '../../../lib/store/sweep-selectors';
import { startSweep } from '../../../lib/store/sweep-thunks';
import { Field } from '../../forms/field';
import { QuantityField } from '../../forms/text-field';
import { useDiscardGuard } from '../../forms/use-discard-guard';
import { useLocalization } from '../../hooks/use-localization';
import type { ScreenProps } from '../../navigation/routes';
import { ChronographRow } from '../../recording/chronograph-row';
import { RecordingInProgress } from '../../recording/recording-in-progress';
import { useResumeChronograph } from '../../recording/use-resume-chronograph';
import { SettingField } from '../../sweeps/setting-field';
import { SweepFields } from '../../sweeps/sweep-fields';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Header } from '../../ui/header';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { Screen, ScrollContent } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';

export function SweepSetupScreen(props: ScreenProps<'SweepSetup'>): ReactElement {
  const { t } = useLocalization();
  const gun = useAppSelector((state) => selectGun(state, props.route.params.gunId));
  const recording = useAppSelector(selectRecordingShotString);
  if (!gun) return <MissingRecordScreen />;
  if (recording)
    return <RecordingInProgress title={t('sweepSetup.title')} shotString={recording} />;
  return <SweepSetupForm {...props} gun={gun} />;
}

function SweepSetupForm({
  navigation,
  gun,
}: ScreenProps<'SweepSetup'> & { gun: Gun }): ReactElement {
  const localization = useLocalization();
  const { t, formatters } = localization;
  const dispatch = useAppDispatch();
  const defaults = useAppSelector((state) => selectSweepDefaults(state, gun.id));
  const [parameter, setParameter] = useState<SweepParameter>('hammer');
  const form = useForm({
    resolver: zodResolver(createSweepSetupFormSchema(localization, parameter, defaults)),
    defaultValues: {
      ...getSweepFormValues(localization, defaults),
      settingValue: '',
      startPressureBar: '',
    },
  });
  const { discardSheet } = useDiscardGuard(form.formState.isDirty);
  useResumeChronograph();

  function changeParameter(nextParameter: SweepParameter): void {
    // A hammer setting means nothing as a pressure, and the reverse.
    if (nextParameter !== parameter) form.resetField('settingValue');
    setParameter(nextParameter);
  }

  const submitForm = form.handleSubmit(({ settingValue, startPressureBar, ...setup }) => {
    const sweepId = dispatch(
      startSweep({ ...setup, gunId: gun.id, parameter }, { settingValue, startPressureBar }),
    );
    if (sweepId !== null) navigation.replace('LiveSweep');
  });

  return (
    <Screen
      header={
        <Header
          title={t('sweepSetup.title')}
          subtitle={joinDetails([gun.name, formatters.formatCalibre(gun.calibreMm)])}
        />
      }
      footer={<Button icon="play-outline" label={t('sweepSetup.start')} onPress={submitForm} />}
    >
      <ScrollContent>
        <Field label={t('sweepSetup.parameter')} hint={t('sweepSetup.parameterHint')}>
          <SegmentedControl
            label={t('sweepSetup.parameter')}
            options={sweepSchema.shape.parameter.options.map((value) => ({
              value,
              label: t(`sweep.parameter.${value}`),
            }))}
            value={parameter}
            onChange={changeParameter}
          />
        </Field>
        <SettingField
          control={form.control}
          name="settingValue"
          parameter={parameter}
          label={t('sweepSetup.firstSetting')}
          hint={t(`sweepSetup.firstSettingHint.${parameter}`)}
        />
        <FormProvider {...form}>
          <SweepFields parameter={parameter} calibreMm={gun.calibreMm} />
        </FormProvider>
        <QuantityField
          control={form.control}
          name="startPressureBar"
          quantity="pressure"
          label={t('setup.startPressure')}
          hint={t('sweepSetup.startPressureHint')}
        />
        <Card isList>
          <ChronographRow />
        </Card>
      </ScrollContent>
      {discardSheet}
    </Screen>
  );
}
