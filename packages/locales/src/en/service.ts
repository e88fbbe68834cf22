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
  licenceExpiring:
    'Your driving licence is valid until %{date}. Show the operator your new one to keep driving.',
  licenceExpired:
    'Your driving licence ran out on %{date}. You can go online again once the operator has seen your new one.',
  noTerms:
    'The operator has not published terms of its own. You see each fare, its cap and the cancellation fee before you book.',
};
