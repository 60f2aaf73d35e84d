import { shiftDateByMonths, type LocalDate } from './date';
import type { RepeatChange, RepeatInterval, RepeatRule } from './repeat';

const DEFAULT_COUNT = 4;
const DEFAULT_MONTH_COUNT = 3;

export type RepeatFrequency = 'never' | RepeatInterval['intervalUnit'];

/** Holds a value for every control, so that switching between them loses nothing. */
export interface RepeatFormValues {
  frequency: RepeatFrequency;
  weekCount: number;
  endType: RepeatRule['end']['type'];
  countText: string;
  endDate: LocalDate;
}

export function toRepeatFormValues(
  rule: RepeatRule | null,
  firstDate: LocalDate,
): RepeatFormValues {
  return {
    frequency: rule?.intervalUnit ?? 'never',
    weekCount: rule?.intervalCount ?? 1,
    endType: rule?.end.type ?? 'count',
    countText: String(rule?.end.type === 'count' ? rule.end.count : DEFAULT_COUNT),
    endDate:
      rule?.end.type === 'date' ? rule.end.date : shiftDateByMonths(firstDate, DEFAULT_MONTH_COUNT),
  };
}

/** Text that is not a whole number reads as a count of 0, which getRepeatError rejects. */
function parseCount(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : 0;
}

export function toRepeatRule(values: RepeatFormValues): RepeatRule | null {
  if (values.frequency === 'never') return null;
  return {
    intervalUnit: values.frequency,
    intervalCount: values.frequency === 'week' ? values.weekCount : 1,
    end:
      values.endType === 'count'
        ? { type: 'count', count: parseCount(values.countText) }
        : { type: 'date', date: values.endDate },
  };
}

/** Returns 'unchanged' for the stored rule, so that confirming it edits no other occurrence. */
export function toRepeatChange(
  rule: RepeatRule | null,
  storedRule: RepeatRule | null,
): RepeatChange {
  return JSON.stringify(rule) === JSON.stringify(storedRule) ? 'unchanged' : rule;
}
