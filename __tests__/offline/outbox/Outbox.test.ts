import { ApiError, StorageError } from '../../../src/api/errors';
import type { Command } from '../../../src/offline/outbox/commands';
import { Outbox } from '../../../src/offline/outbox/Outbox';
import { OutboxStore, type StoredItem } from '../../../src/offline/outbox/OutboxStore';
import { FakeClock, flushPromises } from '../../support/FakeClock';
import { FakeStorage } from '../../support/FakeStorage';
import { createJob } from '../../support/records';

const RETRY_DELAY_MS = 2_000;
const apply: Command = { type: 'apply', job: createJob() };
const withdraw: Command = { type: 'withdraw', job: createJob() };

function createOutbox({
  storage = new FakeStorage(),
  clock = new FakeClock(),
  isOnline = true,
} = {}) {
  let nextId = storage.entries.size;
  const deliver = jest.fn<Promise<void>, [StoredItem]>().mockResolvedValue();
  const outbox = new Outbox({
    store: new OutboxStore(storage, 'user-a'),
    clock,
    createId: () => `id-${nextId++}`,
    isOnline: () => isOnline,
    getRetryDelay: () => RETRY_DELAY_MS,
    deliver,
  });
  async function enqueue(...commands: Command[]) {
    await Promise.all(commands.map((command) => outbox.enqueue(command)));
    await flushPromises();
  }
  const getSentCommands = () => deliver.mock.calls.map(([item]) => item.command);
  return { outbox, storage, clock, deliver, enqueue, getSentCommands };
}

test('a delivered item leaves the queue and the storage', async () => {
  const { outbox, storage, enqueue, getSentCommands } = createOutbox();
  await enqueue(apply);
  expect(getSentCommands()).toEqual([apply]);
  expect(outbox.getItems()).toEqual([]);
  expect(storage.entries.size).toBe(0);
});

test('a write that cannot be stored is refused and not sent', async () => {
  const { outbox, storage, deliver } = createOutbox();
  await outbox.flush();
  storage.failureCount = 1;
  await expect(outbox.enqueue(apply)).rejects.toBeInstanceOf(StorageError);
  expect(outbox.getItems()).toEqual([]);
  expect(deliver).not.toHaveBeenCalled();
});

test('a double tap sends one request', async () => {
  const { enqueue, getSentCommands } = createOutbox();
  await enqueue(apply, apply);
  expect(getSentCommands()).toEqual([apply]);
});

test.each([true, false])(
  'during the first attempt, isWaiting is not isOnline (%s)',
  async (isOnline) => {
    const { outbox, deliver, enqueue } = createOutbox({ isOnline });
    deliver.mockReturnValue(new Promise(() => undefined));
    await enqueue(apply);
    expect(outbox.getItems()).toMatchObject([{ isWaiting: !isOnline }]);
  },
);

test.each([
  new ApiError('offline'),
  new ApiError('timeout'),
  new ApiError('session_expired', { status: 401 }),
  new ApiError('invalid_request', { status: 408 }),
  new ApiError('rate_limited', { status: 429 }),
  new ApiError('internal', { status: 500 }),
])('$code keeps the item waiting, and a timer sends it again', async (error) => {
  const { outbox, clock, deliver, enqueue } = createOutbox();
  deliver.mockRejectedValueOnce(error);
  await enqueue(apply);
  expect(outbox.getItems()).toMatchObject([{ isWaiting: true }]);

  clock.advance(RETRY_DELAY_MS);
  await flushPromises();
  expect(outbox.getItems()).toEqual([]);
});

test('flush skips the backoff', async () => {
  const { outbox, deliver, enqueue } = createOutbox();
  deliver.mockRejectedValueOnce(new ApiError('offline'));
  await enqueue(apply);
  await outbox.flush();
  expect(deliver).toHaveBeenCalledTimes(2);
});

test('retryAfterSeconds outlasts the backoff and a flush', async () => {
  const { outbox, clock, deliver, enqueue } = createOutbox();
  deliver.mockRejectedValueOnce(
    new ApiError('rate_limited', { status: 429, retryAfterSeconds: 30 }),
  );
  await enqueue(apply);
  clock.advance(29_999);
  await outbox.flush();
  expect(deliver).toHaveBeenCalledTimes(1);

  clock.advance(1);
  expect(deliver).toHaveBeenCalledTimes(2);
});

test('a failing item blocks its own subject only', async () => {
  const { deliver, enqueue, getSentCommands } = createOutbox();
  const applyToOtherJob: Command = { type: 'apply', job: createJob({ id: 'job-2' }) };
  deliver.mockRejectedValueOnce(new ApiError('internal', { status: 500 }));
  await enqueue(apply, withdraw, applyToOtherJob);
  expect(getSentCommands()).toEqual([apply, applyToOtherJob]);
});

test('a rejected item keeps its cause after a restart and is not sent again', async () => {
  const { storage, deliver, enqueue } = createOutbox();
  deliver.mockRejectedValue(new ApiError('job_closed', { status: 409 }));
  await enqueue(apply);

  const restarted = createOutbox({ storage });
  await restarted.outbox.flush();
  expect(restarted.outbox.getItems()).toMatchObject([{ dropCause: 'job_closed' }]);
  expect(restarted.deliver).not.toHaveBeenCalled();
});

test('dismiss erases a rejected item', async () => {
  const { outbox, storage, deliver, enqueue } = createOutbox();
  deliver.mockRejectedValue(new ApiError('job_closed', { status: 409 }));
  await enqueue(apply);
  await outbox.dismiss('id-0');
  expect(outbox.getItems()).toEqual([]);
  expect(storage.entries.size).toBe(0);
});

test('an item waits through two offline restarts and 25 hours, and is sent once', async () => {
  const storage = new FakeStorage();
  const clock = new FakeClock();
  for (const commands of [[apply], [], []]) {
    const { outbox, deliver, enqueue } = createOutbox({ storage, clock, isOnline: false });
    deliver.mockRejectedValue(new ApiError('offline'));
    await outbox.flush();
    await enqueue(...commands);
    expect(outbox.getItems()).toMatchObject([{ command: apply, isWaiting: true }]);
    outbox.stop();
  }
  clock.advance(25 * 3_600_000);

  const online = createOutbox({ storage, clock });
  await online.outbox.flush();
  await flushPromises();
  expect(online.getSentCommands()).toEqual([apply]);
  expect(storage.entries.size).toBe(0);
});

test.each<Command>([
  {
    type: 'report',
    input: { targetType: 'job', targetId: 'job-1', reason: 'fraud', text: 'No. 2341 2341 2346' },
    targetName: 'Wall',
  },
  {
    type: 'saveDiaryEntry',
    entryId: 'entry-1',
    input: {
      title: '2341 2341 2346',
      employerName: '2341 2341 2346',
      trade: 'mason',
      dailyWage: 900,
    },
  },
])('an Aadhaar number in $type is masked before it is stored', async (command) => {
  const { storage, deliver, enqueue } = createOutbox();
  deliver.mockRejectedValue(new ApiError('offline'));
  await enqueue(command);
  const stored = [...storage.entries.values()].join();
  expect(stored).toContain('XXXX XXXX 2346');
  expect(stored).not.toContain('2341');
});
