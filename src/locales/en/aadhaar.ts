export const aadhaar = {
  number: {
    title: 'Verify with Aadhaar',
    message: 'This is your choice. Employers see only a verified badge.',
    label: 'Aadhaar number',
    hint: 'The code goes to the phone linked to your Aadhaar. That may be another phone.',
    incomplete: 'Enter all 12 digits.',
    invalid: 'This is not a valid Aadhaar number. Check it against your card.',
    consent:
      'I agree that RozKaam may send this number to a verification service to check my name.',
    consentRequired: 'Tick the box to agree.',
    privacy: 'We never store your full number, only the last 4 digits.',
    submit: 'Send code',
    speech:
      'Type the 12 digits on your Aadhaar card, tick the box, and tap the button at the bottom.',
  },
  code: {
    title: 'Enter the Aadhaar code.',
    message: 'We sent it to the phone linked to your Aadhaar. That may be another phone.',
    submit: 'Verify',
  },
  verified: {
    title: 'You are verified',
    message: 'Employers now see a verified badge with your name.',
  },
  locked: {
    title: 'Try again later',
    message: 'Verification is paused for your safety. You can still find work.',
  },
  unavailable: {
    title: 'Verification is not available',
  },
  nameMismatch: {
    title: 'The names do not match',
    message:
      'Your profile says {{name}}. Write your name as it is on your own Aadhaar card, then verify again.',
    action: 'Change my name',
  },
} as const;
