import type { Knex } from 'knex';
import { createInvalidSessionError, hashToken, lockUser } from '../auth/queries.js';
import { deleteContribution } from '../community/queries.js';
import type { StringUpload } from '../contract/backup.js';
import { createStringDeletedError, saveTombstone } from './tombstones.js';

type SaveOutcome = 'saved' | 'string_deleted' | 'invalid_session';

/** Saves the upload for the user of `sessionToken`. migrations/ defines the SQL function. */
export async function saveStringUpload(
  database: Knex,
  sessionToken: string,
  upload: StringUpload,
): Promise<void> {
  const { rows } = await database.raw<{ rows: [{ outcome: SaveOutcome }] }>(
    'SELECT save_string_upload(?, ?) AS outcome',
    [hashToken(sessionToken), JSON.stringify(upload)],
  );
  const [{ outcome }] = rows;
  if (outcome === 'invalid_session') {
    throw createInvalidSessionError();
  }
  if (outcome === 'string_deleted') {
    throw createStringDeletedError(upload.shotString.id);
  }
}

/** Also deletes the contribution, and each gun, sweep and user projectile left without a string. */
export async function deleteString(
  database: Knex,
  userId: string,
  stringId: string,
): Promise<void> {
  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    await saveTombstone(transaction, { user_id: userId, string_id: stringId });
    await deleteContribution(transaction, userId, stringId);
    await transaction('shot_strings').where({ user_id: userId, id: stringId }).delete();
    await transaction.raw('SELECT delete_unreferenced_records(?)', [userId]);
  });
}
