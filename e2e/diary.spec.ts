import {
  applyToJob,
  createJob,
  getIndiaDate,
  inviteWorker,
  setApplicationStatus,
} from './support/api';
import {
  createDiaryEntry,
  getDayButton,
  listDiaryEntries,
  openDiary,
  openFirstEntry,
} from './support/diary';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { getButton, getField } from './support/onboarding';
import { recordSpeech } from './support/speech';

test('a hire opens an entry at the agreed wage', async ({
  page,
  home,
  worker,
  openApp,
  openTab,
}) => {
  const application = await applyToJob(worker, (await createJob({ ...home, dailyWage: 950 })).id);
  await setApplicationStatus(application.id, 'hired');
  await openApp({ worker });
  await openTab('MyJobs');

  await getButton(page, 'Work diary').click();
  await getDayButton(page, 'en').click();

  await expect(page.getByLabel('Due ₹950')).toBeVisible();
});

test('an accepted invitation opens an entry', async ({ page, t, home, worker, openApp }) => {
  const { id } = await inviteWorker(worker, (await createJob(home)).id);
  await worker.api.POST('/invitations/{id}/reply', {
    params: { path: { id } },
    body: { status: 'accepted' },
  });
  await openApp({ worker });

  await openDiary(page, t);

  await expect(page.getByRole('button', { name: /Boundary wall brickwork.*Earned/ })).toBeVisible();
});

test('work found elsewhere is added with a half day and an advance', async ({
  page,
  t,
  worker,
  openApp,
}) => {
  await openApp({ worker });
  await openDiary(page, t);

  await getButton(page, 'Add work').click();
  await getField(page, 'Wage for a day').fill('८००');
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Half day' }).click();
  await getDayButton(page, 'en').click();
  await getButton(page, 'Add amount').click();
  await page.getByRole('tab', { name: 'Advance' }).click();
  await getField(page, 'How much did you get?').fill('1,000');
  await getButton(page, 'Save').click();

  await expect(page.getByLabel('Extra taken ₹600').last()).toBeVisible();
  await expect
    .poll(() => listDiaryEntries(worker))
    .toMatchObject([
      {
        dailyWage: 800,
        days: [{ date: getIndiaDate(), portion: 'half' }],
        payments: [{ kind: 'advance', amount: 1000 }],
      },
    ]);
});

test.describe('with an entry', () => {
  test.beforeEach(async ({ page, t, worker, openApp }) => {
    await createDiaryEntry(worker, { fullDays: [0], payments: [[0, 500]] });
    await recordSpeech(page);
    await openApp({ worker });
    await openDiary(page, t);
    await openFirstEntry(page, t);
  });

  test('a second tap clears a day', async ({ page, worker }) => {
    await getDayButton(page, 'en').click();

    await expect.poll(() => listDiaryEntries(worker)).toMatchObject([{ days: [] }]);
  });

  test('a payment is corrected', async ({ page, worker }) => {
    await page.getByRole('button', { name: /^₹500/ }).click();
    await getField(page, 'How much did you get?').fill('700');
    await getButton(page, 'Save').click();

    await expect(page.getByLabel('Due ₹200').last()).toBeVisible();
    await expect
      .poll(() => listDiaryEntries(worker))
      .toMatchObject([{ payments: [{ amount: 700 }] }]);
  });

  test('an amount with paise is refused and stays typed', async ({ page }) => {
    await getButton(page, 'Add amount').click();
    await getField(page, 'How much did you get?').fill('427.50');
    await getButton(page, 'Save').click();

    await expect(page.getByText('Enter whole rupees, from ₹1 to ₹9,99,999.')).toBeVisible();
    await expect(getField(page, 'How much did you get?')).toHaveValue('427.50');
  });

  test('the entry is deleted after a confirmation', async ({ page, worker }) => {
    await getButton(page, 'Edit this work').click();
    await getButton(page, 'Delete this work').click();
    await getButton(page, 'Delete').click();

    await expect(page.getByText('Keep count of your pay')).toBeVisible();
    await expect.poll(() => listDiaryEntries(worker)).toEqual([]);
  });

  test('the statement is shared as plain text', async ({ page }) => {
    const sharedText = page.evaluate(
      () => new Promise((resolve) => (navigator.share = async (data) => resolve(data?.text))),
    );
    await getButton(page, 'Share').click();

    expect(await sharedText).toMatch(/^Work statement: Plaster work\n.*\n₹400 due\n/s);
  });

  test('the totals are read aloud', async ({ page }) => {
    await getButton(page, 'Read aloud').click();

    await expect
      .poll(() => page.evaluate(() => globalThis.speechRecording.texts))
      .toContain('Mason work. Earned 900 rupees. Received 500 rupees. 400 rupees due.');
  });

  test('an offline payment survives a restart and is sent once', async ({ page, t, worker }) => {
    await page.route(`${API_URL}/**`, (route) => route.abort());
    await getButton(page, 'Add amount').click();
    await getButton(page, 'All that is due: ₹400').click();
    await getButton(page, 'Save').click();
    await expect(page.getByText('Will send when online').last()).toBeVisible();

    await page.reload();
    await openDiary(page, t);
    await expect(page.getByLabel('Received ₹900', { exact: true })).toBeVisible();
    await page.unrouteAll();

    await expect(page.getByText('Will send when online')).toBeHidden({ timeout: 45_000 });
    expect((await listDiaryEntries(worker))[0].payments).toHaveLength(2);
  });
});
