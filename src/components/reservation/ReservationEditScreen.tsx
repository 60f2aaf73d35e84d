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
  const title = t(params.id ? 'reservation.editTitle' : 'reservation.newTitle');

  return (
    <FormLoader title={title} query={formQuery}>
      {({ values, detail }) => (
        // The values load once; the stored record stays current.
        <ReservationEditor
          title={title}
          values={values}
          detail={formQuery.data?.detail ?? detail}
        />
      )}
    </FormLoader>
  );
}
