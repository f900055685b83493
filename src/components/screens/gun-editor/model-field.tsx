import { type ReactElement, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import {
  findCatalogueModel,
  getModelName,
  type CatalogueModel,
} from '../../../lib/catalogue/catalogue';
import { applyCatalogueModel, type GunFormValues } from '../../../lib/forms/gun-form';
import { PickerField } from '../../forms/picker-field';
import { useLocalization } from '../../hooks/use-localization';
import { ModelPickerSheet } from './model-picker-sheet';

export function ModelField(): ReactElement {
  const { t, formatters } = useLocalization();
  const { control, getValues, reset } = useFormContext<GunFormValues>();
  const catalogueModelId = useWatch({ control, name: 'catalogueModelId' });
  const model = catalogueModelId === null ? undefined : findCatalogueModel(catalogueModelId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function applyValues(values: GunFormValues): void {
    reset(values, { keepDefaultValues: true });
    setIsPickerOpen(false);
  }

  function selectModel(selectedModel: CatalogueModel): void {
    applyValues(applyCatalogueModel(formatters, getValues(), selectedModel));
  }

  function clearModel(typedName: string): void {
    applyValues({ ...getValues(), catalogueModelId: null, name: typedName || getValues('name') });
  }

  return (
    <>
      <PickerField
        label={t('gunEditor.model')}
        placeholder={t('gunEditor.searchModels')}
        hint={model ? undefined : t('gunEditor.modelHint')}
        value={model ? getModelName(model) : null}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(true);
        }}
      />
      {isPickerOpen && (
        <ModelPickerSheet
          selectedModelId={catalogueModelId}
          onSelectModel={selectModel}
          onClearModel={clearModel}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
