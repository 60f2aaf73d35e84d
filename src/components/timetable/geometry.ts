import { MINUTES_PER_HOUR, type MinuteOfDay, type TimeRange } from '@/domain/time';
import { SLOT_MINUTES, type DragMode, type TimetableBlock } from '@/domain/timetable';

export const HOUR_HEIGHT = 88;
export const AXIS_WIDTH = 58;
/** The space above the first hour line, which holds the upper half of its label. */
export const TOP_PADDING = 24;
/** The space to the right of the blocks, where a slot can be tapped at an occupied time. */
export const TRAILING_WIDTH = 16;

const MAX_RESIZE_EDGE_HEIGHT = 18;

export function toHeight(minuteCount: number): number {
  return (minuteCount * HOUR_HEIGHT) / MINUTES_PER_HOUR;
}

export function toMinuteCount(height: number): number {
  return (height * MINUTES_PER_HOUR) / HOUR_HEIGHT;
}

export const SLOT_HEIGHT = toHeight(SLOT_MINUTES);

export function getFrame({ start, end }: TimeRange, axisStart: MinuteOfDay) {
  return { top: toHeight(start - axisStart), height: toHeight(end - start) };
}

export function getColumnFrame({ columnIndex, columnCount }: TimetableBlock<unknown>) {
  return { left: `${(100 * columnIndex) / columnCount}%`, width: `${100 / columnCount}%` } as const;
}

/** `touchY` is relative to the block's top. A block under an hour has no top edge to grab. */
export function getDragMode(touchY: number, blockHeight: number): DragMode {
  const edgeHeight = Math.min(MAX_RESIZE_EDGE_HEIGHT, blockHeight / 3);
  if (touchY >= blockHeight - edgeHeight) return 'resizeEnd';
  // The top edge is thinner, because the title under it is where a block is picked up.
  return blockHeight >= HOUR_HEIGHT && touchY <= edgeHeight / 2 ? 'resizeStart' : 'move';
}
