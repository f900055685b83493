import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import type { PasteFormValues } from '../../../lib/forms/import-form';
import { createImportSource, type ImportSource } from '../../../lib/import/import-source';
import type { ParsedShotString } from '../../../lib/import/parsed-shot-string';
import { TextField } from '../../forms/text-field';
import { useLocalization } from '../../hooks/use-localization';
import { Button } from '../../ui/button';
import { Screen, ScrollContent } from '../../ui/screen';
import { FileCard } from './file-card';

interface SourceStepProps {
  header: ReactElement;
  form: UseFormReturn<PasteFormValues, unknown, ParsedShotString[]>;
  onRead: (source: ImportSource) => void;
}

export function SourceStep({ header, form, onRead }: SourceStepProps): ReactElement {
  const { t } = useLocalization();
  const text = useWatch({ control: form.control, name: 'text' });
  return (
    <Screen
      header={header}
      footer={
        <Button
          icon="chart-line"
          label={t('import.showPreview')}
          disabled={text.trim() === ''}
          onPress={form.handleSubmit((shotStrings) =>
            onRead(createImportSource(null, shotStrings)),
          )}
        />
      }
    >
      <ScrollContent>
        <FileCard
          onParse={(fileName, shotStrings) => onRead(createImportSource(fileName, shotStrings))}
        />
        <TextField
          control={form.control}
          name="text"
          label={t('import.pasteLabel')}
          hint={t('import.pasteHint')}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
        />
      </ScrollContent>
    </Screen>
  );
}
