import { applyToJob, inviteWorker, setApplicationStatus } from '../support/api';
import { runSql } from '../support/database';
import { listDiaryEntries } from '../support/diary';
import { expect, test } from '../support/fixtures';
import {
  backdateInvitation,
  getSheetButton,
  getVisibleText,
  openInvitations,
  updateJob,
} from '../support/jobs';
import { getButton } from '../support/onboarding';
import { capture, captureWhole } from './capture';
import { createSampleJobs } from './sampleJobs';

test('empty lists', async ({ page, t, worker, openApp, openTab }) => {
  await openApp({ worker });
  await getButton(page, t('notifications.title')).click();
  await expect(page.getByText(t('notifications.emptyTitle'))).toBeVisible();
  await capture(page, 'notifications-empty');

  await getButton(page, t('common.back')).click();
  await openTab('MyJobs');
  await expect(page.getByText(t('myJobs.noApplications.title'))).toBeVisible();
  await captureWhole(page, 'my-jobs-empty');

  await openInvitations(page, t);
  await expect(page.getByText(t('myJobs.noInvitations.title'))).toBeVisible();
  await captureWhole(page, 'invitations-empty');
});

test('applications', async ({ page, context, t, language, home, worker, openApp, openTab }) => {
  const [hired, applied, closed, rejected, cancelled, shortlisted] = await createSampleJobs(
    home,
    language,
  );
  await setApplicationStatus((await applyToJob(worker, cancelled.id)).id, 'hired');
  await updateJob(cancelled.id, { status: 'closed' });
  await setApplicationStatus((await applyToJob(worker, rejected.id)).id, 'rejected');
  await setApplicationStatus((await applyToJob(worker, shortlisted.id)).id, 'shortlisted');
  await applyToJob(worker, closed.id);
  await updateJob(closed.id, { status: 'filled' });
  await applyToJob(worker, applied.id);
  await setApplicationStatus((await applyToJob(worker, hired.id)).id, 'hired');
  await openApp({ worker });

  await page.getByRole('button', { name: t('notifications.title') }).click();
  await expect(page.getByText(t('notifications.types.job_cancelled'))).toBeVisible();
  await captureWhole(page, 'notifications');

  await getButton(page, t('common.back')).click();
  await openTab('MyJobs');
  await expect(page.getByText(t('myJobs.engagement.hired'))).toBeVisible();
  await capture(page, 'my-jobs');
  await captureWhole(page, 'my-jobs-whole');

  await context.setOffline(true);
  await getButton(page, t('myJobs.withdraw.action')).first().click();
  await capture(page, 'my-jobs-withdraw');
  await getSheetButton(page, t('myJobs.withdraw.confirm')).click();
  await getVisibleText(page, t('offline.queued')).scrollIntoViewIfNeeded();
  await capture(page, 'my-jobs-offline');
});

test('finished job without a diary entry', async ({
  page,
  t,
  language,
  home,
  worker,
  openApp,
  openTab,
}) => {
  const [job] = await createSampleJobs(home, language);
  await setApplicationStatus((await applyToJob(worker, job.id)).id, 'hired');
  await runSql('UPDATE jobs SET start_date = start_date - 10 WHERE id = $1', [job.id]);
  const [entry] = await listDiaryEntries(worker);
  await worker.api.DELETE('/diary/{id}', { params: { path: { id: entry.id } } });
  await openApp({ worker });
  await openTab('MyJobs');
  await expect(page.getByText(t('myJobs.engagement.ended'))).toBeVisible();
  await captureWhole(page, 'my-jobs-ended');

  await getButton(page, t('myJobs.engagement.diary')).click();
  await expect(page.getByText(t('diary.entry.missingTitle'))).toBeVisible();
  await capture(page, 'diary-entry-missing');
});

test('invitations', async ({ page, t, language, home, worker, openApp }) => {
  const [first, second, expired, , , lastDay] = await createSampleJobs(home, language);
  await backdateInvitation((await inviteWorker(worker, expired.id)).id, '8 days');
  await backdateInvitation((await inviteWorker(worker, lastDay.id)).id, '163 hours');
  await backdateInvitation((await inviteWorker(worker, second.id)).id, '2 days');
  await backdateInvitation((await inviteWorker(worker, first.id)).id, '1 day');
  await openApp({ worker });
  await openInvitations(page, t);
  await expect(page.getByTestId('invitation-card')).toHaveCount(4);
  await captureWhole(page, 'invitations');

  await getButton(page, t('myJobs.invitation.accept')).first().click();
  await capture(page, 'invitations-accept');
  await getSheetButton(page, t('myJobs.invitation.accept')).click();
  await getButton(page, t('myJobs.invitation.decline')).first().click();
  await capture(page, 'invitations-decline');
  await getSheetButton(page, t('myJobs.invitation.decline')).click();
  await expect(page.getByText(t('myJobs.engagement.accepted'))).toBeVisible();
  await captureWhole(page, 'invitations-answered');
});
