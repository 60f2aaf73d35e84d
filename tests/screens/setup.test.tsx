import { screen } from '@testing-library/react-native';

import { countCustomers } from '@/db/customerSearchRepository';
import { listCustomItems } from '@/db/customItemRepository';
import { listProducts } from '@/db/productRepository';
import { storedPreferences } from '@/services/storedPreferences';
import { answerDialog, enterText, tap } from '@tests/support/actions';
import { renderApp } from '@tests/support/renderApp';

async function openSetup() {
  const app = await renderApp();
  await tap('Set up my shop');
  return app;
}

describe('the welcome card', () => {
  it('stays dismissed after a restart', async () => {
    const { restartApp } = await renderApp();
    await tap('No thanks');

    await restartApp();

    expect(screen.queryByText('Welcome to Najimi')).not.toBeOnTheScreen();
  });

  it('opens the backups for an owner with a replacement phone', async () => {
    const { getPathname } = await renderApp();

    await tap('Restore a backup');

    expect(getPathname()).toBe('/backup');
  });

  it.each(['Skip', 'Get started'])('is gone after %s in the setup', async (buttonLabel) => {
    const { getPathname } = await openSetup();

    await tap(buttonLabel);

    expect(getPathname()).toBe('/');
    expect(screen.queryByText('Welcome to Najimi')).not.toBeOnTheScreen();
  });
});

describe('the setup', () => {
  it('stores the starter set of the chosen business, without customers', async () => {
    const { database, adapters } = await openSetup();

    await tap('Lessons', 'radio');
    await tap('Get started');

    expect(await listProducts(database)).toMatchObject([
      { name: 'Trial lesson', price: 1000, durationMin: 30 },
      { name: 'Short lesson' },
      { name: 'Standard lesson' },
    ]);
    expect(await listCustomItems(database)).toMatchObject([
      { label: 'Level', choices: ['Beginner', 'Intermediate', 'Advanced'] },
      { label: 'Parent or guardian' },
      { label: 'Joined on' },
    ]);
    expect((await storedPreferences.read(adapters.keyValueStorage)).chartTemplate).toBe(
      'education',
    );
    expect(await countCustomers(database, [])).toBe(0);
  });

  it('stores an edited price', async () => {
    const { database } = await openSetup();

    await tap('Cut');
    await enterText('Price', '５，５００');
    await tap('Get started');

    expect((await listProducts(database))[0]).toMatchObject({ name: 'Cut', price: 5500 });
  });

  it('replaces a removed service with an added one', async () => {
    const { database } = await openSetup();

    await tap('Remove Perm');
    await tap('Add a service');
    await enterText('Name', 'Head spa');
    await enterText('Price', '5000');
    await tap('Get started');

    const names = (await listProducts(database)).map(({ name }) => name);
    expect(names).toEqual(['Cut', 'Color', 'Treatment', 'Head spa']);
  });

  it('shows the error of a repeated item name', async () => {
    await openSetup();

    await tap('Hair type');
    await enterText('Item name', 'allergies');
    await tap('Get started');

    expect(screen.getByText('There is already an item with this name')).toBeOnTheScreen();
  });

  it('keeps edits when the owner declines to switch the business', async () => {
    await openSetup();
    await tap('Cut');
    await enterText('Name', 'Dry cut');

    await tap('Lessons', 'radio');
    await answerDialog('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Dry cut');
  });
});
