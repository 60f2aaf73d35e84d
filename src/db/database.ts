import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlConnection, SqlValue } from '@/adapters/sqlDriver';

import { createSerialQueue } from './serialQueue';

/** A database or an open transaction. Repository functions accept either. */
export type Queryable = Pick<
  SqliteRemoteDatabase,
  'select' | 'selectDistinct' | 'insert' | 'update' | 'delete' | 'run' | 'values' | 'with' | '$with'
>;

/** Required by functions whose statements must commit together. */
export type Transaction = Queryable & { readonly isTransaction: true };

export interface Database extends Queryable {
  /** `task` must use only its `transaction`: a statement on the database would wait for the commit. */
  transaction<Result>(task: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Runs `task` on the connection while no other statement or transaction is in progress. */
  runExclusive<Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result>;
  /**
   * Sends later statements to `replacement` once `commit` resolves; no statement runs in between.
   * Resolves to the previous connection, which the caller closes.
   */
  replaceConnection(
    replacement: SqlConnection,
    commit: () => Promise<void>,
  ): Promise<SqlConnection>;
  close(): Promise<void>;
}

function createQueryable(query: SqlConnection['query']): Queryable {
  return drizzle(
    async (statement, parameters: SqlValue[], method) => {
      const rows = await query(statement, parameters);
      return { rows: method === 'get' ? (rows[0] as SqlValue[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

export async function runInTransaction<Result>(
  connection: SqlConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execute('BEGIN IMMEDIATE');
  try {
    const result = await task();
    await connection.execute('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back after some errors, such as SQLITE_FULL.
    if (await connection.isInTransaction()) await connection.execute('ROLLBACK');
    throw error;
  }
}

/** Serializes statements and transactions, so that a transaction never absorbs unrelated work. */
export function createDatabase(initialConnection: SqlConnection): Database {
  let connection = initialConnection;
  const enqueue = createSerialQueue();

  const runExclusive: Database['runExclusive'] = (task) => enqueue(() => task(connection));

  const query: SqlConnection['query'] = (statement, parameters) =>
    connection.query(statement, parameters);

  const transactionHandle: Transaction = Object.assign(createQueryable(query), {
    isTransaction: true as const,
  });

  const transaction: Database['transaction'] = (task) =>
    enqueue(() => runInTransaction(connection, () => task(transactionHandle)));

  const replaceConnection: Database['replaceConnection'] = (replacement, commit) =>
    runExclusive(async (previousConnection) => {
      await commit();
      connection = replacement;
      return previousConnection;
    });

  const queuedHandle = createQueryable((statement, parameters) =>
    enqueue(() => query(statement, parameters)),
  );

  return Object.assign(queuedHandle, {
    transaction,
    runExclusive,
    replaceConnection,
    close: () => enqueue(() => connection.close()),
  });
}
