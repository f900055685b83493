export interface QueryTerm {
  text: string;
  /** Set when a unit follows a number: `25 gr` is a weight and `25 cal` a calibre. */
  quantity: 'weight' | 'calibre' | null;
}

const WORD_PATTERN = /(?:\.(?=\d))?[\p{L}\d]+(?:\.\d[\p{L}\d]*)?/gu;
const NUMBER_PATTERN = /^\d*\.?\d+$/;
const WEIGHT_UNIT_PATTERN = /^gr(?:a|ai|ains?|ams?)?$/;
const CALIBRE_UNIT_PATTERN = /^(?:mm|cal|calibre|caliber)$/;
/** One letter after a number is either a unit or the start of the next word. */
const INCOMPLETE_UNIT_PATTERN = /^[gm]$/;

/** Unicode decomposition does not separate these letters from their diacritic. */
const LETTER_REPLACEMENTS: Record<string, string> = { ł: 'l', ø: 'o', ß: 'ss' };

export function normaliseText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøß]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .replace(/(\d),(?=\d)/g, '$1.');
}

/** Splits normalised text at punctuation, except that `h&n`, `18.13` and `.22` stay whole. */
export function splitWords(normalisedText: string): string[] {
  return normalisedText.replace(/ ?& ?/g, '').match(WORD_PATTERN) ?? [];
}

export function isNumber(text: string): boolean {
  return NUMBER_PATTERN.test(text);
}

export function parseQuery(query: string): QueryTerm[] {
  const spacedQuery = normaliseText(query).replace(/\b(\d+)(?=\p{L})/gu, '$1 ');
  const terms: QueryTerm[] = [];
  for (const word of splitWords(spacedQuery)) {
    const previousTerm = terms.at(-1);
    if (!previousTerm || previousTerm.quantity || !isNumber(previousTerm.text)) {
      terms.push({ text: word, quantity: null });
    } else if (WEIGHT_UNIT_PATTERN.test(word)) {
      previousTerm.quantity = 'weight';
    } else if (CALIBRE_UNIT_PATTERN.test(word)) {
      previousTerm.quantity = 'calibre';
    } else if (!INCOMPLETE_UNIT_PATTERN.test(word)) {
      terms.push({ text: word, quantity: null });
    }
  }
  return terms;
}
