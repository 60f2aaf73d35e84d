import { and, desc, eq, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database.js';
import { snapshotBlobs, snapshots } from '../db/schema.js';

export function listSnapshots(database: Database | Transaction, userId: string) {
  return database
    .select({
      id: snapshots.id,
      createdAt: snapshots.createdAt,
      schemaVersion: snapshots.schemaVersion,
      sizeBytes: snapshots.sizeBytes,
      payloadBytes: sql<number>`octet_length(${snapshots.payload})`,
    })
    .from(snapshots)
    .where(eq(snapshots.userId, userId))
    .orderBy(desc(snapshots.sequenceNumber));
}

export async function findSnapshotPayload(
  database: Database,
  userId: string,
  snapshotId: string,
): Promise<Buffer | undefined> {
  const [snapshot] = await database
    .select({ payload: snapshots.payload })
    .from(snapshots)
    .where(and(eq(snapshots.userId, userId), eq(snapshots.id, snapshotId)));
  return snapshot?.payload;
}

export async function insertSnapshot(
  transaction: Transaction,
  snapshot: typeof snapshots.$inferInsert & { id: string },
  blobIds: number[],
): Promise<void> {
  await transaction.insert(snapshots).values(snapshot);
  await transaction
    .insert(snapshotBlobs)
    .select(sql`select ${snapshot.id}::uuid, unnest(${sql.param(blobIds)}::bigint[])`);
}

export async function deleteSnapshot(transaction: Transaction, snapshotId: string): Promise<void> {
  await transaction.delete(snapshots).where(eq(snapshots.id, snapshotId));
}

export async function deleteAllSnapshots(transaction: Transaction, userId: string): Promise<void> {
  await transaction.delete(snapshots).where(eq(snapshots.userId, userId));
}
