import { getDeletionCounts } from '@/db/customerHistoryRepository';
import { findCustomer } from '@/db/customerRepository';
import { countCustomers } from '@/db/customerSearchRepository';
import { findReservation } from '@/db/reservationRepository';
import { findSale } from '@/db/saleRepository';
import { charts, chartSearch } from '@/db/schema/charts';
import { customers, customerSearch } from '@/db/schema/customers';
import { series } from '@/db/schema/reservations';
import { insertSeries } from '@/db/seriesRepository';
import { createTestContext } from '@tests/support/createTestContext';
import { failWrites } from '@tests/support/failWrites';
import {
  addChart,
  addCustomer,
  addCustomItem,
  addReservation,
  addSale,
  addTag,
  TODAY,
} from '@tests/support/records';

import { deleteCustomer } from './customerDeletion';

const NOON = 720;

let context;
let database;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 14, 12, 0) });
  context = await createTestContext();
  ({ database } = context);
});

async function addPhotoFiles(hashes) {
  for (const hash of hashes) await context.adapters.photoStorage.write(hash, new Uint8Array(1));
}

describe('deleteCustomer', () => {
  it('erases every field, tag and custom value', async () => {
    const item = await addCustomItem(database);
    const { id } = await addCustomer(database, {
      nameReading: 'さとう',
      phone: '09000001234',
      email: 'hana@example.com',
      birthday: '1985-03-05',
      gender: 'female',
      address: 'Nerima',
      memo: 'Bicycle',
      alertNote: 'Allergy',
      photoHash: 'portrait',
      importedLastVisitDate: '2026-12-18',
      tagIds: [(await addTag(database)).id],
      custom: { [item.id]: 'curly' },
    });

    await deleteCustomer(context, id);

    const [{ createdAt, updatedAt, ...row }] = await database.select().from(customers);
    const remainingEntries = Object.entries(row).filter(([, value]) => value);
    expect(Object.fromEntries(remainingEntries)).toEqual({ id, gender: 'unset', deleted: true });
    expect(await findCustomer(database, id)).toEqual(
      expect.objectContaining({ tagIds: [], custom: {} }),
    );
  });

  it("removes the charts and search text, and leaves another customer's", async () => {
    const { customerId } = await addChart(database, { body: 'Perm' });
    const otherChart = await addChart(database, { body: 'Trim' });

    await deleteCustomer(context, customerId);

    for (const table of [charts, chartSearch, customerSearch]) {
      expect(await database.select().from(table)).toMatchObject([
        { customerId: otherChart.customerId },
      ]);
    }
  });

  it('leaves the customer out of the count', async () => {
    await deleteCustomer(context, (await addCustomer(database)).id);

    expect(await countCustomers(database, [])).toBe(0);
  });

  it('removes photo files at once, except one that another customer has', async () => {
    await addPhotoFiles(['portrait', 'result', 'shared']);
    const { id } = await addCustomer(database, { photoHash: 'portrait' });
    await addChart(database, { customerId: id, photoHashes: ['result', 'shared'] });
    await addChart(database, { photoHashes: ['shared'] });

    await deleteCustomer(context, id);

    expect(await context.adapters.photoStorage.list()).toMatchObject([{ hash: 'shared' }]);
  });

  it('succeeds when a photo file cannot be removed', async () => {
    const { id } = await addCustomer(database, { photoHash: 'portrait' });
    jest.spyOn(context.adapters.photoStorage, 'delete').mockRejectedValue(new Error('EBUSY'));

    await expect(deleteCustomer(context, id)).resolves.toBeUndefined();
  });

  it.each([
    ['later today', { start: NOON, end: NOON + 60 }],
    ['tomorrow', { date: '2027-01-15' }],
    ['tomorrow that is cancelled', { date: '2027-01-15', status: 'cancelled' }],
  ])('removes a reservation %s', async (_description, values) => {
    const { id, customerId } = await addReservation(database, values);

    await deleteCustomer(context, customerId);

    expect(await findReservation(database, id)).toBeNull();
  });

  it.each([
    ['earlier today', { start: NOON - 15, end: NOON + 45 }],
    ['yesterday evening', { date: '2027-01-13', start: 1080, end: 1140 }],
    ['that was completed early', { start: NOON + 15, end: NOON + 60, status: 'completed' }],
  ])('keeps a reservation %s, without its reminder', async (_description, values) => {
    const { id, customerId } = await addReservation(database, { ...values, reminderMinutes: 60 });

    await deleteCustomer(context, customerId);

    expect(await findReservation(database, id)).toMatchObject({
      customerId,
      reminderMinutes: null,
    });
  });

  it("keeps a past reservation's memo", async () => {
    const { id, customerId } = await addReservation(database, { date: '2027-01-13', memo: 'Late' });

    await deleteCustomer(context, customerId);

    expect(await findReservation(database, id)).toMatchObject({ memo: 'Late' });
  });

  it("keeps another customer's upcoming reservation and its reminder", async () => {
    const { id } = await addReservation(database, { date: '2027-01-15', reminderMinutes: 60 });

    await deleteCustomer(context, (await addCustomer(database)).id);

    expect(await findReservation(database, id)).toMatchObject({ reminderMinutes: 60 });
  });

  it('removes a series that has no reservation left', async () => {
    await insertSeries(database, 'weekly', {
      anchorDate: TODAY,
      intervalUnit: 'week',
      intervalCount: 1,
    });
    const { customerId } = await addReservation(database, {
      date: '2027-01-21',
      seriesId: 'weekly',
    });

    await deleteCustomer(context, customerId);

    expect(await database.select().from(series)).toEqual([]);
  });

  it('keeps sales', async () => {
    const customerId = (await addCustomer(database)).id;
    const { id } = await addSale(database, { customerId });

    await deleteCustomer(context, customerId);

    expect(await findSale(database, id)).toMatchObject({ customerId, total: 5000 });
  });

  it('keeps the charts when the customer cannot be written', async () => {
    const { customerId } = await addChart(database);
    await failWrites(database, 'customers');

    await expect(deleteCustomer(context, customerId)).rejects.toThrow();

    expect(await database.select().from(charts)).toHaveLength(1);
  });
});

describe('getDeletionCounts', () => {
  it("counts the customer's own charts, photos and upcoming reservations", async () => {
    const customerId = (await addCustomer(database, { photoHash: 'portrait' })).id;
    await addChart(database, { customerId, photoHashes: ['before', 'after'] });
    await addChart(database, { customerId });
    await addChart(database, { photoHashes: ['other'] });
    await addReservation(database, { customerId, date: '2027-01-13' });
    await addReservation(database, { customerId, date: '2027-01-15' });
    await addReservation(database, { date: '2027-01-15' });

    expect(await getDeletionCounts(database, customerId, new Date())).toEqual({
      chartCount: 2,
      photoCount: 3,
      upcomingReservationCount: 1,
    });
  });
});
