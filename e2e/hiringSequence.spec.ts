import { formatClockTime } from '../src/utils/dates';
import { setApplicationStatus } from './support/api';
import { expect, test } from './support/fixtures';
import {
  chooseSafetyOption,
  createJobAt,
  listJobWorkers,
  listReports,
  openJob,
  removeJob,
  setReportStatus,
} from './support/jobs';
import { getButton } from './support/onboarding';

for (const language of ['en', 'hi'] as const) {
  test.describe(language, () => {
    test.use({ language });

    test('shows post, apply, shortlist, hire, report and remove without a reload', async ({
      page,
      t,
      home,
      worker,
      openApp,
      openTab,
    }) => {
      const job = await createJobAt(home, 2);
      const card = page.getByTestId('application-card');

      await test.step('post', async () => {
        await openApp({ worker });
        await expect(page.getByTestId('job-card')).toContainText(job.title);
      });

      const applicationId = await test.step('apply', async () => {
        await getButton(page, t('jobs.apply')).click();
        await openTab('MyJobs');
        await expect(card).toContainText(t('myJobs.nextStep.applied'));
        await expect.poll(() => listJobWorkers(job.id)).toHaveLength(1);
        return (await listJobWorkers(job.id))[0].applicationId!;
      });

      await test.step('shortlist', async () => {
        await setApplicationStatus(applicationId, 'shortlisted');
        await expect(card).toContainText(t('myJobs.status.shortlisted'));
        await expect(card).not.toContainText(job.siteAddress!);
      });

      await test.step('hire', async () => {
        await setApplicationStatus(applicationId, 'hired');
        await expect(card).toContainText(t('myJobs.engagement.hired'));
        await expect(card).toContainText(job.siteAddress!);
        await expect(card).toContainText(formatClockTime('08:00', language));
        await expect(card).toContainText(t('myJobs.engagement.agreedWage', { wage: '₹950' }));
        await expect(getButton(page, t('myJobs.engagement.call'))).toBeVisible();
      });

      await test.step('report', async () => {
        await openJob(page, job.title);
        await chooseSafetyOption(page, t, 'job');
        await page.getByRole('radio', { name: t('reports.reasons.fraud') }).click();
        await getButton(page, t('reports.form.submit')).click();
        await expect(page.getByText(t('reports.confirmation.sent'))).toBeVisible();
        await expect.poll(() => listReports(worker)).toHaveLength(1);
        await getButton(page, t('common.done')).click();
      });

      await test.step('remove', async () => {
        await removeJob(job.id);
        await setReportStatus((await listReports(worker))[0].id, 'actioned');
        await getButton(page, t('jobs.findJobs')).click();
        await expect(page.getByText(t('jobs.empty.title'))).toBeVisible();
        await expect(card).toHaveCount(0);

        await page.getByRole('button', { name: t('notifications.title') }).click();
        await page.getByRole('button', { name: t('notifications.types.report_outcome') }).click();
        await expect(page.getByTestId('report-card')).toContainText(t('reports.status.actioned'));
      });
    });
  });
}
