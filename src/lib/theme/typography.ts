/** IBM Plex Sans has fixed-width digits by default, so figures do not shift as they update. */
export const FONT_FAMILIES = {
  regular: 'IBMPlexSans_400Regular',
  medium: 'IBMPlexSans_500Medium',
  semibold: 'IBMPlexSans_600SemiBold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TypeStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  /** Limits system text scaling. Text that is already large needs less of it. */
  maxScale: number;
}

export const TYPE_SCALE = {
  lastShot: { fontSize: 76, lineHeight: 88, weight: 'semibold', maxScale: 1 },
  headline: { fontSize: 36, lineHeight: 44, weight: 'semibold', maxScale: 1.15 },
  tabTitle: { fontSize: 30, lineHeight: 38, weight: 'semibold', maxScale: 1.15 },
  heading: { fontSize: 24, lineHeight: 30, weight: 'semibold', maxScale: 1.3 },
  statistic: { fontSize: 20, lineHeight: 26, weight: 'semibold', maxScale: 1.3 },
  appBar: { fontSize: 18, lineHeight: 24, weight: 'semibold', maxScale: 1.3 },
  title: { fontSize: 16, lineHeight: 22, weight: 'semibold', maxScale: 1.6 },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular', maxScale: 2 },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular', maxScale: 1.6 },
} as const satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_SCALE;
