import { z } from 'zod';

export const PAID_FEATURES = [
  'multiTagFilter',
  'reminders',
  'backup',
  'passcode',
  'noAds',
] as const;

export type PaidFeature = (typeof PAID_FEATURES)[number];

export const subscriptionStatusSchema = z.object({
  isSubscriber: z.boolean(),
  /** ISO 8601 instant at which the latest period ends or ended; null if there never was one. */
  expiresAt: z.string().nullable(),
});

export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;

export const FREE_STATUS: SubscriptionStatus = { isSubscriber: false, expiresAt: null };

type SubscriptionState = 'free' | 'active' | 'lapsed';

export function getSubscriptionState(status: SubscriptionStatus): SubscriptionState {
  if (status.isSubscriber) return 'active';
  return status.expiresAt === null ? 'free' : 'lapsed';
}

/** Returns true when `status` grants a subscription whose period has ended by `now`. */
export function isStatusExpired(status: SubscriptionStatus, now: Date): boolean {
  return status.isSubscriber && status.expiresAt !== null && new Date(status.expiresAt) <= now;
}

export function applyExpiry(status: SubscriptionStatus, now: Date): SubscriptionStatus {
  return isStatusExpired(status, now) ? { ...status, isSubscriber: false } : status;
}

/** The only rule that maps a subscription to features. */
export function getUnlockedFeatures(status: SubscriptionStatus): readonly PaidFeature[] {
  return status.isSubscriber ? PAID_FEATURES : [];
}
