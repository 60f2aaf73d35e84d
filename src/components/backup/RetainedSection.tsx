import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { Section } from '@/components/common/Section';
import { toLocalDate } from '@/domain/date';
import { getRetentionEnd, type RetainedDatabase } from '@/domain/retainedDatabase';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useSnackbar } from '@/hooks/useSnackbar';
import {
  useDeleteRetainedDatabaseMutation,
  useListRetainedDatabasesQuery,
  useUndoRestoreMutation,
} from '@/store/api/retainedDatabaseApi';

import { RestorableRow } from './RestorableRow';
import { useFormatInstant } from './useFormatInstant';
import { useReplaceConfirmation } from './useReplaceConfirmation';

/** Lists the data that restores replaced. Undoing needs no connection, account or subscription. */
export function RetainedSection({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();
  const { showSuccess } = useSnackbar();
  const { formatShortDate } = useFormatDate();
  const { formatFullInstant, formatShortInstant } = useFormatInstant();
  const confirmReplacement = useReplaceConfirmation();
  const { data: entries = [] } = useListRetainedDatabasesQuery();
  const [undoRestore] = useUndoRestoreMutation();
  const [deleteRetainedDatabase] = useDeleteRetainedDatabaseMutation();

  const undoAction = useAction(async ({ name, replacedAtMs }: RetainedDatabase) => {
    if (!(await confirmReplacement('undo', new Date(replacedAtMs)))) return;
    await undoRestore(name).unwrap();
    showSuccess(t('backup.retained.undone'));
  });

  const deleteAction = useAction(async ({ name, replacedAtMs }: RetainedDatabase) => {
    const isConfirmed = await requestConfirmation({
      title: t('backup.retained.deleteDialog.title'),
      message: t('backup.retained.deleteDialog.message', {
        instant: formatFullInstant(new Date(replacedAtMs)),
      }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRetainedDatabase(name).unwrap();
    showSuccess(t('common.deleted'));
  });

  if (entries.length === 0) return null;
  return (
    <Section title={t('backup.retained.title')}>
      <ListCard>
        {entries.map((entry) => (
          <RestorableRow
            key={entry.name}
            title={formatShortInstant(new Date(entry.replacedAtMs))}
            subtitle={t('backup.retained.details', {
              count: entry.customerCount,
              date: formatShortDate(toLocalDate(getRetentionEnd(entry))),
            })}
            actionLabel={t('common.undo')}
            deleteLabel={t('backup.retained.delete')}
            isDisabled={isDisabled}
            onAction={() => undoAction.run(entry)}
            onDelete={() => deleteAction.run(entry)}
          />
        ))}
      </ListCard>
    </Section>
  );
}
