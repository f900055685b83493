import { BYTES_PER_MEGABYTE } from '../model/limits';

export const LOG_FILE_FORMAT = 'kneepoint-log';
/** Raise it when an older app would lose or misread data, and keep a fixture of each version. */
export const LOG_FILE_VERSION = 1;
/** About 800,000 shots. */
export const MAX_LOG_FILE_BYTES = 64 * BYTES_PER_MEGABYTE;
