import type { SnapshotSummary } from '@/adapters/backend';
import type { SqlConnection } from '@/adapters/sqlDriver';
import { createDatabase, runInTransaction } from '@/db/database';
import { countForeignKeyViolations, migrateDatabase } from '@/db/migrate';
import { runWithConnection } from '@/db/openDatabase';
import { countSearchableRows, rebuildSearchTables } from '@/db/rebuildSearchTables';
import {
  countRows,
  deleteAllRows,
  insertJsonRows,
  listAllPhotoHashes,
  listTableLayouts,
  runWithoutIndexes,
  type TableLayout,
} from '@/db/tableTransfer';
import { AppError, getErrorCode } from '@/domain/errors';
import type { Preferences } from '@/domain/preferences';
import { assertRestorable, parseManifest, type Manifest } from '@/domain/snapshot';
import { decodeUtf8 } from '@/domain/utf8';

import type { AppContext } from '../appContext';
import { activateDatabase, runWithTemporaryDatabase } from '../databaseFiles';
import { createTransfer, readIntactPhoto, type Transfer, type TransferOptions } from './transfer';

interface RestoreResult {
  preferences: Preferences;
  /** Photos that were already lost when the snapshot was made, and that the phone lacks too. */
  missingPhotoCount: number;
}

async function downloadVerifiedBlob({ backend, context }: Transfer, hash: string) {
  const bytes = await backend.downloadBlob(hash).catch((error: unknown) => {
    if (getErrorCode(error) !== 'notFound') throw error;
    throw new AppError('snapshotDamaged', `Blob ${hash} is missing`);
  });
  if ((await context.adapters.cryptography.computeSha256(bytes)) !== hash) {
    throw new AppError('snapshotDamaged', `Blob ${hash} does not match its hash`);
  }
  return bytes;
}

/** Ignores column order, which differs between equivalent schemas. */
function describeLayouts(layouts: TableLayout[]): string {
  return layouts
    .map(({ name, columns }) => `${name}(${[...columns].sort().join()})`)
    .sort()
    .join(' ');
}

async function loadTable(
  transfer: Transfer,
  connection: SqlConnection,
  table: Manifest['tables'][number],
) {
  // A migration may have inserted rows, which the snapshot holds in their later state.
  await deleteAllRows(connection, table);
  for (const hash of table.chunkHashes) {
    const bytes = await downloadVerifiedBlob(transfer, hash);
    await insertJsonRows(connection, table, decodeUtf8(bytes));
    transfer.advanceProgress(1, bytes.length);
  }
  const rowCount = await countRows(connection, table);
  if (rowCount !== table.rowCount) {
    throw new AppError(
      'snapshotDamaged',
      `Table ${table.name} has ${rowCount} rows, expected ${table.rowCount}`,
    );
  }
}

async function loadTables(
  transfer: Transfer,
  connection: SqlConnection,
  tables: Manifest['tables'],
) {
  if (describeLayouts(tables) !== describeLayouts(await listTableLayouts(connection))) {
    throw new AppError('snapshotDamaged', "The manifest's tables differ from its schemaVersion's");
  }
  transfer.startStage('records', tables.flatMap(({ chunkHashes }) => chunkHashes).length);

  // Tables load in name order, so references are checked once, at the end.
  await connection.execute('PRAGMA foreign_keys = OFF');
  await runInTransaction(connection, () =>
    runWithoutIndexes(connection, async () => {
      for (const table of tables) await loadTable(transfer, connection, table);
    }),
  );
  const violationCount = await countForeignKeyViolations(connection);
  if (violationCount > 0) {
    throw new AppError('snapshotDamaged', `Snapshot has ${violationCount} foreign key violations`);
  }
}

async function rebuildSearch(transfer: Transfer, connection: SqlConnection): Promise<void> {
  const database = createDatabase(connection);
  transfer.startStage('checking', await countSearchableRows(database));
  await database.transaction((transaction) =>
    rebuildSearchTables(transaction, transfer.advanceProgress),
  );
}

/** Returns the number of photos that neither the snapshot nor the phone has. */
async function downloadPhotos(transfer: Transfer, photoHashes: string[], manifest: Manifest) {
  const { context } = transfer;
  const lostHashes = new Set(manifest.missingPhotoHashes);
  let missingPhotoCount = 0;

  for (const hash of photoHashes) context.pinnedPhotoHashes.add(hash);
  transfer.startStage('photos', photoHashes.length);
  for (const hash of photoHashes) {
    if (await readIntactPhoto(context, hash)) {
      transfer.advanceProgress(1);
    } else if (lostHashes.has(hash)) {
      missingPhotoCount += 1;
      transfer.advanceProgress(1);
    } else {
      const bytes = await downloadVerifiedBlob(transfer, hash);
      await context.adapters.photoStorage.write(hash, bytes);
      transfer.advanceProgress(1, bytes.length);
    }
  }
  return missingPhotoCount;
}

/**
 * Builds and verifies a new database beside the live one, and replaces the live one in the last
 * step. A rejection means that the live database and the preferences are unchanged.
 */
export async function restoreSnapshot(
  context: AppContext,
  snapshot: Pick<SnapshotSummary, 'id' | 'schemaVersion'>,
  options: TransferOptions,
): Promise<RestoreResult> {
  assertRestorable(snapshot.schemaVersion, options.schemaVersion);
  const { adapters, migrations } = context;
  const transfer = createTransfer(context, options);
  const manifest = parseManifest(await options.backend.getSnapshotPayload(snapshot.id));

  return runWithTemporaryDatabase(context, async (name) => {
    const photoHashes = await runWithConnection(adapters.sqlDriver, name, async (connection) => {
      await migrateDatabase(connection, migrations.slice(0, snapshot.schemaVersion));
      await loadTables(transfer, connection, manifest.tables);
      await migrateDatabase(connection, migrations);
      await rebuildSearch(transfer, connection);
      return listAllPhotoHashes(connection);
    });
    const missingPhotoCount = await downloadPhotos(transfer, photoHashes, manifest);

    transfer.startStage('finishing');
    await activateDatabase(context, { name, preferences: manifest.preferences });
    return { preferences: manifest.preferences, missingPhotoCount };
  });
}
