import { screen } from '@testing-library/react-native';

import { listTags } from '@/db/tagRepository';
import { TAG_COLORS } from '@/domain/tag';
import { answerDialog, enterText, tap } from '@tests/support/actions';
import { failWrites } from '@tests/support/failWrites';
import { addCustomer, addTag } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

function renderTaggedCustomer() {
  return renderApp({
    url: '/tags',
    arrange: async ({ database }) =>
      addCustomer(database, { tagIds: [(await addTag(database)).id] }),
  });
}

async function enterNewTag(name) {
  await tap('New tag');
  await enterText('Tag name', name);
}

describe('Tags', () => {
  it('saves a new tag with its colour', async () => {
    const { database } = await renderApp({ url: '/tags' });

    await enterNewTag('Student');
    await tap('Teal', 'radio');
    await tap('Add tag');

    expect(await listTags(database)).toMatchObject([{ name: 'Student', color: TAG_COLORS.teal }]);
  });

  it('shows the error of a duplicate name', async () => {
    await renderTaggedCustomer();

    await enterNewTag('vip');
    await tap('Add tag');

    expect(screen.getByText('There is already a tag with this name')).toBeOnTheScreen();
  });

  it('lists a renamed tag with its customer count', async () => {
    await renderTaggedCustomer();

    await tap('VIP');
    await enterText('Tag name', 'Vip');
    await tap('Save');

    expect(screen.getByRole('button', { name: 'Vip' })).toHaveTextContent(/1 customer/);
  });

  it('shows the empty state after the last tag is deleted', async () => {
    await renderTaggedCustomer();

    await tap('VIP');
    await tap('Delete');
    await answerDialog('Delete');

    expect(screen.getByText('No tags yet')).toBeOnTheScreen();
  });

  it('asks before closing a sheet with a typed name', async () => {
    await renderApp({ url: '/tags' });
    await tap('New tag');
    await enterText('Tag name', 'Gold');

    await tap('Close');

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  });

  it('keeps the sheet open when the disk is full', async () => {
    await renderApp({ url: '/tags', arrange: ({ database }) => failWrites(database, 'tags') });

    await enterNewTag('Student');
    await tap('Add tag');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Tag name')).toHaveDisplayValue('Student');
  });
});
