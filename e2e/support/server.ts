import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';

import { expect } from '@playwright/test';

import { DATABASE_URL, SERVER_BINARY, SERVER_LOG } from './environment';

export async function findFreePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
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
