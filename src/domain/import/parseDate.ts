import { isBirthday, type Birthday } from '../birthday';
import { shiftDateByDays } from '../date';

/** How to read a date such as 3/7/1985. */
export type DateOrder = 'monthFirst' | 'dayFirst';

/** The Gregorian year before each era's first year. */
const ERA_OFFSETS: Record<string, number> = {
  明治: 1867,
  m: 1867,
  大正: 1911,
  t: 1911,
  昭和: 1925,
  s: 1925,
  平成: 1988,
  h: 1988,
  令和: 2018,
  r: 2018,
};

const MONTH_NAMES = [
  'jan',
  'feb',
  'mar',
  'apr',
  'may',
  'jun',
  'jul',
  'aug',
  'sep',
  'oct',
  'nov',
  'dec',
];

const ERA_PATTERN =
  /^(明治|大正|昭和|平成|令和|[mtshr])\.?(元|\d{1,2})[年./-](\d{1,2})[月./-](\d{1,2})日?$/;
const YEAR_FIRST_PATTERN = /^(\d{4})[年./-](\d{1,2})[月./-](\d{1,2})日?$|^(\d{4})(\d{2})(\d{2})$/;
const MONTH_DAY_PATTERN = /^(\d{1,2})月(\d{1,2})日$|^--(\d{2})-?(\d{2})$/;
const DAY_MONTH_NAME_PATTERN = /^(\d{1,2})(?:st|nd|rd|th)?-?([a-z]{3})[a-z]*[.,-]*(\d{4})?$/;
const MONTH_NAME_DAY_PATTERN = /^([a-z]{3})[a-z]*[.-]?(\d{1,2})(?:st|nd|rd|th)?[,-]?(\d{4})?$/;
/** Excel saves a date without a date format as its day count; these cover 1927 to 2064. */
const SERIAL_NUMBER_PATTERN = /^[1-5]\d{4}$/;
const SERIAL_NUMBER_EPOCH = '1899-12-30';
const YEAR_LAST_PATTERN = /^(\d{1,2})[./-](\d{1,2})(?:[./-](\d{4}))?$/;

/** Folds width and case, and removes a time of day, a weekday in brackets and spaces. */
function normalizeDateText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?:t|,?\s+)\d{1,2}:\d{2}.*$/, '')
    .replace(/\(.*\)|生まれ|生$|\s/g, '');
}

/** A missing year, or Square's year 0000, gives a date without a year. */
function buildDate(
  year: string | number | undefined,
  month: string | number | undefined,
  day: string | undefined,
) {
  const monthDay = [month, day].map((part) => String(part).padStart(2, '0')).join('-');
  const date = Number(year) > 0 ? `${year}-${monthDay}` : `--${monthDay}`;
  return isBirthday(date) ? date : undefined;
}

function getMonthNumber(name = ''): number {
  return MONTH_NAMES.indexOf(name) + 1;
}

function matchGroups(pattern: RegExp, text: string): (string | undefined)[] | undefined {
  return pattern
    .exec(text)
    ?.slice(1)
    .filter((group) => group !== undefined);
}

function parseUnambiguousDate(text: string): Birthday | undefined {
  const era = matchGroups(ERA_PATTERN, text);
  if (era) {
    const [name = '', year, month, day] = era;
    return buildDate((ERA_OFFSETS[name] ?? 0) + (year === '元' ? 1 : Number(year)), month, day);
  }
  if (SERIAL_NUMBER_PATTERN.test(text)) return shiftDateByDays(SERIAL_NUMBER_EPOCH, Number(text));

  const yearFirst = matchGroups(YEAR_FIRST_PATTERN, text);
  if (yearFirst) return buildDate(yearFirst[0], yearFirst[1], yearFirst[2]);

  const monthDay = matchGroups(MONTH_DAY_PATTERN, text);
  if (monthDay) return buildDate(undefined, monthDay[0], monthDay[1]);

  const dayFirst = matchGroups(DAY_MONTH_NAME_PATTERN, text);
  if (dayFirst) return buildDate(dayFirst[2], getMonthNumber(dayFirst[1]), dayFirst[0]);

  const monthFirst = matchGroups(MONTH_NAME_DAY_PATTERN, text);
  return monthFirst && buildDate(monthFirst[2], getMonthNumber(monthFirst[0]), monthFirst[1]);
}

/** Returns what `text` means in each order; a reading is undefined when it is not a real date. */
function listDateReadings(text: string): Record<DateOrder, Birthday | undefined> {
  const normalizedText = normalizeDateText(text);
  const yearLast = matchGroups(YEAR_LAST_PATTERN, normalizedText);
  if (yearLast) {
    const [first, second, year] = yearLast;
    return { monthFirst: buildDate(year, first, second), dayFirst: buildDate(year, second, first) };
  }
  const date = parseUnambiguousDate(normalizedText);
  return { monthFirst: date, dayFirst: date };
}

/** Returns `YYYY-MM-DD` or `--MM-DD`. A two-digit year is unreadable, because its century is unknown. */
export function parseImportedDate(text: string, order: DateOrder): Birthday | undefined {
  const readings = listDateReadings(text);
  return readings[order] ?? readings.monthFirst ?? readings.dayFirst;
}

/** Returns the order that the dates themselves prove, or else a date about which to ask the owner. */
export function detectDateOrder(texts: string[]): { order: DateOrder } | { ambiguousText: string } {
  const provenOrders = new Set<DateOrder>();
  let ambiguousText: string | undefined;

  for (const text of texts) {
    const { monthFirst, dayFirst } = listDateReadings(text);
    if (monthFirst === dayFirst) continue;
    if (monthFirst && dayFirst) ambiguousText ??= text;
    else provenOrders.add(monthFirst ? 'monthFirst' : 'dayFirst');
  }

  const [order = 'monthFirst'] = provenOrders;
  return ambiguousText !== undefined && provenOrders.size !== 1 ? { ambiguousText } : { order };
}
