import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { API_PORT, DATABASE_URL, SERVER_BINARY, SERVER_LOG } from './environment';

/**
 * Returns the port for a test's own server. It is below the ephemeral range, from which an outgoing
 * connection could take it while the server restarts.
 */
export function getSecondServerPort(): number {
  return API_PORT + 10_000 + test.info().parallelIndex;
}

/** Starts a dev server process on the shared test database. */
export async function startServer(port: number) {
  const url = `http://127.0.0.1:${port}`;
  const log = openSync(SERVER_LOG, 'a');
  const child = spawn(SERVER_BINARY, {
    env: { ...process.env, DATABASE_URL, HTTP_ADDR: `127.0.0.1:${port}` },
    stdio: ['ignore', log, log],
  });
  const exited = once(child, 'exit');
  await expect(() => fetch(`${url}/healthz`), `the server did not start; see ${SERVER_LOG}`).toPass(
    { timeout: 60_000, intervals: [100] },
  );
  return {
    url,
    async kill() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
