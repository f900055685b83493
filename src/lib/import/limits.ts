import { MAX_SHOTS_PER_STRING } from '../model/limits';

/** Enough for the most shots that a string can hold, each with 30 characters. */
export const MAX_LINE_LENGTH = MAX_SHOTS_PER_STRING * 30;
/** Limits the lines of a list, or the filled cells of a table, that are outside the shot rows. */
export const MAX_SKIPPED_CELL_COUNT = 4000;
/** A shot number that never changes would otherwise start a string on every row. */
export const MAX_STRINGS_PER_FILE = 1000;
