export const plus = {
  name: 'Najimi Plus',
  pill: 'Plus',
  summary: 'Reminders, passcode, backup, no ads',
  defaultLead: 'More peace of mind for your business',
  learnMore: 'See Najimi Plus',
  subscribe: 'Subscribe',
  restore: 'Restore purchases',
  continue: 'Continue',
  ad: { label: 'Advertisement', remove: 'Remove ads' },
  features: {
    multiTagFilter: {
      title: 'Multi-tag filter',
      description: 'Find exactly the customers you mean',
      lead: 'Filter by several tags at once, and more',
    },
    reminders: {
      title: 'Reminders',
      description: 'Up to 2 days before each reservation',
      lead: 'Get reminded before reservations, and more',
    },
    backup: {
      title: 'Backup and restore',
      description: 'Safe even if you lose the phone',
      lead: 'Back up your customers and sales, and more',
    },
    passcode: {
      title: 'Passcode lock',
      description: 'Keep customer records private',
      lead: 'Lock Najimi with a passcode, and more',
    },
    noAds: {
      title: 'No ads',
      description: 'The whole screen is yours',
      lead: 'Use Najimi without ads, and more',
    },
  },
  subscribed: { title: 'Welcome to Najimi Plus', lead: 'Everything below is ready to use' },
  notices: {
    pending: 'Waiting for the store…',
    cancelled: 'Purchase cancelled. You have not been charged.',
    nothingToRestore: 'No active subscription was found for this store account.',
    failed: 'The store could not complete this. Please try again.',
    unavailable: 'Purchases are not available in this version of Najimi.',
  },
  subscription: {
    title: 'Subscription',
    freePlan: 'Free plan',
    states: { free: 'Current plan', active: 'Active', lapsed: 'Expired' },
    freeSummary: 'Unlimited customers, reservations and sales',
    activeUntil: 'Active until {{date}}',
    endedOn: 'Ended on {{date}}',
    included: 'Included in your plan',
    notIncluded: 'With Najimi Plus',
    activeNote: 'To change or cancel, open Subscriptions in your app store account.',
    lapsedNote:
      'All your records are still here. Your passcode and the reminders you already set keep working, and export is always free.',
  },
} as const;
