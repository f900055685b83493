import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { type FieldErrors, FormProvider, type UseFormReturn } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import type { ImportDetails, ImportFormValues } from '../../../lib/forms/import-form';
import {
  advanceImportSource,
  getSelectedShotString,
  getVelocityUnit,
  type ImportSource,
} from '../../../lib/import/import-source';
import { createPreviewShotString } from '../../../lib/import/preview-shot-string';
import type { Gun } from '../../../lib/model/gun';
import { useAppDispatch } from '../../../lib/store/hooks';
import { addImportedShotString } from '../../../lib/store/shot-string-thunks';
import { CARD_GAP } from '../../../lib/theme/metrics';
import { SetupFields } from '../../forms/setup-fields';
import { TextField } from '../../forms/text-field';
import { useLocalization } from '../../hooks/use-localization';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen, ScrollContent } from '../../ui/screen';
import { useShowSnackbar } from '../../ui/snackbar-provider';
import { Column } from '../../ui/stack';
import { Caption } from '../../ui/text';
import { ImportPreview } from './import-preview';
import { SourceFields } from './source-fields';

interface ReviewStepProps {
  header: ReactElement;
  form: UseFormReturn<ImportFormValues, unknown, ImportDetails>;
  gun: Gun;
  /** Whether the set-up was copied from the gun's last string. */
  isPrefilled: boolean;
  source: ImportSource;
  onSourceChange: (source: ImportSource | null) => void;
}

export function ReviewStep({
  header,
  form,
  gun,
  isPrefilled,
  source,
  onSourceChange,
}: ReviewStepProps): ReactElement {
  const navigation = useNavigation<ScreenProps<'Import'>['navigation']>();
  const dispatch = useAppDispatch();
  const { t } = useLocalization();
  const showSnackbar = useShowSnackbar();
  const scrollViewRef = useRef<ScrollView>(null);
  const [fieldsOffsetY, setFieldsOffsetY] = useState(0);
  const { shots } = getSelectedShotString(source);
  const unit = getVelocityUnit(source);
  const preview = useMemo(() => unit && createPreviewShotString(shots, unit), [shots, unit]);

  function saveShotString(details: ImportDetails): void {
    // The second tap of a double tap arrives after the screen has been replaced.
    if (!preview || !navigation.isFocused()) return;
    const shotStringId = dispatch(
      addImportedShotString({ ...details, gunId: gun.id, shots: preview.shots }),
    );
    const nextSource = advanceImportSource(source);
    if (!nextSource) return navigation.replace('StringResult', { shotStringId });

    // This screen stays in the stack, so that Back leads to the remaining strings.
    form.reset({ ...form.getValues(), label: '' });
    onSourceChange(nextSource);
    navigation.navigate('StringResult', { shotStringId });
    showSnackbar({ message: t('import.moreStrings') });
  }

  // The form scrolls to an invalid text field by focusing it, but the picker takes no focus.
  function scrollToProjectileError({ projectile }: FieldErrors<ImportFormValues>): void {
    if (projectile) scrollViewRef.current?.scrollTo({ y: fieldsOffsetY });
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="check"
          label={t('import.save')}
          disabled={!preview}
          onPress={() => void form.handleSubmit(saveShotString, scrollToProjectileError)()}
        />
      }
    >
      <ScrollContent ref={scrollViewRef}>
        <SourceFields source={source} onChange={onSourceChange} />
        {unit && preview ? (
          <FormProvider {...form}>
            <ImportPreview shotString={preview} sourceUnit={unit} />
            <Column
              gap={CARD_GAP}
              onLayout={({ nativeEvent }) => setFieldsOffsetY(nativeEvent.layout.y)}
            >
              <SetupFields calibreMm={gun.calibreMm} />
              {isPrefilled && <Caption>{t('stringSetup.prefilled')}</Caption>}
              <TextField
                control={form.control}
                name="label"
                label={t('common.name')}
                placeholder={t('common.optional')}
              />
            </Column>
          </FormProvider>
        ) : (
          <EmptyState
            illustration="chart-line"
            title={t('import.noUnitTitle')}
            message={t('import.noUnitMessage')}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
