interface RoundedDuration {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

const DAYS_PER_WEEK = 7;
const DAYS_PER_YEAR = 365.25;
const DAYS_PER_MONTH = DAYS_PER_YEAR / 12;

/** Expresses `dayCount` in the unit that people use for a span of that length. */
export function roundDuration(dayCount: number): RoundedDuration {
  if (dayCount < 2 * DAYS_PER_WEEK && dayCount !== DAYS_PER_WEEK) {
    return { unit: 'day', count: dayCount };
  }
  if (dayCount <= 12 * DAYS_PER_WEEK) {
    return { unit: 'week', count: Math.round(dayCount / DAYS_PER_WEEK) };
  }
  if (dayCount < 2 * DAYS_PER_YEAR) {
    return { unit: 'month', count: Math.round(dayCount / DAYS_PER_MONTH) };
  }
  return { unit: 'year', count: Math.round(dayCount / DAYS_PER_YEAR) };
}
