import type { Knex } from 'knex';
import { pino } from 'pino';
import { afterAll, beforeEach } from 'vitest';
import { createTemporaryDatabase } from '../dev/temporary-database.js';
import { createDatabase } from '../src/database/create-database.js';

export interface TestDatabase {
  database: Knex;
  databaseUrl: string;
}

/** Gives the calling test file a migrated database, emptied before each test. */
export async function setUpTestDatabase(): Promise<TestDatabase> {
  const temporaryDatabase = await createTemporaryDatabase();
  const database = createDatabase(temporaryDatabase.url, pino({ level: 'silent' }));
  afterAll(async () => {
    await database.destroy();
    await temporaryDatabase.drop();
  });
  beforeEach(async () => {
    await database.migrate.latest();
    await database('users').delete();
  });
  return { database, databaseUrl: temporaryDatabase.url };
}

/** Returns every row by table name, without empty tables and Knex's own tables. */
export async function readAllRows(database: Knex): Promise<Record<string, unknown[]>> {
  const tableNames = await database('pg_tables')
    .where('schemaname', 'public')
    .whereNot('tablename', 'like', 'knex%')
    .pluck<string[]>('tablename');
  const entries = await Promise.all(
    tableNames.map(async (name) => [name, await database(name)] as const),
  );
  return Object.fromEntries(entries.filter(([, rows]) => rows.length > 0));
}
