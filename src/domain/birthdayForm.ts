import { z } from 'zod';

import { hasBirthYear, isBirthday, toBirthdayDate, type Birthday } from './birthday';
import { getToday } from './date';
import { encodeValidationMessage } from './validation';

const MIN_BIRTH_YEAR = 1900;

const ERAS = [
  { era: 'showa', firstYear: 1926, lastYear: 1989 },
  { era: 'heisei', firstYear: 1989, lastYear: 2019 },
  { era: 'reiwa', firstYear: 2019, lastYear: Infinity },
] as const;

export interface BirthdayParts {
  year: string;
  month: string;
  day: string;
}

export interface BirthYearSuggestion {
  year: number;
  /** Set when the typed digits are read as a year of a Japanese era. */
  eraYear?: { era: (typeof ERAS)[number]['era']; count: number };
}

export function toBirthdayParts(birthday: Birthday | null): BirthdayParts {
  if (birthday === null) return { year: '', month: '', day: '' };
  const [year = '', month = '', day = ''] = toBirthdayDate(birthday)
    .split('-')
    .map((part) => String(Number(part)));
  return { year: hasBirthYear(birthday) ? year : '', month, day };
}

function joinBirthdayParts({ year, month, day }: BirthdayParts): Birthday {
  return `${year || '-'}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function isBlank(parts: BirthdayParts): boolean {
  return Object.values(parts).every((part) => part === '');
}

function findProblem(parts: BirthdayParts) {
  if (isBlank(parts)) return undefined;
  const { year } = parts;
  if (year !== '' && !(/^\d{4}$/.test(year) && Number(year) >= MIN_BIRTH_YEAR))
    return 'invalidYear';
  const birthday = joinBirthdayParts(parts);
  if (!isBirthday(birthday)) return 'invalidDate';
  return toBirthdayDate(birthday) > getToday() ? 'futureDate' : undefined;
}

const partSchema = z.string().normalize('NFKC').trim();

/** Parses the three typed fields to a Birthday, or to null when all are blank. */
export const birthdayPartsSchema = z
  .object({ year: partSchema, month: partSchema, day: partSchema })
  .superRefine((parts, context) => {
    const problem = findProblem(parts);
    if (problem) context.addIssue(encodeValidationMessage(`customer.birthday.${problem}`));
  })
  .transform((parts) => (isBlank(parts) ? null : joinBirthdayParts(parts)));

/** Returns the years that one or two typed digits can mean: `60` is 1960 or Showa 60. */
export function listBirthYearSuggestions(text: string, currentYear: number): BirthYearSuggestion[] {
  const digits = partSchema.parse(text);
  if (!/^\d{1,2}$/.test(digits)) return [];
  const count = Number(digits);

  const abbreviatedYear = currentYear - ((currentYear - count) % 100);
  const eraSuggestions = ERAS.flatMap(({ era, firstYear, lastYear }) => {
    const year = firstYear + count - 1;
    const isInEra = year >= firstYear && year <= Math.min(lastYear, currentYear);
    return isInEra ? [{ year, eraYear: { era, count } }] : [];
  });
  return digits.length === 2 ? [{ year: abbreviatedYear }, ...eraSuggestions] : eraSuggestions;
}
