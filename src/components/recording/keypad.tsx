import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../lib/theme/metrics';
import type { KeypadKey } from '../../lib/units/keypad-input';
import { useAppTheme } from '../hooks/use-app-theme';
import { useLocalization } from '../hooks/use-localization';
import { Icon } from '../ui/icon';
import { Column, Row } from '../ui/stack';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];

export const Keypad = memo(function Keypad({
  onKeyPress,
}: {
  onKeyPress: (key: KeypadKey) => void;
}): ReactElement {
  const { colors } = useAppTheme();
  const { t, formatters } = useLocalization();
  const accessibleNames: Partial<Record<KeypadKey, string>> = {
    '.': t('recording.decimalMark'),
    backspace: t('recording.backspace'),
  };
  return (
    <Column role="group" aria-label={t('recording.keypad')} gap={6}>
      {KEY_ROWS.map((keys) => (
        <Row key={keys.join()} gap={6}>
          {keys.map((key) => (
            <Touchable
              key={key}
              aria-label={accessibleNames[key]}
              onPress={() => onKeyPress(key)}
              style={[styles.key, { backgroundColor: colors.surfaceVariant }]}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" />
              ) : (
                <Text variant="heading" weight="medium">
                  {key.replace('.', formatters.decimalMark)}
                </Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
});

const styles = StyleSheet.create({
  key: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
