export const featureRequest = {
  title: 'What would help you?',
  message: 'Tell us about a feature or an item that you miss.',
  placeholder: 'For example, a chart template for nail salons',
  fields: { message: 'Your request', contact: 'Email or phone (optional)' },
  hint: 'Only these two fields are sent. Your draft stays here until you send it.',
  send: 'Send',
  sent: 'Thank you. Your request was sent.',
  unavailable: 'Requests cannot be sent',
} as const;
