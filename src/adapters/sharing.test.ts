import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { deviceSharing } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

function shareCsvParts(fileName, ...parts) {
  return deviceSharing.shareCsv(fileName, async (append) => parts.forEach((part) => append(part)));
}

describe('shareCsv', () => {
  it('shares the appended parts as one file', async () => {
    await shareCsvParts('customers.csv', 'name\r\n', '佐藤 花\r\n');

    expect(await getSharedFile().text()).toBe('name\r\n佐藤 花\r\n');
  });

  it('replaces an earlier file of the same name', async () => {
    await shareCsvParts('customers.csv', 'first');

    await shareCsvParts('customers.csv', 'second');

    expect(await getSharedFile().text()).toBe('second');
  });

  it('deletes the previously shared file', async () => {
    await shareCsvParts('customers.csv', 'name');
    const previousFile = getSharedFile();

    await shareCsvParts('sales.csv', 'total');

    expect(previousFile.exists).toBe(false);
  });

  it('shares nothing when writeContent rejects', async () => {
    const result = deviceSharing.shareCsv('sales.csv', () => Promise.reject(new Error('ENOSPC')));

    await expect(result).rejects.toThrow('ENOSPC');
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe('sharePdf', () => {
  beforeEach(() => {
    printToFileAsync.mockImplementation(async ({ html }) => {
      const file = new File(Paths.cache, 'printed.pdf');
      file.write(`PDF of ${html}`);
      return { uri: file.uri };
    });
  });

  it('shares the printed file under fileName', async () => {
    await deviceSharing.sharePdf('receipt.pdf', '<p>¥4,500</p>');

    const file = getSharedFile();
    expect([file.name, await file.text()]).toEqual(['receipt.pdf', 'PDF of <p>¥4,500</p>']);
  });

  it('prints on A4 paper', async () => {
    await deviceSharing.sharePdf('receipt.pdf', '<p>¥4,500</p>');

    expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ width: 595, height: 842 });
  });
});
