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

/** Returns the completed years on `date`, or null when the birth year is unknown. */
export function calculateAge(birthday: Birthday, date: LocalDate): number | null {
  if (!hasBirthYear(birthday)) return null;
  const yearDifference = Number(date.slice(0, 4)) - Number(birthday.slice(0, 4));
  return date.slice(5) < birthday.slice(5) ? yearDifference - 1 : yearDifference;
}
