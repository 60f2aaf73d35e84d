import {
  clearPendingPreferences,
  deleteEntry,
  getLiveEntry,
  listTemporaryNames,
  promoteEntry,
  saveTemporaryEntry,
} from '@/db/catalog';
import { countCustomers } from '@/db/customerSearchRepository';
import { deleteDatabase, openMigratedConnection } from '@/db/openDatabase';
import type { Preferences } from '@/domain/preferences';

import type { AppContext } from './appContext';
import { storedPreferences } from './storedPreferences';

/** For steps that the next launch repeats, whose failure must not change an operation's result. */
export async function runRecoverableStep(step: () => Promise<unknown>): Promise<void> {
  try {
    await step();
  } catch (error) {
    console.warn('Step failed and is deferred to the next launch', error);
  }
}

export async function storePendingPreferences({
  adapters,
  catalog,
}: Pick<AppContext, 'adapters' | 'catalog'>): Promise<void> {
  const { pendingPreferences } = await getLiveEntry(catalog);
  if (pendingPreferences === null) return;
  await storedPreferences.write(adapters.keyValueStorage, pendingPreferences);
  await clearPendingPreferences(catalog);
}

/** Call inside `runFileOperation`. */
export async function deleteTemporaryDatabases({ adapters, catalog }: AppContext): Promise<void> {
  for (const name of await listTemporaryNames(catalog)) {
    await deleteDatabase(adapters.sqlDriver, name);
    await deleteEntry(catalog, name);
  }
}

/**
 * Runs `task` as a file operation, with the name of a new database.
 * Afterwards the photos that `task` pinned are released, and the database is deleted unless it is live.
 */
export function runWithTemporaryDatabase<Result>(
  context: AppContext,
  task: (name: string) => Promise<Result>,
): Promise<Result> {
  return context.runFileOperation(async () => {
    const name = `${context.adapters.cryptography.createUuid()}.db`;
    await saveTemporaryEntry(context.catalog, name);
    try {
      return await task(name);
    } finally {
      context.pinnedPhotoHashes.clear();
      await runRecoverableStep(() => deleteTemporaryDatabases(context));
    }
  });
}

/**
 * Makes the closed database `name` live with its `preferences`, and retains the present one.
 * One catalog commit decides the outcome: a rejection means that nothing has changed.
 * Call inside `runFileOperation`.
 */
export async function activateDatabase(
  context: AppContext,
  replacement: { name: string; preferences: Preferences },
): Promise<void> {
  const { adapters, database, catalog, migrations } = context;
  await storePendingPreferences(context);
  const replaced = {
    customerCount: await countCustomers(database, []),
    preferences: await storedPreferences.read(adapters.keyValueStorage),
  };
  const connection = await openMigratedConnection(adapters.sqlDriver, replacement.name, migrations);

  const replacedConnection = await database
    .replaceConnection(connection, () =>
      catalog.transaction((transaction) => promoteEntry(transaction, replacement, replaced)),
    )
    .catch(async (error: unknown) => {
      await connection.close();
      throw error;
    });

  await runRecoverableStep(replacedConnection.close);
  await runRecoverableStep(() => storePendingPreferences(context));
}
