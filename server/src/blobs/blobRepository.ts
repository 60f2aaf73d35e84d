import { and, eq, inArray, isNotNull, lte, ne, notExists, sql } from 'drizzle-orm';

import { type Database, isAnyOf, type Transaction } from '../db/database.js';
import { blobs, snapshotBlobs } from '../db/schema.js';

export interface NewBlob {
  userId: string;
  sha256: string;
  content: Buffer;
}

export function findBlobs(transaction: Transaction, userId: string, hashes: string[]) {
  return transaction
    .select({ id: blobs.id, sha256: blobs.sha256, sizeBytes: blobs.sizeBytes })
    .from(blobs)
    .where(and(eq(blobs.userId, userId), isAnyOf(blobs.sha256, hashes)));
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

/**
 * Locks the user, inserts the blob and charges it to the quota in one round trip. Returns false,
 * and changes nothing, if the blob exists, the user does not, or `limitBytes` would be exceeded.
 */
export async function insertBlobWithinQuota(
  database: Database | Transaction,
  { userId, sha256, content }: NewBlob,
  limitBytes: number,
): Promise<boolean> {
  const { rowCount } = await database.execute(sql`
    with locked_user as (
      select id from users
      where id = ${userId} and used_bytes + ${content.length} <= ${limitBytes}
      for update
    ), inserted_blob as (
      insert into blobs (user_id, sha256, size_bytes, content, unreferenced_since)
      select id, ${sha256}, ${content.length}, ${content}, ${new Date()} from locked_user
      on conflict (user_id, sha256) do nothing
      returning user_id, size_bytes
    )
    update users set used_bytes = used_bytes + size_bytes
    from inserted_blob where users.id = user_id`);
  return rowCount === 1;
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
