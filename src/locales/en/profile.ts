export const profile = {
  title: 'Profile',
  edit: 'Edit profile',
  experience: 'Experience',
  expectedWage: 'Expected wage',
  verified: 'Aadhaar verified',
  notVerified: 'Aadhaar not verified',
  verifyBenefit: 'Verify it, and employers see a verified badge with your name.',
  verify: 'Verify with Aadhaar',
  signOut: {
    label: 'Sign out',
    title: 'Sign out of this phone?',
    message: 'Your account stays. To sign in again you need internet and a code by SMS.',
    unsent_one:
      '{{count}} action has not been sent yet. It will be sent only when you sign in on this phone again.',
    unsent_other:
      '{{count}} actions have not been sent yet. They will be sent only when you sign in on this phone again.',
  },
  speech: {
    summary:
      '{{name}}. {{trade}}, {{locality}}. Experience: {{experience}}. You expect {{wage}} a day.',
    menu: 'Tap the pencil to change your profile. Below it are your work diary, your reports, settings, sign out and delete account.',
  },
} as const;
