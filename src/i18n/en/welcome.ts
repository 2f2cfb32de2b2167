export const welcomeStrings = {
  headline: 'Every call, letter and deadline, on record.',
  privacyTitle: 'Stays on this phone',
  privacyMessage: 'No account and no tracking. Nothing leaves unless you share it.',
  disclaimerTitle: 'An organizer, not advice',
  disclaimerMessage: 'It gives no medical or legal advice. Always go by the dates on your notice.',
  start: 'Start',
};
