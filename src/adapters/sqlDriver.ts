import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs one or more statements that take no parameters. */
  execute: (script: string) => Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  query: (statement: string, parameters: SqlValue[]) => Promise<SqlValue[][]>;
  isInTransaction: () => Promise<boolean>;
  /** Copies every page, and thus every rowid, to the new database `name`. */
  copyTo: (name: string) => Promise<void>;
  close: () => Promise<void>;
}

export interface SqlDriver {
  open(name: string): Promise<SqlConnection>;
  /** The database `name` must be closed. Does nothing when it is missing. */
  delete(name: string): Promise<void>;
}

export const deviceSqlDriver: SqlDriver = {
  async open(name) {
    const database = await openDatabaseAsync(name);
    return {
      execute: (script) => database.execAsync(script),
      async query(source, parameters) {
        const statement = await database.prepareAsync(source);
        try {
          const result = await statement.executeForRawResultAsync<SqlValue[]>(parameters);
          return (await result.getAllAsync()) as SqlValue[][];
        } finally {
          await statement.finalizeAsync();
        }
      },
      isInTransaction: () => database.isInTransactionAsync(),
      async copyTo(destinationName) {
        const destDatabase = await openDatabaseAsync(destinationName);
        try {
          await backupDatabaseAsync({ sourceDatabase: database, destDatabase });
        } finally {
          await destDatabase.closeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },
  async delete(name) {
    // deleteDatabaseAsync rejects for a missing file; opening creates it.
    await (await openDatabaseAsync(name)).closeAsync();
    await deleteDatabaseAsync(name);
  },
};
