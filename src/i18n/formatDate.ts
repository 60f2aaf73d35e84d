import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';

import { parseLocalDate, type LocalDate } from '@/domain/date';
import type { Language } from '@/domain/preferences';

const LOCALES = { en: enUS, ja };

const PATTERNS = {
  /** Thu, Jan 14 */
  weekdayMonthDay: { en: 'EEE, MMM d', ja: 'M月d日(E)' },
  /** Thu, Jan 14, 2027 */
  weekdayFull: { en: 'EEE, MMM d, yyyy', ja: 'yyyy年M月d日(E)' },
  /** Jan 14 */
  monthDay: { en: 'MMM d', ja: 'M月d日' },
  /** Jan 14, 2027 */
  full: { en: 'MMM d, yyyy', ja: 'yyyy年M月d日' },
  /** January 2027 */
  yearMonth: { en: 'MMMM yyyy', ja: 'yyyy年M月' },
  /** 2027 */
  year: { en: 'yyyy', ja: 'yyyy年' },
  /** Jan */
  month: { en: 'MMM', ja: 'M月' },
  /** Thu */
  weekday: { en: 'EEE', ja: 'E' },
  /** T */
  weekdayInitial: { en: 'EEEEE', ja: 'E' },
} satisfies Record<string, Record<Language, string>>;

export type DateStyle = keyof typeof PATTERNS;

export function formatDate(date: LocalDate, style: DateStyle, language: Language): string {
  return format(parseLocalDate(date), PATTERNS[style][language], { locale: LOCALES[language] });
}
