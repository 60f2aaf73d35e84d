import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/common/Notice';
import { formatTime } from '@/domain/time';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useGetCustomerOverviewQuery } from '@/store/api/customerApi';

interface NextReservationNoticeProps {
  customerId: string;
  /** The id of the new reservation, which is stored before its form has closed. */
  recordId: string;
}

/** Tells the owner who is adding a reservation that the customer already has an upcoming one. */
export function NextReservationNotice({ customerId, recordId }: NextReservationNoticeProps) {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatDate();
  const nextReservation = useGetCustomerOverviewQuery(customerId).currentData?.nextReservation;
  if (!nextReservation || nextReservation.id === recordId) return null;

  const message = t('reservation.customer.alreadyBooked', {
    date: formatWeekdayDate(nextReservation.date),
    time: formatTime(nextReservation.start),
  });
  return (
    <View className="pb-3">
      <Notice tone="info" icon="calendar-check-outline" message={message} />
    </View>
  );
}
