import { formatCsvRows, unescapeCsvCell } from './csv';

describe('formatCsvRows', () => {
  it.each(['=1+1', '+81', '-a', '@b', '＝１', '=1\n+1', '09000000001'])('escapes %j', (text) => {
    expect(formatCsvRows([[text]])).toBe(`"'${text}"\r\n`);
  });

  it('leaves a negative number a number', () => {
    expect(formatCsvRows([[-5, 'a']])).toBe('-5,a\r\n');
  });
});

describe('unescapeCsvCell', () => {
  it('keeps an apostrophe that escapes nothing', () => {
    expect(unescapeCsvCell("'tis")).toBe("'tis");
  });
});
