import { expect, test } from '../support/fixtures';
import {
  chooseSafetyOption,
  getSheetButton,
  openBlockedEmployers,
  openJob,
  openMyReports,
  setReportStatus,
  setUserStatus,
} from '../support/jobs';
import { getButton, getField } from '../support/onboarding';
import { capture, captureWhole } from './capture';
import { createSampleJobs } from './sampleJobs';

const REPORT_TEXTS = {
  en: 'They asked for ₹500 before giving the address.',
  hi: 'पता बताने से पहले ₹500 माँगे।',
};

test('report', async ({ page, context, t, language, home, worker, openApp }) => {
  const [job] = await createSampleJobs(home, language);
  await openApp({ worker });
  await openJob(page, job.title);
  await page.getByRole('button', { name: t('reports.reportOrBlock') }).click();
  await capture(page, 'report-options');

  await page.getByRole('button', { name: t('reports.options.job') }).click();
  await getButton(page, t('reports.form.submit')).click();
  await captureWhole(page, 'report-form-invalid');

  await page.getByRole('radio', { name: t('reports.reasons.fraud') }).click();
  await getField(page, t('reports.form.text')).fill(REPORT_TEXTS[language]);
  await captureWhole(page, 'report-form');

  await getButton(page, t('reports.form.submit')).click();
  await expect(page.getByText(t('reports.confirmation.sent'))).toBeVisible();
  await captureWhole(page, 'report-sent');

  await getButton(page, t('common.done')).click();
  await context.setOffline(true);
  await chooseSafetyOption(page, t, 'user');
  await page.getByRole('radio', { name: t('reports.reasons.abusive') }).click();
  await getButton(page, t('reports.form.submit')).click();
  await expect(page.getByText(t('reports.confirmation.queued'))).toBeVisible();
  await captureWhole(page, 'report-queued');

  await getButton(page, t('reports.options.block')).click();
  await capture(page, 'block');
  await getSheetButton(page, t('reports.block.confirm')).click();
  await expect(page.getByRole('dialog').getByText(t('errors.offline'))).toBeVisible();
  await capture(page, 'block-offline');
});

test('suspension', async ({ page, t, worker, openApp }) => {
  await setUserStatus(worker.userId, 'suspended');
  await openApp({ worker });
  await expect(page.getByText(t('suspension.contact.call'))).toBeVisible();
  await captureWhole(page, 'suspended');
});

test('my reports', async ({ page, t, language, home, worker, openApp }) => {
  const jobs = await createSampleJobs(home, language);
  const text = REPORT_TEXTS[language];
  const { data: reviewed } = await worker.api.POST('/reports', {
    body: { targetType: 'job', targetId: jobs[5].id, reason: 'wrong_wage' },
  });
  const { data: actioned } = await worker.api.POST('/reports', {
    body: { targetType: 'job', targetId: jobs[0].id, reason: 'fraud', text },
  });
  await worker.api.POST('/reports', {
    body: { targetType: 'user', targetId: jobs[2].employerId, reason: 'abusive' },
  });
  await setReportStatus(reviewed!.id, 'reviewed');
  await setReportStatus(actioned!.id, 'actioned');
  await openApp({ worker });
  await openMyReports(page, t);
  await expect(page.getByTestId('report-card')).toHaveCount(3);
  await captureWhole(page, 'my-reports');
});

test('my reports without reports', async ({ page, t, worker, openApp }) => {
  await openApp({ worker });
  await openMyReports(page, t);
  await expect(page.getByText(t('reports.list.emptyTitle'))).toBeVisible();
  await capture(page, 'my-reports-empty');
});

test('blocked employers', async ({ page, t, language, home, worker, openApp }) => {
  const jobs = await createSampleJobs(home, language);
  for (const { employerId } of [jobs[5], jobs[2]]) {
    await worker.api.PUT('/blocks/{id}', { params: { path: { id: employerId } } });
  }
  await openApp({ worker });
  await openBlockedEmployers(page, t);
  const unblockButtons = page.getByRole('button', { name: t('reports.blocked.unblock') });
  await expect(unblockButtons).toHaveCount(2);
  await captureWhole(page, 'blocked-employers');

  await unblockButtons.last().click();
  await expect(unblockButtons).toHaveCount(1);
  await unblockButtons.click();
  await expect(page.getByText(t('reports.blocked.emptyTitle'))).toBeVisible();
  await capture(page, 'blocked-employers-empty');
});
