import type { Adapters } from '@/adapters/adapters';
import type { Database } from '@/db/database';

/** The dependencies of every service and endpoint. */
export interface AppContext {
  adapters: Adapters;
  database: Database;
  migrations: readonly string[];
}
