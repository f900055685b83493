import { normaliseText } from '../catalogue/search-query';
import { extractUnits, type StatedUnit } from './velocity-unit';
import {
  DERIVED_WORDS,
  EXTREME_WORDS,
  FILLER_WORDS,
  MUZZLE_WORDS,
  STATISTIC_WORDS,
  UNIT_WORDS,
  VELOCITY_WORDS,
} from './vocabulary';

/** Longer text is a title or a note. */
const MAX_CELL_LABEL_LENGTH = 80;

/** A header cell or a row label. */
export interface Label {
  words: string[];
  units: StatedUnit[];
}

export function parseLabel(text: string): Label {
  if (text === '' || text.length > MAX_CELL_LABEL_LENGTH) return { words: [], units: [] };
  const spacedText = text.replace(/([a-z]{2})([A-Z])/g, '$1 $2');
  const { units, remainder } = extractUnits(normaliseText(spacedText));
  const words = remainder
    .replace(/\bv[_ ]?[0₀](?:\.0+)? ?(?:m|yd)?/, 'v0 ')
    .match(/[\p{L}\d]+|[#∆]/gu);
  return { words: words ?? [], units };
}

export function hasWord(label: Label, ...wordSets: ReadonlySet<string>[]): boolean {
  return label.words.some((word) => wordSets.some((wordSet) => wordSet.has(word)));
}

function hasOnlyWords(label: Label, ...wordSets: ReadonlySet<string>[]): boolean {
  const allowedSets = [VELOCITY_WORDS, MUZZLE_WORDS, FILLER_WORDS, ...wordSets];
  return label.words.every((word) => allowedSets.some((wordSet) => wordSet.has(word)));
}

/** Ranks a column: 3 for a muzzle velocity, 2 for a velocity, 1 for a velocity unit, else 0. */
export function rankVelocityLabel(label: Label): number {
  if (hasWord(label, STATISTIC_WORDS, EXTREME_WORDS, DERIVED_WORDS, UNIT_WORDS)) return 0;
  if (hasWord(label, VELOCITY_WORDS)) return hasWord(label, MUZZLE_WORDS) ? 3 : 2;
  return label.units.length > 0 ? 1 : 0;
}

/** True for `Muzzle velocity (m/s)`, and false for a title such as `Speed test`. */
export function isPlainVelocityLabel(label: Label): boolean {
  return rankVelocityLabel(label) > 0 && hasOnlyWords(label);
}

export function isStatisticLabel(label: Label): boolean {
  return hasWord(label, STATISTIC_WORDS) && hasOnlyWords(label, STATISTIC_WORDS, EXTREME_WORDS);
}

function isExtremeLabel(label: Label): boolean {
  return hasWord(label, EXTREME_WORDS) && hasOnlyWords(label, EXTREME_WORDS);
}

export function isSummaryLabel(label: Label): boolean {
  return isStatisticLabel(label) || isExtremeLabel(label);
}
