const INITIAL_DELAY_MS = 2_000;
const MAX_DELAY_MS = 60_000;

/**
 * Returns the delay before the next attempt, after `failureCount` consecutive failures (at least
 * 1). The jitter spreads the phones that a server restart disconnected at the same moment.
 */
export function getBackoffDelay(failureCount: number, jitter = Math.random()): number {
  const ceiling = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.round((ceiling * (1 + jitter)) / 2);
}
