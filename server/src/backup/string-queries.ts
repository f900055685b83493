import type { Knex } from 'knex';
import { createInvalidSessionError, lockUser } from '../auth/queries.js';
import { deleteContribution } from '../community/queries.js';
import type { StringUpload } from '../contract/backup.js';
import { createStringDeletedError, saveTombstone } from './tombstones.js';

type SaveOutcome = 'saved' | 'string_deleted' | 'user_deleted';

/** The SQL functions called in this module are defined in migrations/. */
export async function saveStringUpload(
  database: Knex,
  userId: string,
  upload: StringUpload,
): Promise<void> {
  const { rows } = await database.raw<{ rows: [{ outcome: SaveOutcome }] }>(
    'SELECT save_string_upload(?, ?) AS outcome',
    [userId, JSON.stringify(upload)],
  );
  const [{ outcome }] = rows;
  if (outcome === 'user_deleted') {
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
