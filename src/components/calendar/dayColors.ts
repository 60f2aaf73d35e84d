import type { DayType } from '@/domain/calendar';
import type { ColorToken } from '@/theme/colors';

export const DAY_COLORS: Record<DayType, ColorToken> = {
  weekday: 'text',
  saturday: 'info',
  sundayOrHoliday: 'danger',
};
