import { desc, eq } from 'drizzle-orm';

import type { CustomerSummary } from '@/domain/customerSelection';
import { normalizeSearchText } from '@/domain/search';

import type { Queryable } from './database';
import { customers, customerSearch } from './schema/customers';

/** Returns the customers whose name equals `typedName` after normalization, by last visit. */
export function listCustomersByName(
  database: Queryable,
  typedName: string,
): Promise<CustomerSummary[]> {
  const { id, name, phone, photoHash, lastVisitDate } = customers;
  return database
    .select({ id, name, phone, photoHash, lastVisitDate })
    .from(customerSearch)
    .innerJoin(customers, eq(customers.id, customerSearch.customerId))
    .where(eq(customerSearch.name, normalizeSearchText(typedName)))
    .orderBy(desc(lastVisitDate));
}
