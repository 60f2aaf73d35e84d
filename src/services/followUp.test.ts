import { createTestContext } from '@tests/support/createTestContext';
import { addNumberedCustomers, addVisits, readAllPages } from '@tests/support/customers';
import { addCustomer, addReservation, TODAY } from '@tests/support/records';

import { deleteCustomer } from './customerDeletion';
import { listBirthdayCustomers, listOverdueCustomers } from './followUp';

/** Visits 28 days apart, the later of them 35 days before TODAY. */
const OVERDUE_DATES = ['2026-11-12', '2026-12-10'];

let context;
let database;

beforeEach(async () => {
  context = await createTestContext();
  ({ database } = context);
});

async function addVisitor(dates, values) {
  const customer = await addCustomer(database, values);
  await addVisits(database, customer.id, dates);
  return customer;
}

describe('listOverdueCustomers', () => {
  const readOverdue = () =>
    readAllPages((cursor) => listOverdueCustomers(database, TODAY, cursor), 0);

  it('lists a customer past their usual interval', async () => {
    const { id } = await addVisitor(OVERDUE_DATES);

    expect(await readOverdue()).toMatchObject([
      { id, medianVisitIntervalDays: 28, overdueDays: 7 },
    ]);
  });

  it.each([
    ['whose interval ends today', ['2026-11-19', '2026-12-17'], {}],
    ['with one visit', ['2026-01-10', '2026-01-10'], {}],
    ['with a recent imported visit', OVERDUE_DATES, { importedLastVisitDate: '2027-01-10' }],
  ])('omits a customer %s', async (_description, dates, values) => {
    await addVisitor(dates, values);

    expect(await readOverdue()).toEqual([]);
  });

  it.each([TODAY, '2027-03-01'])('omits only the customer who is booked on %s', async (date) => {
    await addReservation(database, { customerId: (await addVisitor(OVERDUE_DATES)).id, date });
    const { id } = await addVisitor(OVERDUE_DATES);

    expect(await readOverdue()).toMatchObject([{ id }]);
  });

  it('lists a customer whose next reservation is cancelled', async () => {
    const { id } = await addVisitor(OVERDUE_DATES);
    await addReservation(database, { customerId: id, date: '2027-01-20', status: 'cancelled' });

    expect(await readOverdue()).toMatchObject([{ id }]);
  });

  it('omits a deleted customer', async () => {
    await deleteCustomer(context, (await addVisitor(OVERDUE_DATES)).id);

    expect(await readOverdue()).toEqual([]);
  });

  it('lists the latest visit first', async () => {
    await addVisitor(['2025-01-01', '2025-02-01'], { name: 'Abe' });
    await addVisitor(OVERDUE_DATES, { name: 'Sato' });

    expect(await readOverdue()).toMatchObject([{ name: 'Sato' }, { name: 'Abe' }]);
  });

  it('returns every overdue customer once across pages', async () => {
    const customers = await addNumberedCustomers(database, 130);
    const isOverdue = (_customer, index) => index % 3 === 0;
    for (const [index, customer] of customers.entries()) {
      const dates = isOverdue(customer, index) ? OVERDUE_DATES : ['2026-06-10', '2026-12-10'];
      await addVisits(database, customer.id, dates);
    }

    expect((await readOverdue()).map(({ id }) => id)).toEqual(
      customers.filter(isOverdue).map(({ id }) => id),
    );
  });
});

describe('listBirthdayCustomers', () => {
  it("lists this month's birthdays from today on, then those that have passed", async () => {
    for (const birthday of [
      '1990-01-03',
      '--01-31',
      '1985-02-01',
      '1970-01-14',
      '2001-12-01',
      null,
    ]) {
      await addCustomer(database, { birthday });
    }

    const { items } = await listBirthdayCustomers(database, TODAY, 0);

    expect(items.map(({ birthday }) => birthday)).toEqual(['1970-01-14', '--01-31', '1990-01-03']);
  });
});
