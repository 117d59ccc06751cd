// Pure functions that show pending outbox items as if the server had accepted them.
import type { Application, Invitation, Report } from '../api/types';
import type { OutboxItem } from './outbox/Outbox';

/** `isWaiting` is true when a change to the record is queued and cannot be sent now. */
type WithQueueState<Resource> = Resource & { isWaiting?: boolean };

export type ApplicationItem = WithQueueState<Application>;
export type InvitationItem = WithQueueState<Invitation>;
export type ReportItem = WithQueueState<Report>;

export function overlayApplications(
  applications: ApplicationItem[],
  pendingItems: readonly OutboxItem[],
  workerId: string,
): ApplicationItem[] {
  let result = applications;
  for (const { id, command, createdAt, isWaiting } of pendingItems) {
    if (command.type !== 'apply' && command.type !== 'withdraw') continue;
    const { job } = command;
    const status = command.type === 'apply' ? 'applied' : 'withdrawn';
    const existing = result.find(({ jobId }) => jobId === job.id);
    if (!existing) {
      const queued = { id, jobId: job.id, workerId, job, isWaiting };
      result = [{ ...queued, status, createdAt: new Date(createdAt).toISOString() }, ...result];
    } else if (command.type === 'withdraw') {
      result = result.map((item) => (item === existing ? { ...item, status, isWaiting } : item));
    }
  }
  return result;
}

export function overlayInvitations(
  invitations: Invitation[],
  pendingItems: readonly OutboxItem[],
  hasExpired: (invitation: Invitation) => boolean,
): InvitationItem[] {
  return invitations.map((invitation) => {
    if (invitation.status !== 'pending') return invitation;
    for (const { command, isWaiting } of pendingItems) {
      if (command.type === 'reply' && command.invitationId === invitation.id) {
        return { ...invitation, status: command.status, isWaiting };
      }
    }
    return hasExpired(invitation) ? { ...invitation, status: 'expired' } : invitation;
  });
}

export function overlayReports(
  reports: ReportItem[],
  pendingItems: readonly OutboxItem[],
): ReportItem[] {
  let result = reports;
  for (const { id, command, createdAt, isWaiting } of pendingItems) {
    if (command.type !== 'report') continue;
    const { input, targetName } = command;
    // The server keeps one open report for each target.
    if (result.some(({ targetId, status }) => targetId === input.targetId && status === 'open')) {
      continue;
    }
    const queued = { ...input, id, targetName, text: input.text ?? '', isWaiting };
    result = [
      { ...queued, status: 'open', createdAt: new Date(createdAt).toISOString() },
      ...result,
    ];
  }
  return result;
}
