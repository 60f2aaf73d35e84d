import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';

import { getErrorCode } from '@/domain/errors';
import { useAction } from '@/hooks/useAction';
import type { StoreRequest } from '@/services/subscription';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { requestSubscription } from '@/store/subscriptionSlice';

export type PurchaseProblem = 'cancelled' | 'nothingToRestore' | 'offline' | 'failed';

/** Success has no state of its own: it changes the subscription status. */
export function usePurchase() {
  const dispatch = useAppDispatch();
  const pendingRequest = useAppSelector((state) => state.subscription.pendingRequest);
  const [problem, setProblem] = useState<PurchaseProblem>();

  const { run: sendRequest } = useAction(async (request: StoreRequest) => {
    // The request of a paywall that has since been closed can still be pending.
    if (pendingRequest) return;
    setProblem(undefined);
    try {
      const { isSubscriber } = await dispatch(requestSubscription(request)).unwrap();
      if (isSubscriber) void notificationAsync(NotificationFeedbackType.Success);
      else setProblem(request === 'purchase' ? 'cancelled' : 'nothingToRestore');
    } catch (error) {
      setProblem(getErrorCode(error) === 'offline' ? 'offline' : 'failed');
    }
  });

  return { sendRequest, pendingRequest, problem };
}
