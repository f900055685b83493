import type { Knex } from 'knex';
import { ApiError } from '../contract/errors.js';

interface StringKey {
  user_id: string;
  string_id: string;
}

export function createStringDeletedError(stringId: string): ApiError {
  return new ApiError('string_deleted', `String ${stringId} has been deleted`);
}

export async function saveTombstone(database: Knex, key: StringKey): Promise<void> {
  await database('string_tombstones').insert(key).onConflict().ignore();
}

export async function hasTombstone(database: Knex, key: StringKey): Promise<boolean> {
  return (await database('string_tombstones').where(key).first('string_id')) !== undefined;
}
