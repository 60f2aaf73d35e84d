import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { OptionSheet } from '@/components/common/OptionSheet';
import { Text } from '@/components/common/Text';
import type { CustomItem } from '@/domain/customItem';
import { listTargetOptions, type ColumnTarget, type ImportColumn } from '@/domain/import/columns';

function describeTarget(target: ColumnTarget, t: TFunction): string {
  if (target.kind === 'labeledMemo') return t('dataTransfer.mapping.labeledMemo');
  if (target.kind !== 'customItem') return t(`dataTransfer.fields.${target.kind}`);
  const key = target.itemId === null ? 'newCustomItem' : 'customItem';
  return t(`dataTransfer.mapping.${key}`, { label: target.label });
}

interface ColumnRowProps {
  column: ImportColumn;
  customItems: CustomItem[];
  onChange: (target: ColumnTarget) => void;
}

export function ColumnRow({ column, customItems, onChange }: ColumnRowProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const targetText = describeTarget(column.target, t);
  const options = listTargetOptions(column, customItems).map((target) => ({
    value: target,
    label: describeTarget(target, t),
  }));

  return (
    <>
      <ListRow
        title={column.header}
        subtitle={column.example}
        trailing={
          <View className="max-w-[42%]">
            <Text
              variant="secondary"
              isBold
              color={column.target.kind === 'skip' ? 'muted' : 'accentText'}
              className="text-right"
            >
              {targetText}
            </Text>
          </View>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={column.header}
          options={options}
          value={options.find(({ label }) => label === targetText)?.value}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
