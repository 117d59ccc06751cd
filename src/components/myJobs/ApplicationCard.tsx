import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApplicationStatus } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import type { ApplicationItem } from '../../hooks/useApplications';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatTimeAgo } from '../../utils/dates';
import { canWithdraw } from '../../utils/jobProgress';
import { preventLineBreaks } from '../../utils/lineBreaks';
import { formatRupees } from '../../utils/rupees';
import { Card, ProgressSegments, Text } from '../common';
import { JobHeading } from '../jobs/JobHeading';
import { QueuedLabel } from '../offline/QueuedLabel';
import { CardFooter } from './CardFooter';
import { EngagementActions } from './EngagementActions';
import { EngagementNotice } from './EngagementNotice';
import { ProgressLine } from './ProgressLine';
import { WithdrawButton } from './WithdrawButton';

const STEPS: ApplicationStatus[] = ['applied', 'shortlisted', 'hired'];

export const ApplicationCard = memo(function ApplicationCard({
  application,
}: {
  application: ApplicationItem;
}) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const now = useCurrentTime();
  const { job, status, engagement, isWaiting, createdAt } = application;
  const completedSteps = engagement?.cancelled ? 0 : STEPS.indexOf(status) + 1;

  return (
    <Card speechId={job.id} testID="application-card">
      <JobHeading job={job}>
        <Text variant="small" tone="muted">
          {`${job.employer.name} · `}
          <Text bold>{formatRupees(engagement?.agreedWage ?? job.dailyWage)}</Text>
          {preventLineBreaks(` ${t('common.perDay')}`)}
        </Text>
      </JobHeading>
      {completedSteps > 0 && (
        <ProgressSegments
          total={STEPS.length}
          completed={completedSteps}
          tone={status === 'hired' ? 'success' : undefined}
        />
      )}
      {engagement && (
        <>
          <EngagementNotice
            job={job}
            status={status === 'hired' ? 'hired' : 'accepted'}
            engagement={engagement}
          />
          <EngagementActions jobId={job.id} engagement={engagement} size="medium" />
        </>
      )}
      {!engagement && !(isWaiting && status === 'applied') && <ProgressLine status={status} />}
      {isWaiting && <QueuedLabel />}
      {canWithdraw(status) && (
        <CardFooter
          caption={t('myJobs.appliedAgo', { timeAgo: formatTimeAgo(createdAt, language, now) })}
        >
          <WithdrawButton job={job} label={t('myJobs.withdraw.action')} variant="link" />
        </CardFooter>
      )}
    </Card>
  );
});
