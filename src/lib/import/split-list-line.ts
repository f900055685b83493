import { ImportError } from './import-error';
import { parseVelocityNumber } from './velocity-number';

/** `280,282` is either two shots or one shot with three decimals. */
const AMBIGUOUS_PAIR_PATTERN = /^\d{3,4},(?:[1-9]\d{2}|1\d{3})$/;
/** A no-break space between digits is a thousands separator, not a list separator. */
const SEPARATOR_PATTERN = /[ \t;|/"[\]()]+/;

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

/** True when `text` holds digits and separators only. */
export function isNumberLine(text: string): boolean {
  return (
    /\d/.test(text) && !/[^\d\s.,;|/"'’[\]()]|\d\/\d+\/\d{4}\b|\b\d\d?\.\d\d?\.\d{2}/.test(text)
  );
}

/** Splits a line that satisfies `isNumberLine` into the text of each number. */
export function splitListLine(text: string): string[] {
  return text
    .replace(/(^|[^\d.,])1 (?=\d{3}\b)(?![^]*\d \d)/, "$11'")
    .replace(/(\d{2}|\D)[^\S \t]/g, '$1 ')
    .split(SEPARATOR_PATTERN)
    .map((token) => token.replace(/^,+|[,.]$/g, ''))
    .flatMap(splitAtCommas);
}
