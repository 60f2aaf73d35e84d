import type { SqlDriver } from '@/adapters/sqlDriver';

import { createDatabase, type Database } from './database';
import { migrateDatabase } from './migrate';

export const LIVE_DATABASE_NAME = 'najimi.db';

/** Opens and migrates the database `name`, creating it if it does not exist. */
export async function openDatabase(
  driver: SqlDriver,
  name: string,
  migrations: readonly string[],
): Promise<Database> {
  const connection = await driver.open(name);
  try {
    await connection.execute('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
    await migrateDatabase(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}
