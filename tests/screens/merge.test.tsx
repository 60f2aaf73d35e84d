import { screen } from '@testing-library/react-native';

import { findCustomer } from '@/db/customerRepository';
import { answerDialog, tap } from '@tests/support/actions';
import { failWrites } from '@tests/support/failWrites';
import { addCustomer, addCustomItem } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

const MERGE_URL = '/customer/merge?id=first&otherId=second';

function renderPair(url, arrange) {
  return renderApp({
    url,
    arrange: async ({ database }) => {
      await addCustomItem(database, { id: 'member', label: 'Member', type: 'yesno' });
      await addCustomer(database, {
        id: 'first',
        phone: '090-0000-1111',
        custom: { member: true },
      });
      await addCustomer(database, {
        id: 'second',
        phone: '090-0000-2222',
        custom: { member: false },
      });
      await arrange?.(database);
    },
  });
}

async function confirmMerge() {
  await tap('Merge');
  await answerDialog('Merge');
}

describe('Merging customers', () => {
  it('removes a merged pair from the suggestions', async () => {
    await renderPair('/duplicates');

    await tap('Same name');
    await confirmMerge();

    expect(screen.getByText('No duplicates found')).toBeOnTheScreen();
  });

  it('keeps the chosen values and writes the others into the memo', async () => {
    const { database } = await renderPair(MERGE_URL);

    await tap('090-0000-2222', 'radio');
    await confirmMerge();

    expect(await findCustomer(database, 'first')).toMatchObject({
      phone: '090-0000-2222',
      custom: { member: true },
      memo: 'Merged on Jan 14, 2027. Other details:\nPhone: 090-0000-1111\nMember: No',
    });
  });

  it('warns that a merge cannot be undone', async () => {
    await renderPair(MERGE_URL);

    await tap('Merge');

    expect(screen.getByText(/This cannot be undone/)).toBeOnTheScreen();
  });

  it('keeps both customers when the confirmation is cancelled', async () => {
    const { database } = await renderPair(MERGE_URL);

    await tap('Merge');
    await answerDialog('Cancel');

    expect(await findCustomer(database, 'second')).toMatchObject({ deleted: false });
  });

  it('lets the owner pick the other customer', async () => {
    await renderPair('/customer/merge?id=first');

    await tap(/090-0000-2222/);

    expect(screen.getByRole('radio', { name: '090-0000-1111' })).toBeChecked();
    expect(screen.getByRole('radio', { name: '090-0000-2222' })).not.toBeChecked();
  });

  it('keeps the choices when the disk is full', async () => {
    await renderPair(MERGE_URL, (database) => failWrites(database, 'customers'));
    await tap('090-0000-2222', 'radio');

    await confirmMerge();

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: '090-0000-2222' })).toBeChecked();
  });
});
