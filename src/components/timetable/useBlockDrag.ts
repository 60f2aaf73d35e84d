import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { useEffect, useRef, useState } from 'react';

import type { ScheduleEntry } from '@/domain/schedule';
import type { MinuteOfDay, TimeRange } from '@/domain/time';
import { applyDrag, areTimeRangesEqual, type DragMode } from '@/domain/timetable';

import { toMinuteCount, TOP_PADDING } from './geometry';
import { useRescheduleEntry } from './useRescheduleEntry';
import type { TimetableScroll } from './useTimetableScroll';

const EDGE_SCROLL_INTERVAL_MS = 16;

export interface DragDraft {
  entry: ScheduleEntry;
  mode: DragMode;
  range: TimeRange;
}

interface ActiveDrag extends DragDraft {
  startOffset: number;
  startViewportY: number;
  translationY: number;
  edgeScrollTimer: ReturnType<typeof setInterval>;
}

export interface BlockDragHandlers {
  /** `axisY` is the touch's distance from the start of the axis. */
  startDrag: (entry: ScheduleEntry, mode: DragMode, axisY: number) => void;
  moveDrag: (translationY: number) => void;
  endDrag: (isSuccess: boolean) => void;
}

/** Tracks the drag of one block. It renders only when the snapped range changes. */
export function useBlockDrag(
  axisStart: MinuteOfDay,
  { getOffset, scrollNearEdge }: TimetableScroll,
) {
  const rescheduleEntry = useRescheduleEntry();
  const [draft, setDraft] = useState<DragDraft>();
  const dragRef = useRef<ActiveDrag>(null);

  useEffect(() => () => clearInterval(dragRef.current?.edgeScrollTimer), []);

  function updateRange(drag: ActiveDrag) {
    const { entry, mode, translationY, startOffset } = drag;
    const deltaMinutes = toMinuteCount(translationY + getOffset() - startOffset);
    const range = applyDrag(entry, mode, deltaMinutes, axisStart);
    if (areTimeRangesEqual(range, drag.range)) return;
    drag.range = range;
    setDraft({ entry, mode, range });
    void selectionAsync();
  }

  function followEdge() {
    const drag = dragRef.current;
    if (!drag) return;
    scrollNearEdge(drag.startViewportY + drag.translationY, drag.translationY);
    updateRange(drag);
  }

  const dragHandlers: BlockDragHandlers = {
    startDrag(entry, mode, axisY) {
      // A second finger on another block replaces the drag.
      clearInterval(dragRef.current?.edgeScrollTimer);
      const initialDraft = { entry, mode, range: { start: entry.start, end: entry.end } };
      dragRef.current = {
        ...initialDraft,
        startOffset: getOffset(),
        startViewportY: TOP_PADDING + axisY - getOffset(),
        translationY: 0,
        edgeScrollTimer: setInterval(followEdge, EDGE_SCROLL_INTERVAL_MS),
      };
      setDraft(initialDraft);
      void impactAsync(ImpactFeedbackStyle.Medium);
    },
    moveDrag(translationY) {
      if (!dragRef.current) return;
      dragRef.current.translationY = translationY;
      updateRange(dragRef.current);
    },
    endDrag(isSuccess) {
      if (!dragRef.current) return;
      const { entry, range, edgeScrollTimer } = dragRef.current;
      clearInterval(edgeScrollTimer);
      dragRef.current = null;
      const clearDraft = () => setDraft(undefined);
      if (isSuccess && !areTimeRangesEqual(entry, range)) rescheduleEntry(entry, range, clearDraft);
      else clearDraft();
    },
  };

  return { draft, dragHandlers };
}
