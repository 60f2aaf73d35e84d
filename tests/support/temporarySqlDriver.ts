import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createNodeSqlDriver } from '@dev/fakes/nodeSqlDriver';

const temporaryDrivers = [];

export function createTemporarySqlDriver() {
  const directory = mkdtempSync(path.join(tmpdir(), 'najimi-test-'));
  const driver = createNodeSqlDriver(directory);
  temporaryDrivers.push({ driver, directory });
  return driver;
}

export function removeTemporarySqlDrivers() {
  for (const { driver, directory } of temporaryDrivers.splice(0)) {
    driver.closeAll();
    rmSync(directory, { recursive: true });
  }
}
