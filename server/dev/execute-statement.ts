import { pino } from 'pino';
import { createDatabase } from '../src/database/create-database.js';

/** Runs one statement on a connection of its own. */
export async function executeStatement(
  databaseUrl: string,
  sql: string,
  bindings: string[] = [],
): Promise<void> {
  const database = createDatabase(databaseUrl, pino({ level: 'silent' }));
  try {
    await database.raw(sql, bindings);
  } finally {
    await database.destroy();
  }
}
