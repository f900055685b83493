import { type ReactElement, useState } from 'react';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import type { Option } from '../ui/segmented-control';
import { Sheet } from '../ui/sheet';
import type { FieldProps } from './field';
import { PickerField } from './picker-field';

export interface OptionFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | null;
  placeholder?: string;
  onChange: (value: Value) => void;
}

/** A field that lists its options in a sheet. */
export function OptionSheetField<Value extends string>({
  options,
  value,
  placeholder = '',
  onChange,
  ...fieldProps
}: OptionFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        value={options.find((option) => option.value === value)?.label ?? null}
        placeholder={placeholder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet layout="rows" title={fieldProps.label} onClose={() => setIsOpen(false)}>
          {options.map((option) => (
            <ListRow
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              trailing={option.value === value && <Icon name="check" color="primary" />}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
