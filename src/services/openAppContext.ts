import type { Adapters } from '@/adapters/adapters';
import { LIVE_DATABASE_NAME, openDatabase } from '@/db/openDatabase';

import type { AppContext } from './appContext';

export async function openAppContext(
  adapters: Adapters,
  migrations: readonly string[],
): Promise<AppContext> {
  const database = await openDatabase(adapters.sqlDriver, LIVE_DATABASE_NAME, migrations);
  return { adapters, database, migrations };
}
