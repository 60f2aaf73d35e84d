import type { SqlConnection, SqlValue } from '@/adapters/sqlDriver';
import { findNextRowid, readRows, type RowidRange, type TableLayout } from '@/db/tableTransfer';
import { encodeUtf8 } from '@/domain/utf8';

/** No chunk spans two windows, so an edit changes only the chunks of its own window. */
const ROWID_WINDOW_SIZE = 1024;

/** A chunk of this size uploads within the request timeout at 300 kbit/s. */
export const MAX_CHUNK_BYTES = 512 * 1024;

/** A run of consecutive rows of one table. */
interface Chunk {
  rowids: RowidRange;
  rowCount: number;
  /** A JSON array of the rows, in UTF-8. */
  bytes: Uint8Array<ArrayBuffer>;
}

export function encodeRows(rows: SqlValue[][]): Uint8Array<ArrayBuffer> {
  return encodeUtf8(JSON.stringify(rows));
}

/** Halves `rows` until each part fits MAX_CHUNK_BYTES or is a single row. */
function encodeChunks(rows: SqlValue[][]): Chunk[] {
  const bytes = encodeRows(rows);
  if (bytes.length <= MAX_CHUNK_BYTES || rows.length === 1) {
    const rowids = { first: Number(rows[0]?.[0]), last: Number(rows.at(-1)?.[0]) };
    return [{ rowids, rowCount: rows.length, bytes }];
  }
  const middleIndex = Math.ceil(rows.length / 2);
  return [rows.slice(0, middleIndex), rows.slice(middleIndex)].flatMap(encodeChunks);
}

/** Passes each chunk of `table` to `visitChunk` in rowid order, with one window in memory. */
export async function visitChunks(
  connection: SqlConnection,
  table: TableLayout,
  visitChunk: (chunk: Chunk) => Promise<void>,
): Promise<void> {
  let first = await findNextRowid(connection, table, Number.MIN_SAFE_INTEGER);
  while (first !== null) {
    const last = (Math.floor(first / ROWID_WINDOW_SIZE) + 1) * ROWID_WINDOW_SIZE - 1;
    const rows = await readRows(connection, table, { first, last });
    for (const chunk of encodeChunks(rows)) await visitChunk(chunk);
    first = await findNextRowid(connection, table, last);
  }
}
