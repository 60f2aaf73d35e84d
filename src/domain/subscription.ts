export type PaidFeature = 'multiTagFilter' | 'reminders' | 'backup' | 'passcode' | 'noAds';

export interface SubscriptionStatus {
  isSubscriber: boolean;
  /** ISO 8601 instant, or null without a subscription. */
  expiresAt: string | null;
}
