import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useApi } from '../contexts/ApiContext';
import { useApplications } from '../hooks/useApplications';
import { useBlocks } from '../hooks/useBlocks';
import { useDiary } from '../hooks/useDiary';
import { useInvitations } from '../hooks/useInvitations';
import { createJobsQuery } from '../hooks/useJobs';
import { useNotifications } from '../hooks/useNotifications';
import { useProfile } from '../hooks/useProfile';
import { useReports } from '../hooks/useReports';
import { useSchemes } from '../hooks/useSchemes';
import { useSearchRadius } from '../hooks/useSearchRadius';
import { useServiceInfo } from '../hooks/useServiceInfo';
import { useWallet } from '../hooks/useWallet';
import { useLanguageSync } from './useLanguageSync';

/** An observed query is loaded, and is refetched on each live update, whatever screen is open. */
function ListObservers() {
  useApplications();
  useInvitations();
  useNotifications();
  useProfile();
  useDiary();
  useReports();
  useBlocks();
  useWallet();
  useSchemes();
  useServiceInfo();
  useLanguageSync();
  return null;
}

/** Keeps every list in the cache, so that it opens offline even if it was never visited. */
export function ListPrefetcher() {
  const api = useApi();
  const queryClient = useQueryClient();
  const { radius } = useSearchRadius();
  const [haveJobsSettled, setHaveJobsSettled] = useState(false);

  // On a slow connection the other lists would take bandwidth from the first page of jobs.
  useEffect(() => {
    if (!radius) return;
    const markSettled = () => setHaveJobsSettled(true);
    queryClient.infiniteQuery(createJobsQuery(api, { radius })).then(markSettled, markSettled);
  }, [api, queryClient, radius]);

  return haveJobsSettled ? <ListObservers /> : null;
}
