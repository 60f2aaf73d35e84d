import { createTestContext } from '@tests/support/createTestContext';
import { addCustomer, addProduct, addSale } from '@tests/support/records';

import { hasRecords } from './recordPresenceRepository';

describe('hasRecords', () => {
  it.each([
    [false, 'a product', addProduct],
    [true, 'a customer', addCustomer],
    [true, 'a walk-in sale', addSale],
  ])('returns %s for only %s', async (expected, _title, addRecord) => {
    const { database } = await createTestContext();
    await addRecord(database);

    expect(await hasRecords(database)).toBe(expected);
  });
});
