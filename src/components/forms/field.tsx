import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { CONTROL_HEIGHT } from '../../lib/theme/metrics';
import { useAppTheme } from '../hooks/use-app-theme';
import { useVoiceOverAnnouncement } from '../hooks/use-voice-over-announcement';
import { Column } from '../ui/stack';
import { Caption, Text } from '../ui/text';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string;
}

/** Puts a label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  errorMessage,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useVoiceOverAnnouncement(errorMessage && `${label}: ${errorMessage}`);
  return (
    <Column gap={6}>
      <Text weight="medium" color="onSurfaceVariant">
        {label}
      </Text>
      {children}
      {errorMessage !== undefined && (
        <Caption role="alert" aria-live="polite" color="error" weight="medium">
          {errorMessage}
        </Caption>
      )}
      {errorMessage === undefined && hint !== undefined && <Caption>{hint}</Caption>}
    </Column>
  );
}

/** The filled box of a text input, a dropdown or a picker button. */
export function useInputBoxStyle(hasError: boolean, isFocused = false): ViewStyle {
  const { colors } = useAppTheme();
  const restingColor = isFocused ? colors.primary : colors.surfaceVariant;
  return {
    ...styles.box,
    backgroundColor: colors.surfaceVariant,
    borderColor: hasError ? colors.error : restingColor,
  };
}

const styles = StyleSheet.create({
  box: { minHeight: CONTROL_HEIGHT, borderRadius: 14, borderWidth: 1.5, paddingHorizontal: 14 },
});
