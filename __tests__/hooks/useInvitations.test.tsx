import type { Invitation } from '../../src/api/types';
import {
  useInvitations,
  usePendingInvitationCount,
  useReplyToInvitation,
} from '../../src/hooks/useInvitations';
import { respondWith } from '../support/FakeApi';
import { createInvitation, createJob, createPage } from '../support/records';
import { advanceTime, runAction, TestDevice } from '../support/TestDevice';

const HOUR_MS = 3_600_000;

function createExpiringInvitation(remainingMs: number) {
  return createInvitation(createJob(), {
    expiresAt: new Date(Date.now() + remainingMs).toISOString(),
  });
}

async function launchWithInvitation(invitation: Invitation, pendingCount = 1) {
  const device = new TestDevice();
  device.api.handle('GET /invitations', () =>
    respondWith({ ...createPage([invitation]), pendingCount }),
  );
  device.api.handle(`POST /invitations/${invitation.id}/reply`, () =>
    respondWith({ ...invitation, status: 'accepted' }),
  );
  const app = await device.launch(() => ({
    items: useInvitations().items,
    pendingCount: usePendingInvitationCount(),
    reply: useReplyToInvitation(),
  }));
  return { device, app };
}

test('a queued reply shows as waiting and leaves the pending count', async () => {
  const invitation = createExpiringInvitation(HOUR_MS);
  const { device, app } = await launchWithInvitation(invitation);
  await device.setOnline(false);
  await runAction(() => app.current.reply(invitation, 'declined'));
  expect(app.current).toMatchObject({
    items: [{ status: 'declined', isWaiting: true }],
    pendingCount: 0,
  });
});

test('a delivered reply reduces a pending count that includes unloaded pages by one', async () => {
  const invitation = createExpiringInvitation(HOUR_MS);
  const { app } = await launchWithInvitation(invitation, 25);
  await runAction(() => app.current.reply(invitation, 'accepted'));
  expect(app.current).toMatchObject({ items: [{ status: 'accepted' }], pendingCount: 24 });
});

test('an invitation that expires while offline reads as expired', async () => {
  const { device, app } = await launchWithInvitation(createExpiringInvitation(HOUR_MS));
  await device.setOnline(false);
  await advanceTime(HOUR_MS);
  expect(app.current).toMatchObject({ items: [{ status: 'expired' }], pendingCount: 0 });
});

test("a device clock that is ahead does not expire the server's pending invitation", async () => {
  const { app } = await launchWithInvitation(createExpiringInvitation(-HOUR_MS));
  expect(app.current).toMatchObject({ items: [{ status: 'pending' }], pendingCount: 1 });
});
