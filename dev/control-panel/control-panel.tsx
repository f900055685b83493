import { type ReactElement, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { DARK_PALETTE } from '../../src/lib/theme/palette';
import { FONT_FAMILIES } from '../../src/lib/theme/typography';
import { ControlChip } from './control-chip';
import type { PanelItem, PanelSection } from './panel-sections';

/** Narrower than the screen margin of 16, so that the handle never covers a control. */
const HANDLE_WIDTH = 14;

export function ControlPanel({ sections }: { sections: PanelSection[] }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [enabledLabels, setEnabledLabels] = useState<Record<string, boolean>>({});

  function activateItem(item: PanelItem): void {
    if ('run' in item) {
      item.run();
      return;
    }
    const isEnabled = !enabledLabels[item.label];
    item.setEnabled(isEnabled);
    setEnabledLabels({ ...enabledLabels, [item.label]: isEnabled });
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label="Open development controls"
        style={styles.handle}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.grip} />
      </Pressable>
      <Modal transparent visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <Pressable
          role="button"
          aria-label="Close development controls"
          style={styles.backdrop}
          onPress={() => setIsOpen(false)}
        />
        <View style={styles.sheet}>
          <ScrollView contentContainerStyle={styles.content}>
            <Text role="heading" style={styles.title}>
              Development controls
            </Text>
            {sections.map(({ title, items }) => (
              <View key={title} style={styles.section}>
                <Text role="heading" style={styles.sectionTitle}>
                  {title}
                </Text>
                <View style={styles.chips}>
                  {items.map((item) => (
                    <ControlChip
                      key={item.label}
                      label={item.label}
                      isEnabled={'run' in item ? undefined : Boolean(enabledLabels[item.label])}
                      onPress={() => activateItem(item)}
                    />
                  ))}
                </View>
              </View>
            ))}
          </ScrollView>
        </View>
      </Modal>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: HANDLE_WIDTH,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
  },
  grip: {
    width: 4,
    height: 44,
    borderRadius: 2,
    backgroundColor: DARK_PALETTE.onSurfaceVariant,
    opacity: 0.6,
  },
  // Transparent, so that the effect of a control stays visible above the sheet.
  backdrop: { flex: 1 },
  sheet: {
    maxHeight: '50%',
    backgroundColor: DARK_PALETTE.surface,
    borderColor: DARK_PALETTE.outlineVariant,
    borderWidth: 1,
    borderTopLeftRadius: 18,
    borderTopRightRadius: 18,
  },
  content: { padding: 16, paddingBottom: 48, gap: 16 },
  title: { color: DARK_PALETTE.onSurface, fontFamily: FONT_FAMILIES.semibold, fontSize: 18 },
  section: { gap: 8 },
  sectionTitle: {
    color: DARK_PALETTE.onSurfaceVariant,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 12,
  },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
