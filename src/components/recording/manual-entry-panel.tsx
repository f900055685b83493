import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Shot } from '../../lib/model/shot-string';
import { useAppDispatch } from '../../lib/store/hooks';
import { addManualShot } from '../../lib/store/shot-thunks';
import { CARD_GAP, SCREEN_MARGIN } from '../../lib/theme/metrics';
import { convertFromUnit } from '../../lib/units/conversion';
import { applyKeypadKey } from '../../lib/units/keypad-input';
import { useAndroidBack } from '../hooks/use-android-back';
import { useAppTheme } from '../hooks/use-app-theme';
import { useLocalization } from '../hooks/use-localization';
import { type Action } from '../ui/banner';
import { Button, ButtonRow } from '../ui/button';
import { Column, Row } from '../ui/stack';
import { Caption, Text } from '../ui/text';
import { Keypad } from './keypad';

interface ManualEntryPanelProps {
  lastShot: Shot | undefined;
  /** Takes the position of Add shot while nothing is typed, such as Next step in a sweep. */
  idleAction?: Action;
  onClose: () => void;
}

/** A keypad that stays open between shots and leaves the statistics visible. */
export function ManualEntryPanel({
  lastShot,
  idleAction,
  onClose,
}: ManualEntryPanelProps): ReactElement {
  const { colors } = useAppTheme();
  const { t, formatters } = useLocalization();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const [text, pressKey] = useReducer(applyKeypadKey, '');
  useAndroidBack(onClose, useIsFocused());

  function addShot(): void {
    dispatch(addManualShot(convertFromUnit(Number(text), formatters.units.velocity)));
    pressKey('clear');
  }

  return (
    <View
      style={[
        styles.panel,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom + CARD_GAP,
        },
      ]}
    >
      <Row gap={4} style={styles.display}>
        <Column grow>
          <Text weight="medium">{t('shots.number', { index: (lastShot?.index ?? 0) + 1 })}</Text>
          {lastShot && (
            <Caption color={lastShot.excluded ? 'tertiary' : 'onSurfaceVariant'}>
              {t(lastShot.excluded ? 'recording.previousShotExcluded' : 'recording.previousShot', {
                velocity: formatters.formatQuantity('velocity', lastShot.velocityMps),
              })}
            </Caption>
          )}
        </Column>
        <Text variant="headline" aria-live="polite">
          {text.replace('.', formatters.decimalMark)}
        </Text>
        <View style={[styles.caret, { backgroundColor: colors.primary }]} />
        <Text color="onSurfaceVariant">{formatters.quantities.velocity.symbol}</Text>
      </Row>
      <Keypad onKeyPress={pressKey} />
      <ButtonRow>
        <Button variant="secondary" label={t('common.close')} onPress={onClose} />
        {idleAction && text === '' ? (
          <Button icon="arrow-right" {...idleAction} />
        ) : (
          <Button
            icon="plus"
            label={t('recording.addShot')}
            disabled={text === ''}
            onPress={addShot}
          />
        )}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 8,
    gap: 8,
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
  },
  display: { minHeight: 44, paddingHorizontal: 4 },
  caret: { width: 2, height: 30, marginRight: 6 },
});
