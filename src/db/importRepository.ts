import { and, eq, inArray, notExists } from 'drizzle-orm';

import { splitIntoBatches } from '@/domain/collections';
import type { CustomerIdentity } from '@/domain/import/customerMatcher';

import type { Queryable, Transaction } from './database';
import { charts } from './schema/charts';
import { customers, customerTags, customItems, customValues, tags } from './schema/customers';
import { reservations } from './schema/reservations';
import { sales } from './schema/sales';

const IDS_PER_STATEMENT = 1000;

export interface ImportedRecordIds {
  customerIds: string[];
  tagIds: string[];
  customItemIds: string[];
}

export function listCustomerIdentities(database: Queryable): Promise<CustomerIdentity[]> {
  const { id, name, phone, email, birthday, deleted } = customers;
  return database.select({ id, name, phone, email, birthday, deleted }).from(customers);
}

/** Keeps each record that something else has come to refer to since the import. */
export async function deleteImportedRecords(
  transaction: Transaction,
  { customerIds, tagIds, customItemIds }: ImportedRecordIds,
): Promise<void> {
  const hasNoHistory = [reservations, sales, charts].map((table) =>
    notExists(transaction.select().from(table).where(eq(table.customerId, customers.id))),
  );
  for (const batch of splitIntoBatches(customerIds, IDS_PER_STATEMENT)) {
    await transaction.delete(customers).where(and(inArray(customers.id, batch), ...hasNoHistory));
  }

  const isTagUnused = notExists(
    transaction.select().from(customerTags).where(eq(customerTags.tagId, tags.id)),
  );
  for (const batch of splitIntoBatches(tagIds, IDS_PER_STATEMENT)) {
    await transaction.delete(tags).where(and(inArray(tags.id, batch), isTagUnused));
  }

  const isItemUnused = notExists(
    transaction.select().from(customValues).where(eq(customValues.itemId, customItems.id)),
  );
  await transaction
    .delete(customItems)
    .where(and(inArray(customItems.id, customItemIds), isItemUnused));
}
