import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { deviceDocumentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** The picker copies the document to the cache under another name, and may omit its size. */
function arrangeSelection(name, bytes) {
  const file = new File(Paths.cache, 'copy');
  file.write(new Uint8Array(bytes));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: file.uri }] });
}

describe('pickDocument', () => {
  it('resolves to null when the owner cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await deviceDocumentPicker.pickDocument()).toBeNull();
  });

  it('reports the original name and the size of the file', async () => {
    arrangeSelection('顧客.csv', [1, 2, 3]);

    expect(await deviceDocumentPicker.pickDocument()).toMatchObject({
      name: '顧客.csv',
      sizeBytes: 3,
    });
  });

  it('reads bytes that are not UTF-8 unchanged', async () => {
    const shiftJisBytes = [0x8d, 0xb2, 0x93, 0xa1];
    arrangeSelection('customers.csv', shiftJisBytes);

    const document = await deviceDocumentPicker.pickDocument();

    expect(Array.from(await document.readBytes())).toEqual(shiftJisBytes);
  });
});
