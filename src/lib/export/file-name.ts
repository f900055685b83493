/** With the date and suffix, this stays below 255 bytes at four bytes a character. */
const MAX_TITLE_LENGTH = 48;

function formatLocalDate(timestampMs: number): string {
  const date = new Date(timestampMs);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

/**
 * Returns `<title>-<date>-<suffix>`. Only the letters and digits of `title` remain, so the name
 * holds no path, and the date keeps it from being a reserved name such as `CON`.
 */
export function createFileName(title: string, timestampMs: number, suffix: string): string {
  const characters = [...title.normalize('NFC')].slice(0, MAX_TITLE_LENGTH);
  const words = characters.join('').match(/[\p{L}\d]+/gu) ?? [];
  return [...words, formatLocalDate(timestampMs), suffix].join('-');
}
