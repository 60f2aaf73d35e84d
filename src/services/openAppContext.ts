import type { Adapters } from '@/adapters/adapters';
import { getLiveEntry, openCatalog } from '@/db/catalog';
import { openDatabase } from '@/db/openDatabase';
import { createSerialQueue } from '@/db/serialQueue';

import type { AppContext } from './appContext';
import { storePendingPreferences } from './databaseFiles';

/** Read the stored preferences afterwards: completing an interrupted restore rewrites them. */
export async function openAppContext(
  adapters: Adapters,
  migrations: readonly string[],
): Promise<AppContext> {
  const catalog = await openCatalog(adapters.sqlDriver);
  try {
    await storePendingPreferences({ adapters, catalog });
    const { name } = await getLiveEntry(catalog);
    return {
      adapters,
      database: await openDatabase(adapters.sqlDriver, name, migrations),
      migrations,
      catalog,
      runFileOperation: createSerialQueue(),
      pinnedPhotoHashes: new Set(),
    };
  } catch (error) {
    await catalog.close();
    throw error;
  }
}
