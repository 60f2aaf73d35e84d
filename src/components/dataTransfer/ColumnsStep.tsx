import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Section } from '@/components/common/Section';
import type { CustomItem } from '@/domain/customItem';
import {
  detectSheetDateOrder,
  hasNameColumn,
  suggestColumns,
  type ColumnTarget,
  type ImportColumn,
} from '@/domain/import/columns';
import type { DateOrder } from '@/domain/import/parseDate';
import type { ImportSource } from '@/domain/import/parseRow';
import { promoteFirstRowToHeader, type Sheet } from '@/domain/import/readSheet';
import { useAction } from '@/hooks/useAction';

import { ColumnRow } from './ColumnRow';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportStepLayout } from './ImportStepLayout';

export interface ImportDraft {
  fileName: string;
  sheet: Sheet;
  columns: ImportColumn[];
  /** The owner's answer about an ambiguous date. */
  chosenDateOrder?: DateOrder;
}

interface ColumnsStepProps {
  draft: ImportDraft;
  customItems: CustomItem[];
  onChange: (draft: ImportDraft) => void;
  onBack: () => void;
  onNext: (source: ImportSource) => Promise<void>;
}

export function ColumnsStep({ draft, customItems, onChange, onBack, onNext }: ColumnsStepProps) {
  const { t } = useTranslation();
  const { fileName, sheet, columns, chosenDateOrder } = draft;
  const detection = useMemo(() => detectSheetDateOrder(sheet, columns), [sheet, columns]);
  const dateOrder = 'order' in detection ? detection.order : chosenDateOrder;
  const nextAction = useAction(onNext);

  function changeTarget(changedColumn: ImportColumn, target: ColumnTarget) {
    onChange({
      ...draft,
      columns: columns.map((column) => (column === changedColumn ? { ...column, target } : column)),
    });
  }

  function promoteFirstRow() {
    const sheetWithHeader = promoteFirstRowToHeader(sheet);
    onChange({
      ...draft,
      sheet: sheetWithHeader,
      columns: suggestColumns(sheetWithHeader, customItems),
    });
  }

  return (
    <ImportStepLayout
      step="columns"
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common.back')}
            onPress={onBack}
            className="flex-1"
          />
          <Button
            label={t('dataTransfer.next')}
            onPress={() => dateOrder && nextAction.run({ sheet, columns, dateOrder })}
            isDisabled={dateOrder === undefined || !hasNameColumn(columns)}
            isLoading={nextAction.isRunning}
            className="flex-[2]"
          />
        </>
      }
    >
      <ListCard>
        <ListRow
          leading={<IconTile icon="file-table-outline" tone="success" />}
          title={fileName}
          subtitle={t('dataTransfer.mapping.rowCount', { count: sheet.rows.length })}
        />
      </ListCard>
      {sheet.header === null && (
        <Notice
          tone="info"
          icon="information-outline"
          message={t('dataTransfer.mapping.noHeader')}
          action={{ label: t('dataTransfer.mapping.useFirstRow'), onPress: promoteFirstRow }}
        />
      )}
      {!hasNameColumn(columns) && (
        <Notice
          tone="accent"
          icon="alert-outline"
          message={t('dataTransfer.mapping.noNameColumn')}
        />
      )}
      {'ambiguousText' in detection && (
        <DateOrderQuestion
          ambiguousText={detection.ambiguousText}
          order={chosenDateOrder}
          onChange={(order) => onChange({ ...draft, chosenDateOrder: order })}
        />
      )}
      <Section title={t('dataTransfer.mapping.hint')}>
        <ListCard>
          {columns.map((column) => (
            <ColumnRow
              key={column.index}
              column={column}
              customItems={customItems}
              onChange={(target) => changeTarget(column, target)}
            />
          ))}
        </ListCard>
      </Section>
    </ImportStepLayout>
  );
}
