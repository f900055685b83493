import Papa from 'papaparse';

export type Row = string[];

/** A run of spaces, as in a table aligned for printing. */
const ALIGNMENT_DELIMITER = '  ';

/** The comma follows the others because it also occurs inside their numbers. */
export const DELIMITERS = ['\t', ';', '|', ',', ALIGNMENT_DELIMITER];

export function splitRows(text: string, delimiter: string): Row[] {
  if (delimiter === ALIGNMENT_DELIMITER) {
    return splitRows(text.replace(/^ +/gm, '').replace(/ {2,}/g, '\t'), '\t');
  }
  // Garmin's iOS app puts a space before an opening quote, which would make the quote literal.
  const csv = text.replace(/([,;\t|]) +"/g, '$1"');
  const config = { delimiter, newline: '\n' } as const;
  const { data, errors } = Papa.parse<Row>(csv, config);
  // An unbalanced quote would merge the later rows into one cell, so it is confined to its own line.
  const rows =
    errors.length === 0
      ? data
      : csv.split('\n').flatMap((line) => Papa.parse<Row>(line, config).data);
  return rows.map((row) => row.map((cell) => cell.trim()));
}
