import { listRetainedEntries, saveTemporaryEntry } from '@/db/catalog';
import { runWithConnection } from '@/db/openDatabase';
import { listAllPhotoHashes } from '@/db/tableTransfer';
import { AppError } from '@/domain/errors';
import type { Preferences } from '@/domain/preferences';
import { getRetentionEnd } from '@/domain/retainedDatabase';

import type { AppContext } from './appContext';
import { activateDatabase, deleteTemporaryDatabases } from './databaseFiles';

/**
 * Returns the photos of the databases kept for undoing a restore, and those of a backup or restore
 * in progress. Must not be called inside a transaction.
 */
export async function listRetainedPhotoHashes(context: AppContext): Promise<Set<string>> {
  const hashLists = await context.catalog.transaction(async (transaction) => {
    // While this transaction is open, no retained database can become live or be deleted.
    const lists: string[][] = [];
    for (const { name } of await listRetainedEntries(transaction)) {
      lists.push(await runWithConnection(context.adapters.sqlDriver, name, listAllPhotoHashes));
    }
    return lists;
  });
  return new Set([...hashLists.flat(), ...context.pinnedPhotoHashes]);
}

/** Swaps the live database with the retained database `name`, and returns its preferences. */
export function undoRestore(context: AppContext, name: string): Promise<Preferences> {
  return context.runFileOperation(async () => {
    const entries = await listRetainedEntries(context.catalog);
    const entry = entries.find((candidate) => candidate.name === name);
    if (!entry) throw new AppError('notFound', `No retained database has name "${name}"`);
    await activateDatabase(context, entry);
    return entry.preferences;
  });
}

export function deleteRetainedDatabase(context: AppContext, name: string): Promise<void> {
  return context.runFileOperation(async () => {
    await saveTemporaryEntry(context.catalog, name);
    await deleteTemporaryDatabases(context);
  });
}

export async function deleteExpiredDatabases(context: AppContext): Promise<void> {
  for (const entry of await listRetainedEntries(context.catalog)) {
    if (getRetentionEnd(entry) <= new Date()) await deleteRetainedDatabase(context, entry.name);
  }
}
