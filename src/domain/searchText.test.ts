import { createCustomerInput } from './customer';
import { buildChartSearchRow, buildCustomerSearchRow, buildCustomerSortKey } from './searchText';

describe('buildCustomerSortKey', () => {
  function sortReadings(readings) {
    const getKey = (nameReading) => buildCustomerSortKey({ name: 'Name', nameReading });
    return [...readings].sort((first, second) => (getKey(first) < getKey(second) ? -1 : 1));
  }

  it.each([
    ['script and width', ['あべ', 'イトウ', 'ｳｴﾀﾞ', 'えんどう']],
    ['voicing marks', ['かとう', 'がもう', 'かわい']],
    ['small kana', ['きよこ', 'きょん']],
    ['a long vowel mark', ['マーク', 'まい']],
    ['Latin case and accents', ['Dan', 'Émile', 'eve']],
  ])('is in dictionary order regardless of %s', (_difference, expected) => {
    expect(sortReadings([...expected].reverse())).toEqual(expected);
  });

  it('orders an unvoiced reading before its voiced form and both before a longer one', () => {
    expect(sortReadings(['やまさきあ', 'やまざき', 'やまさき'])).toEqual([
      'やまさき',
      'やまざき',
      'やまさきあ',
    ]);
  });

  it('falls back to the name', () => {
    expect(buildCustomerSortKey({ name: 'サトウ ハナ', nameReading: null })).toBe('さとうはな');
  });
});

describe('buildCustomerSearchRow', () => {
  it('includes text and number values', () => {
    const custom = { hairType: 'Curly', height: 160 };

    const row = buildCustomerSearchRow(
      createCustomerInput({ id: 'id', name: 'Sato', custom }),
      new Map(),
    );

    expect(row.profile).toBe('sato\ncurly\n160');
  });
});

describe('buildChartSearchRow', () => {
  it('includes the fields and the body', () => {
    const chart = {
      id: 'chart',
      customerId: 'customer',
      fields: { formula: 'Ash 8' },
      body: 'Trim',
    };

    expect(buildChartSearchRow(chart).content).toBe('ash8\ntrim');
  });
});
