import type { Knex } from 'knex';

function addUserId(table: Knex.CreateTableBuilder): void {
  table.uuid('user_id').notNullable().references('users.id').onDelete('CASCADE');
}

/** Clients choose record ids, so an id is unique only within one user. */
function addRecordColumns(table: Knex.CreateTableBuilder, idType: 'uuid' | 'text'): void {
  addUserId(table);
  table.specificType('id', idType).notNullable();
  table.bigint('updated_at_ms').notNullable();
  table.jsonb('document').notNullable();
  table.primary(['user_id', 'id']);
}

export async function up(database: Knex): Promise<void> {
  await database.schema
    .createTable('users', (table) => {
      table.uuid('id').primary().defaultTo(database.fn.uuid());
      table.text('google_subject').notNullable().unique();
    })
    .createTable('sessions', (table) => {
      table.binary('token_hash').primary();
      addUserId(table);
      table.timestamp('expires_at').notNullable().index();
      table.index('user_id');
    })
    .createTable('guns', (table) => addRecordColumns(table, 'uuid'))
    .createTable('sweeps', (table) => addRecordColumns(table, 'uuid'))
    // The id is text because it is joined to shot_strings.projectile_id, which may be a catalogue id.
    .createTable('user_projectiles', (table) => addRecordColumns(table, 'text'))
    .createTable('shot_strings', (table) => {
      addRecordColumns(table, 'uuid');
      table.uuid('gun_id').notNullable();
      table.uuid('sweep_id');
      table.text('projectile_id').notNullable();
      table.integer('shot_count').notNullable();
    })
    .createTable('string_tombstones', (table) => {
      addUserId(table);
      table.uuid('string_id').notNullable();
      table.primary(['user_id', 'string_id']);
    })
    .createTable('contributions', (table) => {
      addUserId(table);
      table.uuid('string_id').notNullable();
      table.text('projectile_id').notNullable();
      table.double('standard_deviation_mps').notNullable();
      table.primary(['user_id', 'string_id']);
    });

  // Gives the community figure an index-only scan that is already ordered by contributor.
  await database.raw(`
    CREATE INDEX contributions_projectile_id_user_id_index
    ON contributions (projectile_id, user_id) INCLUDE (standard_deviation_mps)
  `);
  // An index-only scan needs a current visibility map. The default vacuums after 20% growth.
  await database.raw(`
    ALTER TABLE contributions
    SET (autovacuum_vacuum_scale_factor = 0.01, autovacuum_vacuum_insert_scale_factor = 0.01)
  `);
}

export async function down(database: Knex): Promise<void> {
  await database.schema
    .dropTable('contributions')
    .dropTable('string_tombstones')
    .dropTable('shot_strings')
    .dropTable('user_projectiles')
    .dropTable('sweeps')
    .dropTable('guns')
    .dropTable('sessions')
    .dropTable('users');
}
