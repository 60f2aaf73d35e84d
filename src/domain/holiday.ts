import type { LocalDate } from './date';
import { HOLIDAY_NAME_INDEXES, HOLIDAY_NAMES } from './holidayTable.generated';
import type { Language } from './preferences';

/** Returns the name of the Japanese public holiday on `date`, for 1970 to 2050. */
export function getHolidayName(date: LocalDate): Record<Language, string> | undefined {
  const nameIndex = HOLIDAY_NAME_INDEXES[date.slice(0, 4)]?.[date.slice(5)];
  return nameIndex === undefined ? undefined : HOLIDAY_NAMES[nameIndex];
}
