export const merge = {
  title: 'Merge customers',
  action: 'Merge',
  merged: 'Merged into {{name}}',
  choose: {
    title: 'Registered twice?',
    message: 'Choose the other record. You can compare the two before anything changes.',
    action: 'Choose the other customer',
    change: 'Choose someone else',
  },
  counts: {
    sales_one: '{{count}} sale',
    sales_other: '{{count}} sales',
    charts_one: '{{count}} chart',
    charts_other: '{{count}} charts',
    reservations_one: '{{count}} reservation',
    reservations_other: '{{count}} reservations',
  },
  conflicts: 'Choose which to keep',
  noConflicts: 'Their details agree, so there is nothing to choose.',
  photoOf: 'Photo {{number}}, {{name}}',
  explanation:
    'All charts, reservations, sales and tags are kept. Memos and alert notes are joined, and a detail you do not choose is added to the memo.',
  photoExplanation: 'The photo you do not choose is kept in a chart.',
  memoHeading: 'Merged on {{date}}. Other details:',
  memoLine: '{{label}}: {{value}}',
  photoChartBody: 'Profile photo from a merged customer record',
  dialog: {
    title: 'Merge these two customers?',
    message: 'They become one customer, “{{name}}”. This cannot be undone.',
  },
  duplicates: {
    title: 'Possible duplicates',
    intro: 'Two people can share a name. Open a pair to compare them before you merge.',
    empty: {
      title: 'No duplicates found',
      message: 'You can merge any two customers from the Profile tab of either one.',
    },
    matches: {
      name: 'Same name',
      reading: 'Same reading',
      phone: 'Same phone',
      email: 'Same email',
      birthday: 'Same birthday',
    },
  },
} as const;
