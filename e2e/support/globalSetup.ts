import { execFileSync } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';

import { runSql } from './database';
import {
  ADMIN_DATABASE_URL,
  API_PORT,
  DATABASE_NAME,
  ROOT_DIRECTORY,
  SERVER_BINARY,
  SERVER_LOG,
  WEB_URL,
} from './environment';
import { startServer } from './server';

function dropDatabase() {
  return runSql(`DROP DATABASE IF EXISTS ${DATABASE_NAME} WITH (FORCE)`, [], ADMIN_DATABASE_URL);
}

/** Metro builds on the first request, which takes longer than a test's timeout. */
async function buildBundle() {
  const html = await (await fetch(WEB_URL)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html)!;
  const response = await fetch(new URL(bundlePath, WEB_URL));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro could not build the app: ${body}`);
}

export default async function setUpServer() {
  execFileSync('go', ['build', '-o', SERVER_BINARY, './dev/cmd/devserver'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    stdio: 'inherit',
  });
  rmSync(SERVER_LOG, { force: true });
  await Promise.all([dropDatabase(), buildBundle()]);
  const server = await startServer(API_PORT);
  return async () => {
    await server.kill();
    await dropDatabase();
  };
}
