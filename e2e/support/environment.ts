import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8090);
export const WEB_PORT = Number(process.env.E2E_WEB_PORT ?? 8091);
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const WEB_URL = `http://localhost:${WEB_PORT}`;

export const ADMIN_DATABASE_URL =
  process.env.TEST_DATABASE_URL ?? 'postgres://postgres@localhost:5432/postgres?sslmode=disable';
export const DATABASE_NAME = `rozkaam_e2e_${API_PORT}`;
export const DATABASE_URL = Object.assign(new URL(ADMIN_DATABASE_URL), {
  pathname: DATABASE_NAME,
}).href;

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/e2e');
export const SERVER_BINARY = path.join(OUTPUT_DIRECTORY, 'devserver');
export const SERVER_LOG = path.join(OUTPUT_DIRECTORY, 'server.log');

/** Returns CHROMIUM_PATH, or the first Chromium on PATH, or undefined for Playwright's own. */
export function findChromium(): string | undefined {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}
