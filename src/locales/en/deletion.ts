export const deletion = {
  title: 'Delete account',
  warning: 'This cannot be undone. You will lose:',
  losses: {
    profile: 'Your profile and verified badge',
    jobs: 'Your applications and invitations',
    diary: 'Your work diary',
    wallet: 'Your wallet balance',
  },
  retained:
    'We keep a scrambled form of your number. It records the bonus, the app and any suspension, so you will not get a second joining bonus.',
  label: 'Type {{word}} to confirm',
  mismatch: 'Type the English letters {{word}}.',
  submit: 'Delete my account',
  done: 'Your account is deleted.',
} as const;
