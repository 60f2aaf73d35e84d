import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryState } from '@/components/common/QueryState';
import { Text } from '@/components/common/Text';
import { StackHeader } from '@/components/layout/Header';
import { Screen, ScreenScrollView, useContentPadding } from '@/components/layout/Screen';
import type { ScheduledReservation } from '@/domain/schedule';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { useSnackbar } from '@/hooks/useSnackbar';
import { goBack } from '@/navigation/goBack';
import {
  useListOpenReservationsInfiniteQuery,
  useSetUnsoldStatusMutation,
} from '@/store/api/scheduleApi';

import { OpenReservationCard, type MissedStatus } from './OpenReservationCard';
import { useScheduleText } from './useScheduleText';

interface OpenReservationListProps {
  reservations: ScheduledReservation[];
  onEndReached: () => void;
}

function OpenReservationList({ reservations, onEndReached }: OpenReservationListProps) {
  const { t } = useTranslation();
  const contentPadding = useContentPadding();
  const { showSuccess, showError } = useSnackbar();
  const { getEntryTitle } = useScheduleText();
  const [setUnsoldStatus] = useSetUnsoldStatusMutation();

  const markAction = useAction(async (reservation: ScheduledReservation, status: MissedStatus) => {
    const { id } = reservation;
    await setUnsoldStatus({ id, status }).unwrap();
    showSuccess(t(`calendar.open.marked.${status}`, { name: getEntryTitle(reservation) }), {
      label: t('common.undo'),
      onPress: () => void setUnsoldStatus({ id, status: 'booked' }).unwrap().catch(showError),
    });
  });

  return (
    <FlashList
      data={reservations}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <OpenReservationCard reservation={item} onMissed={markAction.run} />
      )}
      ListHeaderComponent={
        <Text variant="secondary" color="muted" className="px-1">
          {t('calendar.open.hint')}
        </Text>
      }
      onEndReached={onEndReached}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}

export function OpenReservationsScreen() {
  const { t } = useTranslation();
  const query = useListOpenReservationsInfiniteQuery(useToday());
  const reservations = query.data?.pages.flat() ?? [];

  function loadNextPage() {
    if (query.hasNextPage) void query.fetchNextPage();
  }

  return (
    <Screen>
      <StackHeader title={t('calendar.open.title')} />
      {reservations.length > 0 && !query.isError ? (
        <OpenReservationList reservations={reservations} onEndReached={loadNextPage} />
      ) : (
        <ScreenScrollView>
          <QueryState query={query}>
            {() => (
              <EmptyState
                icon="check-bold"
                title={t('calendar.open.emptyTitle')}
                message={t('calendar.open.emptyMessage')}
              >
                <Button
                  variant="secondary"
                  label={t('calendar.open.backToCalendar')}
                  onPress={goBack}
                />
              </EmptyState>
            )}
          </QueryState>
        </ScreenScrollView>
      )}
    </Screen>
  );
}
