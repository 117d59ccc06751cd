export const suspension = {
  title: 'Your account is suspended',
  message: 'You cannot see or apply for jobs for now. If you think this is a mistake, talk to us.',
  checkAgain: 'Check again',
  stillSuspended: 'Your account is still suspended.',
  speech: 'Tap the green phone to call support.',
  contact: {
    call: 'Call support',
    email: 'Write to support',
    reload: 'Show the support contact',
    callFailed: 'This phone could not start the call. Dial {{phone}}.',
    emailFailed: 'This phone has no email app. Write to {{email}}.',
  },
} as const;
