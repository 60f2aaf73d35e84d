import { FREE_STATUS, type SubscriptionStatus } from '@/domain/subscription';

/** Each method rejects with the AppError code `offline` when the store cannot be reached. */
export interface Billing {
  /** False in a build without a store, where `purchase` and `restore` reject. */
  readonly canPurchase: boolean;
  getStatus(): Promise<SubscriptionStatus>;
  /** Resolves with `isSubscriber: false` when the user cancels the store's purchase sheet. */
  purchase(): Promise<SubscriptionStatus>;
  /** Resolves with `isSubscriber: false` when the store account has no active subscription. */
  restore(): Promise<SubscriptionStatus>;
}

function rejectStoreRequest(): Promise<never> {
  return Promise.reject(new Error('Billing.canPurchase is false: this build has no store'));
}

export const unavailableBilling: Billing = {
  canPurchase: false,
  getStatus: async () => FREE_STATUS,
  purchase: rejectStoreRequest,
  restore: rejectStoreRequest,
};
