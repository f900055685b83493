import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { type FieldErrors, FormProvider, useForm } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { createGunFormSchema, getGunFormValues, type GunDraft } from '../../../lib/forms/gun-form';
import { addGun, type GunFields, updateGun } from '../../../lib/store/gun-thunks';
import { useAppDispatch } from '../../../lib/store/hooks';
import { FieldPair } from '../../forms/field-pair';
import { QuantityField, TextField } from '../../forms/text-field';
import { useDiscardGuard } from '../../forms/use-discard-guard';
import { useLocalization } from '../../hooks/use-localization';
import { Button } from '../../ui/button';
import { Header } from '../../ui/header';
import { Screen, ScrollContent } from '../../ui/screen';
import { CalibreField } from './calibre-field';
import { DeleteGunButton } from './delete-gun-button';
import { EnergyAndAirFields } from './energy-and-air-fields';
import { ModelField } from './model-field';

interface GunFormProps {
  /** Undefined for a new gun. */
  gunId: string | undefined;
  initialDraft: GunDraft;
}

export function GunForm({ gunId, initialDraft }: GunFormProps): ReactElement {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const localization = useLocalization();
  const { t, formatters } = localization;
  // The exact values behind the rounded text of the fields. A limit shortcut replaces one of them.
  const [draft, setDraft] = useState(initialDraft);
  const form = useForm({
    resolver: zodResolver(createGunFormSchema(localization, draft)),
    defaultValues: getGunFormValues(formatters, draft),
  });
  const { control } = form;
  const { discardSheet, closeScreen } = useDiscardGuard(form.formState.isDirty);
  const scrollViewRef = useRef<ScrollView>(null);

  // The form focuses an invalid text input, but the calibre dropdown cannot take focus.
  function revealCalibreError(errors: FieldErrors): void {
    if (errors.calibreMm) scrollViewRef.current?.scrollTo({ y: 0 });
  }

  function saveGun(fields: GunFields): void {
    // The second tap of a double tap arrives after the screen has closed.
    if (!navigation.isFocused()) return;
    if (gunId) {
      dispatch(updateGun(gunId, fields));
      closeScreen();
    } else {
      const addedGunId = dispatch(addGun(fields));
      navigation.navigate('Tabs', { screen: 'Rack' }, { pop: true });
      navigation.navigate('GunDetail', { gunId: addedGunId });
    }
  }

  return (
    <Screen
      header={
        <Header title={t(gunId ? 'gunEditor.editTitle' : 'gunEditor.addTitle')}>
          {gunId ? <DeleteGunButton gunId={gunId} /> : null}
        </Header>
      }
      footer={
        <Button
          label={t('common.save')}
          onPress={() => form.handleSubmit(saveGun, revealCalibreError)()}
        />
      }
    >
      <FormProvider {...form}>
        <ScrollContent ref={scrollViewRef}>
          <ModelField />
          <TextField
            control={control}
            name="name"
            label={t('common.name')}
            autoCapitalize="words"
            autoCorrect={false}
          />
          <CalibreField />
          <FieldPair>
            <QuantityField
              control={control}
              name="regulatorPressureBar"
              quantity="pressure"
              label={t('setup.regulator')}
              placeholder={t('common.optional')}
            />
            <QuantityField
              control={control}
              name="fillPressureBar"
              quantity="pressure"
              label={t('gunEditor.fillPressure')}
              placeholder={t('common.optional')}
            />
          </FieldPair>
          <TextField
            multiline
            control={control}
            name="notes"
            label={t('gunEditor.notes')}
            placeholder={t('gunEditor.notesPlaceholder')}
          />
          <EnergyAndAirFields
            draft={draft}
            onSelectLimit={(energyLimitJoules) => setDraft({ ...draft, energyLimitJoules })}
          />
        </ScrollContent>
      </FormProvider>
      {discardSheet}
    </Screen>
  );
}
