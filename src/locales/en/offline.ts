export const offline = {
  bannerWithAge: 'No internet · Updated {{age}}',
  queued: 'Will send when online',
  dropped: {
    apply: 'Application not sent',
    withdraw: 'Application not withdrawn',
    reply: 'Reply not sent',
    report: 'Report not sent',
    diary: 'Diary change not saved',
    toast: '{{title}}. {{cause}}',
    dismiss: 'Remove this message',
  },
  pushChannel: 'Job updates',
} as const;
