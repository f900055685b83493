import type { Knex } from 'knex';
import type { BackupPage, StringUpload } from '../contract/backup.js';

const MAX_STRINGS_PER_PAGE = 100;
/** Must be at least the shot limit of one string, so that every page makes progress. */
const MAX_SHOTS_PER_PAGE = 5000;

/** One statement reads one snapshot, so a concurrent deletion cannot leave a dangling reference. */
const PAGE_QUERY = `
  WITH candidates AS (
    SELECT *,
      sum(shot_count) OVER by_id AS cumulative_shot_count,
      lead(id) OVER by_id IS NOT NULL AS has_successor
    FROM shot_strings
    WHERE user_id = :userId AND (CAST(:cursor AS uuid) IS NULL OR id > :cursor)
    WINDOW by_id AS (ORDER BY id)
    ORDER BY id
    LIMIT :maxStrings
  )
  SELECT
    candidates.document AS "shotString",
    guns.document AS gun,
    sweeps.document AS sweep,
    user_projectiles.document AS "userProjectile",
    has_successor AS "hasSuccessor"
  FROM candidates
  JOIN guns ON guns.user_id = :userId AND guns.id = gun_id
  LEFT JOIN sweeps ON sweeps.user_id = :userId AND sweeps.id = sweep_id
  LEFT JOIN user_projectiles
    ON user_projectiles.user_id = :userId AND user_projectiles.id = projectile_id
  WHERE cumulative_shot_count <= :maxShots
  ORDER BY candidates.id
`;

type PageRow = StringUpload & { hasSuccessor: boolean };

function collectDistinctRecords<Item extends { id: string }>(records: (Item | null)[]): Item[] {
  const entries = records
    .filter((record) => record !== null)
    .map((record) => [record.id, record] as const);
  return [...new Map(entries).values()];
}

/** Returns the strings whose id follows `cursor`, with every record that they refer to. */
export async function getBackupPage(
  database: Knex,
  userId: string,
  cursor: string | null,
): Promise<BackupPage> {
  const { rows } = await database.raw<{ rows: PageRow[] }>(PAGE_QUERY, {
    userId,
    cursor,
    maxStrings: MAX_STRINGS_PER_PAGE,
    maxShots: MAX_SHOTS_PER_PAGE,
  });
  const lastRow = rows.at(-1);
  return {
    guns: collectDistinctRecords(rows.map((row) => row.gun)),
    userProjectiles: collectDistinctRecords(rows.map((row) => row.userProjectile)),
    sweeps: collectDistinctRecords(rows.map((row) => row.sweep)),
    shotStrings: rows.map((row) => row.shotString),
    nextCursor: lastRow?.hasSuccessor ? lastRow.shotString.id : null,
  };
}
