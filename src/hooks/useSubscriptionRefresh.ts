import { useEffect } from 'react';

import { isStatusExpired } from '@/domain/subscription';
import { toInstant } from '@/domain/time';
import { useAppDispatch } from '@/store/hooks';
import { refreshSubscription } from '@/store/subscriptionSlice';

import { useAppStateChange } from './useAppStateChange';
import { useCurrentMinute, useToday } from './useClock';
import { useSubscriptionStatus } from './useSubscription';

/** Refreshes the status at launch, on foreground, and when the period ends while the app is open. */
export function useSubscriptionRefresh(): void {
  const dispatch = useAppDispatch();
  const now = toInstant(useToday(), useCurrentMinute());
  const isExpired = isStatusExpired(useSubscriptionStatus(), now);

  useEffect(() => {
    void dispatch(refreshSubscription());
  }, [dispatch]);

  useEffect(() => {
    if (isExpired) void dispatch(refreshSubscription());
  }, [dispatch, isExpired]);

  useAppStateChange((appState) => {
    if (appState === 'active') void dispatch(refreshSubscription());
  });
}
