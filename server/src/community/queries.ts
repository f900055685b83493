import type { Knex } from 'knex';
import { lockUser } from '../auth/queries.js';
import { createStringDeletedError, hasTombstone } from '../backup/tombstones.js';
import type { CommunityFigure, Contribution } from '../contract/community.js';

const MIN_PLAUSIBLE_VELOCITY_MPS = 30;
const MAX_PLAUSIBLE_VELOCITY_MPS = 450;

/** Averaging per contributor first gives each one the same weight, whatever their string count. */
const FIGURE_QUERY = `
  SELECT
    avg(contributor_mean_mps) AS "meanStandardDeviationMps",
    coalesce(sum(string_count), 0)::integer AS "stringCount",
    count(*)::integer AS "contributorCount"
  FROM (
    SELECT avg(standard_deviation_mps) AS contributor_mean_mps, count(*)::integer AS string_count
    FROM contributions
    WHERE projectile_id = ?
    GROUP BY user_id
  ) AS contributors
`;

function isPlausibleVelocity(velocityMps: number): boolean {
  return velocityMps >= MIN_PLAUSIBLE_VELOCITY_MPS && velocityMps <= MAX_PLAUSIBLE_VELOCITY_MPS;
}

/**
 * Stores the sample SD and discards the velocities. A string with a misread would distort the
 * published mean without bound, so it is withdrawn instead.
 */
export async function saveContribution(
  database: Knex,
  userId: string,
  { stringId, projectileId, velocitiesMps }: Contribution,
): Promise<void> {
  const key = { user_id: userId, string_id: stringId };
  await database.transaction(async (transaction) => {
    await lockUser(transaction, userId);
    if (await hasTombstone(transaction, key)) {
      throw createStringDeletedError(stringId);
    }
    if (!velocitiesMps.every(isPlausibleVelocity)) {
      await deleteContribution(transaction, userId, stringId);
      return;
    }
    const standardDeviation = transaction.raw(
      '(SELECT stddev_samp(velocity_mps) FROM unnest(?::float8[]) AS velocity_mps)',
      [velocitiesMps],
    );
    await transaction('contributions')
      .insert({ ...key, projectile_id: projectileId, standard_deviation_mps: standardDeviation })
      .onConflict(['user_id', 'string_id'])
      .merge(['projectile_id', 'standard_deviation_mps']);
  });
}

export async function deleteContribution(
  database: Knex,
  userId: string,
  stringId: string,
): Promise<void> {
  await database('contributions').where({ user_id: userId, string_id: stringId }).delete();
}

export async function getCommunityFigure(
  database: Knex,
  projectileId: string,
): Promise<CommunityFigure> {
  const { rows } = await database.raw<{ rows: [CommunityFigure] }>(FIGURE_QUERY, [projectileId]);
  return rows[0];
}
