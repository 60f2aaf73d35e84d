import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Pill } from '@/components/common/Pill';
import { StatusPill } from '@/components/common/StatusPill';
import { Text } from '@/components/common/Text';
import type { HistoryEntry } from '@/domain/customerHistory';
import { formatYen } from '@/domain/money';
import { formatTime, formatTimeRange } from '@/domain/time';
import { useFormatDate } from '@/hooks/useFormatDate';
import { routes } from '@/navigation/routes';

export function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatDate();
  const { id, date, start, itemNames, total } = entry;
  const isSale = entry.kind === 'sale';
  const timeText = isSale ? formatTime(start) : formatTimeRange(entry);
  const itemsText = itemNames.join(t('common.listSeparator'));

  return (
    <Pressable
      role="button"
      onPress={() => router.push(isSale ? routes.editSale({ id }) : routes.editReservation({ id }))}
      className="gap-1 py-3 active:opacity-60"
    >
      <View className="flex-row items-center gap-2">
        <Text isBold className="flex-1">
          {formatWeekdayDate(date)}
        </Text>
        {isSale ? (
          <Pill label={t('customer.detail.sale')} tone="info" />
        ) : (
          <StatusPill status={entry.status} />
        )}
      </View>
      <View className="flex-row items-center gap-3">
        <Text variant="secondary" color="muted" numberOfLines={2} className="flex-1">
          {itemsText === '' ? timeText : `${timeText} · ${itemsText}`}
        </Text>
        {total !== null && <Text isBold>{formatYen(total)}</Text>}
      </View>
    </Pressable>
  );
}
