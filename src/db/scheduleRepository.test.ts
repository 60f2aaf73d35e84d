import { PAGE_SIZE } from '@/domain/page';
import { createTestContext } from '@tests/support/createTestContext';
import {
  addBlockedTime,
  addCustomer,
  addProduct,
  addReservation,
  addSale,
  TODAY,
} from '@tests/support/records';
import { toRange } from '@tests/support/scheduleEntries';

import { eraseCustomer } from './customerRepository';
import {
  countOpenReservations,
  getMonthSummary,
  listDayEntries,
  listOpenReservations,
} from './scheduleRepository';

const YESTERDAY = '2027-01-13';

let database;

beforeEach(async () => {
  ({ database } = await createTestContext());
});

describe('listDayEntries', () => {
  it('orders the reservations and blocked times of one day by start', async () => {
    const late = await addReservation(database, toRange('15:00-16:00'));
    const lunch = await addBlockedTime(database);
    const early = await addReservation(database);
    await addReservation(database, { date: YESTERDAY });

    const entries = await listDayEntries(database, TODAY);

    expect(entries.map(({ id }) => id)).toEqual([early.id, lunch.id, late.id]);
  });

  it('names and sums the products in order, including a deleted one', async () => {
    const cut = await addProduct(database);
    const perm = await addProduct(database, { name: 'Perm', price: 9000, hidden: true });
    await addReservation(database, { itemIds: [perm.id, cut.id] });

    expect(await listDayEntries(database, TODAY)).toMatchObject([
      { productNames: ['Perm', 'Cut'], amount: 14_000 },
    ]);
  });

  it('takes the amount of a completed reservation from its sale, even ¥0', async () => {
    const cut = await addProduct(database);
    const { id } = await addReservation(database, { status: 'completed', itemIds: [cut.id] });
    await addSale(database, { reservationId: id, discount: 5000 });

    expect(await listDayEntries(database, TODAY)).toMatchObject([{ amount: 0 }]);
  });

  it('has no name for a deleted customer', async () => {
    const { customerId } = await addReservation(database);
    await database.transaction((transaction) => eraseCustomer(transaction, customerId));

    expect(await listDayEntries(database, TODAY)).toMatchObject([{ customerName: null }]);
  });
});

describe('the first-visit mark', () => {
  async function listMarks() {
    return (await listDayEntries(database, TODAY)).map(({ isFirstVisit }) => isFirstVisit);
  }

  it('is set only for the customer without an earlier sale', async () => {
    const { customerId } = await addReservation(database);
    await addSale(database, { customerId, date: YESTERDAY });
    await addReservation(database, toRange('13:00-14:00'));

    expect(await listMarks()).toEqual([false, true]);
  });

  it('is set only on the first of two bookings', async () => {
    const { customerId } = await addReservation(database);
    await addReservation(database, { customerId, ...toRange('13:00-14:00') });

    expect(await listMarks()).toEqual([true, false]);
  });

  it('ignores an earlier cancellation', async () => {
    const { customerId } = await addReservation(database);
    await addReservation(database, { customerId, date: YESTERDAY, status: 'cancelled' });

    expect(await listMarks()).toEqual([true]);
  });

  it('is not set after an imported last visit', async () => {
    const customer = await addCustomer(database, { importedLastVisitDate: '2026-12-18' });
    await addReservation(database, { customerId: customer.id });

    expect(await listMarks()).toEqual([false]);
  });
});

describe('getMonthSummary', () => {
  it('leaves cancelled reservations out of the count', async () => {
    for (const status of ['booked', 'completed', 'noshow', 'cancelled']) {
      await addReservation(database, { status });
    }

    expect((await getMonthSummary(database, '2027-01'))[TODAY].reservationCount).toBe(3);
  });

  it('counts a reservation that ends at 24:00 on one day', async () => {
    await addReservation(database, toRange('23:00-24:00'));

    expect(Object.keys(await getMonthSummary(database, '2027-01'))).toEqual([TODAY]);
  });

  it('covers exactly the days of the month', async () => {
    for (const date of ['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01']) {
      await addReservation(database, { date });
    }

    expect(Object.keys(await getMonthSummary(database, '2027-01'))).toEqual([
      '2027-01-01',
      '2027-01-31',
    ]);
  });

  it('marks a blocked time without counting it', async () => {
    await addReservation(database);
    await addBlockedTime(database);

    expect(await getMonthSummary(database, '2027-01')).toEqual({
      [TODAY]: { reservationCount: 1, hasBlockedTime: true, allDayTitle: null },
    });
  });

  it('names a blocked time that covers the whole day', async () => {
    await addBlockedTime(database, { title: 'Day off', ...toRange('00:00-24:00') });

    expect((await getMonthSummary(database, '2027-01'))[TODAY].allDayTitle).toBe('Day off');
  });
});

describe('open reservations', () => {
  it('counts only booked reservations before today', async () => {
    await addReservation(database, { date: YESTERDAY });
    await addReservation(database, { date: YESTERDAY, status: 'noshow' });
    await addReservation(database, { date: TODAY });

    expect(await countOpenReservations(database, TODAY)).toBe(1);
  });

  it('lists the newest first', async () => {
    await addReservation(database, { date: '2026-12-01' });
    await addReservation(database, { date: YESTERDAY });

    expect((await listOpenReservations(database, TODAY, 0)).items).toMatchObject([
      { date: YESTERDAY },
      { date: '2026-12-01' },
    ]);
  });

  it('pages reservations of equal times without a gap or a repeat', async () => {
    const expectedIds = [];
    for (let index = 0; index < PAGE_SIZE + 2; index++) {
      expectedIds.push((await addReservation(database, { date: YESTERDAY })).id);
    }

    const firstPage = await listOpenReservations(database, TODAY, 0);
    const secondPage = await listOpenReservations(database, TODAY, firstPage.nextCursor);

    expect([...firstPage.items, ...secondPage.items].map(({ id }) => id).sort()).toEqual(
      expectedIds.sort(),
    );
  });
});
