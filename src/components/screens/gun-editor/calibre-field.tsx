import { type ReactElement, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { getCalibreChoicesMm, type GunFormValues } from '../../../lib/forms/gun-form';
import { DropdownField } from '../../forms/dropdown-field';
import { QuantityField } from '../../forms/text-field';
import { useLocalization } from '../../hooks/use-localization';

const CUSTOM_OPTION_VALUE = 'custom';

export function CalibreField(): ReactElement {
  const { control } = useFormContext<GunFormValues>();
  const catalogueModelId = useWatch({ control, name: 'catalogueModelId' });
  // Another model has other choices, so the key resets the custom option.
  return <CalibreChoice key={catalogueModelId} choicesMm={getCalibreChoicesMm(catalogueModelId)} />;
}

/** The dropdown and the custom input both write the calibre's text. */
function CalibreChoice({ choicesMm }: { choicesMm: number[] }): ReactElement {
  const { t, formatters } = useLocalization();
  const { control, getValues } = useFormContext<GunFormValues>();
  const { field, fieldState } = useController({ control, name: 'calibreMm' });
  const options = choicesMm.map((calibreMm) => ({
    value: formatters.formatInput('calibre', calibreMm),
    label: formatters.formatCalibre(calibreMm),
  }));
  const [isCustom, setIsCustom] = useState(() => {
    const text = getValues('calibreMm');
    return text !== '' && !options.some(({ value }) => value === text);
  });

  function selectOption(value: string): void {
    setIsCustom(value === CUSTOM_OPTION_VALUE);
    if (value !== CUSTOM_OPTION_VALUE) field.onChange(value);
  }

  return (
    <>
      <DropdownField
        label={t('gunEditor.calibre')}
        placeholder={t('gunEditor.chooseCalibre')}
        options={[...options, { value: CUSTOM_OPTION_VALUE, label: t('gunEditor.otherCalibre') }]}
        value={isCustom ? CUSTOM_OPTION_VALUE : field.value || null}
        errorMessage={fieldState.invalid && !isCustom ? t('gunEditor.calibreRequired') : undefined}
        onChange={selectOption}
      />
      {isCustom && (
        <QuantityField
          control={control}
          name="calibreMm"
          quantity="calibre"
          label={t('gunEditor.customCalibre')}
        />
      )}
    </>
  );
}
