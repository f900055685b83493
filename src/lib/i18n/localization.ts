import type { TFunction } from 'i18next';
import type { Formatters } from '../units/formatters';

/** Everything needed to word a text in the user's language and units. */
export interface Localization {
  t: TFunction;
  formatters: Formatters;
}
