import { findTables } from './find-tables';
import { ImportError, type ImportErrorCode } from './import-error';
import type { ParsedShotString } from './parsed-shot-string';
import { readList } from './read-list';
import { readTables } from './read-tables';

export const MAX_SHOT_FILE_BYTES = 5 * 1024 * 1024;

/** A ZIP signature (xlsx, ods, numbers), or the bytes of an xls signature that survive decoding. */
const WORKBOOK_PATTERN = /^(?:PK\u0003\u0004|[^]{1,2}\u0011[^]{1,3}\u001a)/;

export type ParseShotFileResult =
  | { status: 'parsed'; shotStrings: ParsedShotString[] }
  | { status: 'rejected'; errorCode: ImportErrorCode };

/** Removes NUL padding, byte order marks and every line that holds only separators. */
function cleanText(text: string): string {
  return text
    .replace(/^\ufffd+|[\0\ufeff\u200b]/g, '')
    .split(/[\r\n\u2028\u2029]+/)
    .filter((line) => /[^\s,;|]/.test(line))
    .join('\n');
}

function readShotStrings(text: string): ParsedShotString[] {
  // A UTF-16 code unit takes at least one byte in a file.
  if (text.length > MAX_SHOT_FILE_BYTES) throw new ImportError('fileTooLarge');
  if (WORKBOOK_PATTERN.test(text)) throw new ImportError('spreadsheetWorkbook');
  const cleanedText = cleanText(text);
  const tableFile = findTables(cleanedText);
  const shotStrings = tableFile ? readTables(tableFile) : [readList(cleanedText)];
  if (shotStrings.length === 0) throw new ImportError('noVelocities');
  return shotStrings;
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
