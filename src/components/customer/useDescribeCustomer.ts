import { useTranslation } from 'react-i18next';

import type { CustomerSummary } from '@/domain/customerSelection';
import { useFormatDate } from '@/hooks/useFormatDate';

/** Returns a function that words the last visit and phone, which tell namesakes apart. */
export function useDescribeCustomer() {
  const { t } = useTranslation();
  const { formatShortDate } = useFormatDate();

  return function describeCustomer({ phone, lastVisitDate }: CustomerSummary): string {
    const visitText = lastVisitDate
      ? t('reservation.customer.lastVisit', { date: formatShortDate(lastVisitDate) })
      : t('reservation.customer.noVisits');
    return phone ? `${visitText} · ${phone}` : visitText;
  };
}
