import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Job } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useJobProgress } from '../../hooks/useJobProgress';
import { useWageGuide } from '../../hooks/useWageGuide';
import { describeJob, describePay, quoteEmployerText } from '../../speech/jobSpeech';
import { describeProgress } from '../../speech/progressSpeech';
import { formatTimeAgo } from '../../utils/dates';
import { canWithdraw } from '../../utils/jobProgress';
import { formatTimeToReply } from '../../utils/replyDeadline';
import { HeaderPill, Notice, Screen, Text } from '../common';
import { EngagementNotice } from '../myJobs/EngagementNotice';
import { WithdrawButton } from '../myJobs/WithdrawButton';
import { SafetyNotice } from '../reports/SafetyNotice';
import { JobDetailFooter } from './JobDetailFooter';
import { JobFacts } from './JobFacts';
import { JobLocation } from './JobLocation';
import { JobTitle } from './JobTitle';
import { WageCard } from './WageCard';

export function JobDetail({ job, onRefresh }: { job: Job; onRefresh: () => Promise<void> }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const now = useCurrentTime();
  const navigation = useNavigation();
  const { progress, isWaiting } = useJobProgress(job);
  const medianWage = useWageGuide(job.trade);
  // Later edits to the job do not change the wage that was agreed.
  const agreedJob =
    progress.stage === 'engaged' ? { ...job, dailyWage: progress.engagement.agreedWage } : job;

  const getSpeech = () => [
    { text: describeJob(agreedJob, language) },
    ...describePay(agreedJob, medianWage, language),
    quoteEmployerText(job.description),
    { text: t('reports.neverPay') },
    ...describeProgress(job, progress, language, isWaiting),
  ];

  return (
    <Screen
      getSpeech={getSpeech}
      onBack={navigation.goBack}
      onRefresh={onRefresh}
      headerCenter={
        <HeaderPill
          label={t('jobs.detail.posted', { timeAgo: formatTimeAgo(job.createdAt, language, now) })}
        />
      }
      footer={<JobDetailFooter job={job} progress={progress} isWaiting={isWaiting} />}
    >
      <JobTitle job={job} />
      {progress.stage === 'engaged' && (
        <EngagementNotice job={job} status={progress.status} engagement={progress.engagement} />
      )}
      {progress.stage === 'invited' && (
        <Notice icon="mail-open" title={t('myJobs.invitation.invited')}>
          {formatTimeToReply(progress.invitation.expiresAt, language, now)}
        </Notice>
      )}
      <WageCard job={agreedJob} medianWage={medianWage} />
      <JobFacts job={job} />
      {job.description ? <Text tone="secondary">{job.description}</Text> : null}
      <JobLocation job={job} />
      <SafetyNotice job={job} onBlocked={navigation.goBack} />
      {progress.stage === 'responded' && canWithdraw(progress.status) && (
        <WithdrawButton job={job} label={t('myJobs.withdraw.longAction')} variant="secondary" />
      )}
    </Screen>
  );
}
