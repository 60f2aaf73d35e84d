import { inArray } from 'drizzle-orm';

import { splitIntoBatches } from '@/domain/collections';

import type { Queryable } from './database';
import { chartPhotos } from './schema/charts';
import { customers } from './schema/customers';

// Small batches let the screens' queries run between them at launch.
const BATCH_SIZE = 500;

/** Returns those of `hashes` to which no customer and no chart refers. */
export async function filterUnreferencedHashes(
  database: Queryable,
  hashes: string[],
): Promise<string[]> {
  const unreferencedHashes = new Set(hashes);
  for (const batch of splitIntoBatches(hashes, BATCH_SIZE)) {
    for (const table of [customers, chartPhotos]) {
      const rows = await database
        .selectDistinct({ hash: table.photoHash })
        .from(table)
        .where(inArray(table.photoHash, batch));
      for (const { hash } of rows) if (hash !== null) unreferencedHashes.delete(hash);
    }
  }
  return [...unreferencedHashes];
}
