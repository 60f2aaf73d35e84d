import { inArray } from 'drizzle-orm';

import { splitIntoBatches } from '@/domain/collections';

import { insertCustomerSearchRows, listCustomersByIds } from './customerRepository';
import type { Transaction } from './database';
import { customerSearch } from './schema/customers';

const BATCH_SIZE = 500;

/** Derives the search text of `customerIds` again after their values changed in bulk. */
export async function rebuildCustomerSearch(
  transaction: Transaction,
  customerIds: string[],
): Promise<void> {
  for (const batchIds of splitIntoBatches(customerIds, BATCH_SIZE)) {
    const customers = await listCustomersByIds(transaction, batchIds);
    await transaction.delete(customerSearch).where(inArray(customerSearch.customerId, batchIds));
    await insertCustomerSearchRows(transaction, customers);
  }
}
