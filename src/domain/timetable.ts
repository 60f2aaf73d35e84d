import { isAllDay, type ScheduleEntry } from './schedule';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, type MinuteOfDay, type TimeRange } from './time';

export const SLOT_MINUTES = 15;

const DEFAULT_AXIS_START = 6 * MINUTES_PER_HOUR;
const EMPTY_DAY_OPENING_MINUTE = 9 * MINUTES_PER_HOUR;
const ELAPSED_MINUTES_IN_VIEW = 90;

/** `start` and `end` are the drawn range, which is at least one slot long. */
export interface TimetableBlock<Entry> extends TimeRange {
  entry: Entry;
  columnIndex: number;
  columnCount: number;
}

export type DragMode = 'move' | 'resizeStart' | 'resizeEnd';

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getDrawnRange({ start, end }: TimeRange): TimeRange {
  const drawnStart = Math.min(start, MINUTES_PER_DAY - SLOT_MINUTES);
  return { start: drawnStart, end: Math.max(end, drawnStart + SLOT_MINUTES) };
}

/** An all-day blocked time is shown above the axis instead of on it. */
export function isAllDayBlockedTime(entry: ScheduleEntry): boolean {
  return entry.kind === 'blockedTime' && isAllDay(entry);
}

/** Returns 06:00, or the earlier full hour that `ranges` need. */
export function getAxisStart(ranges: TimeRange[]): MinuteOfDay {
  const earliestStart = Math.min(DEFAULT_AXIS_START, ...ranges.map(({ start }) => start));
  return earliestStart - (earliestStart % MINUTES_PER_HOUR);
}

/** Gives each entry the first free column of its group of transitively overlapping entries. */
export function layOutBlocks<Entry extends TimeRange>(entries: Entry[]): TimetableBlock<Entry>[] {
  const sortedItems = entries
    .map((entry) => ({ entry, ...getDrawnRange(entry) }))
    .sort((first, second) => first.start - second.start || second.end - first.end);

  const groups: {
    columnEnds: MinuteOfDay[];
    blocks: Omit<TimetableBlock<Entry>, 'columnCount'>[];
  }[] = [];
  for (const item of sortedItems) {
    let group = groups.at(-1);
    if (!group || group.columnEnds.every((end) => end <= item.start)) {
      group = { columnEnds: [], blocks: [] };
      groups.push(group);
    }
    const freeIndex = group.columnEnds.findIndex((end) => end <= item.start);
    const columnIndex = freeIndex === -1 ? group.columnEnds.length : freeIndex;
    group.columnEnds[columnIndex] = item.end;
    group.blocks.push({ ...item, columnIndex });
  }
  return groups.flatMap(({ columnEnds, blocks }) =>
    blocks.map((block) => ({ ...block, columnCount: columnEnds.length })),
  );
}

/** Returns the first minute in view on a day other than today. */
export function getOpeningMinute(sortedEntries: ScheduleEntry[]): MinuteOfDay {
  const firstReservation = sortedEntries.find(({ kind }) => kind === 'reservation');
  const firstStart = sortedEntries[0]?.start ?? EMPTY_DAY_OPENING_MINUTE;
  return firstReservation?.start ?? Math.min(firstStart, EMPTY_DAY_OPENING_MINUTE);
}

/** Returns the first minute in view today: a while before now, without cutting off a block's title. */
export function getTodayOpeningMinute(
  sortedRanges: TimeRange[],
  currentMinute: MinuteOfDay,
): MinuteOfDay {
  const minute = currentMinute - ELAPSED_MINUTES_IN_VIEW;
  const cutRange = sortedRanges.find(
    ({ start, end }) => start < minute && end > minute && minute - start <= ELAPSED_MINUTES_IN_VIEW,
  );
  return cutRange?.start ?? minute;
}

/** Returns the start of the slot that holds `minute`, which may be fractional or off the axis. */
export function getSlotStart(minute: number, axisStart: MinuteOfDay): MinuteOfDay {
  const slotStart = Math.floor(minute / SLOT_MINUTES) * SLOT_MINUTES;
  return clamp(slotStart, axisStart, MINUTES_PER_DAY - SLOT_MINUTES);
}

/** A reservation with an outcome is a record of what happened, so only its form changes it. */
export function isDraggable(entry: ScheduleEntry): boolean {
  return entry.kind === 'blockedTime' || entry.status === 'booked';
}

/** Returns `range` after a drag of `deltaMinutes`: snapped to slots and kept on the axis. */
export function applyDrag(
  { start, end }: TimeRange,
  mode: DragMode,
  deltaMinutes: number,
  axisStart: MinuteOfDay,
): TimeRange {
  // Picking up a range that is off the slot grid must not move it.
  if (Math.abs(deltaMinutes) < SLOT_MINUTES / 2) return { start, end };
  const snapMinute = (minute: MinuteOfDay) =>
    Math.round((minute + deltaMinutes) / SLOT_MINUTES) * SLOT_MINUTES;
  const minDuration = Math.min(SLOT_MINUTES, end - start);

  switch (mode) {
    case 'move': {
      const newStart = clamp(snapMinute(start), axisStart, MINUTES_PER_DAY - (end - start));
      return { start: newStart, end: newStart + end - start };
    }
    case 'resizeStart':
      return { start: clamp(snapMinute(start), axisStart, end - minDuration), end };
    case 'resizeEnd':
      return { start, end: clamp(snapMinute(end), start + minDuration, MINUTES_PER_DAY) };
  }
}

export function areTimeRangesEqual(first: TimeRange, second: TimeRange): boolean {
  return first.start === second.start && first.end === second.end;
}
