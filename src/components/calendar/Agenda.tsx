import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/common/Button';
import { Card, ListCard } from '@/components/common/Card';
import { Illustration } from '@/components/common/Illustration';
import { QueryState } from '@/components/common/QueryState';
import { Skeleton } from '@/components/common/Skeleton';
import { Text } from '@/components/common/Text';
import type { LocalDate } from '@/domain/date';
import { formatYen } from '@/domain/money';
import {
  calculateExpectedTotal,
  countReservations,
  isReadyForCheckout,
  type ScheduleEntry,
} from '@/domain/schedule';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useListDayEntriesQuery } from '@/store/api/scheduleApi';

import { AgendaRow } from './AgendaRow';
import { useScheduleText } from './useScheduleText';

function AgendaHeading({ date, entries }: { date: LocalDate; entries: ScheduleEntry[] }) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatDate();
  const { joinDetails, getHolidayText, formatReservationCount } = useScheduleText();
  const holidayText = getHolidayText(date);
  const reservationCount = countReservations(entries);
  const expectedTotal = calculateExpectedTotal(entries);

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 px-1">
      <Text role="heading" isBold>
        {formatWeekdayDate(date)}
      </Text>
      {holidayText && (
        <Text variant="secondary" color="danger">
          {holidayText}
        </Text>
      )}
      <View className="grow" />
      {reservationCount > 0 && (
        <Text variant="secondary" color="muted">
          {joinDetails([
            formatReservationCount(reservationCount),
            expectedTotal > 0 && t('calendar.expectedTotal', { amount: formatYen(expectedTotal) }),
          ])}
        </Text>
      )}
    </View>
  );
}

function EmptyAgenda({ onAddPress }: { onAddPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Card className="flex-row items-center gap-2">
      <Illustration icon="calendar-blank" size={72} />
      <View className="flex-1 items-start pt-2">
        <Text color="muted" className="px-3">
          {t('calendar.empty.title')}
        </Text>
        <Button variant="text" label={t('calendar.empty.action')} onPress={onAddPress} />
      </View>
    </Card>
  );
}

function AgendaList({ entries }: { entries: ScheduleEntry[] }) {
  const today = useToday();
  const currentMinute = useCurrentMinute();
  return (
    <ListCard>
      {entries.map((entry) => (
        <AgendaRow
          key={entry.id}
          entry={entry}
          canCheckOut={
            entry.kind === 'reservation' && isReadyForCheckout(entry, today, currentMinute)
          }
        />
      ))}
    </ListCard>
  );
}

export function Agenda({ date, onAddPress }: { date: LocalDate; onAddPress: () => void }) {
  const entriesQuery = useListDayEntriesQuery(date);
  return (
    <View className="gap-2">
      <AgendaHeading date={date} entries={entriesQuery.currentData ?? []} />
      <QueryState query={entriesQuery} skeleton={<Skeleton rowCount={2} />}>
        {(entries) =>
          entries.length === 0 ? (
            <EmptyAgenda onAddPress={onAddPress} />
          ) : (
            <AgendaList entries={entries} />
          )
        }
      </QueryState>
    </View>
  );
}
