import createClient from 'openapi-fetch';

import type { paths } from '../../../src/api/schema';
import { sendCommand } from '../../../src/offline/delivery/sendCommand';
import { OutboxStore } from '../../../src/offline/outbox/OutboxStore';
import { FakeStorage } from '../../support/FakeStorage';
import version1 from './fixtures/version1.json';

// The fixture is what installed apps hold. Add a fixture for a new format, and never edit this one.
function createVersion1Storage() {
  const entries = Object.entries(version1).map(
    ([key, item]) => [key, JSON.stringify(item)] as const,
  );
  return new FakeStorage(new Map(entries));
}

test('items of format version 1 open in order and produce their requests', async () => {
  const requests: string[] = [];
  const api = createClient<paths>({
    baseUrl: 'http://api.test',
    async fetch(request) {
      const key = request.headers.get('Idempotency-Key');
      const parts = [request.method, new URL(request.url).pathname, await request.text(), key];
      requests.push(parts.filter(Boolean).join(' '));
      return new Response('{}');
    },
  });

  const store = new OutboxStore(createVersion1Storage(), 'user-a');
  for (const item of await store.readItems()) await sendCommand(api, item);

  expect(requests).toEqual([
    'POST /jobs/job-1/apply',
    'POST /jobs/job-1/withdraw',
    'POST /invitations/invitation-1/reply {"status":"accepted"}',
    'POST /reports {"targetType":"job","targetId":"job-1","reason":"fraud","text":"Asked for money"} item-4',
    'PUT /diary/entry-1 {"title":"Wall","employerName":"","trade":"mason","dailyWage":900}',
    'PUT /diary/entry-1/days/2027-01-09 {"portion":"half"}',
    'DELETE /diary/entry-1/days/2027-01-09',
    'PUT /diary/entry-1/payments/payment-1 {"kind":"advance","amount":500,"date":"2027-01-09"}',
    'DELETE /diary/entry-1/payments/payment-1',
    'DELETE /diary/entry-1',
  ]);
});

test.each([
  ['a future version', '{"version":2,"id":"other","command":{"type":"apply"}}'],
  ['an unknown command', '{"version":1,"id":"other","command":{"type":"rateEmployer"}}'],
  ['truncated JSON', '{"version":1,"id":"oth'],
])('%s is skipped and stays in storage', async (_name, value) => {
  const storage = createVersion1Storage();
  storage.entries.set('outbox/user-a/other', value);
  const items = await new OutboxStore(storage, 'user-a').readItems();
  expect(items).toHaveLength(Object.keys(version1).length);
  expect(storage.entries.get('outbox/user-a/other')).toBe(value);
});

test("another user's items are not read", async () => {
  expect(await new OutboxStore(createVersion1Storage(), 'user-b').readItems()).toEqual([]);
});
