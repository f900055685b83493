import type { Knex } from 'knex';
import * as createTables from '../../migrations/001-create-tables.js';
import * as createBackupFunctions from '../../migrations/002-create-backup-functions.js';

type NamedMigration = Knex.Migration & { name: string };

const MIGRATIONS: NamedMigration[] = [
  { name: '001-create-tables', ...createTables },
  { name: '002-create-backup-functions', ...createBackupFunctions },
];

/**
 * Knex's directory source records file extensions, which differ between the TypeScript source and
 * the build. With these names, both can migrate the same database.
 */
export const migrationSource: Knex.MigrationSource<NamedMigration> = {
  getMigrations: async () => MIGRATIONS,
  getMigrationName: (migration) => migration.name,
  getMigration: async (migration) => migration,
};
