import { eq } from 'drizzle-orm';

import { findMergeCandidate } from '@/db/customerMergeRepository';
import { eraseCustomer, findCustomer } from '@/db/customerRepository';
import { chartPhotos } from '@/db/schema/charts';
import { customers } from '@/db/schema/customers';
import { createTestContext } from '@tests/support/createTestContext';
import { failWrites } from '@tests/support/failWrites';
import {
  addChart,
  addCustomer,
  addCustomItem,
  addReservation,
  addSale,
  addTag,
} from '@tests/support/records';

import { FIRST_SEARCH_CURSOR, searchCustomers } from './customerSearch';
import { mergeCustomers } from './mergeCustomers';

let context;
let database;

beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
});

async function addPair(firstValues = {}, secondValues = {}) {
  await addCustomer(database, { id: 'first', ...firstValues });
  await addCustomer(database, { id: 'second', ...secondValues });
}

function mergePair(values = {}) {
  return mergeCustomers(context, {
    firstId: 'first',
    secondId: 'second',
    choices: {},
    memoNote: null,
    photoChartBody: 'Former photo',
    ...values,
  });
}

async function searchCustomerIds(term) {
  const customerIds = [];
  let cursor = FIRST_SEARCH_CURSOR;
  while (cursor) {
    const filter = { terms: [term], tagIds: [], sort: 'reading' };
    const page = await searchCustomers(database, filter, cursor, new AbortController().signal);
    customerIds.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  }
  return customerIds;
}

describe('mergeCustomers', () => {
  it("moves the second customer's charts, reservations and sales, and no one else's", async () => {
    await addPair();
    await addCustomer(database, { id: 'third' });
    for (const customerId of ['first', 'second', 'third']) {
      for (const addRecord of [addChart, addReservation, addSale]) {
        await addRecord(database, { customerId });
      }
    }

    await mergePair();

    expect((await findMergeCandidate(database, 'first')).recordCounts).toEqual({
      charts: 2,
      reservations: 2,
      sales: 2,
    });
  });

  it('removes the second customer', async () => {
    await addPair();

    await mergePair();

    expect(await findCustomer(database, 'second')).toBeNull();
  });

  it('keeps the tags and the inactive custom values of both', async () => {
    await addTag(database, { id: 'a', name: 'A' });
    await addTag(database, { id: 'b', name: 'B' });
    await addCustomItem(database, { id: 'hair', active: false });
    await addPair({ tagIds: ['a'] }, { tagIds: ['a', 'b'], custom: { hair: 'curly' } });

    await mergePair();

    expect(await findCustomer(database, 'first')).toMatchObject({
      tagIds: ['a', 'b'],
      custom: { hair: 'curly' },
    });
  });

  it('recomputes the last visit', async () => {
    await addPair();
    await addSale(database, { customerId: 'first', date: '2026-05-01' });
    await addSale(database, { customerId: 'second', date: '2026-12-01' });

    await mergePair();

    expect((await findCustomer(database, 'first')).lastVisitDate).toBe('2026-12-01');
  });

  it('keeps the earlier registration date', async () => {
    const createdAt = '2020-04-01T00:00:00.000Z';
    await addPair();
    await database.update(customers).set({ createdAt }).where(eq(customers.id, 'second'));

    await mergePair();

    expect((await findCustomer(database, 'first')).createdAt).toBe(createdAt);
  });

  it.each(['aoba', 'balayage', '09000002222'])(
    'finds the merged customer by "%s"',
    async (term) => {
      await addPair({}, { address: 'Aoba' });
      await addChart(database, { customerId: 'second', body: 'Balayage' });

      await mergePair({ memoNote: 'Phone: 090-0000-2222' });

      expect(await searchCustomerIds(term)).toEqual(['first']);
    },
  );

  it('keeps the photo that was not chosen in a chart', async () => {
    await addPair({ photoHash: 'old' }, { photoHash: 'new' });

    await mergePair({ choices: { photoHash: 'second' } });

    expect(await database.select().from(chartPhotos)).toMatchObject([{ photoHash: 'old' }]);
  });

  it('changes nothing when a write fails', async () => {
    await addPair();
    await addSale(database, { customerId: 'second' });
    const secondBefore = await findMergeCandidate(database, 'second');
    await failWrites(database, 'customer_search');

    await expect(mergePair()).rejects.toThrow();

    expect(await findMergeCandidate(database, 'second')).toEqual(secondBefore);
  });

  it('rejects a deleted customer', async () => {
    await addPair();
    await database.transaction((transaction) => eraseCustomer(transaction, 'second'));

    await expect(mergePair()).rejects.toMatchObject({ code: 'notFound' });
  });

  it('rejects the same customer twice', async () => {
    await addPair();

    await expect(mergePair({ secondId: 'first' })).rejects.toThrow('cannot be merged with itself');
  });
});
