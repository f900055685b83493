import { type ReactElement, useState } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { StyleSheet, type TextInputProps } from 'react-native';
import type { Quantity } from '../../lib/units/quantity';
import { useLocalization } from '../hooks/use-localization';
import { Row } from '../ui/stack';
import { Text } from '../ui/text';
import { Field, useInputBoxStyle } from './field';
import { TextInput } from './text-input';

export interface FormFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
}

type TextFieldProps<Input extends FieldValues, Output> = FormFieldProps<Input, Output> &
  TextInputProps & { suffix?: string };

export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  suffix,
  ...inputProps
}: TextFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const boxStyle = useInputBoxStyle(error !== undefined, isFocused);
  return (
    <Field label={label} hint={hint} errorMessage={error?.message}>
      <Row gap={8} style={boxStyle}>
        <TextInput
          aria-label={suffix ? `${label} (${suffix})` : label}
          {...inputProps}
          ref={ref}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          style={[inputProps.multiline && styles.multiline, inputProps.style]}
        />
        {suffix ? <Text color="onSurfaceVariant">{suffix}</Text> : null}
      </Row>
    </Field>
  );
}

/** A number in the user's unit. Validate it with a quantity schema from `lib/forms`. */
export function QuantityField<Input extends FieldValues, Output>({
  quantity,
  ...fieldProps
}: TextFieldProps<Input, Output> & { quantity: Quantity }): ReactElement {
  const { symbol } = useLocalization().formatters.quantities[quantity];
  return <TextField inputMode="decimal" selectTextOnFocus suffix={symbol} {...fieldProps} />;
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, maxHeight: 200, paddingVertical: 12, textAlignVertical: 'top' },
});
