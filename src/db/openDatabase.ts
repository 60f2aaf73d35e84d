import type { SqlConnection, SqlDriver } from '@/adapters/sqlDriver';

import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrate';

/** The live database until the first restore; the catalog names its successors. */
export const LIVE_DATABASE_NAME = 'najimi.db';

/** Opens and migrates the database `name`, creating it if it does not exist. */
export async function openMigratedConnection(
  driver: SqlDriver,
  name: string,
  migrations: readonly string[],
): Promise<SqlConnection> {
  const connection = await driver.open(name);
  try {
    await connection.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    // In KiB. The default of 2 MB is smaller than the search text of 10,000 customers.
    await connection.execute('PRAGMA cache_size = -16000');
    await migrateDatabase(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return connection;
}

export async function openDatabase(
  driver: SqlDriver,
  name: string,
  migrations: readonly string[],
): Promise<Database> {
  return createDatabase(await openMigratedConnection(driver, name, migrations));
}

/** Runs `task` on the database `name` as it is, without migrating it. */
export async function runWithConnection<Result>(
  driver: SqlDriver,
  name: string,
  task: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  const connection = await driver.open(name);
  try {
    return await task(connection);
  } finally {
    await connection.close();
  }
}

/** Deletes the closed database `name`, with any journal that a killed process left beside it. */
export async function deleteDatabase(driver: SqlDriver, name: string): Promise<void> {
  await driver.delete(name);
  // The driver deletes only the main file. SQLite removes the journals of an empty one on a read.
  await runWithConnection(driver, name, (connection) =>
    connection.query('PRAGMA user_version', []),
  );
  await driver.delete(name);
}
