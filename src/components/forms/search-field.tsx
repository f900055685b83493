import type { ReactElement } from 'react';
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
        value={value}
        onChangeText={onChange}
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="close"
          color="onSurfaceVariant"
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ box: { borderRadius: 25, borderWidth: 1, paddingLeft: 14 } });
