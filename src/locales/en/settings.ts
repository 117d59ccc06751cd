export const settings = {
  title: 'Settings',
  language: 'Language',
  work: 'Jobs and invitations',
  jobAlerts: 'New job alerts',
  jobAlertsHint: 'Jobs in your trade within 10 km. Up to 3 a day, none at night.',
  pauseInvitations: 'Pause invitations',
  pauseInvitationsHint: 'Employers cannot invite you. You can still apply.',
  help: 'Help and information',
  speech: {
    language: 'Settings. Tap a card at the top to change the language.',
    on: '{{label}}: on.',
    off: '{{label}}: off.',
    help: 'To talk to our team, tap the green phone further down.',
  },
  about: {
    title: 'About RozKaam',
    version: 'Version {{version}}',
    message:
      'RozKaam helps skilled and daily-wage workers find work close to home. It is free for workers.',
    creditsTitle: 'Data and credits',
    credits: {
      towns: {
        name: 'GeoNames',
        description:
          'Town names and positions, adapted from geonames.org under the CC BY 4.0 licence (creativecommons\u200B.org/\u200Blicenses/\u200Bby/4.0).',
      },
      pincodes: {
        name: 'Department of Posts, India',
        description:
          'All India Pincode Directory, adapted from data.gov.in under the Government Open Data License – India. The department does not endorse this app.',
      },
      design: {
        name: 'Fonts and icons',
        description:
          'Inter, Manrope, Raleway and Noto Sans Devanagari under the SIL Open Font License. Ionicons under the MIT License.',
      },
    },
  },
} as const;
