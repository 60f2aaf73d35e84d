export const validation = {
  required: 'This is required',
  tooLong: 'Use {{maxLength}} characters or fewer',
  amount: 'Enter a whole amount from ¥0 to {{maxAmount}}',
  integer: 'Enter a whole number from {{min}} to {{max}}',
  date: 'Enter a valid date',
  phone: 'Enter a phone number, such as 090-1234-5678',
  email: 'Enter an email address, such as hana@example.com',
  checkFields: 'Check the highlighted fields',
} as const;
