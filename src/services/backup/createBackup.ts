import type { SqlConnection } from '@/adapters/sqlDriver';
import { runWithConnection } from '@/db/openDatabase';
import {
  countRows,
  listAllPhotoHashes,
  listTableLayouts,
  readRows,
  type RowidRange,
  type TableLayout,
} from '@/db/tableTransfer';
import { splitIntoBatches } from '@/domain/collections';
import { SNAPSHOT_FORMAT_VERSION, type Manifest } from '@/domain/snapshot';

import type { AppContext } from '../appContext';
import { runWithTemporaryDatabase } from '../databaseFiles';
import { storedPreferences } from '../storedPreferences';
import { encodeRows, visitChunks } from './chunks';
import { createTransfer, readIntactPhoto, type Transfer, type TransferOptions } from './transfer';

const HASHES_PER_LOOKUP = 2000;

interface BackupResult {
  id: string;
  createdAt: string;
  sizeBytes: number;
  uploadedBytes: number;
  /** Photos that rows refer to but that neither the phone nor the server has. */
  missingPhotoCount: number;
}

type ChunkLocations = Map<string, { table: TableLayout; rowids: RowidRange }>;

/** Hashes every chunk and keeps only its location, so that memory use stays bounded. */
async function indexChunks(transfer: Transfer, connection: SqlConnection) {
  const tables: Manifest['tables'] = [];
  for (const layout of await listTableLayouts(connection)) {
    tables.push({ ...layout, rowCount: await countRows(connection, layout), chunkHashes: [] });
  }
  transfer.startStage(
    'preparing',
    tables.reduce((sum, { rowCount }) => sum + rowCount, 0),
  );

  const locations: ChunkLocations = new Map();
  for (const table of tables) {
    await visitChunks(connection, table, async ({ rowids, rowCount, bytes }) => {
      const hash = await transfer.context.adapters.cryptography.computeSha256(bytes);
      table.chunkHashes.push(hash);
      locations.set(hash, { table, rowids });
      transfer.advanceProgress(rowCount);
    });
  }
  return { tables, locations };
}

async function findMissingHashes({ backend }: Transfer, hashes: string[]): Promise<Set<string>> {
  const missingHashes = new Set<string>();
  for (const batch of splitIntoBatches(hashes, HASHES_PER_LOOKUP)) {
    for (const hash of await backend.findMissingBlobs({ hashes: batch })) missingHashes.add(hash);
  }
  return missingHashes;
}

async function uploadChunks(
  transfer: Transfer,
  connection: SqlConnection,
  locations: ChunkLocations,
) {
  const missingHashes = await findMissingHashes(transfer, [...locations.keys()]);
  transfer.startStage('records', missingHashes.size);
  for (const [hash, { table, rowids }] of locations) {
    if (!missingHashes.has(hash)) continue;
    const bytes = encodeRows(await readRows(connection, table, rowids));
    await transfer.backend.uploadBlob(hash, bytes);
    transfer.advanceProgress(1, bytes.length);
  }
}

/** Returns the hashes of the photos that could not be uploaded because their files are lost. */
async function uploadPhotos(transfer: Transfer, photoHashes: string[]): Promise<Set<string>> {
  const pendingHashes = await findMissingHashes(transfer, photoHashes);
  const lostHashes = new Set<string>();
  transfer.startStage('photos', pendingHashes.size);
  for (const hash of pendingHashes) {
    const bytes = await readIntactPhoto(transfer.context, hash);
    if (bytes) await transfer.backend.uploadBlob(hash, bytes);
    else lostHashes.add(hash);
    transfer.advanceProgress(1, bytes?.length);
  }
  return lostHashes;
}

/** Copies the live database, so that the export is consistent while the screens go on writing. */
function copyLiveDatabase({ database, pinnedPhotoHashes }: AppContext, copyName: string) {
  return database.runExclusive(async (connection) => {
    await connection.copyTo(copyName);
    const photoHashes = await listAllPhotoHashes(connection);
    for (const hash of photoHashes) pinnedPhotoHashes.add(hash);
    return photoHashes;
  });
}

/** Uploads the blobs that the server lacks and then the manifest. The live data is only read. */
export function createBackup(context: AppContext, options: TransferOptions): Promise<BackupResult> {
  const { sqlDriver, keyValueStorage } = context.adapters;
  const transfer = createTransfer(context, options);

  return runWithTemporaryDatabase(context, async (copyName) => {
    const photoHashes = await copyLiveDatabase(context, copyName);
    const preferences = await storedPreferences.read(keyValueStorage);
    const tables = await runWithConnection(sqlDriver, copyName, async (connection) => {
      const index = await indexChunks(transfer, connection);
      await uploadChunks(transfer, connection, index.locations);
      return index.tables;
    });
    const lostHashes = await uploadPhotos(transfer, photoHashes);

    transfer.startStage('finishing');
    const payload: Manifest = {
      formatVersion: SNAPSHOT_FORMAT_VERSION,
      preferences,
      tables,
      missingPhotoHashes: [...lostHashes],
    };
    const blobHashes = [
      ...tables.flatMap(({ chunkHashes }) => chunkHashes),
      ...photoHashes.filter((hash) => !lostHashes.has(hash)),
    ];
    const snapshot = await options.backend.createSnapshot({
      schemaVersion: options.schemaVersion,
      payload,
      blobHashes,
    });
    return {
      ...snapshot,
      uploadedBytes: transfer.getTransferredBytes(),
      missingPhotoCount: lostHashes.size,
    };
  });
}
