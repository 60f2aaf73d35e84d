import { PAGE_SIZE } from '@/domain/page';
import { getComparedSpans } from '@/domain/salesPeriod';
import { createTestContext } from '@tests/support/createTestContext';
import { addCustomer, addProduct, addSale, buildSaleLine, TODAY } from '@tests/support/records';

import { eraseCustomer } from './customerRepository';
import { listSales } from './saleListRepository';
import { getCustomerBreakdown, getItemBreakdown } from './salesBreakdownRepository';
import { getSalesSummary } from './salesSummaryRepository';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };

let database;

beforeEach(async () => {
  ({ database } = await createTestContext());
});

function addSaleOf(unitPrice, values = {}) {
  return addSale(database, { lines: [buildSaleLine({ unitPrice })], ...values });
}

function getSummaryAtNoon(unit) {
  const period = { unit, date: TODAY };
  return getSalesSummary(database, period, getComparedSpans(period, TODAY, 12));
}

describe('getSalesSummary', () => {
  it('has no average, share or change without sales', async () => {
    expect(await getSummaryAtNoon('month')).toMatchObject({
      total: 0,
      average: null,
      returningPercent: null,
      changePercent: null,
    });
  });

  it('rounds the average to whole yen', async () => {
    for (const unitPrice of [1000, 1000, 3000]) await addSaleOf(unitPrice);

    expect((await getSummaryAtNoon('day')).average).toBe(1667);
  });

  it('compares a month in progress with the same days of the previous month', async () => {
    await addSaleOf(11_200);
    await addSaleOf(10_000, { date: '2026-12-14' });
    await addSaleOf(50_000, { date: '2026-12-15' });

    expect((await getSummaryAtNoon('month')).changePercent).toBe(12);
  });

  it('compares today with yesterday up to the same hour', async () => {
    await addSaleOf(5000);
    await addSaleOf(10_000, { date: '2027-01-13', time: 779 });
    await addSaleOf(50_000, { date: '2027-01-13', time: 780 });

    expect((await getSummaryAtNoon('day')).changePercent).toBe(-50);
  });

  it('counts the customers with an earlier visit as returning and ignores walk-ins', async () => {
    const returningCustomer = await addCustomer(database);
    const newCustomer = await addCustomer(database);
    await addSale(database, { customerId: returningCustomer.id, date: '2026-06-01' });
    for (const customerId of [returningCustomer.id, newCustomer.id, null]) {
      await addSale(database, { customerId });
    }

    expect((await getSummaryAtNoon('day')).returningPercent).toBe(50);
  });

  it('does not count a second sale on the same date as a return', async () => {
    const { id: customerId } = await addCustomer(database);
    await addSale(database, { customerId, time: 600 });
    await addSale(database, { customerId, time: 700 });

    expect((await getSummaryAtNoon('day')).returningPercent).toBe(0);
  });

  it('counts an imported last visit as an earlier visit', async () => {
    const customer = await addCustomer(database, { importedLastVisitDate: '2026-06-01' });
    await addSale(database, { customerId: customer.id });

    expect((await getSummaryAtNoon('day')).returningPercent).toBe(100);
  });
});

describe('listSales', () => {
  it('lists the newest sale first', async () => {
    await addSaleOf(1, { date: '2027-01-13', time: 900 });
    await addSaleOf(3, { time: 700 });
    await addSaleOf(2, { time: 600 });

    const { items } = await listSales(database, JANUARY, null);

    expect(items.map(({ total }) => total)).toEqual([3, 2, 1]);
  });

  it("includes the sales of later pages in a date's total", async () => {
    for (let index = 0; index <= PAGE_SIZE; index++) await addSaleOf(100);

    const { items } = await listSales(database, JANUARY, null);

    expect(items[0].dateTotal).toBe((PAGE_SIZE + 1) * 100);
  });
});

describe('getItemBreakdown', () => {
  it('groups a renamed product under its latest name', async () => {
    const { id: productId } = await addProduct(database);
    await addSale(database, { lines: [buildSaleLine({ productId, nameSnapshot: 'Design cut' })] });
    await addSale(database, { date: '2027-01-02', lines: [buildSaleLine({ productId, qty: 2 })] });

    const items = await getItemBreakdown(database, JANUARY);

    expect(items.top).toMatchObject([{ name: 'Design cut', quantity: 3, total: 15_000 }]);
  });
});

describe('getCustomerBreakdown', () => {
  it('ranks customers by their total', async () => {
    for (const [name, unitPrice] of [
      ['Ito', 1000],
      ['Sato', 3000],
    ]) {
      await addSaleOf(unitPrice, { customerId: (await addCustomer(database, { name })).id });
    }

    const customers = await getCustomerBreakdown(database, JANUARY);

    expect(customers.top.map(({ name }) => name)).toEqual(['Sato', 'Ito']);
  });

  it('counts a deleted customer among the other customers', async () => {
    const { id: customerId } = await addCustomer(database);
    await addSale(database, { customerId });
    await database.transaction((transaction) => eraseCustomer(transaction, customerId));

    const customers = await getCustomerBreakdown(database, JANUARY);

    expect(customers).toMatchObject({ top: [], other: { total: 5000, saleCount: 1 } });
  });
});
