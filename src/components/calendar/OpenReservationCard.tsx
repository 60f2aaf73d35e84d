import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { formatYen } from '@/domain/money';
import type { ScheduledReservation } from '@/domain/schedule';
import { formatTimeRange } from '@/domain/time';
import { useFormatDate } from '@/hooks/useFormatDate';

import { CheckOutButton } from './CheckOutButton';
import { openEntry } from './openEntry';
import { useScheduleText } from './useScheduleText';

const MISSED_STATUSES = ['noshow', 'cancelled'] as const;
export type MissedStatus = (typeof MISSED_STATUSES)[number];

interface OpenReservationCardProps {
  reservation: ScheduledReservation;
  onMissed: (reservation: ScheduledReservation, status: MissedStatus) => void;
}

export function OpenReservationCard({ reservation, onMissed }: OpenReservationCardProps) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatDate();
  const { getEntryTitle, formatProducts, joinDetails } = useScheduleText();
  const name = getEntryTitle(reservation);

  return (
    <View className="mt-3 rounded-card bg-card px-4">
      <ListRow
        title={name}
        subtitle={joinDetails([
          `${formatWeekdayDate(reservation.date)} ${formatTimeRange(reservation)}`,
          formatProducts(reservation),
        ])}
        trailing={reservation.amount > 0 && <Text isBold>{formatYen(reservation.amount)}</Text>}
        hasChevron={false}
        onPress={() => openEntry(reservation)}
      />
      <View className="flex-row flex-wrap items-center gap-x-1.5 border-t border-border py-1.5">
        {MISSED_STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`common.status.${status}`)}
            onPress={() => onMissed(reservation, status)}
          />
        ))}
        <View className="grow items-end">
          <CheckOutButton reservationId={reservation.id} name={name} />
        </View>
      </View>
    </View>
  );
}
