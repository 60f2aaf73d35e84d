import { randomUUID } from 'node:crypto';

import { markBlobsReferenced, releaseSnapshotBlobs } from '../blobs/blobRepository.js';
import { resolveHashes } from '../blobs/blobService.js';
import type { Config } from '../config.js';
import type { Transaction } from '../db/database.js';
import { ApiError } from '../http/apiError.js';
import type { ServerContext } from '../serverContext.js';
import { createQuotaError } from '../users/quota.js';
import { addUsedBytes, runWithUserLock } from '../users/userRepository.js';
import { selectExpiredSnapshots } from './retention.js';
import { deleteSnapshot, insertSnapshot, listSnapshots } from './snapshotRepository.js';
import type { CreatedSnapshot } from './snapshotSchemas.js';

interface SnapshotInput {
  userId: string;
  schemaVersion: number;
  payload: Buffer;
  blobHashes: string[];
}

async function releaseAndDeleteSnapshot(transaction: Transaction, snapshotId: string) {
  await releaseSnapshotBlobs(transaction, snapshotId);
  await deleteSnapshot(transaction, snapshotId);
}

/** Deletes the snapshots that retention no longer keeps, and returns the size of their payloads. */
async function applyRetention(transaction: Transaction, config: Config, userId: string) {
  const expiredSnapshots = selectExpiredSnapshots(await listSnapshots(transaction, userId), {
    now: new Date(),
    snapshotCount: config.RETAINED_SNAPSHOT_COUNT,
    monthCount: config.RETAINED_MONTH_COUNT,
  });
  for (const { id } of expiredSnapshots) await releaseAndDeleteSnapshot(transaction, id);
  return expiredSnapshots.reduce((sum, snapshot) => sum + snapshot.payloadBytes, 0);
}

export function createSnapshot(
  { config, database }: ServerContext,
  { blobHashes, ...snapshot }: SnapshotInput,
): Promise<CreatedSnapshot> {
  const { userId, payload } = snapshot;
  return runWithUserLock(database, userId, async (transaction, { usedBytes }) => {
    const { blobIds, blobBytes, missingHashes } = await resolveHashes(
      transaction,
      userId,
      blobHashes,
    );
    if (missingHashes.length > 0) {
      const message = `${missingHashes.length} of the blobs in blobHashes are not uploaded`;
      throw new ApiError({ code: 'missing_blobs', message, missingHashes });
    }

    const id = randomUUID();
    const createdAt = new Date();
    const sizeBytes = payload.length + blobBytes;
    await insertSnapshot(transaction, { ...snapshot, id, createdAt, sizeBytes }, blobIds);
    await markBlobsReferenced(transaction, blobIds);

    // The quota is checked last, so that a full account can still replace its oldest snapshot.
    const addedBytes = payload.length - (await applyRetention(transaction, config, userId));
    const limitBytes = config.MAX_USER_BYTES;
    if (usedBytes + addedBytes > limitBytes) throw createQuotaError(limitBytes);
    await addUsedBytes(transaction, userId, addedBytes);
    return { id, createdAt: createdAt.toISOString(), sizeBytes };
  });
}

/** Returns false if the user has no snapshot `snapshotId`. */
export function removeSnapshot(context: ServerContext, userId: string, snapshotId: string) {
  return runWithUserLock(context.database, userId, async (transaction) => {
    const snapshot = (await listSnapshots(transaction, userId)).find(({ id }) => id === snapshotId);
    if (!snapshot) return false;
    await releaseAndDeleteSnapshot(transaction, snapshotId);
    await addUsedBytes(transaction, userId, -snapshot.payloadBytes);
    return true;
  });
}
