export const wallet = {
  title: 'Wallet',
  balance: 'Balance',
  notCash: 'This cannot be withdrawn as cash.',
  history: 'History',
  types: {
    joining_bonus: 'Joining bonus',
    referral: 'A friend joined',
  },
  emptyTitle: 'Nothing here yet',
  emptyMessage: 'The joining bonus is given only once for each mobile number.',
  invite: {
    title: 'Invite other workers',
    joined_zero: 'Nobody has joined yet',
    joined_one: '{{count}} has joined with your link',
    joined_other: '{{count}} have joined with your link',
    reward: '{{amount}} for each new worker',
    copy: 'Copy',
    copied: 'Link copied.',
    share: 'Share',
    failed: 'That did not work. Tell your friend the code {{code}}.',
    message:
      'Find daily work close to home on RozKaam. It is free. My invite code is {{code}}.\n{{url}}',
  },
  speech: {
    balance: 'Your balance is {{amount}}.',
    invite: 'To invite other workers, tap the dark Share button.',
  },
} as const;
