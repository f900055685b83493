import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { createSweepEditorFormSchema, getSweepFormValues } from '../../../lib/forms/sweep-form';
import { getSweepTitle } from '../../../lib/i18n/sweep-descriptions';
import type { Gun } from '../../../lib/model/gun';
import type { Sweep } from '../../../lib/model/sweep';
import { useAppDispatch, useAppSelector } from '../../../lib/store/hooks';
import { selectGun, selectSweep } from '../../../lib/store/log-selectors';
import { updateSweep } from '../../../lib/store/sweep-thunks';
import { useDiscardGuard } from '../../forms/use-discard-guard';
import { useLocalization } from '../../hooks/use-localization';
import type { ScreenProps } from '../../navigation/routes';
import { SweepFields } from '../../sweeps/sweep-fields';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { Screen, ScrollContent } from '../../ui/screen';
import { Text } from '../../ui/text';

export function SweepEditorScreen({ route }: ScreenProps<'SweepEditor'>): ReactElement {
  const sweep = useAppSelector((state) => selectSweep(state, route.params.sweepId));
  const gun = useAppSelector((state) => sweep && selectGun(state, sweep.gunId));
  return sweep && gun ? <SweepEditor sweep={sweep} gun={gun} /> : <MissingRecordScreen />;
}

function SweepEditor({ sweep, gun }: { sweep: Sweep; gun: Gun }): ReactElement {
  const localization = useLocalization();
  const { t } = localization;
  const dispatch = useAppDispatch();
  const form = useForm({
    resolver: zodResolver(createSweepEditorFormSchema(localization, sweep)),
    defaultValues: getSweepFormValues(localization, sweep),
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const { discardSheet, closeScreen } = useDiscardGuard(isDirty);
  const saveSweep = form.handleSubmit((values) => {
    dispatch(updateSweep(sweep.id, values));
    closeScreen();
  });
  return (
    <Screen
      header={
        <Header title={t('sweepSetup.editTitle')} subtitle={getSweepTitle(localization, sweep)} />
      }
      footer={
        <Button
          label={t('common.save')}
          disabled={isSubmitting || isSubmitSuccessful}
          onPress={saveSweep}
        />
      }
    >
      <ScrollContent>
        <Text color="onSurfaceVariant">{t('sweepSetup.editHint')}</Text>
        <FormProvider {...form}>
          <SweepFields parameter={sweep.parameter} calibreMm={gun.calibreMm} />
        </FormProvider>
      </ScrollContent>
      {discardSheet}
    </Screen>
  );
}
