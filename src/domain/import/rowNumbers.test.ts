import { formatRowNumbers } from './rowNumbers';

describe('formatRowNumbers', () => {
  it('writes consecutive numbers as a range', () => {
    expect(formatRowNumbers([3, 8, 9, 10, 12])).toBe('3, 8–10, 12');
  });
});
