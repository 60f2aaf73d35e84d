export const account = {
  title: 'Account',
  signIn: 'Sign in',
  signOut: 'Sign out',
  delete: 'Delete account',
  signedIn: 'Signed in',
  signedOut: 'Signed out',
  deleted: 'Account deleted',
  prompt: {
    title: 'Sign in to see your backups',
    message: 'On a new phone, use the same email address as before.',
  },
  email: {
    title: 'Enter your email',
    message: 'We will send you a 6-digit code. There is no password to remember.',
    label: 'Email',
    hint: 'Your backups belong to this address, so choose one you can still open if you lose this phone. Your first sign-in creates the account.',
    send: 'Send code',
  },
  code: {
    title: 'Check your email',
    message: 'Enter the code we sent to {{email}}. It is valid for 10 minutes.',
    label: '6-digit code',
    resend: 'Send a new code',
    resendIn: 'You can ask for a new code in {{seconds}} s',
    resent: 'A new code is on its way',
    changeEmail: 'Use another address',
    problems: {
      incomplete: 'Enter all 6 digits',
      wrongCode: 'That code is not right. Check the latest email.',
      expiredCode: 'That code has expired. Ask for a new one.',
    },
  },
  signOutDialog: {
    title: 'Sign out?',
    message: 'Your backups and the data on this phone stay. Sign in again to back up or restore.',
  },
  deleteDialog: {
    title: 'Delete your account?',
    message:
      'The account {{email}} and all its backups will be deleted for good. The data on this phone stays.\n\nThis does not cancel a Najimi Plus subscription.',
  },
} as const;
