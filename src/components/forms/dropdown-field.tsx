import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';
import { CONTROL_RADIUS } from '../../lib/theme/metrics';
import { createTint } from '../../lib/theme/palette';
import { FONT_FAMILIES, TYPE_SCALE } from '../../lib/theme/typography';
import { useAppTheme } from '../hooks/use-app-theme';
import { useIsVoiceOverEnabled } from '../hooks/use-is-voice-over-enabled';
import { Icon } from '../ui/icon';
import { ListRow } from '../ui/list-row';
import { Field, useInputBoxStyle } from './field';
import { type OptionFieldProps, OptionSheetField } from './option-sheet-field';

/** A choice among a handful of options. */
export function DropdownField<Value extends string>(props: OptionFieldProps<Value>): ReactElement {
  // The library wraps its menu in one accessible view, whose options VoiceOver cannot reach.
  return useIsVoiceOverEnabled() ? <OptionSheetField {...props} /> : <MenuField {...props} />;
}

function MenuField<Value extends string>({
  options,
  value,
  placeholder = '',
  onChange,
  ...fieldProps
}: OptionFieldProps<Value>): ReactElement {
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
  menu: {
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    overflow: 'hidden',
    // The library adds Android's status bar height to a position that, edge to edge, includes it.
    transform: [{ translateY: -(StatusBar.currentHeight ?? 0) }],
  },
});
