import fc from 'fast-check';

import { formatAxisAmount, getAxisMaximum } from './graphAxis';

describe('getAxisMaximum', () => {
  it.each([
    [0, 1000],
    [4500, 5000],
    [80_000, 80_000],
    [80_001, 100_000],
    [99_999_999, 100_000_000],
  ])('rounds %d up to %d', (maxTotal, expected) => {
    expect(getAxisMaximum(maxTotal)).toBe(expected);
  });

  it('lets the tallest bar fill between two thirds and all of the axis', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1000, max: 1e11 }), (maxTotal) => {
        const ratio = maxTotal / getAxisMaximum(maxTotal);
        expect(ratio).toBeGreaterThanOrEqual(2 / 3);
        expect(ratio).toBeLessThanOrEqual(1);
      }),
    );
  });
});

describe('formatAxisAmount', () => {
  it.each([
    [0, '0', '0'],
    [2500, '2.5k', '2,500'],
    [80_000, '80k', '8万'],
    [1_500_000, '1.5M', '150万'],
    [100_000_000, '100M', '1億'],
  ])('formats %d as %s and %s', (amount, english, japanese) => {
    expect([formatAxisAmount(amount, 'en'), formatAxisAmount(amount, 'ja')]).toEqual([
      english,
      japanese,
    ]);
  });
});
