import { BYTES_PER_MEGABYTE } from '../model/limits';
import { findTables } from './find-tables';
import { ImportError, type ImportErrorCode } from './import-error';
import type { ParsedShotString } from './parsed-shot-string';
import { readList } from './read-list';
import { readTables } from './read-tables';

export const MAX_SHOT_FILE_BYTES = 5 * BYTES_PER_MEGABYTE;

/** A ZIP signature (xlsx, ods, numbers), or the bytes of an xls signature that survive decoding. */
const WORKBOOK_PATTERN = /^(?:PK\u0003\u0004|[^]{1,2}\u0011[^]{1,3}\u001a)/;

/** NUL padding, zero-width spaces and byte order marks, including an undecodable one. */
const INVISIBLE_CHARACTER_PATTERN = /^\ufffd+|[\0\ufeff\u200b]+/g;
const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]+/;
const TRIAL_LINE_COUNTS = [5000, 50_000];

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

  const visibleText = text.replace(INVISIBLE_CHARACTER_PATTERN, '');
  // A long file that is invalid in its first lines is rejected without reading all of it.
  for (const lineCount of TRIAL_LINE_COUNTS) {
    const lines = visibleText.split(LINE_BREAK_PATTERN, lineCount);
    const shotStrings = readLines(lines);
    if (lines.length < lineCount) return shotStrings;
  }
  return readLines(visibleText.split(LINE_BREAK_PATTERN));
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
