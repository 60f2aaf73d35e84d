import type { SubscriptionStatus } from '@/domain/subscription';

export interface Billing {
  getStatus(): Promise<SubscriptionStatus>;
}

export const unavailableBilling: Billing = {
  getStatus: async () => ({ isSubscriber: false, expiresAt: null }),
};
