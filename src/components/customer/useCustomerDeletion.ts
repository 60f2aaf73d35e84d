import { useTranslation } from 'react-i18next';

import type { Customer } from '@/domain/customer';
import type { DeletionCounts } from '@/domain/customerHistory';
import { useDeletion } from '@/hooks/useDeletion';
import { useDeleteCustomerMutation, useLazyGetDeletionCountsQuery } from '@/store/api/customerApi';

/** Returns an action that says what would be erased, and deletes the customer once confirmed. */
export function useCustomerDeletion(onDeleted: () => void) {
  const { t } = useTranslation();
  const [getDeletionCounts] = useLazyGetDeletionCountsQuery();
  const [deleteCustomer] = useDeleteCustomerMutation();

  function describeDeletion(counts: DeletionCounts): string {
    const recordTexts = (
      [
        ['charts', counts.chartCount],
        ['photos', counts.photoCount],
        ['reservations', counts.upcomingReservationCount],
      ] as const
    )
      .filter(([, count]) => count > 0)
      .map(([key, count]) => t(`customer.deleteDialog.${key}`, { count }));
    return recordTexts.length === 0
      ? t('customer.deleteDialog.profileOnlyMessage')
      : t('customer.deleteDialog.message', {
          records: recordTexts.join(t('common.listSeparator')),
        });
  }

  return useDeletion({
    getQuestion: async ({ id, name }: Customer) => ({
      title: t('customer.deleteDialog.title', { name }),
      message: describeDeletion(await getDeletionCounts(id).unwrap()),
    }),
    deleteRecord: ({ id }) => deleteCustomer(id).unwrap(),
    onDeleted,
  });
}
