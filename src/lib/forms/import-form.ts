import { z } from 'zod';
import type { Localization } from '../i18n/localization';
import { describeImportError } from '../import/describe-import-error';
import { parseShotFile } from '../import/parse-shot-file';
import type { ParsedShotString } from '../import/parsed-shot-string';
import { createOptionalLabelSchema } from './field-schemas';
import {
  createSetupFormSchema,
  type Setup,
  type SetupDraft,
  type SetupFormValues,
} from './shot-string-form';

export type ImportDetails = Setup & { label: string | null };
export type ImportFormValues = SetupFormValues & { label: string };

export interface PasteFormValues {
  text: string;
}

/** Converts pasted text to the strings that it holds. */
export function createPasteFormSchema(
  localization: Localization,
): z.ZodType<ParsedShotString[], PasteFormValues> {
  return z.object({ text: z.string() }).transform(({ text }, refinement) => {
    const result = parseShotFile(text);
    if (result.status === 'parsed') return result.shotStrings;
    const message = describeImportError(localization, result.errorCode);
    refinement.addIssue({ code: 'custom', path: ['text'], message });
    return z.NEVER;
  });
}

export function createImportFormSchema(
  localization: Localization,
  draft: SetupDraft,
): z.ZodType<ImportDetails, ImportFormValues> {
  return createSetupFormSchema(localization, draft).extend({
    label: createOptionalLabelSchema(localization),
  });
}
