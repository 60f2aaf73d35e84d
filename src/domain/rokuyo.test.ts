import { getRokuyo } from './rokuyo';

describe('getRokuyo', () => {
  it.each([
    ['2026-02-17', 'sensho'],
    ['2026-10-10', 'sensho'],
    ['2026-10-11', 'senbu'],
    ['2027-02-06', 'taian'],
    ['2033-12-30', 'sensho'],
  ])('labels %s as %s', (date, expectedRokuyo) => {
    expect(getRokuyo(date)).toBe(expectedRokuyo);
  });

  it('advances through the cycle within a lunar month', () => {
    const labels = [17, 18, 19, 20, 21, 22].map((day) => getRokuyo(`2026-02-${day}`));

    expect(labels).toEqual(['sensho', 'tomobiki', 'senbu', 'butsumetsu', 'taian', 'shakko']);
  });

  it('starts leap month 11 of 2033 with the same label as month 11', () => {
    expect([getRokuyo('2033-11-22'), getRokuyo('2033-12-22')]).toEqual(['taian', 'taian']);
  });

  it.each(['1900-01-01', '2100-12-31'])('labels %s, at the limit of the range', (date) => {
    expect(getRokuyo(date)).toBe('shakko');
  });

  it.each(['1899-12-31', '2101-01-01', 'tomorrow'])('returns undefined for %s', (date) => {
    expect(getRokuyo(date)).toBeUndefined();
  });
});
