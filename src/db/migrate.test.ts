import { createTemporarySqlDriver } from '@tests/support/temporarySqlDriver';

import { migrateDatabase } from './migrate';

const CREATE_TABLES = `
  CREATE TABLE parents (id TEXT PRIMARY KEY);
  CREATE TABLE children (parent_id TEXT REFERENCES parents (id) ON DELETE CASCADE);
  INSERT INTO parents VALUES ('a');
  INSERT INTO children VALUES ('a')`;
const ADD_COLUMN = "ALTER TABLE parents ADD COLUMN name TEXT DEFAULT 'unnamed'";
const REBUILD_PARENTS = `
  CREATE TABLE new_parents (id TEXT PRIMARY KEY NOT NULL);
  INSERT INTO new_parents SELECT id FROM parents;
  DROP TABLE parents;
  ALTER TABLE new_parents RENAME TO parents`;

async function openVersionOneDatabase() {
  const connection = await createTemporarySqlDriver().open('test.db');
  await migrateDatabase(connection, [CREATE_TABLES]);
  return connection;
}

describe('migrateDatabase', () => {
  it('applies only the pending migrations', async () => {
    const connection = await openVersionOneDatabase();

    await migrateDatabase(connection, [CREATE_TABLES, ADD_COLUMN]);

    expect(await connection.query('SELECT * FROM parents', [])).toEqual([['a', 'unnamed']]);
  });

  it('changes nothing when a later migration fails', async () => {
    const connection = await openVersionOneDatabase();

    await expect(
      migrateDatabase(connection, [CREATE_TABLES, ADD_COLUMN, 'INVALID']),
    ).rejects.toThrow('syntax error');

    expect(await connection.query('SELECT * FROM parents', [])).toEqual([['a']]);
  });

  it('keeps dependent rows when a migration rebuilds their parent table', async () => {
    const connection = await openVersionOneDatabase();

    await migrateDatabase(connection, [CREATE_TABLES, REBUILD_PARENTS]);

    expect(await connection.query('SELECT * FROM children', [])).toEqual([['a']]);
  });

  it('rejects a migration that violates a foreign key', async () => {
    const connection = await openVersionOneDatabase();

    await expect(
      migrateDatabase(connection, [CREATE_TABLES, 'DELETE FROM parents']),
    ).rejects.toThrow('1 foreign key violations');
  });

  it('rejects a database from a newer app', async () => {
    const connection = await openVersionOneDatabase();

    await expect(migrateDatabase(connection, [])).rejects.toThrow('schemaVersion 1 is newer');
  });
});
