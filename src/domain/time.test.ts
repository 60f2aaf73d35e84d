import { areTimeRangesOverlapping, formatTime, toInstant, toMinuteOfDay } from './time';

describe('toInstant', () => {
  it.each(['2027-04-04', '2027-09-05'])(
    'keeps the wall-clock time on the transition day %s',
    (date) => {
      expect(toMinuteOfDay(toInstant(date, 600))).toBe(600);
    },
  );
});

describe('formatTime', () => {
  it('shows minute 1440 as 24:00', () => {
    expect(formatTime(1440)).toBe('24:00');
  });
});

describe('areTimeRangesOverlapping', () => {
  it('is true for ranges that share a minute', () => {
    expect(areTimeRangesOverlapping({ start: 600, end: 661 }, { start: 660, end: 720 })).toBe(true);
  });

  it('is false for back-to-back ranges', () => {
    expect(areTimeRangesOverlapping({ start: 600, end: 660 }, { start: 660, end: 720 })).toBe(
      false,
    );
  });
});
