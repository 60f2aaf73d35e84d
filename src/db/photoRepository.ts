import { isNotNull } from 'drizzle-orm';

import type { Queryable } from './database';
import { chartPhotos } from './schema/charts';
import { customers } from './schema/customers';

/** Returns the hash of every profile photo and chart photo in `database`. */
export async function listReferencedPhotoHashes(database: Queryable): Promise<Set<string>> {
  const rows = await database
    .select({ hash: customers.photoHash })
    .from(customers)
    .where(isNotNull(customers.photoHash))
    .union(database.select({ hash: chartPhotos.photoHash }).from(chartPhotos));
  return new Set(rows.flatMap(({ hash }) => hash ?? []));
}
