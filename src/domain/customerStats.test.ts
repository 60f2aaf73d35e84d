import { calculateMedianInterval } from './customerStats';

describe('calculateMedianInterval', () => {
  it('returns the middle gap, whatever one long absence', () => {
    expect(calculateMedianInterval([0, 28, 58, 400])).toBe(30);
  });

  it('rounds the mean of the two middle gaps', () => {
    expect(calculateMedianInterval([0, 10, 25])).toBe(13);
  });

  it('accepts unordered days', () => {
    expect(calculateMedianInterval([100, 9, 2, 16])).toBe(7);
  });

  it.each([[[]], [[5]]])('returns null for %j', (dayNumbers) => {
    expect(calculateMedianInterval(dayNumbers)).toBeNull();
  });
});
