import { copyFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import type { SqlDriver, SqlValue } from '@/adapters/sqlDriver';

export interface NodeSqlDriver extends SqlDriver {
  /** Closes every connection, as the end of the app's process would. */
  closeAll(): void;
}

/** Real SQLite for tests and benchmarks, with one file per database in `directory`. */
export function createNodeSqlDriver(directory: string): NodeSqlDriver {
  const databases: Sqlite.Database[] = [];

  // Jest reuses the native module across test files, so its errors fail `instanceof Error`.
  async function callSqlite<Result>(operation: () => Result): Promise<Result> {
    try {
      return operation();
    } catch (error) {
      throw new Error((error as Error).message);
    }
  }

  return {
    async open(name) {
      const database = await callSqlite(() => new Sqlite(path.join(directory, name)));
      databases.push(database);
      return {
        execute: (script) => callSqlite(() => void database.exec(script)),
        query: (source, parameters) =>
          callSqlite(() => {
            const statement = database.prepare<SqlValue[], SqlValue[]>(source);
            if (statement.reader) return statement.raw().all(...parameters);
            statement.run(...parameters);
            return [];
          }),
        isInTransaction: async () => database.inTransaction,
        copyTo: (destinationName) =>
          callSqlite(() => {
            database.pragma('wal_checkpoint(TRUNCATE)');
            copyFileSync(database.name, path.join(directory, destinationName));
          }),
        close: async () => void database.close(),
      };
    },
    delete: async (name) => rmSync(path.join(directory, name), { force: true }),
    closeAll: () => databases.forEach((database) => database.close()),
  };
}
