import { and, eq, inArray, isNotNull, lte, ne, notExists, type SQL } from 'drizzle-orm';

import { type Database, isAnyOf, type Transaction } from '../db/database.js';
import { blobs, snapshotBlobs } from '../db/schema.js';

function matchHashes(userId: string, hashes: string[]): SQL | undefined {
  return and(eq(blobs.userId, userId), isAnyOf(blobs.sha256, hashes));
}

export function findBlobs(transaction: Transaction, userId: string, hashes: string[]) {
  return transaction
    .select({ id: blobs.id, sha256: blobs.sha256, sizeBytes: blobs.sizeBytes })
    .from(blobs)
    .where(matchHashes(userId, hashes));
}

export async function findBlobContent(
  database: Database,
  userId: string,
  sha256: string,
): Promise<Buffer | undefined> {
  const [blob] = await database
    .select({ content: blobs.content })
    .from(blobs)
    .where(and(eq(blobs.userId, userId), eq(blobs.sha256, sha256)));
  return blob?.content;
}

export async function insertBlob(
  transaction: Transaction,
  blob: { userId: string; sha256: string; content: Buffer },
): Promise<void> {
  await transaction
    .insert(blobs)
    .values({ ...blob, sizeBytes: blob.content.length, unreferencedSince: new Date() });
}

/** Restarts the grace period of those blobs in `blobIds` that no snapshot references. */
export async function postponeBlobCleanup(transaction: Transaction, blobIds: number[]) {
  await transaction
    .update(blobs)
    .set({ unreferencedSince: new Date() })
    .where(and(isAnyOf(blobs.id, blobIds), isNotNull(blobs.unreferencedSince)));
}

export async function markBlobsReferenced(transaction: Transaction, blobIds: number[]) {
  await transaction
    .update(blobs)
    .set({ unreferencedSince: null })
    .where(and(isAnyOf(blobs.id, blobIds), isNotNull(blobs.unreferencedSince)));
}

/** Starts the grace period of the blobs that only `snapshotId` references. */
export async function releaseSnapshotBlobs(transaction: Transaction, snapshotId: string) {
  const referencedBlobIds = transaction
    .select({ blobId: snapshotBlobs.blobId })
    .from(snapshotBlobs)
    .where(eq(snapshotBlobs.snapshotId, snapshotId));
  const otherReferences = transaction
    .select()
    .from(snapshotBlobs)
    .where(and(eq(snapshotBlobs.blobId, blobs.id), ne(snapshotBlobs.snapshotId, snapshotId)));
  await transaction
    .update(blobs)
    .set({ unreferencedSince: new Date() })
    .where(and(inArray(blobs.id, referencedBlobIds), notExists(otherReferences)));
}

export async function listUserIdsWithExpiredBlobs(database: Database, cutoff: Date) {
  const rows = await database
    .selectDistinct({ userId: blobs.userId })
    .from(blobs)
    .where(lte(blobs.unreferencedSince, cutoff));
  return rows.map((row) => row.userId);
}

/** Deletes the user's blobs that are unreferenced since `cutoff` or earlier. */
export function deleteExpiredBlobs(transaction: Transaction, userId: string, cutoff: Date) {
  return transaction
    .delete(blobs)
    .where(and(eq(blobs.userId, userId), lte(blobs.unreferencedSince, cutoff)))
    .returning({ sizeBytes: blobs.sizeBytes });
}
