import { runInTransaction, type Transaction } from '../db/database.js';
import { ApiError } from '../http/apiError.js';
import type { ServerContext } from '../serverContext.js';
import { computeSha256 } from '../sha256.js';
import { DAY_MS } from '../time.js';
import { createQuotaError } from '../users/quota.js';
import { addUsedBytes, lockUser, runWithUserLock } from '../users/userRepository.js';
import {
  deleteExpiredBlobs,
  findBlobs,
  insertBlobWithinQuota,
  listUserIdsWithExpiredBlobs,
  type NewBlob,
  postponeBlobCleanup,
} from './blobRepository.js';

function sumSizes(rows: { sizeBytes: number }[]): number {
  return rows.reduce((sum, row) => sum + row.sizeBytes, 0);
}

/** Splits `hashes` into the blobs that the user has and the distinct hashes that are missing. */
export async function resolveHashes(transaction: Transaction, userId: string, hashes: string[]) {
  const foundBlobs = await findBlobs(transaction, userId, hashes);
  const foundHashes = new Set(foundBlobs.map((blob) => blob.sha256));
  return {
    blobIds: foundBlobs.map((blob) => blob.id),
    blobBytes: sumSizes(foundBlobs),
    missingHashes: [...new Set(hashes)].filter((hash) => !foundHashes.has(hash)),
  };
}

/** The client will not upload the blobs that exist, so they must last until its snapshot does. */
export function findMissingHashes(context: ServerContext, userId: string, hashes: string[]) {
  return runWithUserLock(context.database, userId, async (transaction) => {
    const { blobIds, missingHashes } = await resolveHashes(transaction, userId, hashes);
    await postponeBlobCleanup(transaction, blobIds);
    return missingHashes;
  });
}

export async function storeBlob({ config, database }: ServerContext, blob: NewBlob): Promise<void> {
  const { userId, sha256, content } = blob;
  const actualHash = computeSha256(content);
  if (actualHash !== sha256) {
    const message = `The SHA-256 of the body is ${actualHash}, not ${sha256}`;
    throw new ApiError({ code: 'hash_mismatch', message });
  }

  const limitBytes = config.MAX_USER_BYTES;
  if (await insertBlobWithinQuota(database, blob, limitBytes)) return;
  await runWithUserLock(database, userId, async (transaction) => {
    const [existingBlob] = await findBlobs(transaction, userId, [sha256]);
    if (existingBlob) return postponeBlobCleanup(transaction, [existingBlob.id]);
    // The cleanup may have removed the blob, or freed space, since the first attempt.
    if (await insertBlobWithinQuota(transaction, blob, limitBytes)) return;
    throw createQuotaError(limitBytes);
  });
}

/** Deletes the blobs whose grace period is over, one user at a time, and returns their count. */
export async function removeUnreferencedBlobs(
  { config, database }: ServerContext,
  signal?: AbortSignal,
): Promise<number> {
  const cutoff = new Date(Date.now() - config.UNREFERENCED_BLOB_DAYS * DAY_MS);
  let blobCount = 0;
  for (const userId of await listUserIdsWithExpiredBlobs(database, cutoff)) {
    if (signal?.aborted) break;
    blobCount += await runInTransaction(database, async (transaction) => {
      await lockUser(transaction, userId);
      const deletedBlobs = await deleteExpiredBlobs(transaction, userId, cutoff);
      await addUsedBytes(transaction, userId, -sumSizes(deletedBlobs));
      return deletedBlobs.length;
    });
  }
  return blobCount;
}
