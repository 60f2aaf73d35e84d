import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { routes } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';
import { selectIsContentHidden } from '@/store/lockSlice';

import { useAdapters } from './useAdapters';

/** Opens the reservation of a tapped reminder. The Notifier retains a tap made while locked. */
export function useNotificationTaps(): void {
  const { notifier } = useAdapters();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const isContentHidden = useAppSelector(selectIsContentHidden);

  const openReservation = useEffectEvent((id: string) => {
    dismissSheets();
    router.push(routes.editReservation({ id }));
  });

  useEffect(() => {
    if (!isContentHidden) return notifier.subscribeToTaps((id) => openReservation(id));
  }, [notifier, isContentHidden]);
}
