import { countDaysBetween, shiftDateByDays, type LocalDate } from './date';
import {
  areIntervalsEqual,
  createSeriesPattern,
  getNearestOccurrenceIndex,
  getOccurrenceDate,
  getRuleEndDate,
  listFollowingDates,
  type RepeatChange,
  type RepeatRule,
  type SeriesPattern,
} from './repeat';
import type { ReservationStatus } from './reservation';
import type { RepeatingSlot, TimeSlot } from './timeSlot';

/** A reservation or a blocked time, which has no status. */
export interface Occurrence extends TimeSlot {
  id: string;
  seriesId: string | null;
  status?: ReservationStatus;
}

export type SeriesScope = 'single' | 'following';

/** A stored occurrence with the rest of its series. */
export interface OccurrenceDetail<Item extends Occurrence = Occurrence> {
  occurrence: Item;
  /** Null when the occurrence does not repeat. */
  pattern: SeriesPattern | null;
  /** The later occurrences of any status, in chronological order. */
  following: Item[];
}

interface SeriesPlan<Item> {
  /** The pattern of a series to create, the stored series, or null for none. */
  series: SeriesPattern | 'stored' | null;
  /** The following occurrences that remain, on their new dates. */
  kept: Item[];
  removed: Item[];
  addedDates: LocalDate[];
}

// Each occurrence has its own value of these; an edit to the following ones never copies them.
const INDIVIDUAL_KEYS = ['id', 'date', 'seriesId', 'status', 'saleId'];

function isBooked({ status = 'booked' }: Occurrence): boolean {
  return status === 'booked';
}

export function listBookedFollowing<Item extends Occurrence>({
  following,
}: OccurrenceDetail<Item>): Item[] {
  return following.filter(isBooked);
}

/** "This and following" touches only booked occurrences, so it must start from one. */
export function canApplyToFollowing(detail: OccurrenceDetail): boolean {
  return isBooked(detail.occurrence) && listBookedFollowing(detail).length > 0;
}

/** Returns the edited values that following occurrences take; their other values stay. */
export function getSharedChanges<Item extends Occurrence>(
  stored: Item,
  edited: Item,
): Partial<Item> {
  const changedEntries = Object.entries(edited).filter(
    ([key, value]) =>
      !INDIVIDUAL_KEYS.includes(key) &&
      JSON.stringify(value) !== JSON.stringify(stored[key as keyof Item]),
  );
  const changes = Object.fromEntries(changedEntries) as Partial<Item>;
  // A new start alone could fall after the end of an occurrence that has its own time.
  const isTimeChanged = 'start' in changes || 'end' in changes;
  return isTimeChanged ? { ...changes, start: edited.start, end: edited.end } : changes;
}

/** A cancellation or a no-show concerns one occurrence, and so do the edits that come with it. */
export function hasSeriesChanges(stored: Occurrence, edited: Occurrence): boolean {
  if (!isBooked(edited)) return false;
  return stored.date !== edited.date || Object.keys(getSharedChanges(stored, edited)).length > 0;
}

/** True when `slot` moves the stored occurrence, and the following ones may or may not move too. */
export function isScopeUndecided(
  detail: OccurrenceDetail | null,
  { date, start, end, repeat }: RepeatingSlot,
): boolean {
  if (!detail || repeat !== 'unchanged' || !canApplyToFollowing(detail)) return false;
  return hasSeriesChanges(detail.occurrence, { ...detail.occurrence, date, start, end });
}

/** Describes the stored series as a rule that ends on its last occurrence. */
export function getStoredRule(detail: OccurrenceDetail | null): RepeatRule | null {
  if (!detail?.pattern) return null;
  const { intervalUnit, intervalCount } = detail.pattern;
  const { date } = detail.following.at(-1) ?? detail.occurrence;
  return { intervalUnit, intervalCount, end: { type: 'date', date } };
}

export function getEffectiveRule(
  detail: OccurrenceDetail | null,
  repeat: RepeatChange,
): RepeatRule | null {
  return repeat === 'unchanged' ? getStoredRule(detail) : repeat;
}

/** Returns undefined for a date off the pattern, which an individually moved occurrence has. */
function findOccurrenceIndex(pattern: SeriesPattern, date: LocalDate): number | undefined {
  const index = getNearestOccurrenceIndex(pattern, date);
  return getOccurrenceDate(pattern, index) === date ? index : undefined;
}

/** An individually moved occurrence may be nearest to an index that a following one holds. */
function getEditedIndex(
  { occurrence, following }: OccurrenceDetail,
  pattern: SeriesPattern,
): number {
  const followingIndexes = following.flatMap(
    ({ date }) => findOccurrenceIndex(pattern, date) ?? [],
  );
  return Math.min(
    getNearestOccurrenceIndex(pattern, occurrence.date),
    ...followingIndexes.map((index) => index - 1),
  );
}

/** Keeps the gaps that deleted occurrences left, and the offset of individually moved ones. */
function moveFollowing<Item extends Occurrence>(
  detail: OccurrenceDetail<Item>,
  storedPattern: SeriesPattern,
  newPattern: SeriesPattern,
): Item[] {
  const editedIndex = getEditedIndex(detail, storedPattern);
  const dayCount = countDaysBetween(detail.occurrence.date, newPattern.anchorDate);
  return listBookedFollowing(detail).map((item) => {
    const index = findOccurrenceIndex(storedPattern, item.date);
    const date =
      index === undefined
        ? shiftDateByDays(item.date, dayCount)
        : getOccurrenceDate(newPattern, index - editedIndex);
    return { ...item, date };
  });
}

/** Plans the occurrences after the edited one, which is saved on `date`. */
export function planSeries<Item extends Occurrence>(
  detail: OccurrenceDetail<Item> | null,
  date: LocalDate,
  repeat: RepeatChange,
): SeriesPlan<Item> {
  const booked = detail ? listBookedFollowing(detail) : [];
  const interval = repeat === 'unchanged' ? detail?.pattern : repeat;
  if (!interval) return { series: null, kept: [], removed: booked, addedDates: [] };

  let pattern = createSeriesPattern(date, interval);
  let firstIndex = 0;
  let retained: Item[] = [];
  if (detail?.pattern && areIntervalsEqual(detail.pattern, interval)) {
    if (date === detail.occurrence.date) {
      pattern = detail.pattern;
      firstIndex = getEditedIndex(detail, pattern);
      retained = booked;
    } else {
      retained = moveFollowing(detail, detail.pattern, pattern);
    }
  }
  const series = pattern === detail?.pattern ? 'stored' : pattern;
  if (repeat === 'unchanged' || repeat === null) {
    return { series, kept: retained, removed: [], addedDates: [] };
  }

  const endDate = getRuleEndDate(pattern, firstIndex, repeat);
  const kept = retained.filter((item) => item.date <= endDate);
  const takenDates = (detail?.following ?? []).flatMap((item) => (isBooked(item) ? [] : item.date));
  return {
    series,
    kept,
    removed: booked.filter(({ id }) => !kept.some((item) => item.id === id)),
    addedDates: listFollowingDates(pattern, firstIndex, endDate).filter(
      (addedDate) =>
        addedDate > date &&
        retained.every((item) => addedDate > item.date) &&
        !takenDates.includes(addedDate),
    ),
  };
}

/** Returns `slot` followed by the slots that saving it for the following occurrences results in. */
export function listPlannedSlots(detail: OccurrenceDetail | null, slot: RepeatingSlot): TimeSlot[] {
  const { kept, addedDates } = planSeries(detail, slot.date, slot.repeat);
  const stored = detail?.occurrence;
  const changes =
    stored && getSharedChanges(stored, { ...stored, start: slot.start, end: slot.end });
  return [
    slot,
    ...kept.map((item) => ({ ...item, ...changes })),
    ...addedDates.map((date) => ({ ...slot, date })),
  ].map(({ date, start, end }) => ({ date, start, end }));
}
