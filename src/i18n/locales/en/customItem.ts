export const customItem = {
  newTitle: 'New custom item',
  editTitle: 'Edit custom item',
  yes: 'Yes',
  no: 'No',
  reorder: 'Reorder',
  moveUp: 'Move {{label}} up',
  moveDown: 'Move {{label}} down',
  summary_one: '{{type}} · {{count}} customer',
  summary_other: '{{type}} · {{count}} customers',
  sections: { active: 'In use', inactive: 'Not in use' },
  hint: 'Items in use appear on every customer’s profile, in this order.',
  inactiveHint: 'What you entered for these items is kept, and returns when you use them again.',
  types: { text: 'Text', number: 'Number', date: 'Date', yesno: 'Yes / No', choice: 'Choice' },
  typeExamples: {
    text: 'Occupation, referred by',
    number: 'Height, shoe size',
    date: 'First visit, patch test',
    yesno: 'Consent form signed',
    choice: 'Hair type, level',
  },
  typeRestricted_one:
    '{{count}} customer has a value, so only the types that can keep it are available.',
  typeRestricted_other:
    '{{count}} customers have a value, so only the types that can keep them are available.',
  fields: {
    label: 'Item name',
    type: 'Type',
    choices: 'Choices',
    choice: 'Choice {{number}}',
    active: 'Use this item',
    activeHint: 'Turning it off keeps what you entered.',
  },
  addChoice: 'Add a choice',
  moveChoiceUp: 'Move choice {{number}} up',
  removeChoice: 'Remove choice {{number}}',
  choicesHint:
    'Renaming a choice updates every customer who has it. If you remove one, those customers keep it.',
  errors: {
    number: 'Enter a number, such as 165 or 23.5',
    yesno: 'Choose Yes or No',
    duplicateLabel: 'There is already an item with this name',
    duplicateChoice: 'This choice is already in the list',
    noChoices: 'Enter at least one choice',
  },
  empty: {
    title: 'No custom items yet',
    message:
      'Add what you want to know about every customer, such as hair type or how they found you.',
  },
  deleteDialog: {
    title: 'Delete “{{label}}”?',
    message: 'No customer has a value for this item.',
  },
} as const;
