import { createEmployer } from './support/api';
import { expect, test } from './support/fixtures';
import { chooseFilter, createJobAt } from './support/jobs';
import { getButton } from './support/onboarding';
import { recordSpeech } from './support/speech';

test('acceptance check 3: lists only the job within the radius, with wage, locality and employer', async ({
  page,
  home,
  worker,
  openApp,
}) => {
  const employer = await createEmployer({ name: 'Sharma Builders' });
  await createJobAt(home, 3, { dailyWage: 950, locality: 'Shakarpur', employerId: employer.id });
  await createJobAt(home, 30, { title: 'Distant job' });
  await openApp({ worker });

  const cards = page.getByTestId('job-card');
  await expect(cards).toHaveCount(1);
  await expect(cards).toContainText('₹950');
  await expect(cards).toContainText('3.0 km · Shakarpur');
  await expect(cards).toContainText('Sharma Builders');
  await expect(cards.getByRole('img', { name: 'Verified' })).toBeVisible();
});

test('shows three whole cards at 360 x 780', async ({ page, home, worker, openApp }) => {
  await Promise.all([1, 2, 3, 4].map((distanceKm) => createJobAt(home, distanceKm)));
  await openApp({ worker });

  await expect(page.getByTestId('job-card').nth(2)).toBeInViewport({ ratio: 1 });
});

test('applies with one tap on a card', async ({ page, home, worker, openApp }) => {
  const job = await createJobAt(home, 1);
  await openApp({ worker });

  await getButton(page, 'Apply').click();

  await expect(getButton(page, 'Applied')).toBeVisible();
  await expect
    .poll(async () => (await worker.api.GET('/applications')).data?.items)
    .toMatchObject([{ jobId: job.id, status: 'applied' }]);
});

test('filters by trade and minimum wage', async ({ page, home, worker, openApp }) => {
  await createJobAt(home, 1, { title: 'Brickwork', trade: 'mason', dailyWage: 1000 });
  await createJobAt(home, 2, { title: 'Gate painting', trade: 'painter', dailyWage: 800 });
  await createJobAt(home, 3, { title: 'Flat painting', trade: 'painter', dailyWage: 900 });
  await openApp({ worker });
  const cards = page.getByTestId('job-card');

  await chooseFilter(page, 'All trades', 'Painter');
  await expect(cards).toHaveText([/Gate painting/, /Flat painting/]);

  await chooseFilter(page, 'Any wage', '₹900 or more');
  await expect(cards).toHaveText([/Flat painting/]);
  await expect(page.getByText('1 job near')).toBeVisible();
});

test('clears filters that match no job', async ({ page, home, worker, openApp }) => {
  await createJobAt(home, 1, { trade: 'mason' });
  await openApp({ worker });
  await chooseFilter(page, 'All trades', 'Welder');
  await expect(page.getByText('No jobs match your filters')).toBeVisible();

  await getButton(page, 'Clear filters').click();

  await expect(page.getByTestId('job-card')).toHaveCount(1);
});

test('offers the smallest radius that has jobs, with their count', async ({
  page,
  home,
  worker,
  openApp,
}) => {
  await Promise.all([30, 40].map((distanceKm) => createJobAt(home, distanceKm)));
  await openApp({ worker });
  await expect(page.getByText('No jobs near you yet')).toBeVisible();
  await expect(page.getByText('There are 2 jobs within 50 km.')).toBeVisible();

  await getButton(page, 'Look within 50 km').click();

  await expect(page.getByTestId('job-card')).toHaveCount(2);
});

test('keeps the radius after a restart', async ({ page, home, worker, openApp }) => {
  await createJobAt(home, 20);
  await openApp({ worker });
  await chooseFilter(page, '10 km', 'Within 25 km');
  await expect(page.getByTestId('job-card')).toHaveCount(1);

  await page.reload();

  await expect(getButton(page, '25 km')).toBeVisible();
  await expect(page.getByTestId('job-card')).toHaveCount(1);
});

test('loads further pages while scrolling', async ({ page, home, worker, openApp }) => {
  const { id: employerId } = await createEmployer();
  await Promise.all(
    Array.from({ length: 45 }, (_, index) =>
      createJobAt(home, 1 + index / 10, { title: `Site ${index + 1}`, employerId }),
    ),
  );
  await openApp({ worker });
  await expect(page.getByText('45 jobs near')).toBeVisible();

  await expect(async () => {
    await page.getByTestId('job-card').last().scrollIntoViewIfNeeded({ timeout: 1000 });
    expect(await page.getByText('Site 45').count()).toBe(1);
  }).toPass({ intervals: [100] });
});

test('retries a failed first load', async ({ page, home, worker, openApp }) => {
  await createJobAt(home, 1);
  await page.route(/\/jobs\?/, (route) =>
    route.fulfill({ status: 500, json: { code: 'internal', message: '' } }),
  );
  await openApp({ worker });
  await expect(page.getByText('That did not load')).toBeVisible();
  await page.unrouteAll();

  await getButton(page, 'Try again').click();

  await expect(page.getByTestId('job-card')).toHaveCount(1);
});

test('reads the list card by card and highlights the current card', async ({
  page,
  home,
  worker,
  openApp,
}) => {
  await createJobAt(home, 1.2, { title: 'चारदीवारी की चिनाई' });
  await createJobAt(home, 2.8, { trade: 'painter', dailyWage: 850, durationDays: 1 });
  const speech = await recordSpeech(page, { holdUtterances: true });
  await openApp({ worker });
  const cards = page.getByTestId('job-card');
  await expect(cards).toHaveCount(2);

  await getButton(page, 'Read aloud').click();
  await expect.poll(speech.getSpokenTexts).toHaveLength(1);
  await speech.finishUtterance();
  await expect(cards.nth(0).getByTestId('spoken-highlight')).toBeVisible();
  await speech.finishUtterance();
  await expect(cards.nth(1).getByTestId('spoken-highlight')).toBeVisible();

  await expect
    .poll(speech.getSpokenTexts)
    .toEqual([
      'Jobs near Laxmi Nagar. Tap Apply on the one you want.',
      'Mason work, 950 rupees a day, 1 kilometre away, from tomorrow, for 6 days',
      'Painter work, 850 rupees a day, 3 kilometres away, from tomorrow, for 1 day',
    ]);
});

test('starts reading at the first card in view', async ({ page, home, worker, openApp }) => {
  const { id: employerId } = await createEmployer();
  await Promise.all(
    [1, 2, 3, 4, 5, 6].map((distanceKm) => createJobAt(home, distanceKm, { employerId })),
  );
  const speech = await recordSpeech(page);
  await openApp({ worker });
  const thirdCard = page.getByTestId('job-card').nth(2);

  // The list reports the cards in view some time after the scroll.
  await expect(async () => {
    const spokenCount = (await speech.getSpokenTexts()).length;
    await thirdCard.evaluate((card) => card.scrollIntoView());
    await getButton(page, 'Read aloud').click();
    await getButton(page, 'Read aloud').waitFor();
    expect((await speech.getSpokenTexts())[spokenCount + 1]).toContain('3 kilometres away');
  }).toPass();
});

test('reads an English job aloud in Hindi', async ({ page, home, worker, openApp }) => {
  await createJobAt(home, 1.2, { title: 'Boundary wall brickwork' });
  const speech = await recordSpeech(page);
  await openApp({ worker, language: 'hi' });
  await expect(page.getByTestId('job-card')).toHaveCount(1);

  await getButton(page, 'बोलकर सुनाएँ').click();

  await expect
    .poll(speech.getSpokenTexts)
    .toContain('राजमिस्त्री का काम, 950 रुपये रोज़, 1 किलोमीटर दूर, कल से, 6 दिन के लिए');
});
