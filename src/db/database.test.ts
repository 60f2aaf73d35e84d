import { createTestContext } from '@tests/support/createTestContext';
import { addProduct, addReservation } from '@tests/support/records';

import { listProducts } from './productRepository';

describe('Database', () => {
  it('rolls back a transaction whose task rejects', async () => {
    const { database } = await createTestContext();

    const transactionResult = database.transaction(async (transaction) => {
      await addProduct(transaction);
      throw new Error('Task failed');
    });

    await expect(transactionResult).rejects.toThrow('Task failed');
    expect(await listProducts(database)).toEqual([]);
  });

  it('keeps a concurrent write out of a transaction that rolls back', async () => {
    const { database } = await createTestContext();

    await Promise.allSettled([
      database.transaction(async (transaction) => {
        await addProduct(transaction, { name: 'Inside' });
        throw new Error('Task failed');
      }),
      addProduct(database, { name: 'Outside' }),
    ]);

    expect(await listProducts(database)).toMatchObject([{ name: 'Outside' }]);
  });

  it('enforces foreign keys', async () => {
    const { database } = await createTestContext();

    await expect(addReservation(database, { customerId: 'missing' })).rejects.toMatchObject({
      cause: { message: 'FOREIGN KEY constraint failed' },
    });
  });

  it('rejects a reservation that ends at its start', async () => {
    const { database } = await createTestContext();

    await expect(addReservation(database, { start: 600, end: 600 })).rejects.toMatchObject({
      cause: { message: 'CHECK constraint failed: reservations_time_check' },
    });
  });
});
