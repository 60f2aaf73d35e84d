import { PendingPhotoRecovery } from '@/components/photo/PendingPhotoRecovery';
import { useNotificationTaps } from '@/hooks/useNotificationTaps';
import { useReminderReconciliation } from '@/hooks/useReminderReconciliation';
import { useSubscriptionRefresh } from '@/hooks/useSubscriptionRefresh';

/** Hosts the hooks that run for as long as the app does, so that they re-render nothing else. */
export function AppEffects() {
  useSubscriptionRefresh();
  useReminderReconciliation();
  useNotificationTaps();
  return <PendingPhotoRecovery />;
}
