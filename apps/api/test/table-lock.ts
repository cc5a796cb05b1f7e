import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import type { TestServer } from './server';

/** Blocks writes to `table`, which pauses a transaction at a known statement. */
export async function lockTable(server: TestServer, table: string) {
  const client = new pg.Client(server.settings.DATABASE_URL);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`BEGIN; LOCK ${table} IN SHARE MODE`);

  async function hasBlockedWriter() {
    const { rowCount } = await client.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rowCount > 0;
  }

  return {
    waitForWriter: () => vi.waitUntil(hasBlockedWriter, { timeout: 50_000, interval: 20 }),
    release: () => client.query('ROLLBACK'),
  };
}
