import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { formatAadhaarNumber } from '../src/utils/aadhaar';
import {
  AADHAAR_NUMBERS,
  enterAadhaarCode,
  openProfileItem,
  readAadhaarCodes,
  submitAadhaarNumber,
} from './support/account';
import { createJob } from './support/api';
import { runSql } from './support/database';
import { API_URL, SERVER_LOG } from './support/environment';
import { expect, test } from './support/fixtures';
import { chooseSafetyOption, listReports, openJob } from './support/jobs';
import { getButton, getField } from './support/onboarding';
import { recordSpeech } from './support/speech';

const { valid, echoingError, panic } = AADHAAR_NUMBERS;

async function dumpDatabase(): Promise<string> {
  const tables = await runSql(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const selects = tables.map(({ tablename }) => `SELECT row::text FROM ${tablename} AS row`);
  return JSON.stringify(await runSql(selects.join(' UNION ALL ')));
}

/** Records every write, because the outbox removes an item as soon as it is sent. */
async function recordStorageWrites(page: Page): Promise<string[]> {
  const writes: string[] = [];
  await page.exposeFunction('recordWrite', (entry: string) => writes.push(entry));
  await page.addInitScript(`
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      recordWrite(key + value);
      setItem.call(this, key, value);
    };
  `);
  return writes;
}

/** Records console output, request URLs and the API's error responses. */
function recordDiagnostics(page: Page): string[] {
  const entries: string[] = [];
  page.on('console', (message) => entries.push(message.text()));
  page.on('request', (request) => entries.push(request.url()));
  page.on('response', async (response) => {
    if (response.url().startsWith(API_URL) && !response.ok()) entries.push(await response.text());
  });
  return entries;
}

test('no Aadhaar number reaches the database, the log, the device’s storage or speech', async ({
  page,
  t,
  home,
  worker,
  openApp,
  openTab,
}) => {
  const job = await createJob(home);
  const storageWrites = await recordStorageWrites(page);
  const diagnostics = recordDiagnostics(page);
  const speech = await recordSpeech(page);
  await openApp({ worker });
  await openProfileItem(page, t, t('profile.verify'));

  await test.step('a provider error that echoes the number, and a panic', async () => {
    for (const number of [echoingError, panic]) {
      await submitAadhaarNumber(page, t, number);
      await expect(page.getByText(t('aadhaar.unavailable.title'))).toBeVisible();
      await getButton(page, t('common.retry')).click();
    }
  });

  await test.step('read aloud, a wrong code and success', async () => {
    await getField(page, t('aadhaar.number.label')).fill(valid);
    await getButton(page, t('common.readAloud.start')).click();
    await expect.poll(speech.getSpokenTexts).toContain(t('aadhaar.number.privacy'));
    await submitAadhaarNumber(page, t, valid);
    const { code, wrongCode } = await readAadhaarCodes(page, t, worker);
    await enterAadhaarCode(page, t, wrongCode);
    await enterAadhaarCode(page, t, code);
    await getButton(page, t('common.done')).click();
  });

  await test.step('the number in a report, from the app and from another client', async () => {
    await openTab('Jobs');
    await openJob(page, job.title);
    await chooseSafetyOption(page, t, 'job');
    await page.getByRole('radio', { name: t('reports.reasons.fraud') }).click();
    await getField(page, t('reports.form.text')).fill(`He took ${formatAadhaarNumber(valid)}`);
    await getButton(page, t('reports.form.submit')).click();
    await worker.api.POST('/reports', {
      body: { targetType: 'user', targetId: job.employerId, reason: 'fraud', text: valid },
    });
    await expect.poll(() => listReports(worker)).toHaveLength(2);
  });

  // Each source must hold its marker, which shows that the search reads real content.
  const sources = [
    { name: 'database', content: await dumpDatabase(), marker: 'He took XXXX XXXX 8847' },
    { name: 'server log', content: readFileSync(SERVER_LOG, 'utf8'), marker: 'provider panicked' },
    { name: 'device storage', content: storageWrites.join(), marker: 'He took XXXX XXXX 8847' },
    { name: 'diagnostics', content: diagnostics.join(), marker: 'aadhaar_unavailable' },
    { name: 'speech', content: (await speech.getSpokenTexts()).join(), marker: 'Aadhaar' },
  ];
  const spellings = [valid, echoingError, panic].flatMap((number) => [
    number,
    formatAadhaarNumber(number),
  ]);
  for (const { name, content, marker } of sources) {
    expect(content.includes(marker), `${name} holds "${marker}"`).toBe(true);
    expect(
      spellings.filter((spelling) => content.includes(spelling)),
      name,
    ).toEqual([]);
  }
});
