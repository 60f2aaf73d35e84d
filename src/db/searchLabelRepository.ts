import { eq } from 'drizzle-orm';

import type { SearchLabels } from '@/domain/searchText';

import type { Queryable } from './database';
import { customItems, tags } from './schema/customers';

export async function loadSearchLabels(database: Queryable): Promise<SearchLabels> {
  const rows = await database
    .select({ id: tags.id, label: tags.name })
    .from(tags)
    .unionAll(
      database
        .select({ id: customItems.id, label: customItems.label })
        .from(customItems)
        .where(eq(customItems.type, 'yesno')),
    );
  return new Map(rows.map(({ id, label }) => [id, label]));
}
