import type { Projectile } from '../model/projectile';
import type { ShotString } from '../model/shot-string';
import { NO_BREAK_SPACE, type Formatters } from '../units/formatters';
import type { Localization } from './localization';

type TuneSettings = Pick<ShotString, 'hammerSetting' | 'regulatorPressureBar'>;

const PLAIN_NUMBER_PATTERN = /^-?\d+[.,]\d+$/;

/** A part of this length fits on one line of the narrowest screen, also in large text. */
const MAX_UNBREAKABLE_LENGTH = 18;

export function preventLineBreaks(part: string): string {
  return part.length <= MAX_UNBREAKABLE_LENGTH ? part.replace(/ /g, NO_BREAK_SPACE) : part;
}

/**
 * Joins the present parts of a subtitle: "5.5 mm · 125 bar". A line breaks neither inside a short
 * part nor before a separator.
 */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.flatMap((part) => (part ? preventLineBreaks(part) : [])).join(`${NO_BREAK_SPACE}· `);
}

/** "JSB Exact Jumbo Heavy 18.13 gr". */
export function describeProjectile({ formatters }: Localization, projectile: Projectile): string {
  const weight = formatters.formatQuantity('mass', projectile.weightGr);
  return [projectile.maker, projectile.name, weight].filter(Boolean).join(' ');
}

/** The setting is free text; a plain number gets the language's decimal mark. */
export function formatHammerSetting({ decimalMark }: Formatters, setting: string): string {
  return PLAIN_NUMBER_PATTERN.test(setting) ? setting.replace(/[.,]/, decimalMark) : setting;
}

/** "Hammer 3.5". */
function describeHammerSetting({ t, formatters }: Localization, setting: string): string {
  return t('tune.hammer', { setting: formatHammerSetting(formatters, setting) });
}

/** "Hammer 3.5 · 125 bar", or an empty string when neither setting is known. */
export function describeTune(localization: Localization, tune: TuneSettings): string {
  const { hammerSetting, regulatorPressureBar } = tune;
  return joinDetails([
    hammerSetting !== null && describeHammerSetting(localization, hammerSetting),
    regulatorPressureBar !== null &&
      localization.formatters.formatQuantity('pressure', regulatorPressureBar),
  ]);
}

/** The string's label, or else its settings, or else the time at which it was started. */
export function getShotStringTitle(localization: Localization, shotString: ShotString): string {
  return (
    shotString.label ||
    describeTune(localization, shotString) ||
    localization.formatters.formatDateTime(shotString.createdAt)
  );
}

/** The date to show beside the title, or null where the title is itself the date. */
export function getShotStringDate(
  localization: Localization,
  shotString: ShotString,
): string | null {
  return shotString.label || describeTune(localization, shotString)
    ? localization.formatters.formatDate(shotString.createdAt)
    : null;
}
