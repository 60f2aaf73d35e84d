import { createTestContext } from '@tests/support/createTestContext';
import { addVisits } from '@tests/support/customers';
import { addCustomer, addReservation, addSale } from '@tests/support/records';

import { getCustomerStats } from './customerStatsRepository';

describe('getCustomerStats', () => {
  let database;
  let customerId;

  beforeEach(async () => {
    ({ database } = await createTestContext());
    customerId = (await addCustomer(database)).id;
  });

  it('counts two sales on one date as one visit, and sums both', async () => {
    await addVisits(database, customerId, ['2027-01-05', '2027-01-05']);

    expect(await getCustomerStats(database, customerId)).toMatchObject({
      visitCount: 1,
      totalSpend: 10_000,
      medianVisitIntervalDays: null,
    });
  });

  it('takes the median gap between visits as the usual interval', async () => {
    await addVisits(database, customerId, ['2026-01-01', '2026-10-01', '2026-10-29', '2026-12-10']);

    expect((await getCustomerStats(database, customerId)).medianVisitIntervalDays).toBe(42);
  });

  it('counts no-shows and no other status', async () => {
    for (const status of ['noshow', 'cancelled', 'booked']) {
      await addReservation(database, { customerId, status });
    }

    expect((await getCustomerStats(database, customerId)).noShowCount).toBe(1);
  });

  it("ignores another customer's records", async () => {
    const reservation = await addReservation(database, { status: 'noshow' });
    await addSale(database, { customerId: reservation.customerId });

    expect(await getCustomerStats(database, customerId)).toEqual({
      totalSpend: 0,
      visitCount: 0,
      noShowCount: 0,
      medianVisitIntervalDays: null,
    });
  });
});
