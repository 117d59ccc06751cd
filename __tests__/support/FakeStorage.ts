import type { KeyValueStorage } from '../../src/offline/outbox/OutboxStore';

/** One process's access to `entries`. Operations complete in order, as in AsyncStorage. */
export class FakeStorage implements KeyValueStorage {
  /** The number of upcoming operations that fail. */
  failureCount = 0;
  private isStalled = false;
  private readonly queue: { execute(): void; complete(): void }[] = [];

  constructor(readonly entries = new Map<string, string>()) {}

  getAllKeys() {
    return this.run(() => [...this.entries.keys()].sort());
  }

  multiGet(keys: readonly string[]) {
    return this.run(() => keys.map((key) => [key, this.entries.get(key) ?? null] as const));
  }

  setItem(key: string, value: string) {
    return this.run(() => void this.entries.set(key, value));
  }

  removeItem(key: string) {
    return this.run(() => void this.entries.delete(key));
  }

  stall(): void {
    this.isStalled = true;
  }

  resume(): void {
    this.isStalled = false;
    for (const operation of this.queue.splice(0)) operation.complete();
  }

  /** Models the end of the process. Stalled operations may take effect, but none returns. */
  kill(executesStalledOperations: boolean): void {
    this.stall();
    if (executesStalledOperations) for (const operation of this.queue) operation.execute();
  }

  private run<Result>(execute: () => Result): Promise<Result> {
    return new Promise((resolve, reject) => {
      const complete = () => {
        if (this.failureCount === 0) return resolve(execute());
        this.failureCount -= 1;
        reject(new Error('Injected storage failure'));
      };
      if (this.isStalled) this.queue.push({ execute, complete });
      else complete();
    });
  }
}
