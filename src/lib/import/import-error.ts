export type ImportErrorCode =
  /** The text is longer than `MAX_SHOT_FILE_BYTES`. */
  | 'fileTooLarge'
  /** The text is an Excel, Numbers or OpenDocument workbook, or another ZIP archive. */
  | 'spreadsheetWorkbook'
  | 'noVelocities'
  /** One string has more than `MAX_SHOTS_PER_STRING` shots. */
  | 'tooManyShots'
  /** A row among the shots holds something else, such as `28o.5` or `-280`. */
  | 'unreadableRow'
  /** A comma may separate either two values or the digits of one, as in `280,282`. */
  | 'ambiguousNumber'
  /** More than one column may hold the velocities. */
  | 'ambiguousColumns'
  /** One string states both m/s and fps. */
  | 'mixedUnits'
  /** The velocities are in km/h or mph. */
  | 'unsupportedUnit';

/** Stops the reader. `parseShotFile` converts it to a rejected result. */
export class ImportError extends Error {
  readonly code: ImportErrorCode;

  constructor(code: ImportErrorCode) {
    super(`Shot file rejected: code=${code}`);
    this.code = code;
  }
}
