import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { createDetailsFormSchema, getDetailsFormValues } from '../../../lib/forms/shot-string-form';
import { getShotStringTitle, joinDetails } from '../../../lib/i18n/descriptions';
import type { Gun } from '../../../lib/model/gun';
import type { ShotString } from '../../../lib/model/shot-string';
import { useAppDispatch, useAppSelector } from '../../../lib/store/hooks';
import { selectGun, selectShotString } from '../../../lib/store/log-selectors';
import { type ShotStringDetails, updateShotString } from '../../../lib/store/shot-string-thunks';
import { FieldPair } from '../../forms/field-pair';
import { StartPressureField, TuneFields } from '../../forms/setup-fields';
import { QuantityField, TextField } from '../../forms/text-field';
import { useDiscardGuard } from '../../forms/use-discard-guard';
import { useLocalization } from '../../hooks/use-localization';
import type { ScreenProps } from '../../navigation/routes';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { Screen, ScrollContent } from '../../ui/screen';

export function StringEditorScreen({ route }: ScreenProps<'StringEditor'>): ReactElement {
  const shotString = useAppSelector((state) => selectShotString(state, route.params.shotStringId));
  const gun = useAppSelector((state) => shotString && selectGun(state, shotString.gunId));
  if (!shotString || !gun) return <MissingRecordScreen />;
  return <DetailsForm shotString={shotString} gun={gun} />;
}

function DetailsForm({ shotString, gun }: { shotString: ShotString; gun: Gun }): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const localization = useLocalization();
  const { t, formatters } = localization;
  const [initialDetails] = useState(shotString);
  const form = useForm({
    resolver: zodResolver(createDetailsFormSchema(localization, initialDetails)),
    defaultValues: getDetailsFormValues(formatters, initialDetails),
  });
  const { discardSheet, closeScreen } = useDiscardGuard(form.formState.isDirty);

  function saveDetails(details: ShotStringDetails): void {
    // The second tap of a double tap arrives after the screen has closed.
    if (!navigation.isFocused()) return;
    dispatch(updateShotString(shotString.id, details));
    closeScreen();
  }

  return (
    <Screen
      header={
        <Header
          title={t('stringResult.editDetails')}
          subtitle={joinDetails([gun.name, formatters.formatDate(shotString.createdAt)])}
        />
      }
      footer={<Button label={t('common.save')} onPress={form.handleSubmit(saveDetails)} />}
    >
      <FormProvider {...form}>
        <ScrollContent>
          <TextField
            control={form.control}
            name="label"
            label={t('common.name')}
            placeholder={getShotStringTitle(localization, { ...shotString, label: null })}
          />
          {!shotString.sweepStep && <TuneFields calibreMm={gun.calibreMm} />}
          <FieldPair>
            <StartPressureField />
            <QuantityField
              control={form.control}
              name="endPressureBar"
              quantity="pressure"
              label={t('setup.endPressure')}
              placeholder={t('common.optional')}
            />
          </FieldPair>
          {shotString.sweepStep && (
            <Banner
              color="primary"
              icon="information-outline"
              title={t('stringEditor.stepTitle')}
              message={t('stringEditor.stepMessage')}
            />
          )}
        </ScrollContent>
      </FormProvider>
      {discardSheet}
    </Screen>
  );
}
