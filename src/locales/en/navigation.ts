export const navigation = {
  tabs: {
    Jobs: 'Jobs',
    MyJobs: 'My jobs',
    Wallet: 'Wallet',
    Schemes: 'Schemes',
    Profile: 'Profile',
  },
  tabWithInvitations_one: '{{label}}, {{count}} new invitation',
  tabWithInvitations_other: '{{label}}, {{count}} new invitations',
  crash: {
    title: 'Something went wrong',
    message: 'Your account and your applications are safe. Open the app again to carry on.',
    restart: 'Open again',
  },
} as const;
