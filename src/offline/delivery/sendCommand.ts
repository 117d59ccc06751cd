import { unwrap, type ApiClient } from '../../api/client';
import { ApiError } from '../../api/errors';
import type { Application, Invitation, Report } from '../../api/types';
import type { DiaryCommand } from '../outbox/commands';
import type { StoredItem } from '../outbox/OutboxStore';

export type CommandResult =
  | { type: 'application'; application: Application }
  | { type: 'invitation'; invitation: Invitation }
  | { type: 'report'; report: Report }
  | { type: 'diary'; command: DiaryCommand };

/** The replay of a delete finds nothing, which is the requested state. */
function ignoreNotFound(error: unknown): void {
  if (!(error instanceof ApiError && error.code === 'not_found')) throw error;
}

function sendDiaryCommand(api: ApiClient, command: DiaryCommand): Promise<unknown> {
  const id = command.entryId;
  switch (command.type) {
    case 'saveDiaryEntry':
      return api.PUT('/diary/{id}', { params: { path: { id } }, body: command.input });
    case 'deleteDiaryEntry':
      return api.DELETE('/diary/{id}', { params: { path: { id } } }).catch(ignoreNotFound);
    case 'saveDiaryDay':
      return api.PUT('/diary/{id}/days/{date}', {
        params: { path: { id, date: command.date } },
        body: { portion: command.portion },
      });
    case 'deleteDiaryDay':
      return api
        .DELETE('/diary/{id}/days/{date}', { params: { path: { id, date: command.date } } })
        .catch(ignoreNotFound);
    case 'saveDiaryPayment':
      return api.PUT('/diary/{id}/payments/{paymentId}', {
        params: { path: { id, paymentId: command.paymentId } },
        body: command.input,
      });
    case 'deleteDiaryPayment':
      return api
        .DELETE('/diary/{id}/payments/{paymentId}', {
          params: { path: { id, paymentId: command.paymentId } },
        })
        .catch(ignoreNotFound);
  }
}

export async function sendCommand(
  api: ApiClient,
  { id, command }: StoredItem,
): Promise<CommandResult> {
  switch (command.type) {
    case 'apply':
    case 'withdraw': {
      const path = command.type === 'apply' ? '/jobs/{id}/apply' : '/jobs/{id}/withdraw';
      const request = api.POST(path, { params: { path: { id: command.job.id } } });
      return { type: 'application', application: await unwrap(request) };
    }
    case 'reply': {
      const request = api.POST('/invitations/{id}/reply', {
        params: { path: { id: command.invitationId } },
        body: { status: command.status },
      });
      return { type: 'invitation', invitation: await unwrap(request) };
    }
    case 'report': {
      const request = api.POST('/reports', {
        params: { header: { 'Idempotency-Key': id } },
        body: command.input,
      });
      return { type: 'report', report: await unwrap(request) };
    }
    default:
      await sendDiaryCommand(api, command);
      return { type: 'diary', command };
  }
}
