import { router } from 'expo-router';
import { useEffect } from 'react';

import { routes } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectIsContentHidden } from '@/store/lockSlice';

import { useAdapters } from './useAdapters';

/** Opens the reservation of a tapped reminder. The Notifier retains a tap made while locked. */
export function useNotificationTaps(): void {
  const { notifier } = useAdapters();
  const isContentHidden = useAppSelector(selectIsContentHidden);

  useEffect(() => {
    if (isContentHidden) return;
    return notifier.subscribeToTaps((id) => router.push(routes.editReservation({ id })));
  }, [notifier, isContentHidden]);
}
