export const notifications = {
  title: 'Notifications',
  openUnread: 'Notifications, {{count}} new',
  unread: 'New',
  emptyTitle: 'Nothing new yet',
  emptyMessage: 'Invitations, answers from employers and new jobs near you will show here.',
  referralMessage: 'See your invites in Wallet.',
  types: {
    invitation: 'You are invited to a job',
    shortlisted: 'You are shortlisted',
    hired: 'You are hired',
    rejected: 'Not chosen this time',
    job_cancelled: 'Your job was cancelled',
    report_outcome: 'Your report has an answer',
    referral: 'Someone joined with your link',
    job_alert: 'New job near you',
  },
} as const;
