import { calculateAge, isBirthday } from './birthday';

describe('isBirthday', () => {
  it.each(['1985-03-05', '--03-05', '--02-29'])('accepts %s', (text) => {
    expect(isBirthday(text)).toBe(true);
  });

  it.each(['1985-02-29', '--13-01', '03-05', ''])('rejects %j', (text) => {
    expect(isBirthday(text)).toBe(false);
  });
});

describe('calculateAge', () => {
  it.each([
    ['1985-03-05', '2027-03-04', 41],
    ['1985-03-05', '2027-03-05', 42],
    ['2000-02-29', '2027-02-28', 26],
    ['2000-02-29', '2027-03-01', 27],
  ])('counts from %s to %s as %i', (birthday, date, expected) => {
    expect(calculateAge(birthday, date)).toBe(expected);
  });

  it('returns null without a birth year', () => {
    expect(calculateAge('--03-05', '2027-01-14')).toBeNull();
  });
});
