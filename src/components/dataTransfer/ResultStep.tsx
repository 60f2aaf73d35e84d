import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { useAction } from '@/hooks/useAction';
import { useDialog } from '@/hooks/useDialog';
import { useSnackbar } from '@/hooks/useSnackbar';
import { routes } from '@/navigation/routes';
import type { ImportResult } from '@/services/import/importCustomers';
import { useUndoImportMutation } from '@/store/api/dataTransferApi';
import { useListDuplicatePairsInfiniteQuery } from '@/store/api/mergeApi';

import { ImportStepLayout } from './ImportStepLayout';
import { RowErrorSection } from './RowErrorSection';

function DuplicateNotice() {
  const { t } = useTranslation();
  const { data } = useListDuplicatePairsInfiniteQuery();
  if (!data?.pages[0]?.items.length) return null;
  return (
    <Notice
      tone="info"
      icon="call-merge"
      message={t('dataTransfer.result.duplicates')}
      action={{
        label: t('dataTransfer.result.reviewDuplicates'),
        // This screen is replaced, because an undo after a merge could remove an earlier customer.
        onPress: () => router.replace(routes.duplicates),
      }}
    />
  );
}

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
      <DuplicateNotice />
      <RowErrorSection rowErrors={result.rowErrors} />
    </ImportStepLayout>
  );
}
