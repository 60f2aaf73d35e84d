import { shiftDateByDays } from '@/domain/date';
import { createTestContext } from '@tests/support/createTestContext';
import { addVisits, readAllPages } from '@tests/support/customers';
import {
  addChart,
  addCustomer,
  addProduct,
  addReservation,
  addSale,
  buildSaleLine,
  TODAY,
} from '@tests/support/records';

import { getCustomerOverview, listCustomerHistory } from './customerHistoryRepository';

const NOW = new Date(2027, 0, 14, 12, 0);

let database;
let customerId;

beforeEach(async () => {
  ({ database } = await createTestContext());
  customerId = (await addCustomer(database)).id;
});

function readHistory() {
  return readAllPages((offset) => listCustomerHistory(database, customerId, offset), 0);
}

describe('listCustomerHistory', () => {
  it('interleaves reservations and sales, latest first', async () => {
    const earlier = await addReservation(database, { customerId, start: 540 });
    const later = await addReservation(database, { customerId, date: '2027-02-01' });
    const sale = await addSale(database, { customerId, time: 900 });

    expect(await readHistory()).toMatchObject([
      { kind: 'reservation', id: later.id },
      { kind: 'sale', id: sale.id },
      { kind: 'reservation', id: earlier.id },
    ]);
  });

  it('lists a completed reservation once, with the lines and total of its sale', async () => {
    const { id } = await addReservation(database, { customerId, status: 'completed' });
    const lines = [buildSaleLine({ nameSnapshot: 'Perm' }), buildSaleLine({ nameSnapshot: 'Cut' })];
    await addSale(database, { customerId, reservationId: id, lines, discount: 500 });

    expect(await readHistory()).toMatchObject([{ id, itemNames: ['Perm', 'Cut'], total: 9500 }]);
  });

  it('names the products of each reservation without a sale', async () => {
    const perm = await addProduct(database, { name: 'Perm' });
    const cut = await addProduct(database, { name: 'Cut' });
    await addReservation(database, { customerId, itemIds: [perm.id, cut.id] });
    await addReservation(database, { customerId, date: '2027-01-01' });

    expect(await readHistory()).toMatchObject([
      { itemNames: ['Perm', 'Cut'], total: null },
      { itemNames: [], total: null },
    ]);
  });

  it("lists a sale by itself when its reservation is another customer's", async () => {
    const reservation = await addReservation(database, { status: 'completed' });
    const { id } = await addSale(database, { customerId, reservationId: reservation.id });

    expect(await readHistory()).toMatchObject([{ kind: 'sale', id }]);
  });

  it('returns every entry once across pages', async () => {
    const dates = Array.from({ length: 35 }, (_, index) => shiftDateByDays(TODAY, -index));
    await addVisits(database, customerId, dates);

    expect((await readHistory()).map(({ date }) => date)).toEqual(dates);
  });
});

describe('getCustomerOverview', () => {
  it("counts the customer's own charts and history entries", async () => {
    await addChart(database, { customerId });
    await addChart(database);
    const { id } = await addReservation(database, { customerId, status: 'completed' });
    await addSale(database, { customerId, reservationId: id });
    await addSale(database, { customerId });
    await addReservation(database);

    expect(await getCustomerOverview(database, customerId, NOW)).toMatchObject({
      chartCount: 1,
      historyCount: 2,
    });
  });

  it('returns the soonest booked reservation that has not started', async () => {
    await addReservation(database, { customerId, start: 600 });
    await addReservation(database, { customerId, date: '2027-01-15', status: 'cancelled' });
    await addReservation(database, { customerId, date: '2027-02-20' });
    const { id } = await addReservation(database, { customerId, date: '2027-01-20' });

    expect((await getCustomerOverview(database, customerId, NOW)).nextReservation.id).toBe(id);
  });
});
