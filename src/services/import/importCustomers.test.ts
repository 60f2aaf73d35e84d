import { findCustomer } from '@/db/customerRepository';
import { listCustomItems } from '@/db/customItemRepository';
import { deleteImportedRecords, listCustomerIdentities } from '@/db/importRepository';
import { listTags } from '@/db/tagRepository';
import { createTestContext } from '@tests/support/createTestContext';
import { failWrites } from '@tests/support/failWrites';
import { importFile } from '@tests/support/importFiles';
import {
  addCustomer,
  addCustomItem,
  addReservation,
  addSale,
  addTag,
} from '@tests/support/records';

const FILE =
  'Name,Phone,Tags,Height [number]\nAoki Rin,090-0000-0001,New,160\nAoki Ren,090-0000-0001,,';

function undoImport({ database }, { createdIds }) {
  return database.transaction((transaction) => deleteImportedRecords(transaction, createdIds));
}

describe('importCustomers', () => {
  it('keeps people who only share a phone number separate', async () => {
    const context = await createTestContext();
    await addCustomer(context.database, { name: 'Aoki Mei', phone: '090-0000-0001' });

    expect(await importFile(context, FILE)).toMatchObject({ newCount: 2, existingCount: 0 });
  });

  it('adds nobody when the same file is imported again', async () => {
    const context = await createTestContext();
    await importFile(context, FILE);

    expect(await importFile(context, FILE)).toMatchObject({ newCount: 0, existingCount: 2 });
  });

  it('matches a customer whose name and phone are written differently', async () => {
    const context = await createTestContext();
    await addCustomer(context.database, { name: 'ａｏｋｉ　ｒｉｎ', phone: '09000000001' });

    expect(await importFile(context, FILE)).toMatchObject({ newCount: 1, existingCount: 1 });
  });

  it('matches an edited customer by the exported id', async () => {
    const context = await createTestContext();
    const { id } = await addCustomer(context.database, { name: 'Married name' });

    expect(await importFile(context, `Name,Najimi ID\nMaiden name,${id}`)).toMatchObject({
      newCount: 0,
    });
  });

  it('adds both of two identical rows', async () => {
    expect(await importFile(await createTestContext(), 'Name\nAoki\nAoki')).toMatchObject({
      newCount: 2,
    });
  });

  it('reuses a tag whose name differs only in case', async () => {
    const context = await createTestContext();
    await addTag(context.database, { name: 'NEW' });

    await importFile(context, FILE);

    expect(await listTags(context.database)).toMatchObject([{ name: 'NEW', customerCount: 1 }]);
  });

  it('reuses a custom item whose type has changed since the export', async () => {
    const context = await createTestContext();
    await addCustomItem(context.database, { label: 'Height', type: 'text' });

    await importFile(context, FILE);

    expect(await listCustomItems(context.database)).toMatchObject([
      { type: 'text', valueCount: 1 },
    ]);
  });

  it('counts an imported last visit until a later sale', async () => {
    const context = await createTestContext();
    const { createdIds } = await importFile(context, 'Name,Last visit\nAoki,2026-11-02');
    const [customerId] = createdIds.customerIds;

    await addSale(context.database, { customerId, date: '2026-10-01' });

    expect((await findCustomer(context.database, customerId)).lastVisitDate).toBe('2026-11-02');
  });

  it('reports progress between batches', async () => {
    const onProgress = jest.fn();

    await importFile(await createTestContext(), `Name\n${'Aoki\n'.repeat(400)}`, onProgress);

    expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
  });

  it('adds nothing when a write fails', async () => {
    const context = await createTestContext();
    await failWrites(context.database, 'customer_search');

    await expect(importFile(context, FILE)).rejects.toThrow();

    expect(await listCustomerIdentities(context.database)).toEqual([]);
  });
});

describe('deleteImportedRecords', () => {
  it('removes the customers, tags and custom items that the import added', async () => {
    const context = await createTestContext();
    await addCustomer(context.database, { name: 'Earlier' });

    await undoImport(context, await importFile(context, FILE));

    expect(await listCustomerIdentities(context.database)).toMatchObject([{ name: 'Earlier' }]);
    expect(await listTags(context.database)).toEqual([]);
    expect(await listCustomItems(context.database)).toEqual([]);
  });

  it('keeps an imported customer who has since been booked', async () => {
    const context = await createTestContext();
    const result = await importFile(context, FILE);
    await addReservation(context.database, { customerId: result.createdIds.customerIds[0] });

    await undoImport(context, result);

    expect(await listCustomerIdentities(context.database)).toMatchObject([{ name: 'Aoki Rin' }]);
  });
});
