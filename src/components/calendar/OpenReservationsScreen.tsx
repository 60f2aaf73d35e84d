import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Text } from '@/components/common/Text';
import { StackHeader } from '@/components/layout/Header';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import type { ScheduledReservation } from '@/domain/schedule';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useClock';
import { usePagedItems } from '@/hooks/usePagedItems';
import { useSnackbar } from '@/hooks/useSnackbar';
import { goBack } from '@/navigation/goBack';
import {
  useListOpenReservationsInfiniteQuery,
  useSetUnsoldStatusMutation,
} from '@/store/api/scheduleApi';

import { OpenReservationCard, type MissedStatus } from './OpenReservationCard';
import { useScheduleText } from './useScheduleText';

export function OpenReservationsScreen() {
  const { t } = useTranslation();
  const { showSuccess, showError } = useSnackbar();
  const { getEntryTitle } = useScheduleText();
  const query = usePagedItems(useListOpenReservationsInfiniteQuery(useToday()));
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
    <Screen>
      <StackHeader title={t('calendar.open.title')} />
      <PagedList
        query={query}
        renderItem={({ item }) => (
          <OpenReservationCard reservation={item} onMissed={markAction.run} />
        )}
        header={
          query.data?.length ? (
            <Text variant="secondary" color="muted" className="px-1">
              {t('calendar.open.hint')}
            </Text>
          ) : null
        }
        emptyState={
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
        }
      />
    </Screen>
  );
}
