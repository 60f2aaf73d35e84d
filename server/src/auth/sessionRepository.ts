import { and, eq, gt, lte } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database.js';
import { sessions } from '../db/schema.js';

type StoredSession = typeof sessions.$inferSelect;

export async function insertSession(transaction: Transaction, session: StoredSession) {
  await transaction.insert(sessions).values(session);
}

export async function findActiveSession(
  database: Database,
  tokenHash: string,
): Promise<StoredSession | undefined> {
  const [session] = await database
    .select()
    .from(sessions)
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, new Date())));
  return session;
}

export async function deleteSession(database: Database, tokenHash: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteExpiredSessions(database: Database): Promise<void> {
  await database.delete(sessions).where(lte(sessions.expiresAt, new Date()));
}
