import { insertCustomers } from '@/db/customerRepository';
import { createCustomerInput } from '@/domain/customer';

import { addCustomer, addSale, addTag } from './records';

/** Adds customers named "Customer 000" onwards. `getValues` receives each one's index. */
export async function addNumberedCustomers(database, customerCount, getValues = () => ({})) {
  const customers = Array.from({ length: customerCount }, (_, index) => {
    const name = `Customer ${String(index).padStart(3, '0')}`;
    return createCustomerInput({ id: `customer-${index}`, name, ...getValues(index) });
  });
  await database.transaction((transaction) => insertCustomers(transaction, customers));
  return customers;
}

export async function addVisits(database, customerId, dates) {
  for (const date of dates) await addSale(database, { customerId, date });
}

/** Adds the tags A and B, and the customers "Only A", "Only B" and "Both tags". */
export async function addTaggedCustomers(database) {
  const tagA = await addTag(database, { name: 'A' });
  const tagB = await addTag(database, { name: 'B' });
  await addCustomer(database, { name: 'Only A', tagIds: [tagA.id] });
  await addCustomer(database, { name: 'Only B', tagIds: [tagB.id] });
  await addCustomer(database, { name: 'Both tags', tagIds: [tagA.id, tagB.id] });
  return { tagA, tagB };
}

/** Follows `nextCursor` from `cursor` and returns the items of every page. */
export async function readAllPages(readPage, cursor) {
  const { items, nextCursor } = await readPage(cursor);
  return nextCursor === null ? items : [...items, ...(await readAllPages(readPage, nextCursor))];
}
