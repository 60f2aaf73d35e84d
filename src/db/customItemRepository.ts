import { and, count, eq, getTableColumns, inArray, sql } from 'drizzle-orm';

import type { ChoiceRename, CustomItem, CustomItemWithCount } from '@/domain/customItem';

import type { Queryable, Transaction } from './database';
import { customItems, customValues } from './schema/customers';

/** Returns every item in display order, including inactive ones. */
export function listCustomItems(database: Queryable): Promise<CustomItemWithCount[]> {
  return database
    .select({ ...getTableColumns(customItems), valueCount: count(customValues.itemId) })
    .from(customItems)
    .leftJoin(customValues, eq(customValues.itemId, customItems.id))
    .groupBy(customItems.id)
    .orderBy(customItems.order, sql`${customItems}.rowid`);
}

export async function listCustomerIdsWithValue(
  database: Queryable,
  itemId: string,
): Promise<string[]> {
  const rows = await database.select().from(customValues).where(eq(customValues.itemId, itemId));
  return rows.map(({ customerId }) => customerId);
}

/** Creates or replaces the item's row. `saveCustomItemWithValues` also updates its values. */
export async function saveCustomItem(
  database: Queryable,
  { id, label, type, choices, order, active }: CustomItem,
): Promise<void> {
  const columns = { label, type, choices, order, active };
  await database
    .insert(customItems)
    .values({ id, ...columns })
    .onConflictDoUpdate({ target: customItems.id, set: columns });
}

export async function reorderCustomItems(
  transaction: Transaction,
  itemIds: string[],
): Promise<void> {
  for (const [order, itemId] of itemIds.entries()) {
    await transaction.update(customItems).set({ order }).where(eq(customItems.id, itemId));
  }
}

/** A foreign key rejects the deletion of an item that has values. */
export async function deleteCustomItem(database: Queryable, itemId: string): Promise<void> {
  await database.delete(customItems).where(eq(customItems.id, itemId));
}

/** Applies all `renames` at once, so that two choices can swap. Returns the affected customer ids. */
export async function renameChoiceValues(
  database: Queryable,
  itemId: string,
  renames: ChoiceRename[],
): Promise<string[]> {
  if (renames.length === 0) return [];
  const cases = renames.map(
    ({ from, to }) => sql`when ${JSON.stringify(from)} then ${JSON.stringify(to)}`,
  );
  const oldValues = renames.map(({ from }) => from);
  const rows = await database
    .update(customValues)
    .set({ value: sql`case ${customValues.value} ${sql.join(cases, sql` `)} end` })
    .where(and(eq(customValues.itemId, itemId), inArray(customValues.value, oldValues)))
    .returning({ customerId: customValues.customerId });
  return rows.map(({ customerId }) => customerId);
}

/** Converts the item's JSON numbers to JSON strings of the same digits. */
export async function convertNumberValuesToText(
  database: Queryable,
  itemId: string,
): Promise<void> {
  await database
    .update(customValues)
    .set({ value: sql`'"' || ${customValues.value} || '"'` })
    .where(eq(customValues.itemId, itemId));
}
