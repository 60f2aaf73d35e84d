import fc from 'fast-check';

import { PAY_METHODS } from '@/domain/sale';
import { getPeriodRange, PERIOD_UNITS } from '@/domain/salesPeriod';
import { createTestContext } from '@tests/support/createTestContext';
import { addCustomer, addProduct } from '@tests/support/records';

import { listSales } from './saleListRepository';
import { saveSale } from './saleRepository';
import {
  getCustomerBreakdown,
  getItemBreakdown,
  getPayMethodBreakdown,
} from './salesBreakdownRepository';
import { getSalesSummary } from './salesSummaryRepository';
import { sales } from './schema/sales';

const DATES = [
  '2027-02-28',
  '2027-12-31',
  '2028-01-01',
  '2028-01-31',
  '2028-02-01',
  '2028-02-28',
  '2028-02-29',
  '2028-03-01',
  '2028-12-31',
  '2029-01-01',
];
// Both exceed the number of rows that a breakdown lists by name.
const CUSTOMER_IDS = Array.from({ length: 14 }, (_, index) => `customer-${index}`);
const PRODUCT_IDS = Array.from({ length: 25 }, (_, index) => `product-${index}`);
const DATE_PREFIX_LENGTHS = { day: 10, month: 7, year: 4 };

const amountArbitrary = fc.oneof(fc.nat(20_000), fc.nat(9_999_999));
const lineArbitrary = fc.record({
  productId: fc.option(fc.constantFrom(...PRODUCT_IDS)),
  nameSnapshot: fc.constantFrom('Cut', 'Gift wrap'),
  unitPrice: amountArbitrary,
  qty: fc.integer({ min: 1, max: 999 }),
});
const saleArbitrary = fc.record({
  date: fc.constantFrom(...DATES),
  time: fc.oneof(fc.constantFrom(0, 59, 60, 1439), fc.nat(1439)),
  customerId: fc.option(fc.constantFrom(...CUSTOMER_IDS)),
  lines: fc.array(lineArbitrary, { maxLength: 3 }),
  discount: amountArbitrary,
  payMethod: fc.constantFrom(...PAY_METHODS),
});
const periodArbitrary = fc.record({
  unit: fc.constantFrom(...PERIOD_UNITS),
  date: fc.constantFrom(...DATES),
});

let database;

beforeAll(async () => {
  ({ database } = await createTestContext());
  for (const id of CUSTOMER_IDS) await addCustomer(database, { id });
  for (const id of PRODUCT_IDS) await addProduct(database, { id });
});

function sumTotals(rows) {
  return rows.reduce((sum, row) => sum + row.total, 0);
}

/** Stores `inputs`, and returns those in `period` with independently calculated amounts. */
async function replaceSales(inputs, { unit, date }) {
  const records = inputs.map((input, index) => ({ ...input, id: `${index}`, reservationId: null }));
  await database.transaction(async (transaction) => {
    await transaction.delete(sales);
    for (const record of records) await saveSale(transaction, record);
  });
  return records
    .filter((record) => record.date.startsWith(date.slice(0, DATE_PREFIX_LENGTHS[unit])))
    .map((record) => {
      const subtotal = record.lines.reduce((sum, line) => sum + line.unitPrice * line.qty, 0);
      return { ...record, subtotal, total: Math.max(subtotal - record.discount, 0) };
    });
}

function checkProperty(assertReport) {
  const salesArbitrary = fc.array(saleArbitrary, { maxLength: 90, size: 'max' });
  return fc.assert(
    fc.asyncProperty(salesArbitrary, periodArbitrary, async (inputs, period) => {
      await assertReport(period, await replaceSales(inputs, period));
    }),
    { numRuns: 25 },
  );
}

function getBarIndex({ date, time }, unit) {
  const [, month, day] = date.split('-').map(Number);
  return { day: Math.floor(time / 60), month: day - 1, year: month - 1 }[unit];
}

describe('for any set of sales', () => {
  it('each bar sums its own sales, and the bars add up to the total', () =>
    checkProperty(async (period, expectedSales) => {
      const { bars, total } = await getSalesSummary(database, period, null);

      const expectedBars = bars.map((_, barIndex) => {
        const barSales = expectedSales.filter(
          (sale) => getBarIndex(sale, period.unit) === barIndex,
        );
        return { total: sumTotals(barSales), saleCount: barSales.length };
      });
      expect(bars).toEqual(expectedBars);
      expect([sumTotals(bars), total]).toEqual(Array(2).fill(sumTotals(expectedSales)));
    }));

  it('the pages list each sale once and add up to the total', () =>
    checkProperty(async (period, expectedSales) => {
      const listedSales = [];
      let cursor = null;
      do {
        const page = await listSales(database, getPeriodRange(period), cursor);
        listedSales.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);

      const listSortedIds = (rows) => rows.map(({ id }) => id).sort();
      expect(listSortedIds(listedSales)).toEqual(listSortedIds(expectedSales));
      expect(sumTotals(listedSales)).toBe(sumTotals(expectedSales));
    }));

  it('every breakdown adds up to the total', () =>
    checkProperty(async (period, expectedSales) => {
      const range = getPeriodRange(period);
      const { payMethods, total } = await getPayMethodBreakdown(database, range);
      const items = await getItemBreakdown(database, range);
      const customers = await getCustomerBreakdown(database, range);

      expect([
        total,
        items.total,
        customers.total,
        sumTotals(payMethods),
        sumTotals(items.top) + items.otherTotal + items.discountTotal,
        sumTotals([...customers.top, customers.other, customers.walkIns]),
      ]).toEqual(Array(6).fill(sumTotals(expectedSales)));
    }));

  it('the discount row counts each discount up to its subtotal', () =>
    checkProperty(async (period, expectedSales) => {
      const items = await getItemBreakdown(database, getPeriodRange(period));

      expect(items.discountTotal).toBe(
        expectedSales.reduce((sum, sale) => sum - Math.min(sale.discount, sale.subtotal), 0),
      );
    }));

  it("each listed customer's row sums their own sales", () =>
    checkProperty(async (period, expectedSales) => {
      const customers = await getCustomerBreakdown(database, getPeriodRange(period));

      for (const row of [...customers.top, { customerId: null, ...customers.walkIns }]) {
        const customerSales = expectedSales.filter((sale) => sale.customerId === row.customerId);
        expect(row.total).toBe(sumTotals(customerSales));
      }
    }));
});
