import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { CustomerPickerCard } from '@/components/customer/CustomerPickerCard';
import { CustomerPickerSheet } from '@/components/customer/CustomerPickerSheet';
import type { CustomerSelection } from '@/domain/customerSelection';
import type { Reservation } from '@/domain/reservation';
import type { TimeSlot } from '@/domain/timeSlot';
import { routes } from '@/navigation/routes';

interface ReservationCustomerCardProps {
  selection: CustomerSelection | null;
  onChange: (selection: CustomerSelection) => void;
  error?: string;
  slot: TimeSlot;
  /** Undefined for a new reservation. */
  stored?: Reservation;
  children?: ReactNode;
}

/** Opens the picker at once while there is no customer. */
export function ReservationCustomerCard({
  selection,
  onChange,
  error,
  slot,
  stored,
  children,
}: ReservationCustomerCardProps) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(selection === null);

  function openBlockedTime(title: string) {
    setIsPickerOpen(false);
    router.replace(
      routes.editBlockedTime({ date: slot.date, start: slot.start, title: title || undefined }),
    );
  }

  function renderBlockedTimeRow(title: string) {
    return (
      <ListRow
        leading={<IconTile icon="calendar-lock-outline" tone="purple" size={40} />}
        title={
          title
            ? t('reservation.blockedTime.offerWithTitle', { title })
            : t('reservation.blockedTime.offer')
        }
        subtitle={t(
          title
            ? 'reservation.blockedTime.offerWithTitleHint'
            : 'reservation.blockedTime.offerHint',
        )}
        onPress={() => openBlockedTime(title)}
      />
    );
  }

  return (
    <>
      <CustomerPickerCard
        selection={selection}
        error={error}
        // A completed visit's customer is changed on its sale.
        onPress={stored?.status === 'completed' ? undefined : () => setIsPickerOpen(true)}
      >
        {children}
      </CustomerPickerCard>
      {isPickerOpen && (
        <CustomerPickerSheet
          value={selection}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        >
          {stored ? undefined : renderBlockedTimeRow}
        </CustomerPickerSheet>
      )}
    </>
  );
}
