import type { Job } from '../api/types';
import { countDaysUntil } from './dates';

type JobDates = Pick<Job, 'startDate' | 'durationDays'>;

export interface JobSchedule {
  /** `upcoming` includes the first day, and `running` includes the last. */
  phase: 'upcoming' | 'running' | 'ended';
  /** The days from today to the last day while running, and the whole duration otherwise. */
  dayCount: number;
}

export function getJobSchedule(job: JobDates, now = Date.now()): JobSchedule {
  const daysUntilStart = countDaysUntil(job.startDate, now);
  if (daysUntilStart >= 0) return { phase: 'upcoming', dayCount: job.durationDays };
  const remainingDays = job.durationDays + daysUntilStart;
  return remainingDays > 0
    ? { phase: 'running', dayCount: remainingDays }
    : { phase: 'ended', dayCount: job.durationDays };
}

/** A cached job keeps the status `open` after its last day, so the dates are checked too. */
export function isJobOpen(job: JobDates & Pick<Job, 'status'>, now = Date.now()): boolean {
  return job.status === 'open' && getJobSchedule(job, now).phase !== 'ended';
}
