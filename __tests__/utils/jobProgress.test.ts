import {
  attachAcceptedEngagements,
  formatReportingTime,
  getEngagementPhase,
  getJobProgress,
  sortActiveHiresFirst,
} from '../../src/utils/jobProgress';
import {
  createApplication,
  createEngagement,
  createInvitation,
  createJob,
} from '../support/records';

const DAY_BEFORE_START = Date.parse('2027-01-10T12:00+05:30');
const THIRD_DAY = Date.parse('2027-01-13T12:00+05:30');
const DAY_AFTER_END = Date.parse('2027-01-17T12:00+05:30');

const job = createJob({ startDate: '2027-01-11', durationDays: 6 });
const engagement = createEngagement();

describe('getJobProgress', () => {
  test('a hire outranks a pending invitation', () => {
    const progress = getJobProgress(job, { status: 'hired', engagement }, createInvitation(job));
    expect(progress).toEqual({ stage: 'engaged', status: 'hired', engagement });
  });

  test('an accepted invitation outranks a closed application', () => {
    const invitation = createInvitation(job, { status: 'accepted', engagement });
    const progress = getJobProgress(job, { status: 'job_closed' }, invitation);
    expect(progress).toEqual({ stage: 'engaged', status: 'accepted', engagement });
  });

  test('a pending invitation outranks a waiting application', () => {
    expect(getJobProgress(job, { status: 'applied' }, createInvitation(job)).stage).toBe('invited');
  });

  test('a queued acceptance has no engagement yet', () => {
    const progress = getJobProgress(job, undefined, createInvitation(job, { status: 'accepted' }));
    expect(progress).toEqual({ stage: 'responded', status: 'accepted' });
  });

  test.each(['declined', 'expired'] as const)('a %s invitation allows applying', (status) => {
    const invitation = createInvitation(job, { status });
    expect(getJobProgress(job, undefined, invitation, DAY_BEFORE_START).stage).toBe('open');
  });

  test('a cached job is closed after its last day', () => {
    expect(getJobProgress(job, undefined, undefined, DAY_AFTER_END).stage).toBe('closed');
  });
});

describe('getEngagementPhase', () => {
  test('ends after the last day', () => {
    expect(getEngagementPhase(job, engagement, DAY_AFTER_END)).toBe('ended');
  });

  test('stays cancelled after the last day', () => {
    const cancelled = { ...engagement, cancelled: true };
    expect(getEngagementPhase(job, cancelled, DAY_AFTER_END)).toBe('cancelled');
  });
});

describe('formatReportingTime', () => {
  test('names the first day before the job starts', () => {
    expect(formatReportingTime(job, engagement, 'en', DAY_BEFORE_START)).toBe('Tomorrow, 8:00 am');
  });

  test('names no past day while the job runs', () => {
    expect(formatReportingTime(job, engagement, 'hi', THIRD_DAY)).toBe('रोज़ सुबह 8:00 बजे');
  });
});

describe('sortActiveHiresFirst', () => {
  const applied = createApplication(createJob({ id: 'job-2' }));
  const hired = createApplication(job, { status: 'hired', engagement });

  test('moves a running hire above a newer application', () => {
    expect(sortActiveHiresFirst([applied, hired], THIRD_DAY)).toEqual([hired, applied]);
  });

  test('leaves a hire that has ended in date order', () => {
    expect(sortActiveHiresFirst([applied, hired], DAY_AFTER_END)).toEqual([applied, hired]);
  });
});

describe('attachAcceptedEngagements', () => {
  const invitation = createInvitation(job, { status: 'accepted', engagement });

  test('a closed application reads as accepted when its invitation was accepted', () => {
    const closed = createApplication(job, { status: 'job_closed' });
    const [application] = attachAcceptedEngagements([closed], [invitation]);
    expect(getJobProgress(job, application, undefined)).toEqual({
      stage: 'engaged',
      status: 'accepted',
      engagement,
    });
  });

  test('a withdrawn application is unchanged', () => {
    const withdrawn = createApplication(job, { status: 'withdrawn' });
    expect(attachAcceptedEngagements([withdrawn], [invitation])).toEqual([withdrawn]);
  });
});
