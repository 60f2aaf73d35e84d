// Creates the databases of development, tests and the benchmark on the server of DATABASE_URL.
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import pg from 'pg';

import { parseDatabaseUrl } from '../src/config.js';
import { CONNECTION_TIMEOUT_MS } from '../src/db/database.js';
import { migrateDatabase } from '../src/db/migrations.js';
import { describeError } from '../src/runCommand.js';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/najimi_dev';
const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));
const UNKNOWN_DATABASE_CODE = '3D000';

function getDatabaseUrl(): string {
  if (existsSync(ENV_FILE_PATH)) process.loadEnvFile(ENV_FILE_PATH);
  return parseDatabaseUrl({ DATABASE_URL: process.env.DATABASE_URL || DEFAULT_DATABASE_URL });
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

async function connectClient(connectionString: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    return client;
  } catch (error) {
    await client.end();
    throw error;
  }
}

/** Connects to the database of DATABASE_URL or, while that does not exist, to `postgres`. */
async function connectToServer(): Promise<pg.Client> {
  const databaseUrl = getDatabaseUrl();
  try {
    return await connectClient(databaseUrl).catch((error: pg.DatabaseError) => {
      if (error.code !== UNKNOWN_DATABASE_CODE) throw error;
      return connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
    });
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL (${describeError(error)}). Start it, and set ` +
        'DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/najimi_dev in the environment or .env.',
    );
  }
}

/** Runs `statement` outside the temporary databases, and returns its rows. */
export async function queryServer(statement: string, values: string[] = []): Promise<object[]> {
  const client = await connectToServer();
  try {
    return (await client.query<object>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database of DATABASE_URL if it is missing, and migrates it. */
export async function prepareDevelopmentDatabase(): Promise<{ url: string }> {
  const url = getDatabaseUrl();
  const { database: name = '' } = new pg.Client(url);
  const matches = await queryServer('select 1 from pg_database where datname = $1', [name]);
  if (matches.length === 0) await queryServer(`create database ${pg.escapeIdentifier(name)}`);
  await migrateDatabase(url);
  return { url };
}

export async function createTemporaryDatabase({ isMigrated = true } = {}) {
  const name = `najimi_temporary_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  const drop = () => queryServer(`drop database ${name}`);
  await queryServer(`create database ${name}`);
  try {
    if (isMigrated) await migrateDatabase(url);
  } catch (error) {
    await drop();
    throw error;
  }
  return { name, url, drop };
}
