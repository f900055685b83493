import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { createImportFormSchema, createPasteFormSchema } from '../../../lib/forms/import-form';
import { createSetupDraft, getSetupFormValues } from '../../../lib/forms/shot-string-form';
import { joinDetails } from '../../../lib/i18n/descriptions';
import type { ImportSource } from '../../../lib/import/import-source';
import type { Gun } from '../../../lib/model/gun';
import { selectLastSetup } from '../../../lib/store/gun-selectors';
import { useAppSelector } from '../../../lib/store/hooks';
import { selectGun } from '../../../lib/store/log-selectors';
import { useDiscardGuard } from '../../forms/use-discard-guard';
import { useLocalization } from '../../hooks/use-localization';
import type { ScreenProps } from '../../navigation/routes';
import { Header } from '../../ui/header';
import { MissingRecordScreen } from '../../ui/missing-record-screen';
import { ReviewStep } from './review-step';
import { SourceStep } from './source-step';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const gun = useAppSelector((state) => selectGun(state, route.params.gunId));
  return gun ? <ImportSteps gun={gun} /> : <MissingRecordScreen />;
}

/** Owns the forms of both steps, so that moving between them loses no input. */
function ImportSteps({ gun }: { gun: Gun }): ReactElement {
  const localization = useLocalization();
  const { t, formatters } = localization;
  const lastSetup = useAppSelector((state) => selectLastSetup(state, gun.id));
  const [draft] = useState(() => createSetupDraft(gun, lastSetup));
  const [source, setSource] = useState<ImportSource | null>(null);
  const pasteForm = useForm({
    resolver: zodResolver(createPasteFormSchema(localization)),
    defaultValues: { text: '' },
  });
  const detailsForm = useForm({
    resolver: zodResolver(createImportFormSchema(localization, draft)),
    defaultValues: { ...getSetupFormValues(formatters, draft), label: '' },
  });
  const { isDirty: hasPastedText } = pasteForm.formState;
  const { isDirty: hasEditedDetails } = detailsForm.formState;
  const hasUnsavedSource = source ? source.savedIndexes.length === 0 : hasPastedText;
  const { discardSheet } = useDiscardGuard(hasUnsavedSource || hasEditedDetails);

  const header = (
    <Header
      title={t('import.title')}
      subtitle={joinDetails([gun.name, formatters.formatCalibre(gun.calibreMm)])}
    />
  );
  return (
    <>
      {source ? (
        <ReviewStep
          header={header}
          form={detailsForm}
          gun={gun}
          isPrefilled={Boolean(lastSetup)}
          source={source}
          onSourceChange={setSource}
        />
      ) : (
        <SourceStep header={header} form={pasteForm} onRead={setSource} />
      )}
      {discardSheet}
    </>
  );
}
