import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_LABEL_LENGTH } from '../../lib/model/limits';
import { useAppTheme } from '../hooks/use-app-theme';
import { useLocalization } from '../hooks/use-localization';
import { Icon } from '../ui/icon';
import { IconButton } from '../ui/icon-button';
import { Row } from '../ui/stack';
import { TextInput } from './text-input';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  const { colors } = useAppTheme();
  const { t } = useLocalization();
  // In a sheet, `value` arrives through the portal one commit late. A native input that rendered
  // the previous value would revert the keystroke and move the caret, so the text is local state.
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  function changeText(nextText: string): void {
    setText(nextText);
    onChange(nextText);
  }

  return (
    <Row
      gap={10}
      style={[styles.box, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      <Icon name="magnify" color="onSurfaceVariant" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={text}
        onChangeText={changeText}
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {text !== '' && (
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t('common.clearSearch')}
          onPress={() => changeText('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ box: { borderRadius: 25, borderWidth: 1, paddingLeft: 14 } });
