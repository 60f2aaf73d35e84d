import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { useDialog } from './useDialog';
import { useSnackbar } from './useSnackbar';

interface Question {
  title: string;
  message: string;
}

interface DeletionOptions<Arguments extends unknown[]> {
  getQuestion: (...args: Arguments) => Question | Promise<Question>;
  deleteRecord: (...args: Arguments) => Promise<unknown>;
  onDeleted: () => void;
}

/** Returns an action that asks, deletes the record once confirmed, and reports it. */
export function useDeletion<Arguments extends unknown[] = []>({
  getQuestion,
  deleteRecord,
  onDeleted,
}: DeletionOptions<Arguments>) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();
  const { showSuccess } = useSnackbar();

  return useAction(async (...args: Arguments) => {
    const isConfirmed = await requestConfirmation({
      ...(await getQuestion(...args)),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteRecord(...args);
    showSuccess(t('common.deleted'));
    onDeleted();
  });
}
