import type { Adapters } from '@/adapters/adapters';
import type { Database } from '@/db/database';
import type { SerialQueue } from '@/db/serialQueue';

/** The dependencies of every service and endpoint. */
export interface AppContext {
  adapters: Adapters;
  /** The live database. The object stays valid when a restore replaces the file behind it. */
  database: Database;
  migrations: readonly string[];
  /** Records which database files exist and which one is live. */
  catalog: Database;
  /** Serializes the operations that create, replace or delete database files. */
  runFileOperation: SerialQueue;
  /** The photos that a backup or restore in progress depends on. */
  pinnedPhotoHashes: Set<string>;
}
