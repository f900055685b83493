import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import {
  createSetupDraft,
  createSetupFormSchema,
  getSetupFormValues,
  type Setup,
} from '../../../lib/forms/shot-string-form';
import { joinDetails } from '../../../lib/i18n/descriptions';
import type { Gun } from '../../../lib/model/gun';
import { selectLastSetup } from '../../../lib/store/gun-selectors';
import { useAppDispatch, useAppSelector } from '../../../lib/store/hooks';
import { selectGun, selectRecordingShotString } from '../../../lib/store/log-selectors';
import { startShotString } from '../../../lib/store/shot-string-thunks';
import { SetupFields } from '../../forms/setup-fields';
import { useDiscardGuard } from '../../forms/use-discard-guard';
import { useLocalization } from '../../hooks/use-localization';
import type { ScreenProps } from '../../navigation/routes';
import { ChronographRow } from '../../recording/chronograph-row';
import { RecordingInProgress } from '../../recording/recording-in-progress';
import { useResumeChronograph } from '../../recording/use-resume-chronograph';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Header } from '../../ui/header';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { Screen, ScrollContent } from '../../ui/screen';
import { Caption } from '../../ui/text';

export function StringSetupScreen(props: ScreenProps<'StringSetup'>): ReactElement {
  const { t } = useLocalization();
  const gun = useAppSelector((state) => selectGun(state, props.route.params.gunId));
  const recording = useAppSelector(selectRecordingShotString);
  if (!gun) return <MissingRecordScreen />;
  if (recording)
    return <RecordingInProgress title={t('gunDetail.newString')} shotString={recording} />;
  return <StringSetupForm {...props} gun={gun} />;
}

function StringSetupForm({
  navigation,
  route,
  gun,
}: ScreenProps<'StringSetup'> & { gun: Gun }): ReactElement {
  const { prefill } = route.params;
  const dispatch = useAppDispatch();
  const localization = useLocalization();
  const { t, formatters } = localization;
  const lastSetup = useAppSelector((state) => selectLastSetup(state, gun.id));
  const [draft] = useState(() => createSetupDraft(gun, lastSetup, prefill));
  const form = useForm({
    resolver: zodResolver(createSetupFormSchema(localization, draft)),
    defaultValues: getSetupFormValues(formatters, draft),
  });
  const { discardSheet } = useDiscardGuard(form.formState.isDirty);
  useResumeChronograph();

  function startString(setup: Setup): void {
    const shotStringId = dispatch(startShotString({ ...setup, gunId: gun.id }));
    if (shotStringId !== null) navigation.replace('LiveString');
  }

  return (
    <Screen
      header={
        <Header
          title={t('gunDetail.newString')}
          subtitle={joinDetails([gun.name, formatters.formatCalibre(gun.calibreMm)])}
        />
      }
      footer={
        <Button
          icon="play-outline"
          label={t('stringSetup.start')}
          onPress={form.handleSubmit(startString)}
        />
      }
    >
      <FormProvider {...form}>
        <ScrollContent>
          <SetupFields calibreMm={gun.calibreMm} />
          {lastSetup && !prefill && <Caption>{t('stringSetup.prefilled')}</Caption>}
          <Card isList style={{ marginTop: 8 }}>
            <ChronographRow />
          </Card>
        </ScrollContent>
      </FormProvider>
      {discardSheet}
    </Screen>
  );
}
