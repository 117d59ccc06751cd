import type { Application, Engagement, Invitation, Job } from '../../src/api/types';

export function createJob(overrides: Partial<Job> = {}): Job {
  return {
    id: 'job-1',
    employerId: 'employer-1',
    employer: { id: 'employer-1', name: 'Sample Builders', verified: true },
    title: 'Boundary wall brickwork',
    trade: 'mason',
    description: 'Build a 40 ft wall.',
    dailyWage: 950,
    lat: 28.63,
    lng: 77.28,
    locality: 'Shakarpur',
    startDate: '2027-01-11',
    durationDays: 6,
    status: 'open',
    createdAt: '2027-01-10T06:00:00Z',
    distanceKm: 1.2,
    ...overrides,
  };
}

export function createApplication(job: Job, overrides: Partial<Application> = {}): Application {
  return {
    id: `application-${job.id}`,
    jobId: job.id,
    workerId: 'user-a',
    status: 'applied',
    createdAt: '2027-01-10T07:00:00Z',
    job,
    ...overrides,
  };
}

export function createEngagement(overrides: Partial<Engagement> = {}): Engagement {
  return {
    agreedWage: 950,
    siteAddress: 'Plot 14, Shakarpur',
    reportingTime: '08:00',
    contactPhone: '+919000000002',
    cancelled: false,
    ...overrides,
  };
}

export function createInvitation(job: Job, overrides: Partial<Invitation> = {}): Invitation {
  return {
    id: `invitation-${job.id}`,
    jobId: job.id,
    employerId: job.employerId,
    workerId: 'user-a',
    status: 'pending',
    sentAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 7 * 86_400_000).toISOString(),
    job,
    ...overrides,
  };
}

export function createPage<Item>(items: Item[], nextCursor: string | null = null) {
  return { items, nextCursor };
}
