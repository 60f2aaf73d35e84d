import { isLocalDate, type LocalDate } from './date';

/** `YYYY-MM-DD`, or `--MM-DD` when the year is unknown. */
export type Birthday = string;

const LEAP_YEAR = '2000';

export function hasBirthYear(birthday: Birthday): boolean {
  return !birthday.startsWith('--');
}

/** Substitutes a leap year for an unknown year, so that February 29 is representable. */
export function toBirthdayDate(birthday: Birthday): LocalDate {
  return hasBirthYear(birthday) ? birthday : `${LEAP_YEAR}${birthday.slice(1)}`;
}

export function isBirthday(text: string): boolean {
  return isLocalDate(toBirthdayDate(text));
}
