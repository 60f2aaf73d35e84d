import { fileURLToPath } from 'node:url';

import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import { CONNECTION_TIMEOUT_MS, type Database } from './database.js';

const MIGRATION_OPTIONS = {
  migrationsFolder: fileURLToPath(new URL('../../migrations', import.meta.url)),
};

/** Applies the pending migrations. Concurrent callers run one after another. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), MIGRATION_OPTIONS);
  } finally {
    // Closing the connection releases the advisory lock.
    await client.end();
  }
}

async function countAppliedMigrations({ $client: pool }: Database): Promise<number> {
  const tableName = 'drizzle.__drizzle_migrations';
  const tables = await pool.query('select 1 where to_regclass($1) is not null', [tableName]);
  if (tables.rows.length === 0) return 0;
  return (await pool.query(`select 1 from ${tableName}`)).rows.length;
}

/** A database that is ahead of this build passes, as it is during a rolling deployment. */
export async function assertDatabaseMigrated(database: Database): Promise<void> {
  const appliedCount = await countAppliedMigrations(database);
  const expectedCount = readMigrationFiles(MIGRATION_OPTIONS).length;
  if (appliedCount < expectedCount) {
    throw new Error(
      `The database has ${appliedCount} of ${expectedCount} migrations; run npm run migrate`,
    );
  }
}
