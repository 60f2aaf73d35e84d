import { eraseCustomer } from '@/db/customerRepository';
import { createTestContext } from '@tests/support/createTestContext';
import { addCustomer, TODAY } from '@tests/support/records';

import { loadChartEditorData, saveCustomerChart } from './charts';

describe('the charts of a deleted customer', () => {
  let context;
  let customerId;

  beforeEach(async () => {
    context = await createTestContext();
    customerId = (await addCustomer(context.database)).id;
    await context.database.transaction((transaction) => eraseCustomer(transaction, customerId));
  });

  it('have no editor data', async () => {
    expect(await loadChartEditorData(context, { customerId })).toBeNull();
  });

  it('cannot be saved', async () => {
    const input = {
      id: 'chart',
      customerId,
      date: TODAY,
      template: 'free',
      fields: {},
      body: 'text',
      photoHashes: [],
    };

    await expect(saveCustomerChart(context, input)).rejects.toMatchObject({ code: 'notFound' });
  });
});
