import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../ui/icon';
import { Column } from '../ui/stack';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';
import { Field, type FieldProps, useInputBoxStyle } from './field';

interface PickerFieldProps extends FieldProps {
  value: string | null;
  placeholder: string;
  onPress: () => void;
}

/** A field whose value is chosen in a searchable list. */
export function PickerField({
  value,
  placeholder,
  onPress,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const boxStyle = useInputBoxStyle(fieldProps.errorMessage !== undefined);
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        onPress={onPress}
        style={[boxStyle, styles.button]}
      >
        <Column grow>
          <Text variant="title" weight="regular" color={value ? 'onSurface' : 'onSurfaceVariant'}>
            {value ?? placeholder}
          </Text>
        </Column>
        <Icon name="magnify" color="onSurfaceVariant" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 8 },
});
