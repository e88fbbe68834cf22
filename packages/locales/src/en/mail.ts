export const mail = {
  confirm: {
    subject: 'Confirm your address',
    text: 'Confirm your address, then sign in:',
  },
  reset: {
    subject: 'Reset your password',
    text: 'Choose a new password:',
  },
  registered: {
    subject: 'You already have an account',
    text: 'Someone, perhaps you, tried to sign up with this address. Sign in instead, or reset your password on the sign-in page.',
  },
  linkNote: 'The link works for an hour. If you did not ask for it, ignore this mail.',
};
