import { eq, sql } from 'drizzle-orm';

import { type Database, runInTransaction, type Transaction } from '../db/database.js';
import { users } from '../db/schema.js';
import { ApiError } from '../http/apiError.js';

type User = Pick<typeof users.$inferSelect, 'email' | 'usedBytes'>;

/** Returns the id of the user with `email`, creating the user if there is none. */
export async function upsertUser(transaction: Transaction, email: string): Promise<string> {
  const [user] = await transaction
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  if (!user) throw new Error('The upsert into users returned no row');
  return user.id;
}

/** Locks the user's row until the transaction ends. Returns undefined for a deleted user. */
export async function lockUser(
  transaction: Transaction,
  userId: string,
): Promise<User | undefined> {
  const [user] = await transaction
    .select({ email: users.email, usedBytes: users.usedBytes })
    .from(users)
    .where(eq(users.id, userId))
    .for('update');
  return user;
}

/**
 * Every change to a user's blobs and snapshots holds the user's row lock. Uploads, snapshot
 * creation, cleanup and account deletion therefore never interleave, on any instance.
 */
export function runWithUserLock<Result>(
  database: Database,
  userId: string,
  operation: (transaction: Transaction, user: User) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) throw new ApiError({ code: 'unauthorized', message: 'The account was deleted' });
    return operation(transaction, user);
  });
}

export async function addUsedBytes(transaction: Transaction, userId: string, byteCount: number) {
  await transaction
    .update(users)
    .set({ usedBytes: sql`${users.usedBytes} + ${byteCount}` })
    .where(eq(users.id, userId));
}

/** Cascades to the user's sessions and blobs. The snapshots must be deleted first. */
export async function deleteUser(transaction: Transaction, userId: string): Promise<void> {
  await transaction.delete(users).where(eq(users.id, userId));
}
