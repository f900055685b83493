import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CONTROL_RADIUS, MIN_TOUCH_SIZE } from '../../../lib/theme/metrics';
import { useLocalization } from '../../hooks/use-localization';
import { Icon } from '../../ui/icon';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

/** The first two lines of the notes. A tap opens the whole text. */
export function GunNotes({ notes }: { notes: string }): ReactElement {
  const { t } = useLocalization();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Touchable onPress={() => setIsSheetOpen(true)} style={styles.preview}>
        <Icon name="note-text-outline" size={20} color="onSurfaceVariant" />
        <Text color="onSurfaceVariant" numberOfLines={2} style={styles.text}>
          {notes}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <Sheet title={t('gunEditor.notes')} onClose={() => setIsSheetOpen(false)}>
          <Text selectable variant="title" weight="regular">
            {notes}
          </Text>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    minHeight: MIN_TOUCH_SIZE,
    borderRadius: CONTROL_RADIUS,
    marginBottom: 8,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  text: { flex: 1 },
});
