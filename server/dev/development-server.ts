import { pino } from 'pino';
import { parseConfig, serverConfigSchema } from '../src/config.js';
import { createDatabase } from '../src/database/create-database.js';
import { startServer } from '../src/http/start-server.js';
import { createDevelopmentApp } from './development-app.js';

/** Migrates the database and serves until `stopSignal` resolves. */
export async function runDevelopmentServer(
  environment: NodeJS.ProcessEnv,
  stopSignal: Promise<unknown>,
): Promise<void> {
  const config = parseConfig(serverConfigSchema, {
    ...environment,
    HOST: environment.HOST || '127.0.0.1',
    LOG_LEVEL: environment.LOG_LEVEL || 'warn',
    // Browser flows sign in many times from one address.
    SIGN_INS_PER_MINUTE: environment.SIGN_INS_PER_MINUTE || '1000',
  });
  const logger = pino({ level: config.LOG_LEVEL });
  const database = createDatabase(config.DATABASE_URL, logger);
  try {
    await database.migrate.latest();
    const app = createDevelopmentApp({ database, logger, config });
    const server = await startServer(app, config.HOST, config.PORT);
    console.log(`Development server listening on http://${config.HOST}:${server.port}`);
    await stopSignal;
    await server.stop();
  } finally {
    await database.destroy();
  }
}
