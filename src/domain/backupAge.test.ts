import { calculateBackupAgeDays } from './backupAge';

describe('calculateBackupAgeDays', () => {
  it('counts calendar days on the wall clock', () => {
    expect(calculateBackupAgeDays(new Date(2027, 0, 13, 23, 59).toISOString(), '2027-01-14')).toBe(
      1,
    );
  });

  it('returns 0 for a backup that is dated after today', () => {
    expect(calculateBackupAgeDays(new Date(2027, 0, 16).toISOString(), '2027-01-14')).toBe(0);
  });
});
