import { findNominalCalibre } from '../units/calibre';
import { convertToUnit } from '../units/conversion';
import { normaliseText, splitWords } from './search-query';

export interface SearchFields {
  maker: string;
  name: string;
  /** Words that match without being part of the name. */
  keywords: string[];
  calibresMm: readonly number[];
  weightGr: number | null;
}

/** Each `…Keys` field has a space around every key, so that one `includes` call tests them all. */
export interface SearchDocument {
  nameWords: string[];
  textKeys: string;
  calibreKeys: string;
  weightKeys: string;
  roundedWeightKeys: string;
}

const ROMAN_NUMERALS: Record<string, string> = { ii: '2', iii: '3' };

function joinKeys(keys: string[]): string {
  return ` ${keys.join(' ')} `;
}

/** `Field Target Trophy` yields `fieldtargettrophy`, `targettrophy`, `ftt`, `tt` and so on. */
function listTextKeys(normalisedText: string): string[] {
  const parts = normalisedText.match(/\p{L}+|\d+/gu) ?? [];
  const initials = parts.map((part) => (/^\d/.test(part) ? '' : part.charAt(0)));
  return parts.flatMap((part, offset) => [
    part,
    parts.slice(offset).join(''),
    initials.slice(offset).join(''),
  ]);
}

function listCalibreKeys(calibreMm: number): string[] {
  const nominal = findNominalCalibre(calibreMm);
  if (!nominal) return [String(calibreMm)];
  const { inchName } = nominal;
  return [String(nominal.calibreMm), inchName, `0${inchName}`, inchName.slice(1)];
}

export function createSearchDocument(fields: SearchFields): SearchDocument {
  const { keywords, calibresMm, weightGr } = fields;
  const title = normaliseText(`${fields.maker} ${fields.name}`);
  const arabicNumerals = title
    .match(/\b(?:mk)?iii?\b/g)
    ?.map((word) => word.replace(/i+/, (numeral) => ROMAN_NUMERALS[numeral] ?? numeral));
  const grains = weightGr === null ? [] : [weightGr];
  const grams = grains.map((weight) => convertToUnit(weight, 'gram'));
  return {
    nameWords: splitWords(normaliseText(fields.name)),
    textKeys: joinKeys([
      ...splitWords(title),
      ...listTextKeys(title),
      ...(arabicNumerals ?? []),
      ...keywords,
    ]),
    calibreKeys: joinKeys(calibresMm.flatMap(listCalibreKeys)),
    weightKeys: joinKeys([
      ...grains.flatMap((weight) => [String(weight), weight.toFixed(2)]),
      ...grams.map((weight) => weight.toFixed(3)),
    ]),
    // Tins often state a rounded weight: 15.89 gr is sold as 15.9 gr, 16 gr or 1.03 g.
    roundedWeightKeys: joinKeys([
      ...grains.flatMap((weight) => [weight.toFixed(0), weight.toFixed(1)]),
      ...grams.map((weight) => weight.toFixed(2)),
    ]),
  };
}
