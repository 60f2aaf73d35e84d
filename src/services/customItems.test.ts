import { findCustomer } from '@/db/customerRepository';
import { listCustomItems } from '@/db/customItemRepository';
import { customerSearch } from '@/db/schema/customers';
import { createTestContext } from '@tests/support/createTestContext';
import { failWrites } from '@tests/support/failWrites';
import { addCustomer, addCustomItem } from '@tests/support/records';

import { saveCustomItemWithValues } from './customItems';

const CHOICE_ITEM = { type: 'choice', choices: ['Wavy', 'Straight'] };

describe('saveCustomItemWithValues', () => {
  let context;

  beforeEach(async () => {
    context = await createTestContext();
  });

  /** Stores an item and one customer for each of `values`. */
  async function arrangeItem(itemValues, values) {
    const item = await addCustomItem(context.database, itemValues);
    const customerIds = [];
    for (const value of values) {
      customerIds.push((await addCustomer(context.database, { custom: { [item.id]: value } })).id);
    }
    const readValue = async (id) => (await findCustomer(context.database, id)).custom[item.id];
    return {
      saveChanges: (changes) =>
        saveCustomItemWithValues(context, { ...item, renames: [], ...changes }),
      readValues: () => Promise.all(customerIds.map(readValue)),
    };
  }

  it('puts a new item last', async () => {
    const { saveChanges } = await arrangeItem({ label: 'First', order: 7 }, []);

    await saveChanges({ id: 'new', label: 'Second' });

    expect(await listCustomItems(context.database)).toMatchObject([
      { label: 'First' },
      { label: 'Second', order: 8 },
    ]);
  });

  it('carries the values of a renamed choice along', async () => {
    const { saveChanges, readValues } = await arrangeItem(CHOICE_ITEM, ['Wavy', 'Straight']);

    await saveChanges({ renames: [{ from: 'Wavy', to: 'くせ毛 "強"' }] });

    expect(await readValues()).toEqual(['くせ毛 "強"', 'Straight']);
  });

  it("leaves another item's equal value", async () => {
    const { saveChanges } = await arrangeItem(CHOICE_ITEM, []);
    const { readValues } = await arrangeItem({ label: 'Wish' }, ['Wavy']);

    await saveChanges({ renames: [{ from: 'Wavy', to: 'Curly' }] });

    expect(await readValues()).toEqual(['Wavy']);
  });

  it('swaps the names of two choices', async () => {
    const { saveChanges, readValues } = await arrangeItem(CHOICE_ITEM, ['Wavy', 'Straight']);

    await saveChanges({
      renames: [
        { from: 'Wavy', to: 'Straight' },
        { from: 'Straight', to: 'Wavy' },
      ],
    });

    expect(await readValues()).toEqual(['Straight', 'Wavy']);
  });

  it('updates the search text after a rename', async () => {
    const { saveChanges } = await arrangeItem(CHOICE_ITEM, ['Wavy']);

    await saveChanges({ renames: [{ from: 'Wavy', to: 'Curly' }] });

    expect(await context.database.select().from(customerSearch)).toMatchObject([
      { profile: 'satohana\ncurly' },
    ]);
  });

  it('rolls a rename back when the search text cannot be written', async () => {
    const { saveChanges, readValues } = await arrangeItem(CHOICE_ITEM, ['Wavy']);
    await failWrites(context.database, 'customer_search');

    await expect(saveChanges({ renames: [{ from: 'Wavy', to: 'Curly' }] })).rejects.toThrow();

    expect(await readValues()).toEqual(['Wavy']);
  });

  it('keeps the values of a removed choice', async () => {
    const { saveChanges, readValues } = await arrangeItem(CHOICE_ITEM, ['Wavy']);

    await saveChanges({ choices: ['Straight'] });

    expect(await readValues()).toEqual(['Wavy']);
  });

  it('keeps the values of a deactivated item', async () => {
    const { saveChanges, readValues } = await arrangeItem({}, ['curly']);

    await saveChanges({ active: false });

    expect(await readValues()).toEqual(['curly']);
  });

  it('converts numbers when the type becomes text', async () => {
    const { saveChanges, readValues } = await arrangeItem({ type: 'number' }, [23.5, -1]);

    await saveChanges({ type: 'text' });

    expect(await readValues()).toEqual(['23.5', '-1']);
  });

  it('rejects a type that cannot hold the values', async () => {
    const { saveChanges } = await arrangeItem({}, ['curly']);

    await expect(saveChanges({ type: 'number' })).rejects.toThrow(
      /text cannot be converted to number/,
    );
  });

  it('accepts any type for an item without values', async () => {
    const { saveChanges } = await arrangeItem({ type: 'yesno' }, []);

    await saveChanges({ type: 'date' });

    expect(await listCustomItems(context.database)).toMatchObject([{ type: 'date' }]);
  });
});
