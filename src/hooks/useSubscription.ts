import { router } from 'expo-router';

import {
  getUnlockedFeatures,
  type PaidFeature,
  type SubscriptionStatus,
} from '@/domain/subscription';
import { routes } from '@/navigation/routes';
import { useAppSelector } from '@/store/hooks';

export function useSubscriptionStatus(): SubscriptionStatus {
  return useAppSelector((state) => state.subscription.status);
}

export function useHasFeature(feature: PaidFeature): boolean {
  return useAppSelector((state) =>
    getUnlockedFeatures(state.subscription.status).includes(feature),
  );
}

/** Returns `requireFeature`, which opens the paywall and returns false for a locked feature. */
export function useFeatureGate() {
  const status = useSubscriptionStatus();

  return function requireFeature(feature: PaidFeature): boolean {
    const isUnlocked = getUnlockedFeatures(status).includes(feature);
    if (!isUnlocked) router.navigate(routes.paywall(feature));
    return isUnlocked;
  };
}
