import { pino } from 'pino';
import { databaseConfigSchema, loadEnvironment, parseConfig } from './config.js';
import { createDatabase } from './database/create-database.js';

const config = parseConfig(databaseConfigSchema, loadEnvironment());
const logger = pino();
const database = createDatabase(config.DATABASE_URL, logger);
try {
  await database.migrate.latest();
  logger.info('The database schema is up to date');
} finally {
  await database.destroy();
}
