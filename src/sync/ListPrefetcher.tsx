import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApi } from '../contexts/ApiContext';
import { useApplications } from '../hooks/useApplications';
import { useInvitations } from '../hooks/useInvitations';
import { createJobsQuery, DEFAULT_JOB_FILTERS } from '../hooks/useJobs';
import { useNotifications } from '../hooks/useNotifications';
import { useProfile } from '../hooks/useProfile';
import { useReports } from '../hooks/useReports';
import { useLanguageSync } from './useLanguageSync';

/** An observed query is loaded, and is refetched on each live update, whatever screen is open. */
function ListObservers() {
  useApplications();
  useInvitations();
  useNotifications();
  useProfile();
  useReports();
  useLanguageSync();
  return null;
}

/** Keeps every list in the cache, so that it opens offline even if it was never visited. */
export function ListPrefetcher() {
  const api = useApi();
  const queryClient = useQueryClient();
  const [haveJobsSettled, setHaveJobsSettled] = useState(false);

  // On a slow connection the other lists would take bandwidth from the first page of jobs.
  useEffect(() => {
    const markSettled = () => setHaveJobsSettled(true);
    queryClient
      .infiniteQuery(createJobsQuery(api, DEFAULT_JOB_FILTERS))
      .then(markSettled, markSettled);
  }, [api, queryClient]);

  return haveJobsSettled ? <ListObservers /> : null;
}
