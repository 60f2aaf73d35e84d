import { createBackend } from '@/adapters/backend';
import { createBackup } from '@/services/backup/createBackup';
import { restoreSnapshot } from '@/services/backup/restoreSnapshot';
import { openAppContext } from '@/services/openAppContext';
import { storedPreferences } from '@/services/storedPreferences';
import { createInMemoryHttpAdapter } from '@dev/fakes/inMemoryHttpAdapter';
import { readMigrations } from '@dev/readMigrations';

import { createTestAdapters } from './createTestContext';

export const OWNER_EMAIL = 'owner@example.com';

export function createServerAdapters(server) {
  return { apiUrl: 'https://backup.test', httpAdapter: createInMemoryHttpAdapter(server) };
}

/** Returns the AppContext of a freshly installed phone that talks to `server`. */
export function createPhone(server, migrations = readMigrations()) {
  return openAppContext(createTestAdapters(createServerAdapters(server)), migrations);
}

/** Ends the app's process and starts it again on the same storage. */
export function restartPhone({ adapters, migrations }, newMigrations = migrations) {
  adapters.sqlDriver.closeAll();
  return openAppContext(adapters, newMigrations);
}

function createTransferOptions(server, { adapters, migrations }, options) {
  const { token } = server.auth.createSession(OWNER_EMAIL);
  const backend = createBackend(adapters, { token, signal: options.signal });
  return { backend, schemaVersion: migrations.length, ...options };
}

/** Backs up as the owner, and returns the result with the snapshot's schemaVersion. */
export async function backUpPhone(server, context, options = {}) {
  const transferOptions = createTransferOptions(server, context, options);
  const result = await createBackup(context, transferOptions);
  return { ...result, schemaVersion: transferOptions.schemaVersion };
}

export function restorePhone(server, context, snapshot, options = {}) {
  return restoreSnapshot(context, snapshot, createTransferOptions(server, context, options));
}

export function getOwnerAccount(server) {
  return server.auth.findAccount(OWNER_EMAIL);
}

/** Stores a photo file with `content`, and returns its hash. */
export async function storePhotoFile({ adapters }, content) {
  const bytes = new Uint8Array(Buffer.from(content));
  const hash = await adapters.cryptography.computeSha256(bytes);
  await adapters.photoStorage.write(hash, bytes);
  return hash;
}

export function queryRows({ database }, statement) {
  return database.runExclusive((connection) => connection.query(statement, []));
}

/** Returns the rows of every table, search tables included, the photos they use and preferences. */
export async function readPhoneData(context) {
  const tables = {};
  for (const [name] of await queryRows(
    context,
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  )) {
    tables[name] = await queryRows(context, `SELECT * FROM ${name} ORDER BY 1, 2`);
  }
  const photos = {};
  const photoRows = await queryRows(
    context,
    'SELECT photo_hash FROM chart_photos UNION SELECT photo_hash FROM customers WHERE photo_hash NOT NULL',
  );
  for (const [hash] of photoRows) photos[hash] = await context.adapters.photoStorage.read(hash);
  return {
    tables,
    photos,
    preferences: await storedPreferences.read(context.adapters.keyValueStorage),
  };
}
