import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import type { Customer } from '@/domain/customer';
import type { Product } from '@/domain/product';
import type { Reservation } from '@/domain/reservation';
import { isUpcoming } from '@/domain/reservationForm';
import { useSnackbar } from '@/hooks/useSnackbar';
import { routes } from '@/navigation/routes';

import { useShareConfirmation } from './useShareConfirmation';

function Shortcut({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="min-h-11 shrink grow flex-row items-center justify-center gap-1.5 active:opacity-60"
    >
      <Icon name={icon} size={18} color="accentText" />
      <Text variant="secondary" isBold color="accentText" className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}

interface CustomerShortcutsProps {
  customer: Customer;
  /** Undefined for a new reservation. */
  stored?: Reservation;
  items: Product[];
  isDirty: boolean;
}

/** The customer's alert note, and what the owner can do next for this customer. */
export function CustomerShortcuts({ customer, stored, items, isDirty }: CustomerShortcutsProps) {
  const { t } = useTranslation();
  const { showWarning } = useSnackbar();
  const shareConfirmation = useShareConfirmation();

  function sendConfirmation(slot: Reservation) {
    if (isDirty) showWarning(t('reservation.errors.saveBeforeSharing'));
    else shareConfirmation({ customerName: customer.name, slot, items });
  }

  return (
    <>
      {customer.alertNote && (
        <View className="pb-3">
          <Notice tone="danger" icon="alert-circle-outline" message={customer.alertNote} />
        </View>
      )}
      <View className="flex-row gap-2 border-t border-border">
        <Shortcut
          icon="account-outline"
          label={t('reservation.openCustomer')}
          onPress={() => router.push(routes.customer(customer.id))}
        />
        {stored &&
          (isUpcoming(stored, new Date()) ? (
            <Shortcut
              icon="share-variant-outline"
              label={t('reservation.confirmation.send')}
              onPress={() => sendConfirmation(stored)}
            />
          ) : (
            <Shortcut
              icon="calendar-plus"
              label={t('reservation.bookNextVisit')}
              onPress={() =>
                router.replace(routes.editReservation({ previousReservationId: stored.id }))
              }
            />
          ))}
      </View>
    </>
  );
}
