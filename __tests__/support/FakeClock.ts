import type { Clock } from '../../src/offline/outbox/Outbox';

export class FakeClock implements Clock {
  private time = 0;
  private readonly timers = new Set<{ dueTime: number; callback: () => void }>();

  getTime(): number {
    return this.time;
  }

  schedule(callback: () => void, delayMs: number): () => void {
    const timer = { dueTime: this.time + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  advance(durationMs: number): void {
    this.time += durationMs;
    for (const timer of [...this.timers]) {
      if (timer.dueTime <= this.time && this.timers.delete(timer)) timer.callback();
    }
  }
}

/** Resolves after every promise callback that is ready has run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
