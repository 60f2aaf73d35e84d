import { countDaysBetween, shiftDateByDays, shiftDateByMonths, type LocalDate } from './date';
import { encodeValidationMessage } from './validation';

export const MAX_WEEK_INTERVAL = 8;
const MIN_OCCURRENCE_COUNT = 2;
const MAX_REPEAT_MONTH_COUNT = 24;
const DAYS_PER_UNIT = { week: 7, month: 365.25 / 12 };

export interface RepeatInterval {
  intervalUnit: 'week' | 'month';
  intervalCount: number;
}

/** Defines a date for every integer index; `anchorDate` has index 0. */
export interface SeriesPattern extends RepeatInterval {
  anchorDate: LocalDate;
}

export interface RepeatRule extends RepeatInterval {
  /** `count` includes the first date, and `date` is inclusive. */
  end: { type: 'count'; count: number } | { type: 'date'; date: LocalDate };
}

/** What a form requests: no change, a new rule, or null to stop repeating. */
export type RepeatChange = 'unchanged' | RepeatRule | null;

export function createSeriesPattern(
  anchorDate: LocalDate,
  { intervalUnit, intervalCount }: RepeatInterval,
): SeriesPattern {
  return { anchorDate, intervalUnit, intervalCount };
}

export function areIntervalsEqual(first: RepeatInterval, second: RepeatInterval): boolean {
  return first.intervalUnit === second.intervalUnit && first.intervalCount === second.intervalCount;
}

/** Counts from `anchorDate`, so that the 31st returns after a shorter month. */
export function getOccurrenceDate(pattern: SeriesPattern, index: number): LocalDate {
  const unitCount = pattern.intervalCount * index;
  return pattern.intervalUnit === 'month'
    ? shiftDateByMonths(pattern.anchorDate, unitCount)
    : shiftDateByDays(pattern.anchorDate, unitCount * DAYS_PER_UNIT.week);
}

export function getNearestOccurrenceIndex(pattern: SeriesPattern, date: LocalDate): number {
  const intervalDays = DAYS_PER_UNIT[pattern.intervalUnit] * pattern.intervalCount;
  return Math.round(countDaysBetween(pattern.anchorDate, date) / intervalDays);
}

function getRepeatLimitDate(firstDate: LocalDate): LocalDate {
  return shiftDateByMonths(firstDate, MAX_REPEAT_MONTH_COUNT);
}

/** Returns the pattern's dates after `firstIndex`, up to and including `endDate`. */
export function listFollowingDates(
  pattern: SeriesPattern,
  firstIndex: number,
  endDate: LocalDate,
): LocalDate[] {
  const lastIndex = getNearestOccurrenceIndex(pattern, endDate);
  return Array.from({ length: Math.max(lastIndex - firstIndex, 0) }, (_, offset) =>
    getOccurrenceDate(pattern, firstIndex + offset + 1),
  ).filter((date) => date <= endDate);
}

export function getRuleEndDate(
  pattern: SeriesPattern,
  firstIndex: number,
  { end }: RepeatRule,
): LocalDate {
  return end.type === 'date' ? end.date : getOccurrenceDate(pattern, firstIndex + end.count - 1);
}

/** Returns a validation message unless `rule` repeats at least once and ends within 2 years. */
export function getRepeatError(firstDate: LocalDate, rule: RepeatChange): string | undefined {
  if (rule === 'unchanged' || rule === null) return undefined;
  const pattern = createSeriesPattern(firstDate, rule);
  const limitDate = getRepeatLimitDate(firstDate);

  if (rule.end.type === 'count') {
    const max = listFollowingDates(pattern, 0, limitDate).length + 1;
    return rule.end.count >= MIN_OCCURRENCE_COUNT && rule.end.count <= max
      ? undefined
      : encodeValidationMessage('repeat.errors.count', { min: MIN_OCCURRENCE_COUNT, max });
  }
  if (rule.end.date > limitDate) return encodeValidationMessage('repeat.errors.endTooLate');
  if (rule.end.date < getOccurrenceDate(pattern, 1)) {
    return encodeValidationMessage('repeat.errors.endTooEarly');
  }
  return undefined;
}
