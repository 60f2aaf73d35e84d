import { createTestContext } from '@tests/support/createTestContext';
import { addChart, addCustomer } from '@tests/support/records';

import {
  deleteChart,
  deleteCustomerCharts,
  findChart,
  listCharts,
  saveChart,
} from './chartRepository';
import { chartSearch } from './schema/charts';

describe('chartRepository', () => {
  let database;
  let customerId;

  beforeEach(async () => {
    ({ database } = await createTestContext());
    customerId = (await addCustomer(database)).id;
  });

  async function listBodies(page) {
    return (await listCharts(database, customerId, page)).map(({ body }) => body);
  }

  function saveChanges({ createdAt, ...chart }, changes) {
    return database.transaction((transaction) => saveChart(transaction, { ...chart, ...changes }));
  }

  it("lists only the customer's charts, newest first", async () => {
    await addChart(database, { customerId, date: '2027-01-14', body: 'morning' });
    await addChart(database, { customerId, date: '2027-01-14', body: 'evening' });
    await addChart(database, { customerId, date: '2026-12-02', body: 'December' });
    await addChart(database, { body: 'another customer' });

    expect(await listBodies({ limit: 10 })).toEqual(['evening', 'morning', 'December']);
  });

  it('continues a page at its offset', async () => {
    for (const body of ['1', '2', '3']) await addChart(database, { customerId, body });

    expect(await listBodies({ limit: 2, offset: 2 })).toEqual(['1']);
  });

  it('replaces the photos in their new order', async () => {
    const chart = await addChart(database, { customerId, photoHashes: ['a', 'b', 'c'] });

    await saveChanges(chart, { photoHashes: ['c', 'a'] });

    expect(await findChart(database, chart.id)).toMatchObject({ photoHashes: ['c', 'a'] });
  });

  it('replaces the search text', async () => {
    const chart = await addChart(database, { customerId, body: 'old' });

    await saveChanges(chart, { fields: { formula: 'アッシュ' }, body: 'New' });

    expect(await database.select().from(chartSearch)).toMatchObject([{ content: 'あっしゅ\nnew' }]);
  });

  it("removes a deleted chart's search text", async () => {
    const chart = await addChart(database, { customerId, body: 'text' });

    await deleteChart(database, chart.id);

    expect(await database.select().from(chartSearch)).toEqual([]);
  });

  describe('deleteCustomerCharts', () => {
    function deleteCharts() {
      return database.transaction((transaction) => deleteCustomerCharts(transaction, customerId));
    }

    it('returns each photo hash of the deleted charts once', async () => {
      await addChart(database, { customerId, photoHashes: ['a'] });
      await addChart(database, { customerId, photoHashes: ['a'] });
      await addChart(database, { photoHashes: ['b'] });

      expect(await deleteCharts()).toEqual(['a']);
    });

    it("deletes only that customer's charts", async () => {
      const ownChart = await addChart(database, { customerId });
      const otherChart = await addChart(database);

      await deleteCharts();

      expect(await findChart(database, ownChart.id)).toBeNull();
      expect(await findChart(database, otherChart.id)).toMatchObject({ id: otherChart.id });
    });
  });
});
