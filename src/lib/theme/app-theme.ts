import type { Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { createTint, DARK_PALETTE, LIGHT_PALETTE, type Palette } from './palette';
import { FONT_FAMILIES } from './typography';

export type AppTheme = MD3Theme & { colors: Palette };

/** Maps every Material colour role to the palette, so that no library default shows. */
export function createAppTheme(isDark: boolean): AppTheme {
  const palette = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const inversePalette = isDark ? LIGHT_PALETTE : DARK_PALETTE;
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.regular, letterSpacing: 0 } }),
    colors: {
      ...palette,
      primaryContainer: createTint(palette.primary),
      onPrimaryContainer: palette.primary,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: createTint(palette.primary),
      onSecondaryContainer: palette.primary,
      onTertiary: palette.background,
      tertiaryContainer: createTint(palette.tertiary),
      onTertiaryContainer: palette.tertiary,
      onError: palette.background,
      errorContainer: createTint(palette.error),
      onErrorContainer: palette.error,
      onBackground: palette.onSurface,
      surfaceDisabled: palette.surfaceVariant,
      onSurfaceDisabled: palette.onSurfaceVariant,
      outline: palette.onSurfaceVariant,
      inverseSurface: inversePalette.surfaceVariant,
      inverseOnSurface: inversePalette.onSurface,
      inversePrimary: inversePalette.primary,
      shadow: '#000000',
      scrim: '#000000',
      elevation: {
        level0: 'transparent',
        level1: palette.surface,
        level2: palette.surface,
        level3: palette.surface,
        level4: palette.surface,
        level5: palette.surface,
      },
    },
  };
}

export function createNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    // Each weight is its own font family, so no synthetic weight is applied.
    fonts: {
      regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
      medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
      bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
    },
  };
}
