import { count, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Tag, TagWithCount } from '@/domain/tag';

import type { Queryable } from './database';
import { customerTags, tags } from './schema/customers';

/** Returns every tag in creation order. */
export function listTags(database: Queryable): Promise<TagWithCount[]> {
  return database
    .select({ ...getTableColumns(tags), customerCount: count(customerTags.customerId) })
    .from(tags)
    .leftJoin(customerTags, eq(customerTags.tagId, tags.id))
    .groupBy(sql`${tags}.rowid`)
    .orderBy(sql`${tags}.rowid`);
}

export async function listTaggedCustomerIds(database: Queryable, tagId: string): Promise<string[]> {
  const rows = await database.select().from(customerTags).where(eq(customerTags.tagId, tagId));
  return rows.map(({ customerId }) => customerId);
}

/** Creates or replaces the tag. Throws when another tag has the same `name`. */
export async function saveTag(database: Queryable, { id, name, color }: Tag): Promise<void> {
  await database
    .insert(tags)
    .values({ id, name, color })
    .onConflictDoUpdate({ target: tags.id, set: { name, color } });
}

/** Also detaches the tag from its customers. */
export async function deleteTag(database: Queryable, tagId: string): Promise<void> {
  await database.delete(tags).where(eq(tags.id, tagId));
}
