import { encodeShiftJis, encodeUtf8 } from '@tests/support/importFiles';

import { readSheet } from './readSheet';

const TEXT = '氏名,備考\n髙田　舞,"①予約優先\n②現金"\n';
const EXPECTED_SHEET = {
  header: { rowNumber: 1, cells: ['氏名', '備考'] },
  rows: [{ rowNumber: 2, cells: ['髙田　舞', '①予約優先\n②現金'] }],
};

const readText = (text) => readSheet(encodeUtf8(text));

describe('readSheet', () => {
  it.each([
    ['UTF-8', encodeUtf8(TEXT)],
    ['UTF-8 with a byte order mark', encodeUtf8(`\uFEFF${TEXT}`)],
    ['Shift_JIS', encodeShiftJis(TEXT)],
    ['UTF-16', new Uint8Array(Buffer.from(`\uFEFF${TEXT}`, 'utf16le'))],
  ])('decodes %s', (_encoding, bytes) => {
    expect(readSheet(bytes)).toEqual({ sheet: EXPECTED_SHEET });
  });

  it.each(['\t', ';', '|'])('splits at %j', (separator) => {
    expect(readText(TEXT.replaceAll(',', separator))).toEqual({ sheet: EXPECTED_SHEET });
  });

  it.each(['\r\n', '\r'])('accepts the line end %j', (lineEnd) => {
    expect(readText(TEXT.replaceAll('\n', lineEnd))).toEqual({ sheet: EXPECTED_SHEET });
  });

  it('skips a title and empty rows, and keeps the row numbers', () => {
    const { sheet } = readText('Clients, spring list\n\nName\tPhone\n\t\nAoki Rin\t03-0000-0001\n');

    expect(sheet.rows).toEqual([{ rowNumber: 5, cells: ['Aoki Rin', '03-0000-0001'] }]);
  });

  it('skips a repeated header', () => {
    expect(readText('Name,Phone\nA,1\nName,Phone\nB,2').sheet.rows).toHaveLength(2);
  });

  it('keeps the first row when no header is known', () => {
    expect(readText('Aoki Rin,03-0000-0001').sheet).toMatchObject({
      header: null,
      rows: [{ rowNumber: 1 }],
    });
  });

  it('names the row of an unclosed quotation mark', () => {
    expect(readText('Name,Memo\nA,ok\nB,"open\nC,lost')).toEqual({
      problem: { cause: 'unclosedQuote', rowNumber: 3 },
    });
  });

  it.each([
    ['workbook', Uint8Array.of(80, 75, 3, 4, 20, 0)],
    ['notText', encodeUtf8('%PDF-1.7 a binary stream follows here\0')],
    ['noRows', encodeUtf8('Name,Phone\n')],
    ['tooLarge', new Uint8Array(20 * 1024 * 1024 + 1)],
    ['tooManyRows', encodeUtf8(`Name\n${'A\n'.repeat(50_001)}`)],
  ])('refuses a file with the cause %s', (cause, bytes) => {
    expect(readSheet(bytes)).toEqual({ problem: { cause } });
  });
});
