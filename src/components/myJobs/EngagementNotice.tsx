import { useTranslation } from 'react-i18next';

import type { Engagement, Job } from '../../api/types';
import { useLanguage } from '../../contexts/LanguageContext';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatReportingTime, getEngagementPhase } from '../../utils/jobProgress';
import { formatRupees } from '../../utils/rupees';
import { Notice } from '../common';

interface EngagementNoticeProps {
  job: Job;
  status: 'hired' | 'accepted';
  engagement: Engagement;
}

/** When and where to report, and the agreed wage. */
export function EngagementNotice({ job, status, engagement }: EngagementNoticeProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const now = useCurrentTime();
  const phase = getEngagementPhase(job, engagement, now);

  if (phase !== 'active') {
    return (
      <Notice
        tone={phase === 'cancelled' ? 'error' : 'closed'}
        icon={phase === 'cancelled' ? 'close-circle' : 'flag'}
        title={t(`myJobs.engagement.${phase}`)}
      >
        {t(`myJobs.engagement.${phase}Message`)}
      </Notice>
    );
  }
  const lines = [
    formatReportingTime(job, engagement, language, now),
    engagement.siteAddress,
    t('myJobs.engagement.agreedWage', { wage: formatRupees(engagement.agreedWage) }),
  ];
  return (
    <Notice tone="success" title={t(`myJobs.engagement.${status}`)}>
      {lines.join('\n')}
    </Notice>
  );
}
