import { createTestContext } from '@tests/support/createTestContext';
import { addCustomer, addCustomItem, addSale, addTag } from '@tests/support/records';

import { findCustomer } from './customerRepository';

describe('saveCustomer', () => {
  it('stores tags and custom values', async () => {
    const { database } = await createTestContext();
    const tag = await addTag(database);
    const item = await addCustomItem(database, { type: 'yesno' });

    const customer = await addCustomer(database, {
      tagIds: [tag.id],
      custom: { [item.id]: false },
    });

    expect(await findCustomer(database, customer.id)).toMatchObject(customer);
  });
});

describe('recomputeLastVisitDates', () => {
  it.each([
    ['2026-12-01', '2026-12-18'],
    ['2027-01-05', '2027-01-05'],
  ])('takes the later of a sale on %s and an imported visit', async (saleDate, expectedDate) => {
    const { database } = await createTestContext();
    const customer = await addCustomer(database, { importedLastVisitDate: '2026-12-18' });

    await addSale(database, { customerId: customer.id, date: saleDate });

    expect((await findCustomer(database, customer.id)).lastVisitDate).toBe(expectedDate);
  });

  it("ignores another customer's sale", async () => {
    const { database } = await createTestContext();
    await addSale(database, { customerId: (await addCustomer(database)).id });

    const customer = await addCustomer(database);

    expect((await findCustomer(database, customer.id)).lastVisitDate).toBeNull();
  });
});
