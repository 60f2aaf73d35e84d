import type { SqlConnection } from '@/adapters/sqlDriver';

import { runInTransaction } from './database';

async function getSchemaVersion(connection: SqlConnection): Promise<number> {
  const rows = await connection.query('PRAGMA user_version', []);
  return Number(rows[0]?.[0]);
}

export async function countForeignKeyViolations(connection: SqlConnection): Promise<number> {
  const rows = await connection.query('SELECT count(*) FROM pragma_foreign_key_check', []);
  return Number(rows[0]?.[0]);
}

/**
 * Applies the pending `migrations` in one transaction, so that a failure changes nothing.
 * The schema version is the number of applied migrations.
 */
export async function migrateDatabase(
  connection: SqlConnection,
  migrations: readonly string[],
): Promise<void> {
  const schemaVersion = await getSchemaVersion(connection);
  if (schemaVersion > migrations.length) {
    throw new Error(
      `Database schemaVersion ${schemaVersion} is newer than the ${migrations.length} known migrations`,
    );
  }
  if (schemaVersion === migrations.length) return;

  // Rebuilding a table would cascade deletions, and this pragma has no effect inside a transaction.
  await connection.execute('PRAGMA foreign_keys = OFF');
  try {
    await runInTransaction(connection, async () => {
      for (const migration of migrations.slice(schemaVersion)) await connection.execute(migration);
      const violationCount = await countForeignKeyViolations(connection);
      if (violationCount > 0) {
        throw new Error(`Migration leaves ${violationCount} foreign key violations`);
      }
      await connection.execute(`PRAGMA user_version = ${migrations.length}`);
    });
  } finally {
    await connection.execute('PRAGMA foreign_keys = ON');
  }
}
