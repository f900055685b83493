import type { Knex } from 'knex';

/** The caller must hold the lock on the user's row. */
const DELETE_UNREFERENCED_RECORDS = `
  CREATE FUNCTION delete_unreferenced_records(owner_id uuid) RETURNS void LANGUAGE sql AS $$
    DELETE FROM guns WHERE user_id = owner_id AND NOT EXISTS (
      SELECT FROM shot_strings WHERE user_id = owner_id AND gun_id = guns.id);
    DELETE FROM sweeps WHERE user_id = owner_id AND NOT EXISTS (
      SELECT FROM shot_strings WHERE user_id = owner_id AND sweep_id = sweeps.id);
    DELETE FROM user_projectiles WHERE user_id = owner_id AND NOT EXISTS (
      SELECT FROM shot_strings WHERE user_id = owner_id AND projectile_id = user_projectiles.id);
  $$
`;

/** Returns the statement that stores the document in `variable`, unless it is null or not newer. */
function buildRecordUpsert(table: string, variable: string): string {
  return `
    INSERT INTO ${table} (user_id, id, updated_at_ms, document)
    SELECT owner_id, (${variable}->>'id')::uuid, (${variable}->>'updatedAt')::bigint, ${variable}
    WHERE ${variable} IS NOT NULL
    ON CONFLICT (user_id, id) DO UPDATE
    SET updated_at_ms = excluded.updated_at_ms, document = excluded.document
    WHERE ${table}.updated_at_ms < excluded.updated_at_ms;
  `;
}

/** Authenticates and stores the most frequent write in one database round trip. */
const SAVE_STRING_UPLOAD = `
  CREATE FUNCTION save_string_upload(session_token_hash bytea, upload jsonb) RETURNS text
  LANGUAGE plpgsql AS $$
  DECLARE
    owner_id uuid;
    shot_string jsonb := upload->'shotString';
    gun jsonb := upload->'gun';
    sweep jsonb := nullif(upload->'sweep', 'null');
    user_projectile jsonb := nullif(upload->'userProjectile', 'null');
    new_id uuid := shot_string->>'id';
    new_gun_id uuid := gun->>'id';
    new_sweep_id uuid := sweep->>'id';
    new_projectile_id text := shot_string->'projectile'->>'id';
    have_references_changed boolean;
  BEGIN
    SELECT users.id INTO owner_id
    FROM sessions JOIN users ON users.id = sessions.user_id
    WHERE token_hash = session_token_hash AND expires_at > now()
    FOR NO KEY UPDATE OF users;
    IF NOT FOUND THEN
      RETURN 'invalid_session';
    END IF;

    PERFORM FROM string_tombstones WHERE user_id = owner_id AND string_id = new_id;
    IF FOUND THEN
      RETURN 'string_deleted';
    END IF;

    SELECT (gun_id, sweep_id, projectile_id)
      IS DISTINCT FROM (new_gun_id, new_sweep_id, new_projectile_id)
    INTO have_references_changed
    FROM shot_strings WHERE user_id = owner_id AND id = new_id;

    ${buildRecordUpsert('guns', 'gun')}
    ${buildRecordUpsert('sweeps', 'sweep')}
    ${buildRecordUpsert('user_projectiles', 'user_projectile')}

    INSERT INTO shot_strings
      (user_id, id, updated_at_ms, document, gun_id, sweep_id, projectile_id, shot_count)
    VALUES (
      owner_id, new_id, (shot_string->>'updatedAt')::bigint, shot_string,
      new_gun_id, new_sweep_id, new_projectile_id, jsonb_array_length(shot_string->'shots'))
    ON CONFLICT (user_id, id) DO UPDATE
    SET updated_at_ms = excluded.updated_at_ms, document = excluded.document,
      gun_id = excluded.gun_id, sweep_id = excluded.sweep_id,
      projectile_id = excluded.projectile_id, shot_count = excluded.shot_count
    WHERE shot_strings.updated_at_ms < excluded.updated_at_ms;

    IF have_references_changed THEN
      PERFORM delete_unreferenced_records(owner_id);
    END IF;
    RETURN 'saved';
  END
  $$
`;

export async function up(database: Knex): Promise<void> {
  await database.raw(DELETE_UNREFERENCED_RECORDS);
  await database.raw(SAVE_STRING_UPLOAD);
}

export async function down(database: Knex): Promise<void> {
  await database.raw('DROP FUNCTION save_string_upload, delete_unreferenced_records');
}
