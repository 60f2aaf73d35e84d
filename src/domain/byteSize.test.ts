import { formatByteSize } from './byteSize';

describe('formatByteSize', () => {
  it.each([
    [1, '1 KB'],
    [820_000, '820 KB'],
    [999_900, '1 MB'],
    [7_440_000, '7.4 MB'],
    [12_400_000, '12 MB'],
    [999_700_000, '1 GB'],
    [20_000_000_000, '20 GB'],
  ])('formats %d bytes as %s', (byteCount, expectedText) => {
    expect(formatByteSize(byteCount)).toBe(expectedText);
  });
});
