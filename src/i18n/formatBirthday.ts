import { hasBirthYear, toBirthdayDate, type Birthday } from '@/domain/birthday';
import type { Language } from '@/domain/preferences';

import { formatDate } from './formatDate';

/** "Mar 5, 1985", or "Mar 5" when the year is unknown. */
export function formatBirthday(birthday: Birthday, language: Language): string {
  const style = hasBirthYear(birthday) ? 'full' : 'monthDay';
  return formatDate(toBirthdayDate(birthday), style, language);
}
