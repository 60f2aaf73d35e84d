import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeSqlDriver } from '@dev/fakes/nodeSqlDriver';

import { deleteDatabase } from './openDatabase';

describe('deleteDatabase', () => {
  let directory;

  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'najimi-test-'));
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  it.each(['-journal', '-wal'])('removes a partial database with its %s file', async (suffix) => {
    writeFileSync(path.join(directory, 'copy.db'), 'partial');
    writeFileSync(path.join(directory, `copy.db${suffix}`), 'partial');

    await deleteDatabase(createNodeSqlDriver(directory), 'copy.db');

    expect(readdirSync(directory)).toEqual([]);
  });
});
