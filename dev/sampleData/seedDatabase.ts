import { insertCustomers, recomputeLastVisitDates } from '@/db/customerRepository';
import type { Database, Transaction } from '@/db/database';
import { insertRows } from '@/db/insertRows';
import { charts, chartSearch } from '@/db/schema/charts';
import { customItems, tags } from '@/db/schema/customers';
import { products } from '@/db/schema/products';
import { reservationItems, reservations } from '@/db/schema/reservations';
import { saleLines, sales } from '@/db/schema/sales';
import { splitIntoBatches } from '@/domain/collections';
import { parseLocalDate, shiftDateByDays, toLocalDate } from '@/domain/date';
import type { Language } from '@/domain/preferences';
import { buildChartSearchRow } from '@/domain/searchText';

import { addWeeklyDayOff } from './addWeeklyDayOff';
import { buildCustomer, buildCustomItems, buildProducts, buildTags } from './buildCatalog';
import { addWorkingDay, createHistoryRows, type HistoryRows } from './buildWorkingDay';
import { createVisitorPicker } from './createVisitorPicker';
import { createRandom } from './random';

/** `usual` and `large` have about 10,000 and 100,000 each of reservations, sales and charts. */
export const SHOP_SIZES = {
  sample: { customerCount: 180, pastDayCount: 380, visitsPerDay: 5, chartRatio: 0.6 },
  usual: { customerCount: 1000, pastDayCount: 1167, visitsPerDay: 10, chartRatio: 1 },
  large: { customerCount: 10_000, pastDayCount: 11_670, visitsPerDay: 10, chartRatio: 1 },
};

type SeedOptions = (typeof SHOP_SIZES)['sample'] & { language: Language; seed?: number };

const FUTURE_DAY_COUNT = 28;
const CLOSED_WEEKDAY = 2;
const DAYS_PER_BATCH = 100;

export async function insertHistoryRows(transaction: Transaction, rows: HistoryRows) {
  await insertRows(transaction, reservations, rows.reservations);
  await insertRows(transaction, reservationItems, rows.reservationItems);
  await insertRows(transaction, sales, rows.sales);
  await insertRows(transaction, saleLines, rows.saleLines);
  await insertRows(transaction, charts, rows.charts);
  await insertRows(transaction, chartSearch, rows.charts.map(buildChartSearchRow));
}

/** Fills an empty database with a hair salon's history up to today, and its coming reservations. */
export async function seedDatabase(database: Database, options: SeedOptions): Promise<void> {
  const { language, pastDayCount, visitsPerDay, chartRatio, seed = 1 } = options;
  const random = createRandom(seed);
  const now = new Date();
  const shop = { random, language, now, chartRatio, products: buildProducts(random, language) };
  const tagRows = buildTags(random, language);
  const customItemRows = buildCustomItems(random, language);
  const customers = Array.from({ length: options.customerCount }, () =>
    buildCustomer(random, language, tagRows, customItemRows),
  );
  const customerIds = customers.map(({ id }) => id);
  const pickVisitors = createVisitorPicker(random, customerIds);
  const dayOffsets = Array.from(
    { length: pastDayCount + FUTURE_DAY_COUNT },
    (_, index) => index - pastDayCount,
  );

  const getDate = (dayOffset: number) => shiftDateByDays(toLocalDate(now), dayOffset);
  // The shop is always open today, so that the first screen has reservations.
  const isClosed = (dayOffset: number) =>
    dayOffset !== 0 && parseLocalDate(getDate(dayOffset)).getDay() === CLOSED_WEEKDAY;

  function addDay(rows: HistoryRows, dayOffset: number) {
    if (isClosed(dayOffset)) return;
    const bookedRatio = Math.min(1, 1 - dayOffset / FUTURE_DAY_COUNT);
    const variation = dayOffset === 0 ? 0 : random.nextInteger(-2, 2);
    const visitCount = Math.round((visitsPerDay + variation) * bookedRatio);
    const progress = (dayOffset + pastDayCount) / dayOffsets.length;
    addWorkingDay(rows, shop, getDate(dayOffset), pickVisitors(progress, visitCount));
  }

  await database.transaction(async (transaction) => {
    await insertRows(transaction, products, shop.products);
    await insertRows(transaction, tags, tagRows);
    await insertRows(transaction, customItems, customItemRows);
    await insertCustomers(transaction, customers);
    for (const batch of splitIntoBatches(dayOffsets, DAYS_PER_BATCH)) {
      const rows = createHistoryRows();
      for (const dayOffset of batch) addDay(rows, dayOffset);
      await insertHistoryRows(transaction, rows);
    }
    await addWeeklyDayOff(transaction, shop, dayOffsets.filter(isClosed).map(getDate));
    await recomputeLastVisitDates(transaction, customerIds);
  });
}
