import { expect, onTestFinished, test, vi } from 'vitest';
import { findTablesContaining } from '../../test/database-search';
import { startServerForTest } from '../../test/vitest-server';
import { replaceDatabaseName, withConnection } from '../db/provision';
import { startJobRunner } from './job-runner';

const waitUntil = (assertion) => vi.waitFor(assertion, { timeout: 40_000 });
const startRunner = (server, run, intervalSec = 1) =>
  startJobRunner(server.services, [{ name: 'sample', intervalSec, run }], 50);

async function startRunnerForTest(server, run, intervalSec?) {
  const runner = await startRunner(server, run, intervalSec);
  onTestFinished(() => runner.stop());
}

async function setDatabaseAvailability(server, isAvailable) {
  const url = server.settings.DATABASE_URL;
  const name = new URL(url).pathname.slice(1);
  await withConnection(replaceDatabaseName(url, 'postgres'), async (client) => {
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isAvailable}`);
    if (isAvailable) return;
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
      [name],
    );
  });
}

test('servers that start together share one run per interval', async () => {
  const server = await startServerForTest();
  const run = vi.fn();
  const runners = await Promise.all([1, 2, 3].map(() => startRunner(server, run)));
  await waitUntil(() => expect(run.mock.calls.length).toBeGreaterThan(4));
  await Promise.all(runners.map((runner) => runner.stop()));

  const { rows } = await server.db.$client.query(
    "SELECT singleton_on::text AS slot FROM pgboss.job WHERE state = 'completed'",
  );
  const slots = rows.map((row) => row.slot).filter(Boolean);
  expect(run).toHaveBeenCalledTimes(rows.length);
  expect(new Set(slots).size).toBeGreaterThanOrEqual(rows.length - runners.length);
});

test('a restart runs a job again without waiting for its interval', async () => {
  const server = await startServerForTest();
  const [firstRun, secondRun] = [vi.fn(), vi.fn()];
  const runner = await startRunner(server, firstRun, 3600);
  await waitUntil(() => expect(firstRun.mock.calls.length).toBeGreaterThan(1));
  await runner.stop();

  await startRunnerForTest(server, secondRun, 3600);

  await waitUntil(() => expect(secondRun).toHaveBeenCalled());
});

test('runs resume after a database outage that begins during a run', async () => {
  const server = await startServerForTest();
  const run = vi.fn().mockImplementationOnce(() => setDatabaseAvailability(server, false));
  await startRunnerForTest(server, run);
  await waitUntil(() => expect(server.logLines.join()).toContain('job failed'));
  run.mockClear();

  await setDatabaseAvailability(server, true);

  await waitUntil(() => expect(run).toHaveBeenCalled());
});

test('the message of a failed run is neither stored nor logged', async () => {
  const server = await startServerForTest();
  const run = vi.fn().mockRejectedValueOnce(new Error('Rejected private@example.test'));
  await startRunnerForTest(server, run);
  await waitUntil(() => expect(run.mock.calls.length).toBeGreaterThan(1));

  expect(await findTablesContaining(server, ['private@example.test'])).toEqual([]);
  expect(server.logLines.join()).not.toContain('private@example.test');
});
