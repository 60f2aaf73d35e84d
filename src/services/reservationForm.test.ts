import { createTestContext } from '@tests/support/createTestContext';
import {
  addBlockedTime,
  addCustomer,
  addProduct,
  addReservation,
  addSale,
  buildSaleLine,
} from '@tests/support/records';

import { listLastServices, loadReservationForm } from './reservationForm';

const customerId = 'customer';
let database;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 14, 12, 0) });
  ({ database } = await createTestContext());
  await addCustomer(database, { id: customerId });
  await addProduct(database, { id: 'cut', durationMin: 60 });
  await addProduct(database, { id: 'perm', durationMin: 90 });
  await addProduct(database, { id: 'shampoo', kind: 'product', durationMin: null });
  await addProduct(database, { id: 'hidden', hidden: true });
});

afterEach(() => jest.useRealTimers());

function addProductSale(productIds, values = {}) {
  const lines = productIds.map((productId) => buildSaleLine({ productId }));
  return addSale(database, { customerId, lines, ...values });
}

describe('listLastServices', () => {
  async function listLastServiceIds() {
    return (await listLastServices(database, customerId)).map(({ id }) => id);
  }

  it('returns the services of the latest sale, without retail or deleted products', async () => {
    await addProductSale(['cut'], { date: '2026-11-01' });
    await addProductSale(['perm', 'shampoo', 'hidden'], { date: '2026-12-01' });

    expect(await listLastServiceIds()).toEqual(['perm']);
  });

  it('skips a later sale that has no service', async () => {
    await addProductSale(['cut'], { date: '2026-11-01' });
    await addProductSale(['shampoo'], { date: '2026-12-01' });

    expect(await listLastServiceIds()).toEqual(['cut']);
  });

  it('falls back to the latest reservation that is not cancelled', async () => {
    await addReservation(database, { customerId, date: '2027-01-20', itemIds: ['cut'] });
    await addReservation(database, {
      customerId,
      date: '2027-01-27',
      itemIds: ['perm'],
      status: 'cancelled',
    });

    expect(await listLastServiceIds()).toEqual(['cut']);
  });

  it('ignores the sales of another customer', async () => {
    await addProductSale(['cut'], { customerId: (await addCustomer(database)).id });

    expect(await listLastServiceIds()).toEqual([]);
  });
});

describe('loadReservationForm', () => {
  async function loadValues(params) {
    return (await loadReservationForm(database, params)).values;
  }

  it('keeps a deleted product on a stored reservation', async () => {
    const { id } = await addReservation(database, { itemIds: ['hidden'] });

    expect((await loadValues({ id })).items).toMatchObject([{ id: 'hidden' }]);
  });

  it('returns null for a missing reservation', async () => {
    expect(await loadReservationForm(database, { id: 'missing' })).toBeNull();
  });

  it('leaves the customer empty for an unknown customerId', async () => {
    expect((await loadValues({ customerId: 'missing' })).customer).toBeNull();
  });

  it('places the next visit at the usual interval', async () => {
    await addProductSale(['cut'], { date: '2026-12-10' });
    const { id } = await addProductSale(['cut'], { date: '2027-01-14' });

    expect((await loadValues({ previousSaleId: id })).slot.date).toBe('2027-02-18');
  });

  it('moves the next visit past consecutive days off', async () => {
    await addBlockedTime(database, { date: '2027-02-11', start: 0, end: 1440 });
    await addBlockedTime(database, { date: '2027-02-12', start: 0, end: 1440 });
    const { id } = await addProductSale(['cut'], { date: '2027-01-14' });

    expect((await loadValues({ previousSaleId: id })).slot.date).toBe('2027-02-13');
  });

  it('keeps the next visit on a day that is only partly blocked', async () => {
    await addBlockedTime(database, { date: '2027-02-11', start: 0, end: 720 });
    const { id } = await addProductSale(['cut'], { date: '2027-01-14' });

    expect((await loadValues({ previousSaleId: id })).slot.date).toBe('2027-02-11');
  });

  it('keeps the previous length for the same services', async () => {
    const { id } = await addReservation(database, { customerId, itemIds: ['cut'], end: 675 });

    expect((await loadValues({ previousReservationId: id })).slot).toMatchObject({
      start: 600,
      end: 675,
    });
  });

  it('takes the sold services and their length when they differ from the reserved ones', async () => {
    const { id } = await addReservation(database, {
      customerId,
      itemIds: ['cut'],
      status: 'completed',
    });
    await addProductSale(['perm'], { reservationId: id });

    expect(await loadValues({ previousReservationId: id })).toMatchObject({
      items: [{ id: 'perm' }],
      slot: { start: 600, end: 690 },
    });
  });

  it('derives the time of the next visit from a walk-in sale', async () => {
    const { id } = await addProductSale(['perm'], { time: 905 });

    expect((await loadValues({ previousSaleId: id })).slot).toMatchObject({ start: 810, end: 900 });
  });
});
