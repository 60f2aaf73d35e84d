import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../db/database.js';
import { signInCodes } from '../db/schema.js';

type SignInCode = typeof signInCodes.$inferSelect;

export async function replaceSignInCode(database: Database, code: SignInCode): Promise<void> {
  await database
    .insert(signInCodes)
    .values(code)
    .onConflictDoUpdate({ target: signInCodes.email, set: code });
}

/**
 * Counts an attempt and returns the code to compare with, unless it is expired or out of attempts.
 * One statement does both, so concurrent guesses cannot exceed `maxAttempts`.
 */
export async function claimAttempt(
  database: Database,
  email: string,
  maxAttempts: number,
): Promise<SignInCode | undefined> {
  const [code] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        gt(signInCodes.expiresAt, new Date()),
        lt(signInCodes.attemptCount, maxAttempts),
      ),
    )
    .returning();
  return code;
}

/** Returns false if another request has used or replaced `code` in the meantime. */
export async function consumeSignInCode(database: Database, code: SignInCode): Promise<boolean> {
  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, code.email), eq(signInCodes.codeHash, code.codeHash)));
  return rowCount === 1;
}

export async function deleteSignInCode(transaction: Transaction, email: string): Promise<void> {
  await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
}

export async function deleteExpiredSignInCodes(database: Database): Promise<void> {
  await database.delete(signInCodes).where(lte(signInCodes.expiresAt, new Date()));
}
