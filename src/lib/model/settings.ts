import { z } from 'zod';

export const LANGUAGES = ['en', 'fi', 'sv', 'de', 'fr', 'es', 'it', 'cs', 'pl'] as const;

export const unitsSchema = z.object({
  velocity: z.enum(['mps', 'fps']),
  pressure: z.enum(['bar', 'psi']),
  mass: z.enum(['gram', 'grain']),
  energy: z.enum(['joule', 'footPound']),
});

export const settingsSchema = z.object({
  theme: z.enum(['system', 'dark', 'light']),
  units: unitsSchema,
  /** Null follows the phone's language. */
  language: z.enum(LANGUAGES).nullable(),
  isSpeechEnabled: z.boolean(),
});

export type Language = (typeof LANGUAGES)[number];
export type Units = z.infer<typeof unitsSchema>;
export type Settings = z.infer<typeof settingsSchema>;

export const UNIT_PRESETS = {
  metric: { velocity: 'mps', pressure: 'bar', mass: 'gram', energy: 'joule' },
  uk: { velocity: 'fps', pressure: 'bar', mass: 'grain', energy: 'footPound' },
  us: { velocity: 'fps', pressure: 'psi', mass: 'grain', energy: 'footPound' },
} as const satisfies Record<string, Units>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  units: UNIT_PRESETS.metric,
  language: null,
  isSpeechEnabled: false,
};
