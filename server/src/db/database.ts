import { type Column, type SQL, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

import type { Config } from '../config.js';

export const CONNECTION_TIMEOUT_MS = 10_000;
// Releases the locks of an instance that lost its network in the middle of a transaction.
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function openDatabase(config: Config, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: config.DATABASE_URL,
    max: config.DATABASE_POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  });
  // An 'error' event without a listener ends the process. The pool listens only to idle clients.
  const logConnectionError = (err: Error) => logger.warn({ err }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('acquire', (client) => client.on('error', logConnectionError));
  pool.on('release', (_error, client) => client.off('error', logConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

/** Unlike `database.transaction`, returns the connection to the pool when BEGIN fails. */
export async function runInTransaction<Result>(
  database: Database,
  operation: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client, { casing: 'snake_case' }).transaction(operation);
  } finally {
    client.release();
  }
}

/** Like `inArray`, but binds one array: a statement takes at most 65,535 parameters. */
export function isAnyOf(column: Column, values: string[] | number[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
