import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';
import { useSnackbar } from '@/hooks/useSnackbar';
import { routes } from '@/navigation/routes';
import type { ImportResult } from '@/services/import/importCustomers';
import { useUndoImportMutation } from '@/store/api/dataTransferApi';

import { ImportStepLayout } from './ImportStepLayout';
import { RowErrorSection } from './RowErrorSection';

export function ResultStep({ result, onUndone }: { result: ImportResult; onUndone: () => void }) {
  const { t } = useTranslation();
  const { requestConfirmation } = useDialog();
  const { showSuccess } = useSnackbar();
  const [undoImport] = useUndoImportMutation();

  const undoAction = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('dataTransfer.result.undoTitle'),
      message: t('dataTransfer.result.undoMessage'),
      confirmLabel: t('dataTransfer.result.undo'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await undoImport(result.createdIds).unwrap();
    showSuccess(t('dataTransfer.result.undone'));
    onUndone();
  });

  return (
    <ImportStepLayout
      step="result"
      footer={
        <Button
          label={t('dataTransfer.result.viewCustomers')}
          onPress={() => router.dismissTo(routes.customers)}
          className="flex-1"
        />
      }
    >
      <EmptyState
        icon="check-bold"
        title={t('dataTransfer.result.title', { count: result.newCount })}
        message={t('dataTransfer.result.message')}
      >
        <Button variant="text" label={t('dataTransfer.result.undo')} onPress={undoAction.run} />
      </EmptyState>
      <RowErrorSection rowErrors={result.rowErrors} />
    </ImportStepLayout>
  );
}
