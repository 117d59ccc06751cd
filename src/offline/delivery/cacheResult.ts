import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import { flattenPages, mapItems, upsertItem, type Page, type PagedData } from '../../api/pages';
import {
  APPLICATIONS_QUERY_KEY,
  INVITATIONS_QUERY_KEY,
  JOB_DETAILS_QUERY_KEY,
  JOB_LISTS_QUERY_KEY,
  REPORTS_QUERY_KEY,
} from '../../api/queryKeys';
import { invalidateResources } from '../../api/resources';
import type { Application, Invitation, Job, Report } from '../../api/types';
import { patchQueries } from '../queryClient';
import { cacheDiaryCommand } from './cacheDiaryCommand';
import type { CommandResult } from './sendCommand';
import { writeToCache } from './writeToCache';

type InvitationData = InfiniteData<Page<Invitation> & { pendingCount?: number }>;

async function cacheApplication(queryClient: QueryClient, application: Application) {
  await writeToCache<PagedData<Application>>(queryClient, APPLICATIONS_QUERY_KEY, (data) =>
    upsertItem(data, application),
  );
  const setStatus = (job: Job) =>
    job.id === application.jobId ? { ...job, applicationStatus: application.status } : job;
  patchQueries<Job>(queryClient, JOB_DETAILS_QUERY_KEY, setStatus);
  patchQueries<PagedData<Job>>(queryClient, JOB_LISTS_QUERY_KEY, (data) =>
    mapItems(data, setStatus),
  );
}

function recordReply(data: InvitationData | undefined, invitation: Invitation): InvitationData {
  const previous = data && flattenPages(data).find(({ id }) => id === invitation.id);
  const updated: InvitationData = upsertItem(data, invitation);
  if (previous?.status !== 'pending') return updated;
  const pages = updated.pages.map((page) => ({
    ...page,
    pendingCount: Math.max((page.pendingCount ?? 0) - 1, 0),
  }));
  return { ...updated, pages };
}

async function cacheInvitation(queryClient: QueryClient, invitation: Invitation) {
  await writeToCache<InvitationData>(queryClient, INVITATIONS_QUERY_KEY, (data) =>
    recordReply(data, invitation),
  );
  if (invitation.status === 'accepted') void invalidateResources(queryClient, ['diary']);
}

/** Makes the query cache show `result`, so the UI is unchanged when the outbox item disappears. */
export function cacheResult(queryClient: QueryClient, result: CommandResult): Promise<void> {
  switch (result.type) {
    case 'application':
      return cacheApplication(queryClient, result.application);
    case 'invitation':
      return cacheInvitation(queryClient, result.invitation);
    case 'report':
      return writeToCache<PagedData<Report>>(queryClient, REPORTS_QUERY_KEY, (data) =>
        upsertItem(data, result.report),
      );
    case 'diary':
      return cacheDiaryCommand(queryClient, result.command);
  }
}
