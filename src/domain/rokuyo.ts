import { countDaysBetween, type LocalDate } from './date';
import { FIRST_LUNAR_MONTH, LUNAR_MONTH_CODES, ROKUYO_RANGE } from './rokuyoTable.generated';

/** Indexed by (lunar month + lunar day) mod 6. */
const ROKUYO_CYCLE = ['taian', 'shakko', 'sensho', 'tomobiki', 'senbu', 'butsumetsu'] as const;
type Rokuyo = (typeof ROKUYO_CYCLE)[number];

const MEAN_LUNAR_MONTH_DAYS = 29.53059;

interface LunarMonth {
  /** Days since `FIRST_LUNAR_MONTH.startDate`. */
  startDayIndex: number;
  monthNumber: number;
}

function decodeLunarMonths(): LunarMonth[] {
  const months: LunarMonth[] = [];
  let startDayIndex = 0;
  let monthNumber = FIRST_LUNAR_MONTH.monthNumber - 1;
  for (const code of LUNAR_MONTH_CODES) {
    // A leap month takes the preceding month's number.
    const isLeap = code === 'S' || code === 'L';
    if (!isLeap) monthNumber = (monthNumber % 12) + 1;
    months.push({ startDayIndex, monthNumber });
    startDayIndex += code === 'l' || code === 'L' ? 30 : 29;
  }
  return months;
}

const LUNAR_MONTHS = decodeLunarMonths();

function findLunarMonth(dayIndex: number): LunarMonth | undefined {
  // A month starts within two days of its mean start, so the nearest mean start leaves two candidates.
  const nearestIndex = Math.round(dayIndex / MEAN_LUNAR_MONTH_DAYS);
  return [LUNAR_MONTHS[nearestIndex], LUNAR_MONTHS[nearestIndex - 1]].find(
    (month) => month !== undefined && month.startDayIndex <= dayIndex,
  );
}

/** Returns undefined for a date outside 1900–2100. */
export function getRokuyo(date: LocalDate): Rokuyo | undefined {
  if (date < ROKUYO_RANGE.startDate || date > ROKUYO_RANGE.endDate) return undefined;
  const dayIndex = countDaysBetween(FIRST_LUNAR_MONTH.startDate, date);
  const month = findLunarMonth(dayIndex);
  if (!month) return undefined;
  const lunarDay = dayIndex - month.startDayIndex + 1;
  return ROKUYO_CYCLE[(month.monthNumber + lunarDay) % ROKUYO_CYCLE.length];
}
