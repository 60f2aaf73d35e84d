export const reminder = {
  title: 'Reminder',
  channelName: 'Reservation reminders',
  offsets: {
    none: 'None',
    minutes0: 'At start',
    minutes60: '1 h before',
    minutes1440: '1 day before',
    minutes2880: '2 days before',
  },
  timePassed: 'This reminder’s time has already passed',
  permissionDenied: 'Notifications are off in system settings',
  permissionRequired: 'Your reminders need permission to notify you',
  exactAlarms: 'Reminders can be late unless “Alarms & reminders” is allowed',
  allow: 'Allow',
  schedulingFailed: 'Reminders could not be updated. Najimi will try again when you next open it.',
  notification: {
    anonymousTitle: 'Upcoming reservation',
    customerTitle: '{{name}}',
    body: {
      minutes0: 'Starting now · {{time}}',
      minutes60: 'In 1 hour · {{time}}',
      minutes1440: 'Tomorrow · {{date}}, {{time}}',
      minutes2880: 'In 2 days · {{date}}, {{time}}',
    },
  },
} as const;
