import Papa from 'papaparse';
import type { TextFile } from '../dependencies';

/** Makes Excel decode the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** Maps each column name to its cell. Pass users' text through `formatTextCell`. */
export type CsvRow = Record<string, string | number | null>;

/**
 * Puts an apostrophe before anything that a spreadsheet would evaluate. That includes the text
 * after a semicolon, where Excel splits cells in most European locales.
 */
export function formatTextCell(text: string | null): string {
  return (text ?? '').replace(/\s/g, ' ').replace(/(^|;)(?=[ "]*[=+\-@])/g, "$1'");
}

/** Writes two or four decimals, never three: `1.234` would read as a thousands separator. */
export function formatNumberCell(value: number | null): string {
  return value === null ? '' : value.toFixed(4).replace(/00$/, '');
}

export function formatFlagCell(flag: boolean): string {
  return flag ? 'yes' : 'no';
}

export function createCsvFile(name: string, rows: CsvRow[]): TextFile {
  return { name, mimeType: 'text/csv', content: `${BYTE_ORDER_MARK}${Papa.unparse(rows)}\r\n` };
}
