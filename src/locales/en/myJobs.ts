export const myJobs = {} as const;
