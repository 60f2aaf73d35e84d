import { ALL_DATES } from '@/domain/exportPeriod';
import { createI18n } from '@/i18n/i18n';
import { createTestContext } from '@tests/support/createTestContext';
import {
  addChart,
  addCustomer,
  addProduct,
  addReservation,
  addSale,
  buildSaleLine,
} from '@tests/support/records';

import { exportRecords } from './exportRecords';

const { t } = createI18n('en');

async function exportLines(context, kind, range = ALL_DATES) {
  await exportRecords(context, { kind, range }, t);
  return context.adapters.sharing.sharedItems[0].content.trimEnd().split('\r\n').slice(1);
}

describe('exportRecords', () => {
  it('writes a sale with its lines and amounts', async () => {
    const context = await createTestContext();
    const lines = [
      buildSaleLine({ unitPrice: 900 }),
      buildSaleLine({ nameSnapshot: 'Oil', unitPrice: 50, qty: 2 }),
    ];
    await addSale(context.database, { lines, discount: 100, payMethod: 'card' });

    expect(await exportLines(context, 'sales')).toEqual([
      '2027-01-14,11:00,Walk-in,Cut ¥900 × 1 / Oil ¥50 × 2,1000,100,900,Card',
    ]);
  });

  it('limits a discount to the subtotal', async () => {
    const context = await createTestContext();
    await addSale(context.database, { discount: 9000 });

    expect(await exportLines(context, 'sales')).toEqual([expect.stringContaining(',5000,5000,0,')]);
  });

  it('writes exactly the dates of the period, in order', async () => {
    const context = await createTestContext();
    for (const date of ['2026-12-16', '2026-12-15', '2026-01-10', '2026-01-09', '2026-02-28']) {
      await addSale(context.database, { date });
    }

    const lines = await exportLines(context, 'sales', {
      startDate: '2026-01-10',
      endDate: '2026-12-15',
    });

    expect(lines.map((line) => line.slice(0, 10))).toEqual([
      '2026-01-10',
      '2026-02-28',
      '2026-12-15',
    ]);
  });

  it('writes a reservation with its items and status', async () => {
    const context = await createTestContext();
    const product = await addProduct(context.database);
    await addReservation(context.database, {
      itemIds: [product.id],
      status: 'noshow',
      memo: 'Late',
    });

    expect(await exportLines(context, 'reservations')).toEqual([
      '2027-01-14,10:00,11:00,Sato Hana,Cut,No-show,Late',
    ]);
  });

  it("keeps a formula in a chart's customer name and text as text", async () => {
    const context = await createTestContext();
    const customer = await addCustomer(context.database, { name: '@Rin' });
    await addChart(context.database, {
      customerId: customer.id,
      template: 'beauty',
      body: '=1+1',
      fields: { menu: 'Cut' },
    });

    expect(await exportLines(context, 'charts')).toEqual([
      expect.stringMatching(/^2027-01-14,"'@Rin",Beauty,"'=1\+1",0,Cut,/),
    ]);
  });

  it('shares nothing for a period without records', async () => {
    expect(
      await exportRecords(await createTestContext(), { kind: 'sales', range: ALL_DATES }, t),
    ).toBe('empty');
  });
});
