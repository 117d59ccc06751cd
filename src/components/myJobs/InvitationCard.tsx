import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useLanguage } from '../../contexts/LanguageContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import type { InvitationItem } from '../../hooks/useInvitations';
import { spacing } from '../../theme';
import { formatTimeToReply, isLastDayToReply } from '../../utils/replyDeadline';
import { Card, StatusPill } from '../common';
import { EmployerName } from '../jobs/EmployerName';
import { JobHeading } from '../jobs/JobHeading';
import { JobLocality } from '../jobs/JobLocality';
import { JobTerms } from '../jobs/JobTerms';
import { QueuedLabel } from '../offline/QueuedLabel';
import { SafetyNotice } from '../reports/SafetyNotice';
import { EngagementActions } from './EngagementActions';
import { EngagementNotice } from './EngagementNotice';
import { ProgressLine } from './ProgressLine';
import { ReplyButtons } from './ReplyButtons';

export const InvitationCard = memo(function InvitationCard({
  invitation,
}: {
  invitation: InvitationItem;
}) {
  const { language } = useLanguage();
  const now = useCurrentTime();
  const { id, job, status, expiresAt, engagement, isWaiting } = invitation;

  function renderBody() {
    if (engagement) {
      return (
        <>
          <EngagementNotice job={job} status="accepted" engagement={engagement} />
          <EngagementActions jobId={job.id} engagement={engagement} size="medium" />
        </>
      );
    }
    if (status !== 'pending') return <ProgressLine status={status} />;
    return (
      <>
        <JobTerms job={job}>
          <StatusPill
            label={formatTimeToReply(expiresAt, language, now)}
            tone={isLastDayToReply(expiresAt, now) ? 'waiting' : 'info'}
            style={styles.timeLeft}
          />
        </JobTerms>
        <ReplyButtons invitation={invitation} size="medium" />
        <SafetyNotice job={job} variant="plain" />
      </>
    );
  }

  return (
    <Card speechId={id} testID="invitation-card">
      <JobHeading job={job}>
        <EmployerName employer={job.employer} />
        {status === 'pending' && <JobLocality job={job} />}
      </JobHeading>
      {renderBody()}
      {isWaiting && <QueuedLabel />}
    </Card>
  );
});

const styles = StyleSheet.create({
  timeLeft: { marginTop: spacing.xs },
});
