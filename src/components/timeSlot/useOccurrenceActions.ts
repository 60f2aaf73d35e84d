import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/date';
import type { RepeatChange } from '@/domain/repeat';
import {
  canApplyToFollowing,
  hasSeriesChanges,
  listBookedFollowing,
  planSeries,
  type Occurrence,
  type OccurrenceDetail,
  type SeriesScope,
} from '@/domain/series';
import type { SlotKind } from '@/domain/timeSlot';
import { useDialog } from '@/hooks/useDialog';
import { useOverlapText } from '@/hooks/useOverlapText';
import { useSnackbar, type SnackbarAction } from '@/hooks/useSnackbar';
import type { SaveOccurrenceResult } from '@/services/occurrences';
import { useDeleteOccurrenceMutation } from '@/store/api/occurrenceApi';

const SCOPES: SeriesScope[] = ['single', 'following'];

interface SaveFeedbackOptions {
  /** A further warning, shown together with the overlaps. */
  hint?: { message: string; action?: SnackbarAction } | null;
  /** Offered when there is nothing to warn about. */
  successAction?: SnackbarAction;
}

/** The questions and messages around saving or deleting a reservation or a blocked time. */
export function useOccurrenceActions(kind: SlotKind, detail: OccurrenceDetail | null) {
  const { t } = useTranslation();
  const { showDialog, requestConfirmation } = useDialog();
  const { showSuccess, showWarning } = useSnackbar();
  const getOverlapText = useOverlapText();
  const [deleteOccurrence] = useDeleteOccurrenceMutation();
  const cancelLabel = t('reservation.dismissDialog');

  function requestScope(series: OccurrenceDetail, title: string, isDestructive: boolean) {
    return showDialog({
      title,
      message: t(`repeat.scope.${kind}`, { count: listBookedFollowing(series).length }),
      actions: SCOPES.map((value) => ({ value, label: t(`repeat.scope.${value}`) })),
      cancelLabel,
      isDestructive,
    });
  }

  /** Resolves to undefined when the owner cancels. */
  async function requestSaveScope(
    edited: Occurrence,
    repeat: RepeatChange,
  ): Promise<SeriesScope | undefined> {
    if (!detail) return 'single';
    if (repeat === 'unchanged') {
      return canApplyToFollowing(detail) && hasSeriesChanges(detail.occurrence, edited)
        ? requestScope(detail, t('repeat.scope.saveTitle'), false)
        : 'single';
    }
    const count = planSeries(detail, edited.date, repeat).removed.length;
    const isConfirmed =
      count === 0 ||
      (await requestConfirmation({
        title: t('repeat.changeDialog.title'),
        message: t('repeat.changeDialog.message', { count }),
        confirmLabel: t('repeat.changeDialog.confirm'),
        cancelLabel,
        isDestructive: true,
      }));
    return isConfirmed ? 'following' : undefined;
  }

  function showSaveFeedback(
    { savedCount, overlaps }: SaveOccurrenceResult,
    date: LocalDate,
    { hint, successAction }: SaveFeedbackOptions = {},
  ): void {
    const savedText =
      savedCount > 1 ? t('repeat.savedDates', { count: savedCount }) : t('common.saved');
    const warnings = [getOverlapText(overlaps, date), hint?.message].filter(Boolean);
    if (warnings.length === 0) showSuccess(savedText, successAction);
    else showWarning([savedText, ...warnings].join('\n'), hint?.action);
  }

  /** Resolves to false when the owner cancels. `message` is for a record with nothing following. */
  async function confirmAndDelete(title: string, message: string): Promise<boolean> {
    if (!detail) return false;
    const singleAction = { label: t('common.delete'), value: 'single' as const };
    const scope = canApplyToFollowing(detail)
      ? await requestScope(detail, title, true)
      : await showDialog({
          title,
          message,
          actions: [singleAction],
          cancelLabel,
          isDestructive: true,
        });
    if (!scope) return false;
    await deleteOccurrence({ kind, id: detail.occurrence.id, scope }).unwrap();
    showSuccess(t('common.deleted'));
    return true;
  }

  return { requestSaveScope, showSaveFeedback, confirmAndDelete };
}
