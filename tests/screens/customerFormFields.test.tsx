import { screen } from '@testing-library/react-native';

import { findCustomer } from '@/db/customerRepository';
import { listTags } from '@/db/tagRepository';
import { enterText, pickDateTime, tap } from '@tests/support/actions';
import { addCustomer, addCustomItem, addTag } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

async function renderCustomerEdit({ item, customer } = {}) {
  const { database, adapters } = await renderApp({
    url: '/customer/edit?id=hana',
    arrange: async ({ database }) => {
      await addTag(database, { id: 'vip' });
      if (item) await addCustomItem(database, { id: 'item', label: 'Item', ...item });
      await addCustomer(database, { id: 'hana', ...customer });
    },
  });

  async function saveCustomer() {
    await tap('Save');
    return findCustomer(database, 'hana');
  }

  return { database, adapters, saveCustomer };
}

describe('the tag selector', () => {
  it('attaches a tag that is created from it', async () => {
    const { database, saveCustomer } = await renderCustomerEdit();

    await tap('New tag');
    await enterText('Tag name', 'Student');
    await tap('Add tag');
    await saveCustomer();

    expect((await listTags(database))[1]).toMatchObject({ name: 'Student', customerCount: 1 });
  });

  it('detaches a selected tag on a tap', async () => {
    const { saveCustomer } = await renderCustomerEdit({ customer: { tagIds: ['vip'] } });

    await tap('VIP', 'checkbox');

    expect((await saveCustomer()).tagIds).toEqual([]);
  });
});

describe('a custom value field', () => {
  async function chooseOption(name) {
    await tap(/^Item, /);
    await tap(name, 'radio');
  }

  it.each([
    ['number', () => enterText('Item', '２３．５'), 23.5],
    ['date', () => pickDateTime('Item', '2026-12-02'), '2026-12-02'],
    ['yesno', () => tap('Item, No', 'checkbox'), false],
    ['choice', () => chooseOption('Wavy'), 'Wavy'],
  ])('saves a %s value', async (type, enterValue, expectedValue) => {
    const { saveCustomer } = await renderCustomerEdit({ item: { type, choices: ['Wavy'] } });

    await enterValue();

    expect((await saveCustomer()).custom).toEqual({ item: expectedValue });
  });

  it('shows the error of an invalid number', async () => {
    await renderCustomerEdit({ item: { type: 'number' } });

    await enterText('Item', '12cm');
    await tap('Save');

    expect(screen.getByText('Enter a number, such as 165 or 23.5')).toBeOnTheScreen();
  });

  it("offers the customer's choice after it was removed from the item", async () => {
    await renderCustomerEdit({
      item: { type: 'choice', choices: ['Wavy'] },
      customer: { custom: { item: 'Coily' } },
    });

    await tap('Item, Coily');

    expect(screen.getByRole('radio', { name: 'Coily' })).toBeChecked();
  });
});

describe('the profile photo field', () => {
  it('saves a picked photo', async () => {
    const { adapters, saveCustomer } = await renderCustomerEdit();
    adapters.photoPicker.libraryUris = ['a.jpg'];

    await tap('Add photo');
    await tap('Choose from library');

    const [{ hash }] = await adapters.photoStorage.list();
    expect((await saveCustomer()).photoHash).toBe(hash);
  });

  it('removes the photo', async () => {
    const { saveCustomer } = await renderCustomerEdit({ customer: { photoHash: 'ab'.repeat(32) } });

    await tap('Change photo');
    await tap('Remove photo');

    expect((await saveCustomer()).photoHash).toBeNull();
  });
});
