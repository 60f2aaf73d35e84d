import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import type { Reservation, ReservationStatus } from '@/domain/reservation';
import { routes } from '@/navigation/routes';

interface ReservationFooterProps {
  /** Undefined for a new reservation. */
  stored?: Reservation;
  status: ReservationStatus;
  isSaving: boolean;
  onSave: () => void;
  onComplete: () => void;
}

export function ReservationFooter({
  stored,
  status,
  isSaving,
  onSave,
  onComplete,
}: ReservationFooterProps) {
  const { t } = useTranslation();
  const saleId = stored?.saleId;
  return (
    <>
      {stored && !saleId && status === 'booked' && (
        <Button
          variant="secondary"
          icon="check"
          label={t('reservation.markCompleted')}
          onPress={onComplete}
          className="shrink grow"
        />
      )}
      {saleId && (
        <Button
          variant="secondary"
          icon="receipt-text-outline"
          label={t('reservation.openSale')}
          onPress={() => router.push(routes.editSale({ id: saleId }))}
          className="shrink grow"
        />
      )}
      <Button
        label={t('common.save')}
        onPress={onSave}
        isLoading={isSaving}
        className="min-w-[96px] grow-[3]"
      />
    </>
  );
}
