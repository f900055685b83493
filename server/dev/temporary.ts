import { waitForTerminationSignal } from '../src/termination-signal.js';
import { runDevelopmentServer } from './development-server.js';
import { createTemporaryDatabase } from './temporary-database.js';

// Registered first, so that a signal during start-up also drops the database.
const stopSignal = waitForTerminationSignal();
const temporaryDatabase = await createTemporaryDatabase();
try {
  await runDevelopmentServer({ ...process.env, DATABASE_URL: temporaryDatabase.url }, stopSignal);
} finally {
  await temporaryDatabase.drop();
}
