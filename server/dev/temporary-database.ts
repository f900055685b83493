import { randomBytes } from 'node:crypto';
import { databaseConfigSchema, loadEnvironment, parseConfig } from '../src/config.js';
import { executeStatement } from './execute-statement.js';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const { DATABASE_URL } = parseConfig(databaseConfigSchema, loadEnvironment());
  const name = `kneepoint_temporary_${randomBytes(8).toString('hex')}`;
  const url = new URL(DATABASE_URL);
  url.pathname = `/${name}`;
  await executeStatement(DATABASE_URL, 'CREATE DATABASE ??', [name]);
  return {
    url: url.href,
    drop: () => executeStatement(DATABASE_URL, 'DROP DATABASE ?? WITH (FORCE)', [name]),
  };
}
