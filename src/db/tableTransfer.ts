import { getTableName } from 'drizzle-orm';

import type { SqlConnection, SqlValue } from '@/adapters/sqlDriver';
import { groupBy } from '@/domain/collections';

import { chartSearch } from './schema/charts';
import { customerSearch } from './schema/customers';

export interface TableLayout {
  name: string;
  columns: string[];
}

/** Inclusive. */
export interface RowidRange {
  first: number;
  last: number;
}

const DERIVED_TABLE_NAMES: string[] = [customerSearch, chartSearch].map(getTableName);

/** A column of this name, in any table, refers to a photo file. */
const PHOTO_HASH_COLUMN = 'photo_hash';

function quoteIdentifier(identifier: string): string {
  return `"${identifier.replaceAll('"', '""')}"`;
}

/** Reads the tables that a snapshot holds from the database's own schema, sorted by name. */
export async function listTableLayouts(connection: SqlConnection): Promise<TableLayout[]> {
  const rows = await connection.query(
    `SELECT tables.name, columns.name
     FROM sqlite_schema AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND tables.name NOT GLOB 'sqlite_*'
     ORDER BY tables.name, columns.cid`,
    [],
  );
  return [...groupBy(rows, ([tableName]) => String(tableName))]
    .filter(([name]) => !DERIVED_TABLE_NAMES.includes(name))
    .map(([name, columnRows]) => ({
      name,
      columns: columnRows.map(([, column]) => String(column)),
    }));
}

/** Returns the distinct hashes that any row refers to, at any schema version. */
export async function listAllPhotoHashes(connection: SqlConnection): Promise<string[]> {
  const selects = (await listTableLayouts(connection))
    .filter(({ columns }) => columns.includes(PHOTO_HASH_COLUMN))
    .map(
      ({ name }) =>
        `SELECT DISTINCT ${PHOTO_HASH_COLUMN} FROM ${quoteIdentifier(name)} WHERE ${PHOTO_HASH_COLUMN} IS NOT NULL`,
    );
  return (await connection.query(selects.join(' UNION '), [])).map(([hash]) => String(hash));
}

export async function countRows(connection: SqlConnection, table: TableLayout): Promise<number> {
  const rows = await connection.query(`SELECT count(*) FROM ${quoteIdentifier(table.name)}`, []);
  return Number(rows[0]?.[0]);
}

/** Returns the lowest rowid above `previousRowid`, or null at the end of the table. */
export async function findNextRowid(
  connection: SqlConnection,
  table: TableLayout,
  previousRowid: number,
): Promise<number | null> {
  const [row] = await connection.query(
    `SELECT rowid FROM ${quoteIdentifier(table.name)} WHERE rowid > ? ORDER BY rowid LIMIT 1`,
    [previousRowid],
  );
  return row ? Number(row[0]) : null;
}

/** Returns each row as its rowid followed by its columns. */
export function readRows(
  connection: SqlConnection,
  table: TableLayout,
  rowids: RowidRange,
): Promise<SqlValue[][]> {
  return connection.query(
    `SELECT rowid, ${table.columns.map(quoteIdentifier).join(', ')}
     FROM ${quoteIdentifier(table.name)} WHERE rowid BETWEEN ? AND ? ORDER BY rowid`,
    [rowids.first, rowids.last],
  );
}

/** Inserts a JSON array of rows as `readRows` returns them. One parameter crosses to native code. */
export async function insertJsonRows(
  connection: SqlConnection,
  table: TableLayout,
  rowsJson: string,
): Promise<void> {
  const columns = ['rowid', ...table.columns.map(quoteIdentifier)];
  await connection.query(
    `INSERT INTO ${quoteIdentifier(table.name)} (${columns.join(', ')})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`,
    [rowsJson],
  );
}

export function deleteAllRows(connection: SqlConnection, table: TableLayout): Promise<void> {
  return connection.execute(`DELETE FROM ${quoteIdentifier(table.name)}`);
}

/**
 * Runs `task` without the explicit indexes and creates them afterwards: one sort for each is faster
 * than inserting random keys one by one. The caller's transaction undoes the drops on failure.
 */
export async function runWithoutIndexes(
  connection: SqlConnection,
  task: () => Promise<void>,
): Promise<void> {
  const indexes = await connection.query(
    "SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND sql IS NOT NULL",
    [],
  );
  await connection.execute(
    indexes.map(([name]) => `DROP INDEX ${quoteIdentifier(String(name))};`).join(''),
  );
  await task();
  await connection.execute(indexes.map(([, definition]) => `${definition};`).join(''));
}
