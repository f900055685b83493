import { createI18n } from '../src/lib/i18n/create-i18n';
import type { Localization } from '../src/lib/i18n/localization';
import { type Language, UNIT_PRESETS, type Units } from '../src/lib/model/settings';
import { createFormatters } from '../src/lib/units/formatters';

export function createTestLocalization(
  units: Units = UNIT_PRESETS.metric,
  language: Language = 'en',
): Localization {
  return { t: createI18n(language).t, formatters: createFormatters(language, units) };
}
