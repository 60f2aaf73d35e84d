import { getTableName } from 'drizzle-orm';

import type { SqlConnection, SqlValue } from '@/adapters/sqlDriver';

import { chartSearch } from './schema/charts';
import { customerSearch } from './schema/customers';

export interface TableLayout {
  name: string;
  columns: string[];
}

const DERIVED_TABLE_NAMES: string[] = [customerSearch, chartSearch].map(getTableName);

/** A column of this name, in any table, refers to a photo file. */
const PHOTO_HASH_COLUMN = 'photo_hash';

function quoteIdentifier(identifier: string): string {
  return `"${identifier.replaceAll('"', '""')}"`;
}

async function queryTexts(connection: SqlConnection, statement: string, parameters: SqlValue[]) {
  return (await connection.query(statement, parameters)).map(([text]) => String(text));
}

/** Reads the tables that a snapshot holds from the database's own schema, sorted by name. */
export async function listTableLayouts(connection: SqlConnection): Promise<TableLayout[]> {
  const names = await queryTexts(
    connection,
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY name",
    [],
  );
  const layouts: TableLayout[] = [];
  for (const name of names.filter((tableName) => !DERIVED_TABLE_NAMES.includes(tableName))) {
    const columns = await queryTexts(connection, 'SELECT name FROM pragma_table_info(?)', [name]);
    layouts.push({ name, columns });
  }
  return layouts;
}

/** Returns the distinct hashes that any row refers to, at any schema version. */
export async function listAllPhotoHashes(connection: SqlConnection): Promise<string[]> {
  const selects = (await listTableLayouts(connection))
    .filter(({ columns }) => columns.includes(PHOTO_HASH_COLUMN))
    .map(
      ({ name }) =>
        `SELECT DISTINCT ${PHOTO_HASH_COLUMN} FROM ${quoteIdentifier(name)} WHERE ${PHOTO_HASH_COLUMN} IS NOT NULL`,
    );
  return selects.length === 0 ? [] : queryTexts(connection, selects.join(' UNION '), []);
}

export async function countRows(connection: SqlConnection, table: TableLayout): Promise<number> {
  const rows = await connection.query(`SELECT count(*) FROM ${quoteIdentifier(table.name)}`, []);
  return Number(rows[0]?.[0]);
}

/** Returns up to `limit` rows from `firstRowid` on, each as its rowid followed by its columns. */
export function readRows(
  connection: SqlConnection,
  table: TableLayout,
  firstRowid: number,
  limit: number,
): Promise<SqlValue[][]> {
  return connection.query(
    `SELECT rowid, ${table.columns.map(quoteIdentifier).join(', ')}
     FROM ${quoteIdentifier(table.name)} WHERE rowid >= ? ORDER BY rowid LIMIT ?`,
    [firstRowid, limit],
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
