import { saveCustomer } from '@/db/customerRepository';
import { countCustomers } from '@/db/customerSearchRepository';
import { parseSearchTerms } from '@/domain/search';
import { createTestContext } from '@tests/support/createTestContext';
import { addNumberedCustomers, addTaggedCustomers, readAllPages } from '@tests/support/customers';
import { addChart, addCustomer, addCustomItem, addSale, addTag } from '@tests/support/records';

import { FIRST_SEARCH_CURSOR, searchCustomers } from './customerSearch';
import { saveCustomItemWithValues } from './customItems';
import { deleteTagAndReindex, saveTagAndReindex } from './tags';

let context;
let database;

beforeEach(async () => {
  context = await createTestContext();
  ({ database } = context);
});

function buildFilter(text, options) {
  return { terms: parseSearchTerms(text), tagIds: [], sort: 'reading', ...options };
}

function searchAll(text, options) {
  const filter = buildFilter(text, options);
  return readAllPages((cursor) => searchCustomers(database, filter, cursor), FIRST_SEARCH_CURSOR);
}

async function searchNames(text, options) {
  return (await searchAll(text, options)).map(({ name }) => name);
}

describe('listing', () => {
  it('sorts by reading in kana order, ignoring script and width, with the name as fallback', async () => {
    await addCustomer(database, { name: '渡辺', nameReading: 'わたなべ' });
    await addCustomer(database, { name: '佐藤', nameReading: 'ｻﾄｳ' });
    await addCustomer(database, { name: 'カトウ' });
    await addCustomer(database, { name: '阿部', nameReading: 'アベ' });

    expect(await searchNames('')).toEqual(['阿部', 'カトウ', '佐藤', '渡辺']);
  });

  it('sorts by last visit, with customers who never visited last', async () => {
    await addCustomer(database, { name: 'Abe' });
    await addCustomer(database, { name: 'Ito', importedLastVisitDate: '2026-12-01' });
    const { id } = await addCustomer(database, { name: 'Sato' });
    await addSale(database, { customerId: id, date: '2027-01-05' });

    expect(await searchNames('', { sort: 'lastVisit' })).toEqual(['Sato', 'Ito', 'Abe']);
  });

  it('lists customers who share a name, phone and email separately', async () => {
    const values = { phone: '09000001234', email: 'sato@example.com' };
    await addCustomer(database, values);
    await addCustomer(database, values);

    expect(await searchNames('')).toEqual(['Sato Hana', 'Sato Hana']);
  });

  it('returns every customer once across pages', async () => {
    const customers = await addNumberedCustomers(database, 61);

    expect(await searchNames('')).toEqual(customers.map(({ name }) => name));
  });
});

describe('tag filter', () => {
  it('requires every selected tag', async () => {
    const { tagA, tagB } = await addTaggedCustomers(database);

    expect(await searchNames('', { tagIds: [tagA.id, tagB.id] })).toEqual(['Both tags']);
  });

  it('counts the customers with the selected tags', async () => {
    const { tagA } = await addTaggedCustomers(database);

    expect(await countCustomers(database, [tagA.id])).toBe(2);
  });

  it('applies to profile and chart matches', async () => {
    const tagIds = [(await addTag(database)).id];
    await addCustomer(database, { name: 'Ash Untagged' });
    await addCustomer(database, { name: 'Ash Tagged', tagIds });
    await addChart(database, { body: 'Ash' });
    const { id } = await addCustomer(database, { name: 'Ito', tagIds });
    await addChart(database, { customerId: id, body: 'Ash' });

    expect(await searchNames('ash', { tagIds })).toEqual(['Ash Tagged', 'Ito']);
  });
});

describe('matching', () => {
  it.each([
    ['ｻﾄｳ', { nameReading: 'さとう' }],
    ['SATOHANA', {}],
    ['090-0000-1234', { phone: '09000001234' }],
    ['０９０００００１２３４', { phone: '09000001234' }],
    ['example.com', { email: 'hana@example.com' }],
    ['1985-03', { birthday: '1985-03-05' }],
    ['練馬', { address: '東京都練馬区' }],
    ['bicycle', { memo: 'Comes by bicycle' }],
    ['diamine', { alertNote: 'Diamine allergy' }],
    ['%', { memo: '10% off' }],
    ['_', { email: 'sato_hana@example.com' }],
    [`"it's"`, { memo: `Says "it's" often` }],
  ])('finds %s in %j and in nobody else', async (text, values) => {
    await addCustomer(database, values);
    await addChart(database, {
      customerId: (await addCustomer(database, { name: 'Ito' })).id,
      body: 'Trim',
    });

    expect(await searchNames(text)).toEqual(['Sato Hana']);
  });

  it('requires every word, in any fields and charts', async () => {
    const { id } = await addCustomer(database, { address: 'Nerima' });
    await addChart(database, { customerId: id, body: 'Perm' });
    await addChart(database, { customerId: id, fields: { formula: 'Ash' } });
    const other = await addCustomer(database, { name: 'Sato Ken', address: 'Nerima' });
    await addChart(database, { customerId: other.id, body: 'Perm' });

    expect(await searchNames('sato nerima perm ash')).toEqual(['Sato Hana']);
  });

  it.each(['hanaさとう', 'ashtrim'])('does not match %s across two fields', async (text) => {
    const { id } = await addCustomer(database, { nameReading: 'さとう' });
    await addChart(database, { customerId: id, fields: { formula: 'Ash' }, body: 'Trim' });

    expect(await searchNames(text)).toEqual([]);
  });

  it('no longer finds text that an edit removed', async () => {
    const customer = await addCustomer(database, { memo: 'Bicycle' });

    await database.transaction((transaction) =>
      saveCustomer(transaction, { ...customer, memo: null }),
    );

    expect(await searchNames('bicycle')).toEqual([]);
  });
});

describe('a tag name', () => {
  let tag;

  beforeEach(async () => {
    tag = await addTag(database, { name: 'Referral' });
    await addCustomer(database, { tagIds: [tag.id] });
    await addCustomer(database, { name: 'Ito' });
  });

  it('finds the tagged customers', async () => {
    expect(await searchAll('refer')).toMatchObject([
      { name: 'Sato Hana', match: { source: 'tags', text: 'Referral' } },
    ]);
  });

  it('finds them by its new name after a rename', async () => {
    await saveTagAndReindex(context, { ...tag, name: 'Gold' });

    expect(await searchNames('gold')).toEqual(['Sato Hana']);
  });

  it('finds nobody after the tag is deleted', async () => {
    await deleteTagAndReindex(context, tag.id);

    expect(await searchNames('refer')).toEqual([]);
  });
});

describe("a yes-or-no item's label", () => {
  let item;

  beforeEach(async () => {
    item = await addCustomItem(database, { label: 'Pacemaker', type: 'yesno' });
    await addCustomer(database, { custom: { [item.id]: true } });
    await addCustomer(database, { name: 'Ito', custom: { [item.id]: false } });
  });

  it('finds only the customers with a yes', async () => {
    expect(await searchNames('pacemaker')).toEqual(['Sato Hana']);
  });

  it('finds them by its new text after a rename', async () => {
    await saveCustomItemWithValues(context, { ...item, label: 'Implant', renames: [] });

    expect(await searchNames('implant')).toEqual(['Sato Hana']);
  });
});

describe('ranking', () => {
  it('lists name matches, then other profile matches, then chart matches, each customer once', async () => {
    for (const values of [
      { name: 'Abe' },
      { name: 'Ito', memo: 'Rose' },
      { name: 'Yamada Rose' },
    ]) {
      await addChart(database, {
        customerId: (await addCustomer(database, values)).id,
        body: 'Rose',
      });
    }

    expect(await searchNames('rose')).toEqual(['Yamada Rose', 'Ito', 'Abe']);
  });

  it('leaves chart matches to the second page', async () => {
    await addChart(database, { body: 'Rose' });

    expect(await searchCustomers(database, buildFilter('rose'))).toEqual({
      items: [],
      nextCursor: { source: 'charts', offset: 0 },
    });
  });
});

describe('match source', () => {
  it('is null for a name match', async () => {
    await addCustomer(database, { memo: 'Sato' });

    expect(await searchAll('sato')).toMatchObject([{ match: null }]);
  });

  it('is the custom item that has the word which the name lacks', async () => {
    const item = await addCustomItem(database);
    await addCustomer(database, { custom: { [item.id]: 'Very curly' } });

    const [{ match }] = await searchAll('sato curly');

    expect(match).toEqual({
      source: 'customItem',
      itemId: item.id,
      text: 'Very curly',
      term: 'curly',
    });
  });

  it("is each customer's newest chart that has the word", async () => {
    const sato = await addCustomer(database);
    const ito = await addCustomer(database, { name: 'Ito' });
    await addChart(database, {
      customerId: sato.id,
      date: '2026-12-01',
      fields: { formula: 'Ash 8' },
    });
    await addChart(database, { customerId: sato.id, date: '2026-11-01', body: 'Ash 6' });
    await addChart(database, { customerId: sato.id, date: '2027-01-01', body: 'Trim' });
    await addChart(database, { customerId: ito.id, date: '2026-10-01', body: 'Ash 5' });

    expect((await searchAll('ash')).map(({ match }) => match)).toEqual([
      { source: 'chart', date: '2026-10-01', text: 'Ash 5', term: 'ash' },
      { source: 'chart', date: '2026-12-01', text: 'Ash 8', term: 'ash' },
    ]);
  });
});

describe('chart search over several batches of customers', () => {
  let customers;

  beforeEach(async () => {
    customers = await addNumberedCustomers(database, 250, (index) =>
      index === 201 ? { memo: 'Perm' } : {},
    );
    for (const [index, { id }] of customers.entries()) {
      const body = `${index % 3 === 0 ? 'Trim' : ''} ${index % 50 === 0 ? 'Perm' : ''}`;
      await addChart(database, { customerId: id, body });
    }
  });

  it.each([
    ['a common word', 'trim', (index) => index % 3 === 0],
    ['a rare word', 'perm', (index) => index % 50 === 0 || index === 201],
    ['a common and a rare word', 'trim perm', (index) => index % 150 === 0 || index === 201],
  ])('finds every customer with %s', async (_description, text, isExpected) => {
    const expectedNames = customers.filter((_, index) => isExpected(index)).map(({ name }) => name);

    expect((await searchNames(text)).sort()).toEqual(expectedNames);
  });

  it('rejects when its signal is aborted', async () => {
    const controller = new AbortController();
    const cursor = { source: 'charts', offset: 0 };
    const search = searchCustomers(database, buildFilter('perm'), cursor, controller.signal);

    controller.abort();

    await expect(search).rejects.toThrow('aborted');
  });
});
