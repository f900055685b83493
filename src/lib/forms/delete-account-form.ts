import { z } from 'zod';
import type { Localization } from '../i18n/localization';

/** The same in every language. */
export const CONFIRMATION_WORD = 'DELETE';

type DeleteAccountValues = { confirmation: string };

export function createDeleteAccountSchema({
  t,
}: Localization): z.ZodType<DeleteAccountValues, DeleteAccountValues> {
  return z.object({
    confirmation: z.string().refine((text) => text.trim() === CONFIRMATION_WORD, {
      error: t('deleteAccount.mismatch', { word: CONFIRMATION_WORD }),
    }),
  });
}
