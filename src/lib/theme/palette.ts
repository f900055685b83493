export interface Palette {
  background: string;
  surface: string;
  surfaceVariant: string;
  outlineVariant: string;
  onSurface: string;
  onSurfaceVariant: string;
  primary: string;
  onPrimary: string;
  tertiary: string;
  error: string;
  seriesBlue: string;
  seriesViolet: string;
  backdrop: string;
}

export type ColorToken = keyof Palette;

export const DARK_PALETTE: Palette = {
  background: '#0B1217',
  surface: '#141D24',
  surfaceVariant: '#1E2A33',
  outlineVariant: '#26343F',
  onSurface: '#EDF3F6',
  onSurfaceVariant: '#93A4B1',
  primary: '#3FD8BE',
  onPrimary: '#04211C',
  tertiary: '#F4BC55',
  error: '#FF8A70',
  seriesBlue: '#8FB4FF',
  seriesViolet: '#E59BF0',
  backdrop: '#000000A6',
};

export const LIGHT_PALETTE: Palette = {
  background: '#F3F5F4',
  surface: '#FFFFFF',
  surfaceVariant: '#E5EBEA',
  outlineVariant: '#DCE3E3',
  onSurface: '#101B21',
  onSurfaceVariant: '#55656F',
  primary: '#066B5F',
  onPrimary: '#FFFFFF',
  tertiary: '#875400',
  error: '#B5391F',
  seriesBlue: '#2B58C4',
  seriesViolet: '#8E35A3',
  backdrop: '#101B2173',
};

/** The colours of the compared strings A to D. */
export const SERIES_COLORS: readonly ColorToken[] = [
  'primary',
  'seriesBlue',
  'tertiary',
  'seriesViolet',
];

/** Returns a `#RRGGBB` colour at 13% opacity, for chips, banners and chart bands. */
export function createTint(color: string): string {
  return `${color}21`;
}
