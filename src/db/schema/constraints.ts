import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

export function isOneOf(column: SQLiteColumn, values: readonly (string | number)[]): SQL {
  const literals = values.map((value) => (typeof value === 'string' ? `'${value}'` : value));
  return sql`${column} in (${sql.raw(literals.join(', '))})`;
}

export function isValidDate(column: SQLiteColumn): SQL {
  return sql`${column} is date(${column})`;
}

export function isValidTimeRange(start: SQLiteColumn, end: SQLiteColumn): SQL {
  return sql`${start} >= 0 and ${start} < ${end} and ${end} <= 1440`;
}
