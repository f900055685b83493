import type { Localization } from '../i18n/localization';
import { BYTES_PER_MEGABYTE, MAX_SHOTS_PER_STRING } from '../model/limits';
import type { ImportErrorCode } from './import-error';
import { MAX_SHOT_FILE_BYTES } from './parse-shot-file';
import { type PickFileErrorCode } from './pick-text-file';

/** States the cause and the remedy. */
export function describeImportError(
  { t }: Localization,
  errorCode: ImportErrorCode | PickFileErrorCode,
): string {
  return t(`import.errors.${errorCode}`, {
    maxMegabytes: MAX_SHOT_FILE_BYTES / BYTES_PER_MEGABYTE,
    maxShotCount: MAX_SHOTS_PER_STRING,
  });
}
