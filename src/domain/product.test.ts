import { searchProducts } from './product';

function buildProduct(name, values = {}) {
  return { id: name, name, category: null, hidden: false, ...values };
}

function searchNames(products, searchText) {
  return searchProducts(products, searchText).map(({ name }) => name);
}

describe('searchProducts', () => {
  it('orders categories by first appearance, with uncategorized products last', () => {
    const products = [
      buildProduct('Gift card'),
      buildProduct('Cut', { category: 'Hair' }),
      buildProduct('Oil', { category: 'Retail' }),
      buildProduct('Perm', { category: 'Hair' }),
    ];

    expect(searchNames(products, '')).toEqual(['Cut', 'Perm', 'Oil', 'Gift card']);
  });

  it('matches each word against the name or the category', () => {
    const products = [
      buildProduct('ロング', { category: 'カラー' }),
      buildProduct('ショート', { category: 'カラー' }),
    ];

    expect(searchNames(products, 'からー　ろんぐ')).toEqual(['ロング']);
  });

  it('omits hidden products', () => {
    expect(searchNames([buildProduct('Cut', { hidden: true })], '')).toEqual([]);
  });
});
