import { Client } from 'pg';

import { DATABASE_URL } from './environment';

/** Runs one statement, for state that no API can create or read. */
export async function runSql(sql: string, values: unknown[] = [], url = DATABASE_URL) {
  const client = new Client(url);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}
