import { createTestContext } from '@tests/support/createTestContext';
import { addCustomer, addTag } from '@tests/support/records';

import { findCustomer } from './customerRepository';
import { deleteTag, listTags, saveTag } from './tagRepository';

describe('tagRepository', () => {
  let database;

  beforeEach(async () => {
    ({ database } = await createTestContext());
  });

  it('lists tags in creation order with their customer counts', async () => {
    const vipTag = await addTag(database, { name: 'VIP' });
    await addTag(database, { name: 'Allergy' });
    await addCustomer(database, { tagIds: [vipTag.id] });
    await addCustomer(database, { tagIds: [vipTag.id] });

    expect(await listTags(database)).toMatchObject([
      { name: 'VIP', customerCount: 2 },
      { name: 'Allergy', customerCount: 0 },
    ]);
  });

  it('keeps the customers of a renamed tag', async () => {
    const tag = await addTag(database);
    await addCustomer(database, { tagIds: [tag.id] });

    await saveTag(database, { ...tag, name: 'Gold' });

    expect(await listTags(database)).toMatchObject([{ name: 'Gold', customerCount: 1 }]);
  });

  it('rejects a duplicate name', async () => {
    const tag = await addTag(database);

    await expect(saveTag(database, { ...tag, id: 'other' })).rejects.toThrow();
  });

  it('detaches a deleted tag from its customers', async () => {
    const tag = await addTag(database);
    const customer = await addCustomer(database, { tagIds: [tag.id] });

    await deleteTag(database, tag.id);

    expect(await findCustomer(database, customer.id)).toMatchObject({ tagIds: [] });
  });
});
