import { createRemoteJWKSet } from 'jose';
import { pino } from 'pino';
import { createApp } from './app.js';
import { createGoogleIdTokenVerifier, GOOGLE_KEY_SET_URL } from './auth/google-id-token.js';
import { loadEnvironment, parseConfig, productionConfigSchema } from './config.js';
import { createDatabase } from './database/create-database.js';
import { startServer } from './http/start-server.js';
import { waitForTerminationSignal } from './termination-signal.js';

const config = parseConfig(productionConfigSchema, loadEnvironment());
const logger = pino({ level: config.LOG_LEVEL });
const database = createDatabase(config.DATABASE_URL, logger);
const verifyGoogleIdToken = createGoogleIdTokenVerifier(
  createRemoteJWKSet(new URL(GOOGLE_KEY_SET_URL)),
  config.GOOGLE_CLIENT_IDS,
);

const terminationSignal = waitForTerminationSignal();
const app = createApp({ database, verifyGoogleIdToken, logger, config });
const server = await startServer(app, config.HOST, config.PORT);
logger.info({ host: config.HOST, port: server.port }, 'Listening');

const signal = await terminationSignal;
logger.info({ signal }, 'Shutting down');
await server.stop();
await database.destroy();
