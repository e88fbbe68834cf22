export const service = {
  help: 'Help',
  terms: 'Terms',
  privacy: 'Privacy',
  termsTitle: 'Terms of use',
  privacyTitle: 'Privacy policy',
  helpIntro: 'For a question about a ride, a payment or your account, contact %{service}.',
  call: 'Call support',
  write: 'Email support',
  contact: 'Support: %{contact}',
  noContact: 'The operator has not published a phone number or email yet.',
  cannotOpen: 'This device can’t open that. Use %{contact}.',
  emergency: 'In an emergency, call %{number}.',
  settling: 'How drivers settle up',
  askToSettle: 'To settle up, contact the operator.',
  noTerms:
    'The operator has not published terms of its own. You see each fare, its cap and the cancellation fee before you book.',
};
