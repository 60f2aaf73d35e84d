import { fireEvent, screen } from '@testing-library/react-native';

import { listProducts } from '@/db/productRepository';
import { answerDialog, enterText, tap, waitUntilIdle } from '@tests/support/actions';
import { failWrites } from '@tests/support/failWrites';
import { addProduct } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

async function enterNewProduct({ name = 'Head spa', price = '5000' } = {}) {
  await tap('Add product or service');
  await enterText('Name', name);
  await enterText('Price (tax included)', price);
}

describe('Products & services', () => {
  it('shows an empty state on a fresh install', async () => {
    await renderApp({ url: '/products' });

    expect(screen.getByText('No products or services yet')).toBeOnTheScreen();
  });

  it('lists a saved product', async () => {
    await renderApp({ url: '/products' });

    await enterNewProduct({ price: '５，０００' });
    await tap('Save');

    expect(screen.getByRole('button', { name: 'Head spa' })).toHaveTextContent(/¥5,000/);
  });

  it('keeps a saved product after a restart', async () => {
    const { restartApp } = await renderApp({ url: '/products' });
    await enterNewProduct();
    await tap('Save');

    await restartApp();

    expect(screen.getByText('Head spa')).toBeOnTheScreen();
  });

  it('fills in an existing category from its chip', async () => {
    await renderApp({
      url: '/products/edit',
      arrange: ({ database }) => addProduct(database, { category: 'Hair' }),
    });

    await tap('Hair', 'checkbox');

    expect(screen.getByLabelText('Category (optional)')).toHaveDisplayValue('Hair');
  });

  it('shows the error of an invalid price', async () => {
    await renderApp({ url: '/products' });

    await enterNewProduct({ price: '12.5' });
    await tap('Save');

    expect(screen.getByText('Enter a whole amount from ¥0 to ¥9,999,999')).toBeOnTheScreen();
  });

  it('saves once after a double tap', async () => {
    const { database } = await renderApp({ url: '/products' });
    await enterNewProduct();

    const saveButton = screen.getByRole('button', { name: 'Save' });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitUntilIdle();

    expect(await listProducts(database)).toHaveLength(1);
  });

  it('keeps the form open when the disk is full', async () => {
    await renderApp({
      url: '/products',
      arrange: ({ database }) => failWrites(database, 'products'),
    });

    await enterNewProduct();
    await tap('Save');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Head spa');
  });

  it('stays on a changed form when the owner keeps editing', async () => {
    const { getPathname } = await renderApp({ url: '/products' });
    await enterNewProduct();

    await tap('Close');
    await answerDialog('Keep editing');

    expect(getPathname()).toBe('/products/edit');
  });

  it('leaves a changed form when the owner discards it', async () => {
    const { getPathname } = await renderApp({ url: '/products' });
    await enterNewProduct();

    await tap('Close');
    await answerDialog('Discard');

    expect(getPathname()).toBe('/products');
  });

  it('hides a deleted product and keeps its row', async () => {
    const { database } = await renderApp({
      url: '/products',
      arrange: ({ database }) => addProduct(database),
    });

    await tap(/Cut/);
    await tap('Delete');
    await answerDialog('Delete');

    expect(screen.queryByText('Cut')).not.toBeOnTheScreen();
    expect(await listProducts(database)).toMatchObject([{ name: 'Cut', hidden: true }]);
  });
});

describe('The product picker', () => {
  async function startNewProduct() {
    await renderApp({ url: '/sale' });
    await tap('Add item');
    await enterText('Search products and services', 'Head spa');
    await tap('New product or service');
    await enterText('Price (tax included)', '5000');
  }

  it('creates a product under the searched name', async () => {
    await startNewProduct();

    await tap('Add');

    expect(screen.getByRole('button', { name: 'Edit Head spa, ¥5,000' })).toBeOnTheScreen();
  });

  it('asks before discarding a new product', async () => {
    await startNewProduct();

    fireEvent.press(screen.getAllByRole('button', { name: 'Close' }).at(-1));

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows the rest of a long list on request', async () => {
    await renderApp({
      url: '/sale',
      arrange: async ({ database }) => {
        for (let number = 1; number <= 61; number++) {
          await addProduct(database, { name: `Item ${number}` });
        }
      },
    });
    await tap('Add item');
    expect(screen.queryByText('Item 61')).toBeNull();

    await tap('Show more');

    expect(screen.getByText('Item 61')).toBeOnTheScreen();
  });
});
