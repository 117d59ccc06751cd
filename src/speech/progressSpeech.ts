import type { Engagement, Job, Language } from '../api/types';
import { i18n } from '../locales';
import type { ApplicationItem, InvitationItem } from '../offline/overlays';
import {
  formatReportingTime,
  getEngagementPhase,
  getJobProgress,
  type JobProgress,
} from '../utils/jobProgress';
import { formatTimeToReply } from '../utils/replyDeadline';
import { describeJob, describeRupees, describeWork, quoteEmployerText } from './jobSpeech';
import type { SpeechItem } from './ReadAloudPlayer';

function describeEngagement(
  job: Job,
  status: 'hired' | 'accepted',
  engagement: Engagement,
  language: Language,
): SpeechItem[] {
  const t = i18n.getFixedT(language);
  const phase = getEngagementPhase(job, engagement);
  if (phase !== 'active') {
    return [
      { text: t(`myJobs.engagement.${phase}`) },
      { text: t(`myJobs.engagement.${phase}Message`) },
    ];
  }
  const title = t(`myJobs.engagement.${status}`);
  const reporting = formatReportingTime(job, engagement, language);
  return [
    { text: t('myJobs.speech.engagement', { title, reporting }) },
    quoteEmployerText(engagement.siteAddress),
  ];
}

/** Says where the worker stands with `job` and what to do next. `isWaiting` means unsent. */
export function describeProgress(
  job: Job,
  progress: JobProgress,
  language: Language,
  isWaiting = false,
): SpeechItem[] {
  const t = i18n.getFixedT(language);
  switch (progress.stage) {
    case 'engaged':
      return describeEngagement(job, progress.status, progress.engagement, language);
    case 'invited': {
      const timeLeft = formatTimeToReply(progress.invitation.expiresAt, language);
      return [{ text: t('myJobs.speech.pending', { timeLeft }) }];
    }
    case 'responded': {
      const status = t(`myJobs.status.${progress.status}`);
      const nextStep = t(isWaiting ? 'offline.queued' : `myJobs.nextStep.${progress.status}`);
      return [{ text: t('myJobs.speech.status', { status, nextStep }) }];
    }
    case 'open':
      return [{ text: t('jobs.speech.applyHint') }];
    case 'closed':
      return [{ text: t('jobs.detail.closedMessage') }];
  }
}

export function describeWorkAndWage(
  job: Pick<Job, 'trade' | 'dailyWage'>,
  language: Language,
): string {
  const work = describeWork(job.trade, language);
  const wage = describeRupees(job.dailyWage, language);
  return i18n.t('myJobs.speech.job', { work, wage, lng: language });
}

/** The items have the job's ID. */
export function describeApplication(
  application: ApplicationItem,
  language: Language,
): SpeechItem[] {
  const { job, engagement, isWaiting } = application;
  const dailyWage = engagement?.agreedWage ?? job.dailyWage;
  return [
    { text: describeWorkAndWage({ trade: job.trade, dailyWage }, language) },
    ...describeProgress(job, getJobProgress(job, application, undefined), language, isWaiting),
  ].map((item) => ({ ...item, id: job.id }));
}

/** The items have the invitation's ID. */
export function describeInvitation(invitation: InvitationItem, language: Language): SpeechItem[] {
  const { id, job, status, engagement, isWaiting } = invitation;
  const dailyWage = engagement?.agreedWage ?? job.dailyWage;
  const progress: JobProgress =
    status === 'declined' || status === 'expired'
      ? { stage: 'responded', status }
      : getJobProgress(job, undefined, invitation);
  return [
    { text: describeJob({ ...job, dailyWage }, language) },
    ...describeProgress(job, progress, language, isWaiting),
  ].map((item) => ({ ...item, id }));
}
