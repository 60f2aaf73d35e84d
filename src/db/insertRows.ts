import { getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { splitIntoBatches } from '@/domain/collections';

import type { Transaction } from './database';

// SQLite accepts 32,766 parameters in a statement; smaller batches also bound memory use.
const MAX_PARAMETER_COUNT = 4000;

/** Inserts any number of `rows`, including none. */
export async function insertRows<Table extends SQLiteTable>(
  transaction: Transaction,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): Promise<void> {
  const columnCount = Object.keys(getTableColumns(table)).length;
  for (const batch of splitIntoBatches(rows, Math.floor(MAX_PARAMETER_COUNT / columnCount))) {
    await transaction.insert(table).values(batch);
  }
}
