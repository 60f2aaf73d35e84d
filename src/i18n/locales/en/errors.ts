export const errors = {
  unknown: 'Something went wrong. Please try again.',
  storageFull: 'This phone is out of storage. Free up some space and try again.',
  notFound: 'This record no longer exists.',
  offline: 'Offline – try again later',
  timeout: 'The connection is too slow right now. Please try again.',
  unreachable: 'Could not reach the Najimi service. Please try again later.',
  server: 'The Najimi service is having trouble. Please try again later.',
  unauthorized: 'You have been signed out. Please sign in again.',
  rateLimited: 'Too many attempts. Please wait a while and try again.',
  quotaExceeded:
    'Your backup space is full. Delete older backups; their space is freed within 7 days.',
  serverNotConfigured: 'This version of Najimi is not connected to an online service.',
  snapshotNewer:
    'This backup was made by a newer version of Najimi. Update the app, then try again.',
  snapshotDamaged: 'This backup is damaged or incomplete. Please choose another one.',
  loadTitle: 'Could not load this',
  startup: {
    title: 'Najimi could not open your data',
    message:
      'Your data has not been changed. Check that the phone has free storage and that Najimi is up to date, then try again.',
  },
  render: {
    title: 'This screen ran into a problem',
    message: 'Everything you saved is safe.',
  },
  missingPage: {
    title: 'Nothing here',
    message: 'This page or record no longer exists.',
  },
} as const;
