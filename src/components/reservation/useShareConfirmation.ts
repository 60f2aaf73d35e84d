import { useTranslation } from 'react-i18next';

import type { Product } from '@/domain/product';
import { formatTimeRange } from '@/domain/time';
import type { TimeSlot } from '@/domain/timeSlot';
import { useAdapters } from '@/hooks/useAdapters';
import { useFormatDate } from '@/hooks/useFormatDate';
import { usePreferences } from '@/hooks/usePreferences';
import { useSnackbar } from '@/hooks/useSnackbar';

/** The memo is the owner's own note, so it is never part of a confirmation. */
interface Confirmation {
  customerName: string;
  slot: TimeSlot;
  items: Product[];
}

/** Returns a function that opens the share sheet with a message for the customer. */
export function useShareConfirmation() {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { shop } = usePreferences();
  const { formatWeekdayDate } = useFormatDate();
  const { showError } = useSnackbar();

  function buildMessage({ customerName, slot, items }: Confirmation): string {
    const services = items.map(({ name }) => name).join(t('common.listSeparator'));
    const paragraphs = [
      [
        t('reservation.confirmation.greeting', { name: customerName }),
        shop.name
          ? t('reservation.confirmation.introWithShop', { shopName: shop.name })
          : t('reservation.confirmation.intro'),
      ],
      [
        t('reservation.confirmation.dateTime', {
          date: formatWeekdayDate(slot.date),
          time: formatTimeRange(slot),
        }),
        services && t('reservation.confirmation.services', { services }),
      ],
      [t('reservation.confirmation.closing'), shop.phone],
    ];
    return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
  }

  return function shareConfirmation(confirmation: Confirmation): void {
    sharing.shareText(buildMessage(confirmation)).catch(showError);
  };
}
