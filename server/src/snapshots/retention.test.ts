import { describe, expect, it } from 'vitest';

import { selectExpiredSnapshots } from './retention.js';

const POLICY = { now: new Date('2030-01-15'), snapshotCount: 2, monthCount: 3 };

function selectExpiredDates(dates: string[]): string[] {
  const snapshots = dates.map((date) => ({ date, createdAt: new Date(date) }));
  return selectExpiredSnapshots(snapshots, POLICY).map(({ date }) => date);
}

describe('selectExpiredSnapshots', () => {
  it('keeps the latest snapshots however old they are', () => {
    expect(selectExpiredDates(['2020-01-03', '2020-01-02', '2020-01-01'])).toEqual(['2020-01-01']);
  });

  it('keeps only the last snapshot of a previous month', () => {
    const dates = ['2030-01-15', '2030-01-14', '2029-12-31', '2029-12-30'];

    expect(selectExpiredDates(dates)).toEqual(['2029-12-30']);
  });

  it('counts calendar months, including those without a snapshot', () => {
    const dates = ['2030-01-15', '2030-01-14', '2029-10-01', '2029-09-30'];

    expect(selectExpiredDates(dates)).toEqual(['2029-09-30']);
  });

  it('keeps no second snapshot for a month whose last is among the latest', () => {
    expect(selectExpiredDates(['2030-01-15', '2029-12-31', '2029-12-30'])).toEqual(['2029-12-30']);
  });
});
