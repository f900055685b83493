import type { ReactElement, Ref } from 'react';
import {
  Platform,
  TextInput as NativeTextInput,
  StyleSheet,
  type TextInputProps,
} from 'react-native';
import { MIN_TOUCH_SIZE } from '../../lib/theme/metrics';
import { createTint } from '../../lib/theme/palette';
import { FONT_FAMILIES, TYPE_SCALE } from '../../lib/theme/typography';
import { useAppTheme } from '../hooks/use-app-theme';

/** A themed, borderless input that fills the row around it. */
export function TextInput({
  style,
  ...inputProps
}: TextInputProps & { ref?: Ref<NativeTextInput> }): ReactElement {
  const { colors, dark } = useAppTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.onSurfaceVariant}
      // Android fills a selection with this colour as given; iOS derives a translucent fill.
      selectionColor={Platform.OS === 'android' ? createTint(colors.primary) : colors.primary}
      cursorColor={colors.primary}
      selectionHandleColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={TYPE_SCALE.title.maxScale}
      {...inputProps}
      style={[styles.input, { color: colors.onSurface }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TYPE_SCALE.title.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
