import { useSubscriptionRefresh } from '@/hooks/useSubscriptionRefresh';

/** Hosts the hooks that run for as long as the app does, so that they re-render nothing else. */
export function AppEffects() {
  useSubscriptionRefresh();
  return null;
}
