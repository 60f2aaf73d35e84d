import { deleteSignInCode } from '../auth/signInCodeRepository.js';
import type { Database } from '../db/database.js';
import { deleteAllSnapshots } from '../snapshots/snapshotRepository.js';
import { deleteUser, runWithUserLock } from './userRepository.js';

export function deleteAccount(database: Database, userId: string): Promise<void> {
  return runWithUserLock(database, userId, async (transaction, { email }) => {
    await deleteAllSnapshots(transaction, userId);
    await deleteUser(transaction, userId);
    await deleteSignInCode(transaction, email);
  });
}
