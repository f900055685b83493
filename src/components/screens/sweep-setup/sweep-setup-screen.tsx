import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { createSweepSetupSchema, getSweepInput } from '../../../lib/forms/sweep-form';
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
import { ResumeBanner } from '../../recording/resume-banner';
import { SettingField } from '../../sweeps/setting-field';
import { SweepFields } from '../../sweeps/sweep-fields';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Header } from '../../ui/header';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { Screen, ScrollContent } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { Caption } from '../../ui/text';

export function SweepSetupScreen({ navigation, route }: ScreenProps<'SweepSetup'>): ReactElement {
  const { gunId } = route.params;
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const gun = useAppSelector((state) => selectGun(state, gunId));
  const defaults = useAppSelector((state) => selectSweepDefaults(state, gunId));
  const isRecording = useAppSelector((state) => selectRecordingShotString(state) !== undefined);
  const [parameter, setParameter] = useState<SweepParameter>('hammer');
  const form = useForm({
    resolver: zodResolver(createSweepSetupSchema(localization, parameter, defaults)),
    defaultValues: {
      ...getSweepInput(localization, defaults),
      settingValue: '',
      startPressureBar: '',
    },
  });
  const { discardSheet } = useDiscardGuard(form.formState.isDirty);
  if (!gun) return <MissingRecordScreen />;

  function changeParameter(nextParameter: SweepParameter): void {
    // A hammer setting means nothing as a pressure, and the reverse.
    if (nextParameter !== parameter) form.resetField('settingValue');
    setParameter(nextParameter);
  }

  const submitForm = form.handleSubmit(({ settingValue, startPressureBar, ...setup }) => {
    const sweepId = dispatch(
      startSweep({ ...setup, gunId, parameter }, { settingValue, startPressureBar }),
    );
    if (sweepId !== null) navigation.replace('LiveSweep');
  });

  return (
    <Screen
      header={<Header title={t('sweepSetup.title')} subtitle={gun.name} />}
      footer={
        <>
          {isRecording && <Caption align="center">{t('sweep.otherRecording')}</Caption>}
          <Button
            icon="play-outline"
            label={t('sweepSetup.start')}
            disabled={isRecording}
            onPress={submitForm}
          />
        </>
      }
    >
      <ResumeBanner />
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
