import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/layout/FormLoader';
import type { CustomItem } from '@/domain/customItem';
import { suggestColumns } from '@/domain/import/columns';
import type { ImportSource } from '@/domain/import/parseRow';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import type { ImportResult } from '@/services/import/importCustomers';
import type { ImportPreview } from '@/services/import/previewImport';
import { useListCustomItemsQuery } from '@/store/api/customItemApi';
import { usePreviewImportMutation } from '@/store/api/dataTransferApi';

import { ColumnsStep, type ImportDraft } from './ColumnsStep';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';

function ImportSteps({ customItems }: { customItems: CustomItem[] }) {
  const [previewImport] = usePreviewImportMutation();
  const [draft, setDraft] = useState<ImportDraft>();
  const [review, setReview] = useState<{ source: ImportSource; preview: ImportPreview }>();
  const [result, setResult] = useState<ImportResult>();
  useLeaveGuard(draft !== undefined && result === undefined);

  // Undoing returns to the columns, the usual cause of a wrong import.
  function returnToColumns() {
    setResult(undefined);
    setReview(undefined);
  }

  if (result) return <ResultStep result={result} onUndone={returnToColumns} />;
  if (review) return <PreviewStep {...review} onBack={returnToColumns} onImported={setResult} />;
  if (draft) {
    return (
      <ColumnsStep
        draft={draft}
        customItems={customItems}
        onChange={setDraft}
        onBack={() => setDraft(undefined)}
        onNext={async (source) =>
          setReview({ source, preview: await previewImport(source).unwrap() })
        }
      />
    );
  }
  return (
    <FileStep
      onRead={(fileName, sheet) =>
        setDraft({ fileName, sheet, columns: suggestColumns(sheet, customItems) })
      }
    />
  );
}

export function ImportScreen() {
  const { t } = useTranslation();
  const customItemsQuery = useListCustomItemsQuery();
  return (
    <FormLoader title={t('dataTransfer.importCustomers.title')} query={customItemsQuery}>
      {(customItems) => <ImportSteps customItems={customItems} />}
    </FormLoader>
  );
}
