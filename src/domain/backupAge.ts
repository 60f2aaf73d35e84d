import { countDaysBetween, toLocalDate, type LocalDate } from './date';

const REMINDER_AGE_DAYS = 7;

/** Counts calendar days since the ISO 8601 instant `lastBackupAt`; 0 if the clock was set back. */
export function calculateBackupAgeDays(lastBackupAt: string, today: LocalDate): number {
  return Math.max(0, countDaysBetween(toLocalDate(new Date(lastBackupAt)), today));
}

export function isBackupDue(ageDays: number): boolean {
  return ageDays >= REMINDER_AGE_DAYS;
}
