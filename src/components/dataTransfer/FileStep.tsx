import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { isFileTooLarge, readSheet, type FileProblem, type Sheet } from '@/domain/import/readSheet';
import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { describeFileProblem } from '@/i18n/importProblems';

import { ImportStepLayout } from './ImportStepLayout';

export function FileStep({ onRead }: { onRead: (fileName: string, sheet: Sheet) => void }) {
  const { t } = useTranslation();
  const { documentPicker } = useAdapters();
  const [problem, setProblem] = useState<FileProblem>();

  const chooseAction = useAction(async () => {
    const document = await documentPicker.pickDocument();
    if (!document) return;
    if (isFileTooLarge(document.sizeBytes)) return setProblem({ cause: 'tooLarge' });

    const result = readSheet(await document.readBytes());
    if ('problem' in result) setProblem(result.problem);
    else onRead(document.name, result.sheet);
  });

  return (
    <ImportStepLayout
      step="file"
      footer={
        <Button
          icon="folder-open-outline"
          label={t('dataTransfer.file.choose')}
          onPress={chooseAction.run}
          isLoading={chooseAction.isRunning}
          className="flex-1"
        />
      }
    >
      {problem && (
        <Notice
          tone="danger"
          icon="alert-circle-outline"
          message={describeFileProblem(problem, t)}
        />
      )}
      <EmptyState
        isCompact={problem !== undefined}
        icon="table"
        title={t('dataTransfer.file.title')}
        message={t('dataTransfer.file.message')}
      />
    </ImportStepLayout>
  );
}
