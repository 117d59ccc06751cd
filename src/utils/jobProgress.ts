import type {
  Application,
  ApplicationStatus,
  Engagement,
  Invitation,
  InvitationStatus,
  Job,
  Language,
} from '../api/types';
import { i18n } from '../locales';
import { formatClockTime, formatDay } from './dates';
import { getJobSchedule, isJobOpen } from './jobSchedule';

/** The status of an application, or of an invitation that no longer waits for a reply. */
export type ProgressStatus = ApplicationStatus | Exclude<InvitationStatus, 'pending'>;

/** The worker's relation to one job. */
export type JobProgress =
  | { stage: 'engaged'; status: 'hired' | 'accepted'; engagement: Engagement }
  | { stage: 'invited'; invitation: Invitation }
  | { stage: 'responded'; status: ProgressStatus }
  | { stage: 'open' }
  | { stage: 'closed' };

/** A queued application has no engagement, and its status is known before it is listed. */
interface ApplicationProgress {
  status: ApplicationStatus | undefined;
  engagement?: Engagement;
}

/** An application and an invitation can exist for the same job. The further one decides. */
export function getJobProgress(
  job: Job,
  application: ApplicationProgress | undefined,
  invitation: Invitation | undefined,
  now = Date.now(),
): JobProgress {
  if (application?.engagement) {
    const status = application.status === 'hired' ? 'hired' : 'accepted';
    return { stage: 'engaged', status, engagement: application.engagement };
  }
  if (invitation?.engagement) {
    return { stage: 'engaged', status: 'accepted', engagement: invitation.engagement };
  }
  if (invitation?.status === 'pending') return { stage: 'invited', invitation };
  if (invitation?.status === 'accepted') return { stage: 'responded', status: 'accepted' };
  if (application?.status) return { stage: 'responded', status: application.status };
  return { stage: isJobOpen(job, now) ? 'open' : 'closed' };
}

export function canWithdraw(status: ProgressStatus | undefined): boolean {
  return status === 'applied' || status === 'shortlisted';
}

export function getEngagementPhase(job: Job, engagement: Engagement, now = Date.now()) {
  if (engagement.cancelled) return 'cancelled';
  return getJobSchedule(job, now).phase === 'ended' ? 'ended' : 'active';
}

/**
 * Filling a job closes the application of a worker who got it by invitation. That application
 * takes the invitation's engagement, so that it does not say that the work is gone.
 */
export function attachAcceptedEngagements<Item extends Application>(
  applications: readonly Item[],
  invitations: readonly Invitation[] = [],
): Item[] {
  const engagements = new Map(invitations.map(({ jobId, engagement }) => [jobId, engagement]));
  return applications.map((application) => {
    const engagement = application.status === 'job_closed' && engagements.get(application.jobId);
    return engagement ? { ...application, engagement } : application;
  });
}

/** Moves the jobs that the worker has to report to above newer applications. */
export function sortActiveHiresFirst<Item extends Application>(
  applications: readonly Item[],
  now = Date.now(),
): Item[] {
  const isActiveHire = ({ job, engagement }: Item) =>
    engagement !== undefined && getEngagementPhase(job, engagement, now) === 'active';
  return [
    ...applications.filter(isActiveHire),
    ...applications.filter((application) => !isActiveHire(application)),
  ];
}

/** Formats when to be at the site: "Tomorrow, 8:00 am", or "Every day, 8:00 am" once running. */
export function formatReportingTime(
  job: Job,
  engagement: Engagement,
  language: Language,
  now = Date.now(),
): string {
  const t = i18n.getFixedT(language);
  const time = formatClockTime(engagement.reportingTime, language);
  return getJobSchedule(job, now).phase === 'upcoming'
    ? t('myJobs.engagement.firstDay', { day: formatDay(job.startDate, language, now), time })
    : t('myJobs.engagement.everyDay', { time });
}
