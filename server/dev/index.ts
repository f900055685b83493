import { loadEnvironment } from '../src/config.js';
import { waitForTerminationSignal } from '../src/termination-signal.js';
import { runDevelopmentServer } from './development-server.js';
import { executeStatement } from './execute-statement.js';

async function findDatabaseProblem(databaseUrl: string | undefined): Promise<string | null> {
  if (!databaseUrl) {
    return 'DATABASE_URL is not set';
  }
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
    return null;
  } catch (error) {
    return `PostgreSQL at DATABASE_URL is unreachable (${String(error)})`;
  }
}

const environment = loadEnvironment();
const databaseProblem = await findDatabaseProblem(environment.DATABASE_URL);
if (databaseProblem === null) {
  await runDevelopmentServer(environment, waitForTerminationSignal());
} else {
  // The exit code stays 0, because the app runs without the server.
  console.log(`Server not started: ${databaseProblem}. The app runs without backup.`);
}
