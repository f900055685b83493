import { ImportError } from './import-error';
import { parseVelocityNumber } from './velocity-number';

/** `280,282` is either two shots or one shot with three decimals. */
const AMBIGUOUS_PAIR_PATTERN = /^\d{3,4},(?:[1-9]\d{2}|1\d{3})$/;
const SEPARATOR_PATTERN = /[ \t;|/"[\]()]+/;

const NON_LIST_CHARACTER_PATTERN = /[^\d\s.,;|/"'’[\]()]/;
const EXPONENT_PATTERN = /(\d)e\+?\d/gi;
const DATE_PATTERN = /\b\d\d?([./])\d\d?\1\d{2}|\b\d{4}([./])\d\d?\2\d/;
/** The space in `1 050`, unless a space separates other numbers on the line. */
const THOUSANDS_SPACE_PATTERN = /^([^ ]*\b1) (?=\d{3}\b[^ ]*$)/;
/** A no-break space is a thousands separator only after a single digit. */
const SEPARATING_SPACE_PATTERN = /(\d{2}|\D)[^\S \t]/g;

function splitAtCommas(token: string): string[] {
  if (AMBIGUOUS_PAIR_PATTERN.test(token)) throw new ImportError('ambiguousNumber');
  if (parseVelocityNumber(token) !== null) return [token];
  const parts = token.split(',').filter((part) => part !== '');
  // In `280,5,281,2` or `1,050,1,048`, only some of the commas separate shots.
  if (parts.length > 1 && parts.some((part) => /^(?:[1-9]|0\d+)$/.test(part))) {
    throw new ImportError('ambiguousNumber');
  }
  return parts;
}

/** True when `text` holds numbers and separators only. */
export function isNumberLine(text: string): boolean {
  return (
    /\d/.test(text) &&
    !NON_LIST_CHARACTER_PATTERN.test(text.replace(EXPONENT_PATTERN, '$1')) &&
    !DATE_PATTERN.test(text)
  );
}

/** Splits a line that satisfies `isNumberLine` into the text of each number. */
export function splitListLine(text: string): string[] {
  return text
    .replace(SEPARATING_SPACE_PATTERN, '$1 ')
    .replace(THOUSANDS_SPACE_PATTERN, "$1'")
    .split(SEPARATOR_PATTERN)
    .map((token) => token.replace(/^,+|[,.]$/g, ''))
    .flatMap(splitAtCommas);
}
