import { listCustomItems } from '@/db/customItemRepository';
import { listProducts } from '@/db/productRepository';
import { createTestContext } from '@tests/support/createTestContext';
import { failWrites } from '@tests/support/failWrites';
import { addCustomer, addCustomItem, addProduct } from '@tests/support/records';

import { completeSetup, isSetupOffered } from './setup';

const INPUT = {
  services: [{ name: 'Cut', kind: 'service', price: 4500, durationMin: 60, category: null }],
  customItems: [{ label: 'Allergies', type: 'text', choices: [] }],
  chartTemplate: 'beauty',
};

let context;

beforeEach(async () => {
  context = await createTestContext();
});

describe('isSetupOffered', () => {
  it('is true on a fresh install', async () => {
    expect(await isSetupOffered(context)).toBe(true);
  });

  it.each([
    ['product', addProduct],
    ['customer', addCustomer],
  ])('is false once a %s exists', async (_name, addRecord) => {
    await addRecord(context.database);

    expect(await isSetupOffered(context)).toBe(false);
  });

  it('is false after a setup that added nothing', async () => {
    await completeSetup(context, { ...INPUT, services: [], customItems: [] });

    expect(await isSetupOffered(context)).toBe(false);
  });
});

describe('completeSetup', () => {
  it('adds no copies when it runs twice', async () => {
    await completeSetup(context, INPUT);
    await completeSetup(context, INPUT);

    expect(await listProducts(context.database)).toHaveLength(1);
    expect(await listCustomItems(context.database)).toHaveLength(1);
  });

  it('orders its custom items after the stored ones', async () => {
    await addCustomItem(context.database, { label: 'Hair type', order: 3 });

    await completeSetup(context, INPUT);

    expect(await listCustomItems(context.database)).toMatchObject([
      { label: 'Hair type' },
      { label: 'Allergies' },
    ]);
  });

  it('stores no service when a custom item cannot be written', async () => {
    await failWrites(context.database, 'custom_items');

    await expect(completeSetup(context, INPUT)).rejects.toThrow();

    expect(await listProducts(context.database)).toEqual([]);
  });
});
