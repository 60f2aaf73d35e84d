import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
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
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          onPress={() => openEntry(reservation)}
          className="flex-1 py-2.5 active:opacity-60"
        >
          <Text isBold numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary" color="muted">
            {joinDetails([formatWeekdayDate(reservation.date), formatTimeRange(reservation)])}
          </Text>
          {reservation.productNames.length > 0 && (
            <Text variant="secondary" color="muted" numberOfLines={2}>
              {joinDetails([formatYen(reservation.amount), formatProducts(reservation)])}
            </Text>
          )}
        </Pressable>
        <CheckOutButton reservationId={reservation.id} name={name} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-2 border-t border-border py-1">
        {MISSED_STATUSES.map((status) => (
          <Chip
            key={status}
            label={t(`common.status.${status}`)}
            onPress={() => onMissed(reservation, status)}
          />
        ))}
      </View>
    </View>
  );
}
