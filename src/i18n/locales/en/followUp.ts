export const followUp = {
  title: 'Follow-up',
  hint: 'Who is due back, and birthdays',
  summary: 'Due back: {{overdueCount}} · Birthdays: {{birthdayCount}}',
  tabs: { overdue: 'Due back', birthdays: 'Birthdays' },
  overdue: {
    description: 'Past their usual interval, with nothing booked.',
    pattern: 'Last visit {{date}}\nUsual interval {{interval}}',
    badge: '{{duration}} over',
    emptyTitle: 'No one is overdue',
    emptyMessage:
      'A customer with two or more visits appears here when their usual interval passes with nothing booked.',
  },
  birthdays: {
    description: 'Birthdays in {{month}}.',
    turns: '{{date}} · turns {{age}}',
    turned: '{{date}} · turned {{age}}',
    emptyTitle: 'No birthdays this month',
    emptyMessage: 'Add birthdays to your customers’ profiles. The year is optional.',
  },
} as const;
