import { router, useGlobalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { routes } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectIsContentHidden } from '@/store/lockSlice';

import { useAdapters } from './useAdapters';

/** Opens the reservation of a tapped reminder. The Notifier retains a tap made while locked. */
export function useNotificationTaps(): void {
  const { notifier } = useAdapters();
  const isContentHidden = useAppSelector(selectIsContentHidden);
  const params = useGlobalSearchParams();

  const openReservation = useEffectEvent((id: string) => {
    // A second form would leave a stale one beneath it, whose save would revert the changes.
    const isAlreadyOpen = params.id === id || params.reservationId === id;
    if (!isAlreadyOpen) router.push(routes.editReservation({ id }));
  });

  useEffect(() => {
    if (isContentHidden) return;
    return notifier.subscribeToTaps((id) => openReservation(id));
  }, [notifier, isContentHidden]);
}
