import { ApiError } from '../../src/api/errors';
import { getBackoffDelay } from '../../src/offline/backoff';
import type { Command } from '../../src/offline/outbox/commands';
import { Outbox } from '../../src/offline/outbox/Outbox';
import { OutboxStore, type StoredItem } from '../../src/offline/outbox/OutboxStore';
import { FakeClock, flushPromises } from './FakeClock';
import { FakeStorage } from './FakeStorage';
import { createJob } from './records';

export const USER_IDS = ['user-a', 'user-b'] as const;
export const TAP_TYPES = ['apply', 'withdraw', 'reply', 'report', 'saveDiaryEntry'] as const;

/** What the server does with a request, and the error that the app then sees. */
export const OUTCOMES = {
  success: { commits: true, error: null },
  lostResponse: { commits: true, error: new ApiError('timeout') },
  timeout: { commits: false, error: new ApiError('timeout') },
  offline: { commits: false, error: new ApiError('offline') },
  serverError: { commits: false, error: new ApiError('internal', { status: 500 }) },
  serverErrorAfterCommit: { commits: true, error: new ApiError('internal', { status: 500 }) },
  rateLimit: {
    commits: false,
    error: new ApiError('rate_limited', { status: 429, retryAfterSeconds: 30 }),
  },
  expiredToken: { commits: false, error: new ApiError('session_expired', { status: 401 }) },
  rejection: { commits: false, error: new ApiError('job_closed', { status: 409 }) },
};

export interface Tap {
  /** Written into the command's text, so the tap is recognised independently of the item's ID. */
  marker: string;
  userId: string;
  subject: string;
  isConfirmed: boolean;
  /** The server applies the tap once for each distinct idempotency key. */
  committedKeys: Set<string>;
  wasRejected: boolean;
  wasShownAsDropped: boolean;
}

interface PendingRequest {
  item: StoredItem;
  settle(error: Error | null): void;
}

function createCommand(type: (typeof TAP_TYPES)[number], id: string, marker: string): Command {
  const job = createJob({ id, title: marker });
  switch (type) {
    case 'reply':
      return { type, invitationId: id, status: 'accepted', job };
    case 'report':
      return {
        type,
        input: { targetType: 'job', targetId: id, reason: 'fraud' },
        targetName: marker,
      };
    case 'saveDiaryEntry':
      return {
        type,
        entryId: id,
        input: { title: marker, employerName: '', trade: 'mason', dailyWage: 900 },
      };
    default:
      return { type, job };
  }
}

/** A shared phone that runs the real Outbox, and a model of the server. */
export class OutboxSimulation {
  readonly taps: Tap[] = [];
  /** Every commit in order, replays included. */
  readonly commits: Tap[] = [];
  /** Taps that were sent as, or shown to, another user. */
  readonly leakedTaps: Tap[] = [];
  storage = new FakeStorage();
  clock = new FakeClock();
  outbox: Outbox | null = null;
  private userId: string | null = null;
  private requests: PendingRequest[] = [];
  private nextId = 0;

  signIn(userId: string): void {
    const outbox = new Outbox({
      store: new OutboxStore(this.storage, userId),
      clock: this.clock,
      // Storage lists keys in sorted order, which must differ from the queue order.
      createId: () => `id-${1_000_000 - this.nextId++}`,
      isOnline: () => true,
      getRetryDelay: (failureCount) => getBackoffDelay(failureCount, 1),
      deliver: (item) =>
        new Promise((resolve, reject) => {
          const tap = this.findTap(item);
          if (tap.userId !== userId || this.outbox !== outbox) this.leakedTaps.push(tap);
          this.requests.push({ item, settle: (error) => (error ? reject(error) : resolve()) });
        }),
    });
    outbox.subscribe(() => {
      for (const item of outbox.getItems()) {
        const tap = this.findTap(item);
        if (tap.userId !== userId) this.leakedTaps.push(tap);
        if (item.dropCause) tap.wasShownAsDropped = true;
      }
    });
    this.userId = userId;
    this.outbox = outbox;
    void outbox.flush();
  }

  /** Requests in flight are answered after the outbox has stopped. */
  signOut(commitsRequestsInFlight: boolean): void {
    this.outbox?.stop();
    this.outbox = this.userId = null;
    for (const request of this.requests.splice(0)) {
      if (commitsRequestsInFlight) this.commit(request);
      request.settle(commitsRequestsInFlight ? null : OUTCOMES.timeout.error);
    }
  }

  /** Kills the process, so no callback of the old outbox runs again, and launches a new one. */
  restart(commitsRequestsInFlight: boolean, executesStalledWrites: boolean): void {
    for (const request of this.requests.splice(0)) {
      if (commitsRequestsInFlight) this.commit(request);
    }
    this.storage.kill(executesStalledWrites);
    this.storage = new FakeStorage(this.storage.entries);
    this.clock = new FakeClock();
    if (this.userId) this.signIn(this.userId);
  }

  tap(type: (typeof TAP_TYPES)[number], targetId: string, tapCount: number): void {
    if (!this.outbox || !this.userId) return;
    const kind = type === 'report' || type === 'saveDiaryEntry' ? type : 'job';
    const tap: Tap = {
      marker: `<tap ${this.taps.length}>`,
      userId: this.userId,
      subject: `${this.userId}/${kind}/${targetId}`,
      isConfirmed: false,
      committedKeys: new Set(),
      wasRejected: false,
      wasShownAsDropped: false,
    };
    this.taps.push(tap);
    for (let index = 0; index < tapCount; index++) {
      this.outbox.enqueue(createCommand(type, targetId, tap.marker)).then(
        () => (tap.isConfirmed = true),
        () => undefined,
      );
    }
  }

  respond(requestIndex: number, outcome: keyof typeof OUTCOMES): void {
    const [request] = this.requests.splice(requestIndex % (this.requests.length || 1), 1);
    if (!request) return;
    const tap = this.findTap(request.item);
    // The server answers the replay of a committed write with the existing record.
    const isReplay = outcome === 'rejection' && tap.committedKeys.size > 0;
    const { commits, error } = OUTCOMES[isReplay ? 'success' : outcome];
    if (commits) this.commit(request);
    if (error === OUTCOMES.rejection.error) tap.wasRejected = true;
    request.settle(error);
  }

  dismissDroppedItem(): void {
    const dropped = this.outbox?.getItems().find(({ dropCause }) => dropCause);
    if (dropped) this.outbox?.dismiss(dropped.id).catch(() => undefined);
  }

  /** Ends all faults, and lets the current session send on its timers alone. */
  async drain(): Promise<void> {
    this.storage.failureCount = 0;
    this.storage.resume();
    do {
      this.respond(0, 'success');
      await flushPromises();
      this.clock.advance(60_000);
    } while (this.requests.length > 0);
  }

  private commit({ item }: PendingRequest): void {
    const tap = this.findTap(item);
    tap.committedKeys.add(item.id);
    this.commits.push(tap);
  }

  private findTap({ command }: StoredItem): Tap {
    const serialized = JSON.stringify(command);
    return this.taps.find(({ marker }) => serialized.includes(marker))!;
  }
}
