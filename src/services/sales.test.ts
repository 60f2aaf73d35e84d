import { eraseCustomer, findCustomer } from '@/db/customerRepository';
import { hideProduct, saveProduct } from '@/db/productRepository';
import { deleteReservations, findReservation } from '@/db/reservationRepository';
import { deleteSale, findSale } from '@/db/saleRepository';
import { customers } from '@/db/schema/customers';
import { createTestContext } from '@tests/support/createTestContext';
import { failWrites } from '@tests/support/failWrites';
import {
  addCustomer,
  addProduct,
  addReservation,
  addSale,
  buildSaleLine,
  TODAY,
} from '@tests/support/records';

import { loadSaleDraft, submitSale } from './sales';

const NOW = new Date(2027, 0, 14, 12, 0);
const SALE_ID = 'sale';

let context;
let database;

beforeEach(async () => {
  context = await createTestContext();
  database = context.database;
});

function submitValues({ customerId, ...values } = {}) {
  return submitSale(context, {
    id: SALE_ID,
    date: TODAY,
    time: 660,
    customer: customerId ? { type: 'existing', id: customerId } : null,
    reservationId: null,
    lines: [buildSaleLine()],
    discount: 0,
    payMethod: 'cash',
    ...values,
  });
}

async function addCompletedReservation() {
  const reservation = await addReservation(database);
  await submitValues({ reservationId: reservation.id, customerId: reservation.customerId });
  return reservation;
}

async function getLastVisitDate(customerId) {
  return (await findCustomer(database, customerId)).lastVisitDate;
}

describe('loadSaleDraft', () => {
  it("prefills a reservation's products, including a deleted one", async () => {
    const cut = await addProduct(database);
    const oil = await addProduct(database, { name: 'Hair oil', price: 2800 });
    await hideProduct(database, oil.id);
    const reservation = await addReservation(database, { itemIds: [oil.id, cut.id, oil.id] });

    const draft = await loadSaleDraft(database, { reservationId: reservation.id }, NOW);

    expect(draft.lines).toEqual([
      { productId: oil.id, nameSnapshot: 'Hair oil', unitPrice: 2800, qty: 2 },
      { productId: cut.id, nameSnapshot: 'Cut', unitPrice: 5000, qty: 1 },
    ]);
  });

  it("preselects the customer's last payment method", async () => {
    const { id: reservationId, customerId } = await addReservation(database);
    await addSale(database, { customerId, date: '2026-12-01', payMethod: 'card' });
    await addSale(database, { customerId, date: '2026-11-01', payMethod: 'other' });
    await addSale(database, { date: '2027-01-01', payMethod: 'other' });

    expect((await loadSaleDraft(database, { reservationId }, NOW)).payMethod).toBe('card');
  });

  it('returns the existing sale of a completed reservation', async () => {
    const reservation = await addCompletedReservation();

    expect((await loadSaleDraft(database, { reservationId: reservation.id }, NOW)).id).toBe(
      SALE_ID,
    );
  });

  it.each([{ id: 'missing' }, { reservationId: 'missing' }])(
    'returns null for %j',
    async (source) => {
      expect(await loadSaleDraft(database, source, NOW)).toBeNull();
    },
  );
});

describe('submitSale', () => {
  it('completes the reservation', async () => {
    const reservation = await addCompletedReservation();

    expect(await findReservation(database, reservation.id)).toMatchObject({
      status: 'completed',
      saleId: SALE_ID,
    });
  });

  it('stores no sale when the reservation cannot be completed', async () => {
    const reservation = await addReservation(database);
    await failWrites(database, 'reservations');

    await expect(submitValues({ reservationId: reservation.id })).rejects.toThrow();

    expect(await findSale(database, SALE_ID)).toBeNull();
  });

  it('rejects a customer who was deleted while the form was open', async () => {
    const customer = await addCustomer(database);
    await eraseCustomer(database, customer.id);

    await expect(submitValues({ customerId: customer.id })).rejects.toMatchObject({
      code: 'notFound',
    });
  });

  it("saves a correction to a deleted customer's sale", async () => {
    const { customerId } = await addCompletedReservation();
    await eraseCustomer(database, customerId);

    await submitValues({ customerId, discount: 500 });

    expect(await findSale(database, SALE_ID)).toMatchObject({ customerId, total: 4500 });
  });

  it('rejects a second sale for a reservation', async () => {
    const reservation = await addCompletedReservation();

    await expect(submitValues({ id: 'second', reservationId: reservation.id })).rejects.toThrow();
  });

  it('replaces the lines and the total of an edited sale', async () => {
    await submitValues({ lines: [buildSaleLine(), buildSaleLine()] });
    const lines = [buildSaleLine({ nameSnapshot: 'Perm', unitPrice: 9000 })];

    await submitValues({ lines, discount: 1000 });

    expect(await findSale(database, SALE_ID)).toMatchObject({ lines, total: 8000 });
  });

  it('registers a new customer with their visit', async () => {
    await submitValues({
      customer: { type: 'new', name: 'Ito Yui', nameReading: null, phone: null },
    });

    expect(await database.select().from(customers)).toMatchObject([
      { name: 'Ito Yui', lastVisitDate: TODAY },
    ]);
  });

  it('registers no customer when the sale cannot be stored', async () => {
    await failWrites(database, 'sale_lines');
    const customer = { type: 'new', name: 'Ito Yui', nameReading: null, phone: null };

    await expect(submitValues({ customer })).rejects.toThrow();

    expect(await database.select().from(customers)).toEqual([]);
  });

  it('recomputes both last visits when a sale moves to another customer', async () => {
    const first = await addCustomer(database, { importedLastVisitDate: '2026-05-01' });
    const second = await addCustomer(database);
    await submitValues({ customerId: first.id });

    await submitValues({ customerId: second.id });

    expect([await getLastVisitDate(first.id), await getLastVisitDate(second.id)]).toEqual([
      '2026-05-01',
      TODAY,
    ]);
  });

  it('moves the reservation with its sale to another customer', async () => {
    const { id: reservationId } = await addCompletedReservation();
    const { id: customerId } = await addCustomer(database);

    await submitValues({ reservationId, customerId });

    expect(await findReservation(database, reservationId)).toMatchObject({ customerId });
  });

  it('keeps the name and price of a product that is edited later', async () => {
    const product = await addProduct(database);
    const lines = [buildSaleLine({ productId: product.id })];
    await submitValues({ lines });

    await saveProduct(database, { ...product, name: 'Design cut', price: 7000 });

    expect(await findSale(database, SALE_ID)).toMatchObject({ lines, total: 5000 });
  });

  it('keeps the sale when its reservation is deleted', async () => {
    const reservation = await addCompletedReservation();

    await deleteReservations(database, [reservation.id]);

    expect(await findSale(database, SALE_ID)).toMatchObject({ reservationId: null, total: 5000 });
  });
});

describe('deleteSale', () => {
  it('returns the reservation to booked', async () => {
    const reservation = await addCompletedReservation();

    await database.transaction((transaction) => deleteSale(transaction, SALE_ID));

    expect(await findReservation(database, reservation.id)).toMatchObject({
      status: 'booked',
      saleId: null,
    });
  });

  it('recomputes the last visit', async () => {
    const { customerId } = await addCompletedReservation();
    await addSale(database, { customerId, date: '2026-12-01' });

    await database.transaction((transaction) => deleteSale(transaction, SALE_ID));

    expect(await getLastVisitDate(customerId)).toBe('2026-12-01');
  });
});
