import { useTranslation } from 'react-i18next';

import type { ScheduleEntry } from '@/domain/schedule';
import { formatTimeRange, type TimeRange } from '@/domain/time';
import { useOverlapText } from '@/hooks/useOverlapText';
import { useSnackbar } from '@/hooks/useSnackbar';
import { useRescheduleMutation } from '@/store/api/occurrenceApi';

/**
 * Returns a function that stores an entry's new time and reports it, with its overlaps and Undo.
 * `onRevert` runs when the write fails or is undone.
 */
export function useRescheduleEntry() {
  const { t } = useTranslation();
  const { showSuccess, showWarning, showError } = useSnackbar();
  const getOverlapText = useOverlapText();
  const [reschedule] = useRescheduleMutation();

  function saveRange({ kind, id }: ScheduleEntry, { start, end }: TimeRange) {
    return reschedule({ kind, id, start, end }).unwrap();
  }

  async function restoreEntry(entry: ScheduleEntry) {
    await saveRange(entry, entry);
    showSuccess(t('timetable.restored', { time: formatTimeRange(entry) }));
  }

  async function moveEntry(entry: ScheduleEntry, range: TimeRange, onRevert: () => void) {
    const warning = getOverlapText(await saveRange(entry, range), entry.date);
    const message = t('timetable.rescheduled', { time: formatTimeRange(range) });
    const undoAction = {
      label: t('common.undo'),
      onPress: () => void restoreEntry(entry).then(onRevert, showError),
    };
    if (warning) showWarning(`${message}\n${warning}`, undoAction);
    else showSuccess(message, undoAction);
  }

  return function rescheduleEntry(entry: ScheduleEntry, range: TimeRange, onRevert: () => void) {
    moveEntry(entry, range, onRevert).catch((error: unknown) => {
      onRevert();
      showError(error);
    });
  };
}
