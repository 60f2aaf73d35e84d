import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';

export async function clearDatabase(database: Database): Promise<void> {
  await database.transaction(async (transaction) => {
    await transaction.run(sql`PRAGMA defer_foreign_keys = ON`);
    const tableNames = await transaction.values<[string]>(
      sql`select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`,
    );
    for (const [tableName] of tableNames) {
      await transaction.run(sql`delete from ${sql.identifier(tableName)}`);
    }
  });
}
