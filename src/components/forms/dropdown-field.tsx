import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { CONTROL_RADIUS } from '../../lib/theme/metrics';
import { createTint } from '../../lib/theme/palette';
import { FONT_FAMILIES, TYPE_SCALE } from '../../lib/theme/typography';
import { useAppTheme } from '../hooks/use-app-theme';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import type { Option } from '../ui/segmented-control';
import { Field, type FieldProps, useInputBoxStyle } from './field';

interface DropdownFieldProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: Value | null;
  placeholder?: string;
  onChange: (value: Value) => void;
}

/** A choice among a handful of options. */
export function DropdownField<Value extends string>({
  options,
  value,
  placeholder = '',
  onChange,
  ...fieldProps
}: DropdownFieldProps<Value>): ReactElement {
  const { colors } = useAppTheme();
  const boxStyle = useInputBoxStyle(fieldProps.errorMessage !== undefined);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <Field {...fieldProps}>
      <Dropdown
        accessibilityLabel={`${fieldProps.label}: ${selectedLabel ?? placeholder}`}
        data={options}
        labelField="label"
        valueField="value"
        itemAccessibilityLabelField="label"
        value={value}
        placeholder={placeholder}
        onChange={(option) => onChange(option.value)}
        autoScroll={false}
        maxHeight={400}
        style={[boxStyle, styles.box]}
        fontFamily={FONT_FAMILIES.regular}
        selectedTextStyle={[styles.text, { color: colors.onSurface }]}
        placeholderStyle={[styles.text, { color: colors.onSurfaceVariant }]}
        containerStyle={[
          styles.menu,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        ]}
        activeColor={createTint(colors.primary)}
        renderRightIcon={() => <Icon name="chevron-down" color="onSurfaceVariant" />}
        renderItem={(option, isSelected) => (
          <ListRow
            title={option.label}
            trailing={isSelected && <Icon name="check" color="primary" />}
          />
        )}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  text: { fontSize: TYPE_SCALE.title.fontSize },
  menu: { borderRadius: CONTROL_RADIUS, borderWidth: 1, overflow: 'hidden' },
});
