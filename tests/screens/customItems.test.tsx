import { fireEvent, screen } from '@testing-library/react-native';

import { findCustomer } from '@/db/customerRepository';
import { listCustomItems } from '@/db/customItemRepository';
import { answerDialog, enterText, tap, waitUntilIdle } from '@tests/support/actions';
import { addCustomer, addCustomItem } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

async function openItemWithValue() {
  const app = await renderApp({
    url: '/custom-items',
    arrange: async ({ database }) => {
      await addCustomItem(database, { id: 'hair', type: 'choice', choices: ['Straight', 'Wavy'] });
      await addCustomer(database, { id: 'hana', custom: { hair: 'Wavy' } });
    },
  });
  await tap('Hair type');
  return app;
}

describe('Custom items', () => {
  it('saves a new item with its choices', async () => {
    const { database } = await renderApp({ url: '/custom-items' });

    await tap('Add');
    await enterText('Item name', 'Level');
    await tap('Choice', 'radio');
    await enterText('Choice 1', 'Beginner');
    await tap('Add a choice');
    await enterText('Choice 3', 'Advanced');
    await tap('Save');

    expect(await listCustomItems(database)).toMatchObject([
      { label: 'Level', type: 'choice', choices: ['Beginner', 'Advanced'], active: true },
    ]);
  });

  it('shows the error of a duplicate choice', async () => {
    await openItemWithValue();

    await enterText('Choice 2', 'Straight');
    await tap('Save');

    expect(screen.getByText('This choice is already in the list')).toBeOnTheScreen();
  });

  it.each([
    ['moved', 'Move choice 2 up'],
    ['whose predecessor was removed', 'Remove choice 1'],
  ])('renames the values of a choice %s', async (_title, buttonName) => {
    const { database } = await openItemWithValue();

    await tap(buttonName);
    await enterText('Choice 1', 'Curly');
    await tap('Save');

    expect((await findCustomer(database, 'hana')).custom).toEqual({ hair: 'Curly' });
  });

  it('offers only the types that can hold the stored values', async () => {
    await openItemWithValue();

    expect(screen.getByRole('radio', { name: 'Text' })).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Number' })).not.toBeOnTheScreen();
  });

  it('offers no deletion of an item with values', async () => {
    await openItemWithValue();

    expect(screen.queryByRole('button', { name: 'Delete' })).not.toBeOnTheScreen();
  });

  it('lists a deactivated item as not in use', async () => {
    await openItemWithValue();

    fireEvent(screen.getByLabelText('Use this item'), 'valueChange', false);
    await waitUntilIdle();
    await tap('Save');

    expect(screen.getByText('Not in use')).toBeOnTheScreen();
  });

  it('shows the empty state after the last unused item is deleted', async () => {
    await renderApp({ url: '/custom-items', arrange: ({ database }) => addCustomItem(database) });

    await tap('Hair type');
    await tap('Delete');
    await answerDialog('Delete');

    expect(screen.getByText('No custom items yet')).toBeOnTheScreen();
  });

  it('moves an item past an inactive one', async () => {
    const { database } = await renderApp({
      url: '/custom-items',
      arrange: async ({ database }) => {
        await addCustomItem(database, { label: 'Job', order: 0 });
        await addCustomItem(database, { label: 'Pets', order: 1, active: false });
        await addCustomItem(database, { label: 'Height', order: 2 });
      },
    });

    await tap('Reorder');
    await tap('Move Height up');

    expect((await listCustomItems(database)).map(({ label }) => label)).toEqual([
      'Height',
      'Pets',
      'Job',
    ]);
  });
});
