import { createHash, randomBytes } from 'node:crypto';
import type { Knex } from 'knex';
import type { Session } from '../contract/auth.js';
import { ApiError } from '../contract/errors.js';

const SESSION_TOKEN_BYTES = 32;
const MS_PER_DAY = 86_400_000;

/** A token has 256 random bits, so its hash needs neither a salt nor stretching. */
export function hashToken(sessionToken: string): Buffer {
  return createHash('sha256').update(sessionToken).digest();
}

export function createInvalidSessionError(): ApiError {
  return new ApiError('invalid_session', 'The session token is missing, revoked or expired');
}

/** Creates the user too, at the first sign-in. */
export async function createSession(
  database: Knex,
  googleSubject: string,
  lifetimeDays: number,
): Promise<Session> {
  const sessionToken = randomBytes(SESSION_TOKEN_BYTES).toString('base64url');
  const expiresAt = Date.now() + lifetimeDays * MS_PER_DAY;
  return database.transaction(async (transaction) => {
    // ignore() would return no row for an existing user.
    const [user] = (await transaction('users')
      .insert({ google_subject: googleSubject })
      .onConflict('google_subject')
      .merge()
      .returning('id')) as [{ id: string }];
    await transaction('sessions').insert({
      token_hash: hashToken(sessionToken),
      user_id: user.id,
      expires_at: new Date(expiresAt),
    });
    return { sessionToken, userId: user.id, expiresAt };
  });
}

export async function findSessionUserId(
  database: Knex,
  sessionToken: string,
): Promise<string | undefined> {
  const session = await database('sessions')
    .where('token_hash', hashToken(sessionToken))
    .where('expires_at', '>', database.fn.now())
    .first<{ user_id: string } | undefined>('user_id');
  return session?.user_id;
}

export async function deleteSession(database: Knex, sessionToken: string): Promise<void> {
  await database('sessions').where('token_hash', hashToken(sessionToken)).delete();
}

export async function deleteExpiredSessions(database: Knex): Promise<void> {
  await database('sessions').where('expires_at', '<=', database.fn.now()).delete();
}

/** Every other table cascades from `users`, so this one statement deletes all the user's rows. */
export async function deleteUser(database: Knex, userId: string): Promise<void> {
  await database('users').where('id', userId).delete();
}

/**
 * Serialises one user's writes across all server instances until the transaction ends, so that no
 * write interleaves with a deletion. The SQL function `save_string_upload` takes the same lock.
 */
export async function lockUser(transaction: Knex.Transaction, userId: string): Promise<void> {
  const user = await transaction('users').where('id', userId).forNoKeyUpdate().first('id');
  if (user === undefined) {
    throw createInvalidSessionError();
  }
}
