export const backup = {
  title: 'Backup/Restore',
  rowTitle: 'Backup/Restore',
  backUpNow: 'Back up now',
  reminderAction: 'Back up now',
  restore: 'Restore',
  never: 'Not yet',
  yesterday: 'Yesterday',
  daysAgo: '{{dayCount}} days ago',
  dateTime: '{{date}}, {{time}}',
  lastBackup: 'Last backup: {{age}}',
  needsPlus: 'Backup and restore need Najimi Plus.',
  unavailable: 'Backup is not available',
  intro: {
    title: 'Keep your records safe',
    message: 'Get every customer, chart, photo and sale back if you lose this phone.',
  },
  suggestion: {
    title: 'Bring your records back',
    message: 'Latest backup\n{{instant}}',
    action: 'Restore latest backup',
  },
  running: { backup: 'Backing up…', restore: 'Restoring…' },
  stages: {
    preparing: 'Getting ready',
    records: 'Customers and records',
    checking: 'Checking the data',
    photos: 'Photos {{completedCount}} of {{totalCount}}',
    finishing: 'Almost done',
  },
  succeeded: { backup: 'Backup complete', restore: 'Restore complete' },
  succeededWithoutPhotos: {
    backup_one: 'Backed up, except for {{count}} photo',
    backup_other: 'Backed up, except for {{count}} photos',
    restore_one: 'Restored, except for {{count}} photo',
    restore_other: 'Restored, except for {{count}} photos',
  },
  missingPhotos_one:
    '{{count}} photo is not in the backup because its file was missing from the phone. Everything else is included.',
  missingPhotos_other:
    '{{count}} photos are not in the backup because their files were missing from the phone. Everything else is included.',
  failed: { backup: 'The backup did not finish', restore: 'The restore did not finish' },
  afterFailure: {
    backup: 'The next backup continues where this one stopped.',
    restore: 'Nothing on this phone was changed.',
  },
  duringRestore: {
    title: 'Keep Najimi open',
    message: 'The data on this phone stays as it is until the whole backup has arrived.',
    leaveWarning: 'Wait for the restore to finish, or cancel it',
  },
  list: {
    title: 'Backups',
    delete: 'Delete backup',
    needsUpdate: 'Needs an app update',
    loadFailed: 'Could not load your backups',
    empty: { title: 'No backups yet', message: 'Your backups will be listed here.' },
    retention: 'The latest 10 backups are kept, plus the last one of each of the past 12 months.',
  },
  deleteDialog: {
    title: 'Delete this backup?',
    message: 'The backup from {{instant}} will be deleted for good. The data on this phone stays.',
  },
  replaceDialog: {
    title: 'Replace all data on this phone?',
    restore_zero: 'Everything on this phone will be replaced by the backup from {{instant}}.',
    restore_one:
      'This phone has {{count}} customer. Everything will be replaced by the backup from {{instant}}.',
    restore_other:
      'This phone has {{count}} customers. Everything will be replaced by the backup from {{instant}}.',
    undo_zero: 'Everything on this phone will go back to how it was on {{instant}}.',
    undo_one:
      'This phone has {{count}} customer. Everything will go back to how it was on {{instant}}.',
    undo_other:
      'This phone has {{count}} customers. Everything will go back to how it was on {{instant}}.',
    retention: 'You can undo this for {{dayCount}} days.',
  },
  retained: {
    title: 'Replaced data, kept on this phone',
    details_one: '{{count}} customer\nKept until {{date}}',
    details_other: '{{count}} customers\nKept until {{date}}',
    delete: 'Delete replaced data',
    undone: 'The earlier data is back',
    deleteDialog: {
      title: 'Delete the replaced data?',
      message: 'You will no longer be able to go back to how this phone was on {{instant}}.',
    },
  },
} as const;
