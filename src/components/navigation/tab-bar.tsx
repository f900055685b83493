import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewProps } from 'react-native';
import { createTint } from '../../lib/theme/palette';
import { useAppTheme } from '../hooks/use-app-theme';
import { useLocalization } from '../hooks/use-localization';
import { Icon } from '../ui/icon';
import { Text } from '../ui/text';
import { Touchable } from '../ui/touchable';

const TABS = [
  { name: 'Rack', labelKey: 'tabs.rack', icon: 'view-agenda-outline' },
  { name: 'Compare', labelKey: 'tabs.compare', icon: 'compare-horizontal' },
  { name: 'Catalogue', labelKey: 'tabs.catalogue', icon: 'book-open-outline' },
  { name: 'Settings', labelKey: 'tabs.settings', icon: 'tune-variant' },
  { name: 'Profile', labelKey: 'tabs.profile', icon: 'account-outline' },
] as const;

/** iOS has no trait for `tablist` or `tab`. VoiceOver recognises tabs by their `tabbar` parent. */
const TAB_BAR_ROLE = Platform.select<ViewProps>({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useAppTheme();
  const { t } = useLocalization();
  return (
    <View
      {...TAB_BAR_ROLE}
      collapsable={false}
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {TABS.map(({ name, labelKey, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View
              style={[styles.pill, isSelected && { backgroundColor: createTint(colors.primary) }]}
            >
              <Icon name={icon} color={color} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              color={color}
              maxFontSizeMultiplier={1}
              style={styles.label}
            >
              {t(labelKey)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1, paddingHorizontal: 4 },
  // A tab grows from the width of its label, so that a long translation still fits.
  tab: { flexGrow: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  pill: {
    width: 56,
    height: 30,
    borderRadius: 15,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  label: { fontSize: 11 },
});
