export const repeat = {
  title: 'Repeat',
  frequencies: { never: 'Never', week: 'Weekly', month: 'Monthly' },
  hint: 'Choose Weekly or Monthly to fill in a regular time, up to 2 years ahead.',
  savedDates: 'Saved {{count}} dates',
  every: 'Every',
  weeks_one: '{{count}} week',
  weeks_other: '{{count}} weeks',
  everyWeek: 'Every week',
  everyWeeks: 'Every {{weekCount}} weeks',
  everyMonth: 'Every month',
  ends: 'Ends',
  endTypes: { count: 'After a count', date: 'On a date' },
  count: 'Number of times',
  endDate: 'Last date',
  preview: {
    summary_one: 'The last date of this repeat',
    summary_other: '{{count}} dates, until {{date}}',
    overlappingDate: '{{date}}, overlaps',
    showAll: 'Show all',
  },
  errors: {
    count: 'Repeat {{min}} to {{max}} times, which is up to 2 years ahead',
    endTooLate: 'Choose a last date within 2 years',
    endTooEarly: 'Choose a later last date, so that it repeats at least once',
  },
  scope: {
    saveTitle: 'Change the following dates too?',
    single: 'This one',
    following: 'This and following',
    reservation_one:
      '{{count}} more is booked after this one. Completed, cancelled and no-show dates stay as they are.',
    reservation_other:
      '{{count}} more are booked after this one. Completed, cancelled and no-show dates stay as they are.',
    blockedTime_one: 'It repeats {{count}} more time after this one.',
    blockedTime_other: 'It repeats {{count}} more times after this one.',
  },
  changeDialog: {
    title: 'Change the repeat?',
    message_one: '{{count}} following date from the current repeat will be removed.',
    message_other: '{{count}} following dates from the current repeat will be removed.',
    confirm: 'Change repeat',
  },
} as const;
