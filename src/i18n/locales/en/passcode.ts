export const passcode = {
  title: 'Passcode',
  on: 'On',
  off: 'Off',
  offTitle: 'Keep customer records private',
  onTitle: 'Passcode is on',
  explanation:
    'Najimi asks for your 4-digit passcode when it opens and after a minute in the background.',
  privacyNote:
    'While the passcode is on, reminders leave out customer names and the app switcher hides your screen.',
  forgetWarning:
    'If you forget the passcode you will have to reinstall Najimi, which loses data that has not been backed up.',
  actions: { set: 'Set passcode', change: 'Change passcode', remove: 'Remove passcode' },
  results: { set: 'Passcode set', change: 'Passcode changed', remove: 'Passcode removed' },
  prompts: {
    unlock: 'Enter your passcode',
    current: 'Enter your current passcode',
    new: 'Enter a new passcode',
    confirm: 'Enter it once more',
  },
  mismatch: 'The passcodes did not match. Try again.',
  wrong_one: 'Wrong passcode. {{count}} try left.',
  wrong_other: 'Wrong passcode. {{count}} tries left.',
  lockout: 'Too many tries. Try again in {{seconds}} s.',
  deleteDigit: 'Delete last digit',
  forgot: 'Forgot your passcode?',
  forgotHelp:
    'A passcode cannot be recovered. Delete Najimi and install it again, then sign in and restore your latest backup. Data that has not been backed up will be lost.',
  biometrics: {
    faceId: 'Unlock with Face ID',
    touchId: 'Unlock with Touch ID',
    generic: 'Unlock with fingerprint or face',
    prompt: 'Unlock Najimi',
    notConfirmed: 'Could not confirm that it is you. Nothing was changed.',
  },
} as const;
