import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Job } from '../../api/types';
import { PagedListView, Screen } from '../../components/common';
import { JobCard } from '../../components/jobs/JobCard';
import { JobFilterBar } from '../../components/jobs/JobFilterBar';
import { LocalityButton } from '../../components/jobs/LocalityButton';
import { hasNarrowingFilter, NoJobsState } from '../../components/jobs/NoJobsState';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { DroppedItems } from '../../components/offline/DroppedItems';
import { useLanguage } from '../../contexts/LanguageContext';
import { useInvitations } from '../../hooks/useInvitations';
import { useJobCount, useJobs, type JobFilters } from '../../hooks/useJobs';
import { useProfile } from '../../hooks/useProfile';
import { useSearchRadius } from '../../hooks/useSearchRadius';
import { usePrefetchWageGuides } from '../../hooks/useWageGuide';
import { describeJob } from '../../speech/jobSpeech';
import { describeList } from '../../speech/listSpeech';
import { useDroppedItemSpeech } from '../../speech/useDroppedItemSpeech';

/** At the default font scale. Below it the chips wrap, so they scroll away with the list. */
const MIN_WIDTH_FOR_PINNED_FILTERS = 340;

const COMMAND_TYPES = ['apply'] as const;

export function JobsScreen() {
  const { radius, saveRadius } = useSearchRadius();
  const [narrowingFilters, setNarrowingFilters] = useState<Omit<JobFilters, 'radius'>>({});

  function changeFilters({ radius: nextRadius, ...nextNarrowingFilters }: JobFilters) {
    saveRadius(nextRadius);
    setNarrowingFilters(nextNarrowingFilters);
  }

  if (!radius) return null;
  return <NearbyJobs filters={{ radius, ...narrowingFilters }} onChangeFilters={changeFilters} />;
}

interface NearbyJobsProps {
  filters: JobFilters;
  onChangeFilters: (filters: JobFilters) => void;
}

function NearbyJobs({ filters, onChangeFilters }: NearbyJobsProps) {
  const { t } = useTranslation();
  const getDroppedItemSpeech = useDroppedItemSpeech(COMMAND_TYPES);
  const { language } = useLanguage();
  const { width, fontScale } = useWindowDimensions();
  const locality = useProfile().data?.locality ?? t('jobs.yourHome');
  const invitations = useInvitations().items ?? [];
  const jobs = useJobs(filters);
  const serverCount = useJobCount(filters);
  usePrefetchWageGuides(jobs.items);
  const firstVisibleIndex = useRef(0);
  const setFirstVisibleIndex = useCallback((index: number) => {
    firstVisibleIndex.current = index;
  }, []);

  const jobCount =
    jobs.items && !jobs.hasMore ? { count: jobs.items.length, capped: false } : serverCount;
  const isAccepted = (job: Job) =>
    invitations.some(({ jobId, status }) => jobId === job.id && status === 'accepted');
  const filterBar = <JobFilterBar filters={filters} onChange={onChangeFilters} />;
  const areFiltersPinned = width / fontScale >= MIN_WIDTH_FOR_PINNED_FILTERS;

  const getSpeech = () =>
    describeList(jobs, language, {
      intro: t('jobs.speech.listIntro', { locality }),
      empty: [
        t(hasNarrowingFilter(filters) ? 'jobs.empty.filteredTitle' : 'jobs.empty.title'),
        t('jobs.speech.widenHint'),
      ],
      describeItem: (job) => [{ id: job.id, text: describeJob(job, language) }],
      startIndex: firstVisibleIndex.current,
    });

  return (
    <Screen
      scroll={false}
      getSpeech={() => [...getDroppedItemSpeech(), ...getSpeech()]}
      headerLeft={<LocalityButton locality={locality} jobCount={jobCount} />}
      headerRight={<NotificationBell />}
      subheader={areFiltersPinned && filterBar}
    >
      <PagedListView
        // A new key starts the list for other filters at its top.
        key={`${filters.radius}/${filters.trade}/${filters.minWage}`}
        testID="job-list"
        list={jobs}
        onFirstVisibleIndexChange={setFirstVisibleIndex}
        getItemId={(job) => job.id}
        renderItem={({ item }) => <JobCard job={item} hasAcceptedInvitation={isAccepted(item)} />}
        header={
          <>
            {!areFiltersPinned && filterBar}
            <DroppedItems types={COMMAND_TYPES} />
          </>
        }
        empty={<NoJobsState filters={filters} onChange={onChangeFilters} />}
      />
    </Screen>
  );
}
