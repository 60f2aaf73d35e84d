import { screen } from '@testing-library/react-native';

import { listCustomItems } from '@/db/customItemRepository';
import { listCustomerIdentities } from '@/db/importRepository';
import { advanceTime, answerDialog, tap } from '@tests/support/actions';
import { encodeUtf8 } from '@tests/support/importFiles';
import { addSale } from '@tests/support/records';
import { renderApp } from '@tests/support/renderApp';

async function chooseFile(text, documentOverrides = {}) {
  const bytes = encodeUtf8(text);
  const document = {
    name: 'list.csv',
    sizeBytes: bytes.length,
    readBytes: async () => bytes,
    ...documentOverrides,
  };
  const app = await renderApp({
    url: '/import',
    adapters: { documentPicker: { pickDocument: async () => document } },
  });
  await tap('Choose a file');
  return app;
}

async function finishImport() {
  await tap('Next');
  await tap(/^Import \d+ customer/);
}

describe('Import', () => {
  it('adds the customers of a file', async () => {
    const { database } = await chooseFile('Name\nAoki Rin');

    await finishImport();

    expect(screen.getByText('1 customer imported')).toBeOnTheScreen();
    expect(await listCustomerIdentities(database)).toMatchObject([{ name: 'Aoki Rin' }]);
  });

  it('adds nobody when it is discarded while running', async () => {
    const { database } = await chooseFile('Name\nAoki Rin');
    await tap('Next');
    // An open transaction holds the import back.
    const blockingTransaction = database.transaction(
      () => new Promise((resolve) => setTimeout(resolve, 10_000)),
    );
    await tap('Import 1 customer');

    await tap('Close');
    await answerDialog('Discard');
    await advanceTime(10_000);
    await blockingTransaction;

    expect(await listCustomerIdentities(database)).toEqual([]);
  });

  it('undoes an import', async () => {
    const { database } = await chooseFile('Name\nAoki Rin');
    await finishImport();

    await tap('Undo import');
    await answerDialog('Undo import');

    expect(await listCustomerIdentities(database)).toEqual([]);
  });

  it('leads to the possible duplicates that it has added', async () => {
    await chooseFile('Name\nAoki Rin\nAoki Rin');
    await finishImport();

    await tap('Review');

    expect(screen.getByText('Same name')).toBeOnTheScreen();
  });

  it('previews the value of a custom item', async () => {
    await chooseFile('Name,Pacemaker [yesno]\nAoki Rin,1');

    await tap('Next');

    expect(screen.getByText('Pacemaker: Yes')).toBeOnTheScreen();
  });

  it('sends a column to a new custom item', async () => {
    const { database } = await chooseFile('Name,Instrument\nAoki Rin,Piano');

    await tap('Instrument');
    await tap('New custom item: Instrument', 'radio');
    await finishImport();

    expect(await listCustomItems(database)).toMatchObject([{ label: 'Instrument', valueCount: 1 }]);
  });

  it('names the columns and rows that it leaves out', async () => {
    await chooseFile('Name,Client ID\nAoki Rin,1\n,2');

    await tap('Next');

    expect(screen.getByText('Columns that are not imported: Client ID')).toBeOnTheScreen();
    expect(screen.getByText('Row 3')).toBeOnTheScreen();
  });

  it('does not continue until an ambiguous date is answered', async () => {
    await chooseFile('Name,Birthday\nAoki Rin,3/7/1985');

    expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
  });

  it('reads dates in the order that the owner chose', async () => {
    const { database } = await chooseFile('Name,Birthday\nAoki Rin,3/7/1985');

    await tap('Jul 3, 1985', 'radio');
    await finishImport();

    expect(await listCustomerIdentities(database)).toMatchObject([{ birthday: '1985-07-03' }]);
  });

  it('imports a file whose headers it does not know', async () => {
    const { database } = await chooseFile('Pupil\nAoki Rin');

    await tap('Use as column names');
    await tap('Pupil');
    await tap('Name', 'radio');
    await finishImport();

    expect(await listCustomerIdentities(database)).toMatchObject([{ name: 'Aoki Rin' }]);
  });

  it('refuses a file over the size limit without reading it', async () => {
    const readBytes = jest.fn();

    await chooseFile('', { sizeBytes: 21 * 1024 * 1024, readBytes });

    expect(screen.getByText(/over 20 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });
});

describe('Export', () => {
  it("shares last year's sales", async () => {
    const { adapters } = await renderApp({
      url: '/data-transfer',
      arrange: ({ database }) => addSale(database, { date: '2026-06-01' }),
    });

    await tap('Last year', 'checkbox');
    await tap('Export sales');

    expect(adapters.sharing.sharedItems).toEqual([
      {
        fileName: 'najimi-sales-2026-01-01_2026-12-31.csv',
        content: expect.stringContaining('2026-06-01'),
      },
    ]);
  });

  it('says when the period has no records', async () => {
    await renderApp({ url: '/data-transfer' });

    await tap('Export sales');

    expect(screen.getByText('There is nothing to export.')).toBeOnTheScreen();
  });
});
