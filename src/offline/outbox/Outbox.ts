import { ApiError, getRetryAfterSeconds, StorageError } from '../../api/errors';
import { getSubject, maskCommand, type Command } from './commands';
import type { OutboxStore, StoredItem } from './OutboxStore';

export interface OutboxItem extends StoredItem {
  /** False only during a first attempt while online, which the UI shows as already done. */
  isWaiting: boolean;
}

export interface Clock {
  getTime(): number;
  /** Returns a function that cancels the timer. */
  schedule(callback: () => void, delayMs: number): () => void;
}

export interface OutboxDependencies {
  store: OutboxStore;
  clock: Clock;
  createId(): string;
  isOnline(): boolean;
  getRetryDelay(failureCount: number): number;
  /** Resolves when the server has accepted the command and the caches show its result. */
  deliver(item: StoredItem): Promise<void>;
}

interface Retry {
  failureCount: number;
  isRateLimited: boolean;
  /** Null once the delay has elapsed. */
  cancelTimer: (() => void) | null;
}

/** These 4xx statuses describe the session or the load, and say nothing about the command. */
const TRANSIENT_STATUSES = [401, 408, 429];

function isRejection(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === undefined) return false;
  return error.status >= 400 && error.status < 500 && !TRANSIENT_STATUSES.includes(error.status);
}

/**
 * One user's queue of writes. Every change reaches storage before it reaches subscribers. Delivery
 * is at least once, and the server makes each command idempotent.
 */
export class Outbox {
  private items: readonly OutboxItem[] = [];
  private isLoaded = false;
  private isStopped = false;
  private lastOperation: Promise<unknown> = Promise.resolve();
  private readonly idsInFlight = new Set<string>();
  private readonly retries = new Map<string, Retry>();
  private readonly listeners = new Set<() => void>();

  constructor(private readonly dependencies: OutboxDependencies) {}

  /** Returns pending and dropped items in queue order. The array is replaced on each change. */
  readonly getItems = (): readonly OutboxItem[] => this.items;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Resolves once `command` is stored. Rejects with a StorageError when it is not. */
  enqueue(unmaskedCommand: Command): Promise<void> {
    const { store, clock, createId, isOnline } = this.dependencies;
    const command = maskCommand(unmaskedCommand);
    return this.runExclusively(async () => {
      await this.loadItems();
      const previous = this.getPendingItems(getSubject(command)).at(-1);
      const isDoubleTap = JSON.stringify(previous?.command) === JSON.stringify(command);
      if (isDoubleTap) return;

      const item: OutboxItem = {
        id: createId(),
        sequence: (this.items.at(-1)?.sequence ?? 0) + 1,
        createdAt: clock.getTime(),
        command,
        isWaiting: !isOnline() || previous?.isWaiting === true,
      };
      await store.writeItem(item);
      this.setItems([...this.items, item]);
      this.sendReadyItems();
    });
  }

  /** Loads the items if necessary and sends them without backoff. A rate limit still applies. */
  async flush(): Promise<void> {
    // After a failed read, the next flush or enqueue reads again.
    await this.runExclusively(() => this.loadItems()).catch(() => undefined);
    for (const [id, retry] of this.retries) {
      if (!retry.isRateLimited) this.clearRetry(id);
    }
    this.sendReadyItems();
  }

  dismiss(id: string): Promise<void> {
    return this.removeItem(id);
  }

  /** Ends all sending and storage access. An item in flight is replayed by the next instance. */
  stop(): void {
    this.isStopped = true;
    for (const id of this.retries.keys()) this.clearRetry(id);
  }

  private runExclusively(operation: () => Promise<void>): Promise<void> {
    const result = this.lastOperation.then(() => {
      if (this.isStopped) throw new StorageError();
      return operation();
    });
    this.lastOperation = result.catch(() => undefined);
    return result;
  }

  private async loadItems(): Promise<void> {
    if (this.isLoaded) return;
    const storedItems = await this.dependencies.store.readItems();
    this.isLoaded = true;
    this.setItems(storedItems.map((item) => ({ ...item, isWaiting: true })));
  }

  private setItems(items: readonly OutboxItem[]): void {
    this.items = items;
    for (const listener of this.listeners) listener();
  }

  private getPendingItems(subject: string): OutboxItem[] {
    return this.items.filter((item) => !item.dropCause && getSubject(item.command) === subject);
  }

  private sendReadyItems(): void {
    if (this.isStopped) return;
    const visitedSubjects = new Set<string>();
    for (const item of this.items) {
      const subject = getSubject(item.command);
      if (item.dropCause || visitedSubjects.has(subject)) continue;
      visitedSubjects.add(subject);
      const isBusy = this.idsInFlight.has(item.id) || this.retries.get(item.id)?.cancelTimer;
      if (!isBusy) void this.sendItem(item);
    }
  }

  private async sendItem(item: OutboxItem): Promise<void> {
    this.idsInFlight.add(item.id);
    try {
      await this.dependencies.deliver(item).then(
        () => this.removeItem(item.id),
        (error: unknown) => {
          if (!isRejection(error)) throw error;
          return this.dropItem({ ...item, dropCause: error.code });
        },
      );
      this.clearRetry(item.id);
    } catch (error) {
      if (!this.isStopped) this.scheduleRetry(item, error);
    }
    this.idsInFlight.delete(item.id);
    this.sendReadyItems();
  }

  private removeItem(id: string): Promise<void> {
    return this.runExclusively(async () => {
      await this.dependencies.store.removeItem(id);
      this.setItems(this.items.filter((item) => item.id !== id));
    });
  }

  private dropItem(dropped: OutboxItem): Promise<void> {
    return this.runExclusively(async () => {
      await this.dependencies.store.writeItem(dropped);
      this.setItems(this.items.map((item) => (item.id === dropped.id ? dropped : item)));
    });
  }

  private scheduleRetry({ id, command }: OutboxItem, error: unknown): void {
    const { clock, getRetryDelay } = this.dependencies;
    const failureCount = (this.retries.get(id)?.failureCount ?? 0) + 1;
    const retryAfterMs = (getRetryAfterSeconds(error) ?? 0) * 1000;
    const cancelTimer = clock.schedule(
      () => {
        this.retries.set(id, { failureCount, isRateLimited: false, cancelTimer: null });
        this.sendReadyItems();
      },
      Math.max(getRetryDelay(failureCount), retryAfterMs),
    );
    this.retries.set(id, { failureCount, isRateLimited: retryAfterMs > 0, cancelTimer });

    const blockedItems = this.getPendingItems(getSubject(command)).filter(
      (item) => !item.isWaiting,
    );
    if (blockedItems.length === 0) return;
    this.setItems(
      this.items.map((item) => (blockedItems.includes(item) ? { ...item, isWaiting: true } : item)),
    );
  }

  private clearRetry(id: string): void {
    this.retries.get(id)?.cancelTimer?.();
    this.retries.delete(id);
  }
}
