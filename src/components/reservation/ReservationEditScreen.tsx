import { useTranslation } from 'react-i18next';

import { FormLoader } from '@/components/layout/FormLoader';
import { dateParam, minuteParam, textParam, useRouteParams } from '@/hooks/useRouteParams';
import { useGetReservationFormQuery } from '@/store/api/reservationApi';

import { ReservationEditor } from './ReservationEditor';

export function ReservationEditScreen() {
  const { t } = useTranslation();
  const params = useRouteParams({
    id: textParam,
    date: dateParam,
    start: minuteParam,
    customerId: textParam,
    previousReservationId: textParam,
    previousSaleId: textParam,
  });
  const formQuery = useGetReservationFormQuery(params);
  // A stored reservation stays current, whereas the defaults of a new one load once.
  const storedData = params.id ? formQuery.data : undefined;
  const title = t(params.id ? 'reservation.editTitle' : 'reservation.newTitle');

  return (
    <FormLoader title={title} query={formQuery}>
      {(initialData) => <ReservationEditor title={title} {...(storedData ?? initialData)} />}
    </FormLoader>
  );
}
