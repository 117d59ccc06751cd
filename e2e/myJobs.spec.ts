import { applyToJob, inviteWorker, setApplicationStatus } from './support/api';
import { expect, test } from './support/fixtures';
import {
  backdateInvitation,
  createJobAt,
  getSheetButton,
  listJobWorkers,
  openInvitations,
  updateJob,
} from './support/jobs';
import { getButton } from './support/onboarding';
import { recordSpeech } from './support/speech';

test('acceptance check 5: accepting an invitation discloses the phone number', async ({
  page,
  t,
  home,
  worker,
  openApp,
}) => {
  const job = await createJobAt(home, 2);
  await inviteWorker(worker, job.id);
  await openApp({ worker });
  await openInvitations(page, t);

  await getButton(page, 'Accept').click();
  await expect(page.getByRole('listitem')).toContainText(['name and trade', 'verified', 'phone']);
  expect((await listJobWorkers(job.id))[0].phone).toBeUndefined();
  await getSheetButton(page, 'Accept').click();

  await expect(page.getByTestId('invitation-card')).toContainText('Plot 14, Gali 3, Shakarpur');
  expect(await listJobWorkers(job.id)).toMatchObject([
    { invitationStatus: 'accepted', phone: `+91${worker.phone}` },
  ]);
});

test('acceptance check 6: an invitation sent 8 days ago is expired and has no buttons', async ({
  page,
  t,
  home,
  worker,
  openApp,
}) => {
  const job = await createJobAt(home, 2);
  await backdateInvitation((await inviteWorker(worker, job.id)).id, '8 days');
  await openApp({ worker });

  await openInvitations(page, t);

  const card = page.getByTestId('invitation-card');
  await expect(card).toContainText('Expired');
  await expect(card.getByRole('button', { name: /Accept|Decline/ })).toHaveCount(0);
});

test('declining discloses what the sheet lists, and no phone number', async ({
  page,
  t,
  home,
  worker,
  openApp,
}) => {
  const job = await createJobAt(home, 2);
  await inviteWorker(worker, job.id);
  await openApp({ worker });
  await openInvitations(page, t);

  await getButton(page, 'Decline').click();
  await expect(page.getByRole('listitem')).toHaveText([/name and trade/, /not verified yet/]);
  await getSheetButton(page, 'Decline').click();

  await expect(page.getByTestId('invitation-card')).toContainText('Declined');
  await expect
    .poll(() => listJobWorkers(job.id))
    .toEqual([
      {
        workerId: worker.userId,
        invitationId: expect.any(String),
        invitationStatus: 'declined',
        name: 'Sample Worker',
        trade: 'mason',
        aadhaarVerified: false,
      },
    ]);
});

test('closing the reply sheet leaves the invitation pending', async ({
  page,
  t,
  home,
  worker,
  openApp,
}) => {
  const job = await createJobAt(home, 2);
  await backdateInvitation((await inviteWorker(worker, job.id)).id, '36 hours');
  await openApp({ worker });
  await openInvitations(page, t);

  await getButton(page, 'Accept').click();
  await getSheetButton(page, 'Not now').click();

  await expect(page.getByTestId('invitation-card')).toContainText('5 days to reply');
  expect(await listJobWorkers(job.id)).toMatchObject([{ invitationStatus: 'pending' }]);
});

test('withdraws after a confirmation that says it is final', async ({
  page,
  home,
  worker,
  openApp,
  openTab,
}) => {
  await applyToJob(worker, (await createJobAt(home, 2)).id);
  await openApp({ worker });
  await openTab('MyJobs');

  await getButton(page, 'Withdraw').click();
  await expect(page.getByRole('dialog')).toContainText('This is final.');
  await getSheetButton(page, 'Yes, withdraw').click();

  await expect(page.getByTestId('application-card')).toContainText('Withdrawn');
  await expect
    .poll(async () => (await worker.api.GET('/applications')).data?.items)
    .toMatchObject([{ status: 'withdrawn' }]);
});

test('tells a hired worker that the job was cancelled', async ({
  page,
  home,
  worker,
  openApp,
  openTab,
}) => {
  const job = await createJobAt(home, 2);
  await setApplicationStatus((await applyToJob(worker, job.id)).id, 'hired');
  await updateJob(job.id, { status: 'closed' });
  await openApp({ worker });

  await openTab('MyJobs');

  const card = page.getByTestId('application-card');
  await expect(card).toContainText('This job was cancelled');
  await expect(card).not.toContainText('You are hired');
});

test('reads aloud when and where a hired worker reports', async ({
  page,
  home,
  worker,
  openApp,
  openTab,
}) => {
  const job = await createJobAt(home, 2);
  await setApplicationStatus((await applyToJob(worker, job.id)).id, 'hired');
  const speech = await recordSpeech(page);
  await openApp({ worker });
  await openTab('MyJobs');
  await page.getByTestId('application-card').waitFor();

  await getButton(page, 'Read aloud').click();

  await expect
    .poll(speech.getSpokenTexts)
    .toEqual([
      'The jobs you have applied to.',
      'Mason work, 950 rupees a day.',
      'You are hired. Reach the site: Tomorrow, 8:00 am. To talk to the employer, tap Call.',
      'Plot 14, Gali 3, Shakarpur',
    ]);
});
