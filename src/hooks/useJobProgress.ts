import type { Job } from '../api/types';
import { getJobProgress, type JobProgress } from '../utils/jobProgress';
import { useApplications, useApplicationState } from './useApplications';
import { useCurrentTime } from './useCurrentTime';
import { useInvitations } from './useInvitations';

/** Combines the application and the invitation for `job`, queued changes included. */
export function useJobProgress(job: Job): { progress: JobProgress; isWaiting: boolean } {
  const { status, isWaiting } = useApplicationState(job);
  const application = useApplications().items?.find(({ jobId }) => jobId === job.id);
  const invitation = useInvitations().items?.find(({ jobId }) => jobId === job.id);
  const now = useCurrentTime();
  return {
    progress: getJobProgress(job, { status, engagement: application?.engagement }, invitation, now),
    isWaiting: isWaiting || Boolean(invitation?.isWaiting),
  };
}
