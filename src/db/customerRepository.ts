import { eq, inArray, sql } from 'drizzle-orm';

import { groupBy } from '@/domain/collections';
import { createCustomerInput, type Customer, type CustomerInput } from '@/domain/customer';
import { buildCustomerSearchRow, buildCustomerSortKey } from '@/domain/searchText';

import type { Queryable, Transaction } from './database';
import { insertRows } from './insertRows';
import { customers, customerSearch, customerTags, customValues } from './schema/customers';
import { sales } from './schema/sales';
import { loadSearchLabels } from './searchLabelRepository';

/** Returns the customers among `customerIds` (at most 32,766), including deleted ones, unordered. */
export async function listCustomersByIds(
  database: Queryable,
  customerIds: string[],
): Promise<Customer[]> {
  const [customerRows, tagRows, valueRows] = await Promise.all([
    database.select().from(customers).where(inArray(customers.id, customerIds)),
    database.select().from(customerTags).where(inArray(customerTags.customerId, customerIds)),
    database.select().from(customValues).where(inArray(customValues.customerId, customerIds)),
  ]);
  const tagRowsByCustomer = groupBy(tagRows, (row) => row.customerId);
  const valueRowsByCustomer = groupBy(valueRows, (row) => row.customerId);

  return customerRows.map(({ sortKey, ...row }) => ({
    ...row,
    tagIds: (tagRowsByCustomer.get(row.id) ?? []).map(({ tagId }) => tagId),
    custom: Object.fromEntries(
      (valueRowsByCustomer.get(row.id) ?? []).map(({ itemId, value }) => [itemId, value]),
    ),
  }));
}

/** Like `listCustomersByIds`, in the order of `customerIds`. */
export async function listCustomersInOrder(
  database: Queryable,
  customerIds: string[],
): Promise<Customer[]> {
  const unorderedCustomers = await listCustomersByIds(database, customerIds);
  const customersById = new Map(unorderedCustomers.map((customer) => [customer.id, customer]));
  return customerIds.flatMap((customerId) => customersById.get(customerId) ?? []);
}

export async function findCustomer(
  database: Queryable,
  customerId: string,
): Promise<Customer | null> {
  const [customer] = await listCustomersByIds(database, [customerId]);
  return customer ?? null;
}

function toCustomerRow({ tagIds, custom, ...columns }: CustomerInput, updatedAt: string) {
  return { ...columns, sortKey: buildCustomerSortKey(columns), updatedAt };
}

export async function insertCustomerSearchRows(
  transaction: Transaction,
  inputs: CustomerInput[],
): Promise<void> {
  const labels = await loadSearchLabels(transaction);
  const rows = inputs.map((input) => buildCustomerSearchRow(input, labels));
  await insertRows(transaction, customerSearch, rows);
}

async function insertDependentRows(transaction: Transaction, inputs: CustomerInput[]) {
  const tagRows = inputs.flatMap(({ id, tagIds }) =>
    tagIds.map((tagId) => ({ customerId: id, tagId })),
  );
  const valueRows = inputs.flatMap(({ id, custom }) =>
    Object.entries(custom).map(([itemId, value]) => ({ customerId: id, itemId, value })),
  );
  await insertRows(transaction, customerTags, tagRows);
  await insertRows(transaction, customValues, valueRows);
  await insertCustomerSearchRows(transaction, inputs);
}

async function deleteDependentRows(transaction: Transaction, customerId: string) {
  for (const table of [customerTags, customValues, customerSearch]) {
    await transaction.delete(table).where(eq(table.customerId, customerId));
  }
}

export async function insertCustomers(
  transaction: Transaction,
  inputs: CustomerInput[],
): Promise<void> {
  const now = new Date().toISOString();
  const rows = inputs.map((input) => ({
    ...toCustomerRow(input, now),
    lastVisitDate: input.importedLastVisitDate,
    createdAt: now,
  }));
  await insertRows(transaction, customers, rows);
  await insertDependentRows(transaction, inputs);
}

/** Creates or replaces the customer with its tags, custom values and search text. */
export async function saveCustomer(transaction: Transaction, input: CustomerInput): Promise<void> {
  const row = toCustomerRow(input, new Date().toISOString());
  await transaction
    .insert(customers)
    .values({ createdAt: row.updatedAt, ...row })
    .onConflictDoUpdate({ target: customers.id, set: row });
  await deleteDependentRows(transaction, input.id);
  await insertDependentRows(transaction, [input]);
  await recomputeLastVisitDates(transaction, [input.id]);
}

/** Blanks the customer's row, marks it deleted, and removes its tags, values and search text. */
export async function eraseCustomer(transaction: Transaction, customerId: string): Promise<void> {
  const blankInput = createCustomerInput({ id: customerId, name: '' });
  await transaction
    .update(customers)
    .set({
      ...toCustomerRow(blankInput, new Date().toISOString()),
      lastVisitDate: null,
      deleted: true,
    })
    .where(eq(customers.id, customerId));
  await deleteDependentRows(transaction, customerId);
}

/** Sets `lastVisitDate` to the later of the latest sale and the imported last visit. */
export async function recomputeLastVisitDates(
  transaction: Transaction,
  customerIds: string[],
): Promise<void> {
  await transaction
    .update(customers)
    .set({
      lastVisitDate: sql`(
        select max(visit_date) from (
          select max(${sales.date}) as visit_date from ${sales} where ${sales.customerId} = ${customers.id}
          union all select ${customers.importedLastVisitDate}
        )
      )`,
    })
    .where(inArray(customers.id, customerIds));
}
