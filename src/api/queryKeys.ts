// The keys of the queries that the outbox updates. The first element is the LiveResource name.
export const JOB_LISTS_QUERY_KEY = ['jobs', 'list'] as const;
export const JOB_DETAILS_QUERY_KEY = ['jobs', 'detail'] as const;
export const APPLICATIONS_QUERY_KEY = ['applications'] as const;
export const INVITATIONS_QUERY_KEY = ['invitations'] as const;
export const REPORTS_QUERY_KEY = ['reports'] as const;
