import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { formatYen } from '@/domain/money';

interface BreakdownRow {
  key: string;
  label: string;
  detail?: string;
  total: number;
  /** A row that sums the remainder has no bar. */
  isRemainder?: boolean;
  onPress?: () => void;
}

function RowContent({ row, maxTotal }: { row: BreakdownRow; maxTotal: number }) {
  return (
    <>
      <View className="flex-row items-baseline gap-2">
        <Text color={row.isRemainder ? 'muted' : 'text'} numberOfLines={2} className="shrink">
          {row.label}
        </Text>
        <Text variant="caption" color="muted" className="shrink-0 grow">
          {row.detail}
        </Text>
        <Text isBold={!row.isRemainder}>{formatYen(row.total)}</Text>
      </View>
      {!row.isRemainder && (
        <View className="h-1.5 rounded-full bg-inset">
          <View
            className="h-1.5 rounded-full bg-accent"
            style={{ width: `${(row.total / maxTotal) * 100}%` }}
          />
        </View>
      )}
    </>
  );
}

const ROW_CLASS_NAME = 'min-h-11 justify-center gap-1.5 py-2.5';

export function BreakdownTable({ rows, total }: { rows: BreakdownRow[]; total: number }) {
  const { t } = useTranslation();
  const maxTotal = Math.max(1, ...rows.map((row) => (row.isRemainder ? 0 : row.total)));

  if (rows.length === 0) {
    return (
      <EmptyState
        icon="chart-donut"
        title={t('sale.breakdown.empty.title')}
        message={t('sale.breakdown.empty.message')}
      />
    );
  }
  return (
    <View className="px-1">
      {rows.map((row) =>
        row.onPress ? (
          <Pressable
            key={row.key}
            role="button"
            onPress={row.onPress}
            className={`${ROW_CLASS_NAME} active:opacity-60`}
          >
            <RowContent row={row} maxTotal={maxTotal} />
          </Pressable>
        ) : (
          <View key={row.key} accessible className={ROW_CLASS_NAME}>
            <RowContent row={row} maxTotal={maxTotal} />
          </View>
        ),
      )}
      <View accessible className="mt-2 flex-row justify-between border-t border-border py-3">
        <Text variant="heading">{t('sale.total')}</Text>
        <Text variant="heading">{formatYen(total)}</Text>
      </View>
    </View>
  );
}
