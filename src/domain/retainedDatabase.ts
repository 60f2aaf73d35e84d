import { addDays } from 'date-fns/addDays';

import type { Preferences } from './preferences';

export const RETENTION_DAY_COUNT = 7;

/** A database that a restore or an undo replaced, with the preferences of that moment. */
export interface RetainedDatabase {
  name: string;
  replacedAtMs: number;
  customerCount: number;
  preferences: Preferences;
}

export function getRetentionEnd({ replacedAtMs }: RetainedDatabase): Date {
  return addDays(replacedAtMs, RETENTION_DAY_COUNT);
}
