import knex, { type Knex } from 'knex';
import type { Logger } from 'pino';
import { migrationSource } from './migration-source.js';

const MAX_CONNECTIONS = 10;
/** Below the app's 10 s request timeout, so that the app receives the error. */
const CONNECTION_TIMEOUT_MS = 5000;

export function createDatabase(databaseUrl: string, logger: Logger): Knex {
  return knex({
    client: 'pg',
    connection: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS },
    pool: { min: 0, max: MAX_CONNECTIONS },
    acquireConnectionTimeout: CONNECTION_TIMEOUT_MS,
    migrations: { migrationSource },
    // Keeps bound values, which are user data, out of error messages and thus out of the log.
    compileSqlOnError: false,
    log: {
      warn: (message: string) => logger.warn(message),
      error: (message: string) => logger.error(message),
    },
  });
}
