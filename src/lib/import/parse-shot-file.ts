import { findTables } from './find-tables';
import { ImportError, type ImportErrorCode } from './import-error';
import type { ParsedShotString } from './parsed-shot-string';
import { readList } from './read-list';
import { readTables } from './read-tables';

export const MAX_SHOT_FILE_BYTES = 5 * 1024 * 1024;

/** A ZIP signature (xlsx, ods, numbers), or the bytes of an xls signature that survive decoding. */
const WORKBOOK_PATTERN = /^(?:PK\u0003\u0004|[^]{1,2}\u0011[^]{1,3}\u001a)/;

/** NUL padding, zero-width spaces and byte order marks, including an undecodable one. */
const INVISIBLE_CHARACTER_PATTERN = /^\ufffd+|[\0\ufeff\u200b]/g;
const TRIAL_LINE_COUNT = 5000;

export type ParseShotFileResult =
  | { status: 'parsed'; shotStrings: ParsedShotString[] }
  | { status: 'rejected'; errorCode: ImportErrorCode };

/** Skips the lines that hold only separators. */
function readLines(lines: string[]): ParsedShotString[] {
  const text = lines.filter((line) => /[^\s,;|]/.test(line)).join('\n');
  const tableFile = findTables(text);
  const shotStrings = tableFile ? readTables(tableFile) : [readList(text)];
  if (shotStrings.length === 0) throw new ImportError('noVelocities');
  return shotStrings;
}

function readShotStrings(text: string): ParsedShotString[] {
  // A UTF-16 code unit takes at least one byte in a file.
  if (text.length > MAX_SHOT_FILE_BYTES) throw new ImportError('fileTooLarge');
  if (WORKBOOK_PATTERN.test(text)) throw new ImportError('spreadsheetWorkbook');

  const lines = text.replace(INVISIBLE_CHARACTER_PATTERN, '').split(/[\r\n\u2028\u2029]+/);
  // A long file with too many shots, or with none, is rejected without reading all of it.
  if (lines.length > TRIAL_LINE_COUNT) readLines(lines.slice(0, TRIAL_LINE_COUNT));
  return readLines(lines);
}

/** Reads a chronograph export, a table with a velocity column, or a pasted list of velocities. */
export function parseShotFile(text: string): ParseShotFileResult {
  try {
    return { status: 'parsed', shotStrings: readShotStrings(text) };
  } catch (error) {
    if (error instanceof ImportError) return { status: 'rejected', errorCode: error.code };
    throw error;
  }
}
