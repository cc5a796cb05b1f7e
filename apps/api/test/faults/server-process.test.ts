import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { facilities } from '../../src/db/schema/facilities';
import { createPlaceRows, formatCsv } from '../import-files';
import { postSync } from '../medications';
import { syncSampleMedication } from '../personal-data';
import { createGift, createUserWithPoints, getPointBalance } from '../rewards';
import { spawnServerProcess, startServerProcess } from '../server-process';
import { lockTable } from '../table-lock';
import { startDatabaseProxy } from '../tcp-proxy';
import { createUser, createUserClient } from '../users';
import { startServerForFile } from '../vitest-server';

const POLL_OPTIONS = { timeout: 50_000 };

// This server shares its database with each server process, and outlives it.
const server = await startServerForFile();

const createProcessClient = ({ url }, user) => createUserClient({ ...server, url }, user.id);

/** Posts to a new server process, and kills it when the request reaches its write to `table`. */
async function killServerDuringWrite(table: string, user, path: string, body) {
  const serverProcess = await startServerProcess(server);
  const lock = await lockTable(server, table);
  const request = Promise.allSettled([createProcessClient(serverProcess, user).post(path, body)]);
  await lock.waitForWriter();
  await serverProcess.killProcessGroup();
  await Promise.all([request, lock.release()]);
}

test('the server refuses to start with invalid settings, and names each', async () => {
  const { exitCode, stderr } = spawnServerProcess({
    DATABASE_URL: '',
    SMTP_URL: '',
    MAIL_FROM: '',
    AUTH_SECRET: 'short',
  });

  expect(await exitCode).toBe(1);
  expect(await stderr).toMatch(
    /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*AUTH_SECRET: must be at least 32/s,
  );
});

test('a redemption killed midway and retried is charged once', async () => {
  const member = await createUserWithPoints(server, 200);
  const gift = await createGift(server, { cost: 60, stock: 5 });
  const path = `/v1/gifts/${gift.id}/orders`;
  const body = { idempotencyKey: randomUUID() };
  await killServerDuringWrite('point_entries', member, path, body);

  await member.post(path, body);

  expect((await member.get('/v1/me/orders')).body.items).toHaveLength(1);
  expect(await getPointBalance(member)).toBe(140);
  expect((await member.get('/v1/gifts')).body.items).toContainEqual(
    expect.objectContaining({ id: gift.id, stock: 4 }),
  );
});

test('a sync killed midway and retried stores each record once', async () => {
  const member = await createUser(server);
  const { medications, doseLogs } = (await syncSampleMedication(server, await createUser(server)))
    .body;
  const body = { utcOffsetMinutes: 540, medications, doseLogs };
  await killServerDuringWrite('dose_logs', member, '/v1/medications/sync', body);
  expect(await postSync(member)).toMatchObject({ medications: [], doseLogs: [] });

  await postSync(member, body);

  expect(await postSync(member)).toMatchObject({ medications, doseLogs });
});

test('an import killed midway changes nothing and can be applied again', async () => {
  const operator = await createUser(server, { role: 'operator' });
  const path = `/v1/staff/imports/${(await operator.post('/v1/staff/imports')).body.id}`;
  const waitForStatus = (status) =>
    vi.waitUntil(async () => {
      const { body } = await operator.get(path);
      return body.status === status && body;
    }, POLL_OPTIONS);
  const upload = await operator.post(
    `${path}/files?name=places.csv`,
    formatCsv(createPlaceRows(3)),
  );
  await server.db.$client.query("UPDATE import_runs SET status = 'previewed'");

  await killServerDuringWrite('facility_revision', operator, `${path}/apply`, {
    version: upload.body.version,
  });
  server.clock.advanceTime(2 * 60_000);
  await waitForStatus('failed');
  expect(await server.db.$count(facilities)).toBe(0);

  await operator.post(`${path}/preview`);
  await operator.post(`${path}/apply`, { version: (await waitForStatus('previewed')).version });
  await waitForStatus('applied');
  expect(await server.db.$count(facilities)).toBe(3);
});

test('SIGTERM, even when repeated, finishes the request in flight', async () => {
  const member = await createUserWithPoints(server, 100);
  const gift = await createGift(server);
  const serverProcess = await startServerProcess(server);
  const lock = await lockTable(server, 'point_entries');
  const response = createProcessClient(serverProcess, member).post(`/v1/gifts/${gift.id}/orders`);
  await lock.waitForWriter();

  serverProcess.child.kill('SIGTERM');
  await vi.waitFor(
    () => expect(fetch(`${serverProcess.url}/health`)).rejects.toThrow(),
    POLL_OPTIONS,
  );
  serverProcess.child.kill('SIGTERM');
  await lock.release();

  expect((await response).status).toBe(201);
  expect(await serverProcess.exitCode).toBe(0);
});

test('SIGTERM stops a server that has lost PostgreSQL', async () => {
  const proxy = await startDatabaseProxy(server.settings.DATABASE_URL);
  onTestFinished(() => proxy.stop());
  const { child, exitCode } = await startServerProcess(server, { DATABASE_URL: proxy.url });
  proxy.stop();

  child.kill('SIGTERM');

  expect(await exitCode).toBe(0);
});
