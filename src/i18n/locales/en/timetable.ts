export const timetable = {
  blockTime: 'Block time',
  addAt: 'Add a reservation at {{time}}',
  currentTime: 'Now, {{time}}',
  emptyHint: 'Tap a time to add a reservation',
  rescheduled: 'Changed to {{time}}',
  restored: 'Back at {{time}}',
} as const;
