import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Platform, type TextInputProps } from 'react-native';
import type { SweepParameter } from '../../lib/model/sweep';
import { type FormFieldProps, QuantityField, TextField } from '../forms/text-field';
import { useLocalization } from '../hooks/use-localization';

type SettingFieldProps<Input extends FieldValues, Output> = Omit<
  FormFieldProps<Input, Output>,
  'label'
> &
  TextInputProps & { parameter: SweepParameter; label?: string };

/** The value of the swept parameter: a number on the hammer's own scale, or a pressure. */
export function SettingField<Input extends FieldValues, Output>({
  parameter,
  ...fieldProps
}: SettingFieldProps<Input, Output>): ReactElement {
  const { t } = useLocalization();
  if (parameter === 'regulator') {
    return <QuantityField quantity="pressure" label={t('setup.regulator')} {...fieldProps} />;
  }
  // A hammer setting can be negative, and neither platform's decimal pad has a minus key.
  const keyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return (
    <TextField
      selectTextOnFocus
      autoCorrect={false}
      keyboardType={keyboardType}
      label={t('setup.hammer')}
      {...fieldProps}
    />
  );
}
