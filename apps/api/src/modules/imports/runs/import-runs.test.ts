import { eq } from 'drizzle-orm';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createBedRow, createPlaceRows, formatCsv } from '../../../../test/import-files';
import { clearImportedTables } from '../../../../test/imports';
import { createUser, createUserClient } from '../../../../test/users';
import { startServerForFile, startServerForTest } from '../../../../test/vitest-server';
import { auditEntries } from '../../../db/schema/audit';
import { facilities } from '../../../db/schema/facilities';
import { importFileChunks, importFiles, importRuns } from '../../../db/schema/imports';

const POLL_OPTIONS = { timeout: 50_000, interval: 100 };
const PLACES = { 'places.csv': createPlaceRows(2) };

const server = await startServerForFile();
let operator;

beforeEach(async () => {
  operator = await createUser(server, { role: 'operator' });
  await clearImportedTables(server);
  await server.db.delete(importRuns);
});

const uploadFile = (path, name, rows) =>
  operator.post(`${path}/files?name=${encodeURIComponent(name)}`, formatCsv(rows));

/** `state` overwrites the run's columns, for tests that need no worker to reach that state. */
async function createRun(files, state?) {
  const { id } = (await operator.post('/v1/staff/imports')).body;
  const path = `/v1/staff/imports/${id}`;
  for (const [name, rows] of Object.entries(files)) await uploadFile(path, name, rows);
  if (state) await server.db.update(importRuns).set(state).where(eq(importRuns.id, id));
  return { path, ...(await operator.get(path)).body };
}

function waitForResult(path, client = operator) {
  return vi.waitUntil(async () => {
    const { body } = await client.get(path);
    return !['previewing', 'applying'].includes(body.status) && body;
  }, POLL_OPTIONS);
}

/** Applies a run whose worker blocks just before it commits. Returns the worker's backend id. */
async function startBlockedRun() {
  const client = await server.db.$client.connect();
  onTestFinished(() => client.release(true));
  await client.query('BEGIN; LOCK facility_revision IN EXCLUSIVE MODE');
  const { path, version } = await createRun(PLACES, { status: 'previewed' });
  await operator.post(`${path}/apply`, { version });
  const { pid } = await vi.waitUntil(async () => {
    const { rows } = await server.db.$client.query(
      'SELECT pid FROM pg_stat_activity WHERE $1 = ANY(pg_blocking_pids(pid))',
      [client.processID],
    );
    return rows[0];
  }, POLL_OPTIONS);
  return { path, backendPid: pid, unblockWorker: () => client.query('ROLLBACK') };
}

test('an operator uploads, previews and applies several files', async () => {
  // The padding makes the file span two chunks.
  const places = createPlaceRows(600, () => ({ 비고: 'x'.repeat(2000) }));
  const { path } = await createRun({ '병원(2024.3.).csv': places, 'beds.csv': [createBedRow(0)] });

  await operator.post(`${path}/preview`);
  const preview = await waitForResult(path);
  expect(preview).toMatchObject({
    status: 'previewed',
    summary: { changes: [{ added: 600, label: { ko: '병원·약국', en: 'Places' } }] },
  });
  expect(await server.db.$count(facilities)).toBe(0);

  await operator.post(`${path}/apply`, { version: preview.version });
  expect(await waitForResult(path)).toMatchObject({ status: 'applied', summary: preview.summary });
  expect(await server.db.$count(facilities)).toBe(600);
  expect(await server.db.$count(importFileChunks)).toBe(0);
});

test('another server previews a run that this one received', async () => {
  const { path } = await createRun(PLACES);
  const otherServer = await startServerForTest({
    env: { DATABASE_URL: server.settings.DATABASE_URL },
  });
  const client = createUserClient(otherServer, operator.id);
  await client.post(`${path}/preview`);
  expect((await waitForResult(path, client)).status).toBe('previewed');
});

test('a wrong file fails the run with its name in both languages', async () => {
  const { path } = await createRun({ 'prices.csv': [{ name: 'apple', price: 3 }] });
  await operator.post(`${path}/preview`);
  expect(await waitForResult(path)).toMatchObject({
    status: 'failed',
    failure: {
      ko: expect.stringContaining('prices.csv: 아는 머리글'),
      en: expect.stringContaining('prices.csv: No known header'),
    },
  });
});

test('a worker that dies before committing fails the run and changes nothing', async () => {
  const { path, backendPid } = await startBlockedRun();
  await server.db.$client.query('SELECT pg_terminate_backend($1)', [backendPid]);
  expect((await waitForResult(path)).failure.en).toContain('stopped before it finished');
  expect(await server.db.$count(facilities)).toBe(0);
});

test('a slow run stays active and reports its progress', async () => {
  const { path, unblockWorker } = await startBlockedRun();
  server.clock.advanceTime(120_000);
  expect((await operator.get(path)).body).toMatchObject({
    status: 'applying',
    progress: { label: { en: 'Processing places' } },
  });
  await unblockWorker();
  expect((await waitForResult(path)).status).toBe('applied');
});

test('a run whose server and worker are gone is shown as failed', async () => {
  const { path } = await createRun(PLACES, { status: 'applying' });
  server.clock.advanceTime(120_000);
  expect((await operator.get(path)).body.status).toBe('failed');
});

test('of two concurrent applications, the second gets a conflict', async () => {
  const { path, version } = await createRun(PLACES, { status: 'previewed' });
  const responses = await Promise.all(
    [1, 2].map(() => operator.post(`${path}/apply`, { version })),
  );
  await waitForResult(path);
  expect(responses.map(({ status }) => status).sort()).toEqual([202, 409]);
});

test('an upload invalidates the preview', async () => {
  const { path, version } = await createRun(PLACES, { status: 'previewed' });
  await uploadFile(path, 'places.csv', createPlaceRows(3));
  expect((await operator.post(`${path}/apply`, { version })).body.error.code).toBe('edit_conflict');
});

test('a run cannot be applied before its preview', async () => {
  const { path, version } = await createRun(PLACES);
  expect((await operator.post(`${path}/apply`, { version })).body.error.code).toBe(
    'import_not_previewed',
  );
});

test('a run whose only file was removed cannot start', async () => {
  const { path, files } = await createRun(PLACES);
  await operator.delete(`${path}/files/${files[0].id}`);
  expect((await operator.post(`${path}/preview`)).body.error.code).toBe('import_empty');
});

test('a run cannot start while another is active', async () => {
  await createRun(PLACES, { status: 'previewing' });
  const { path } = await createRun(PLACES);
  expect((await operator.post(`${path}/preview`)).body.error.code).toBe('import_busy');
});

test("an upload past the run's size limit is refused", async () => {
  const { path } = await createRun(PLACES);
  await server.db.update(importFiles).set({ byteCount: 300 * 1024 * 1024 });
  expect((await uploadFile(path, 'beds.csv', [createBedRow(0)])).status).toBe(413);
});

test('the history is searched by file name and paged newest first', async () => {
  const older = await createRun(PLACES, { createdAt: new Date('2026-01-01') });
  const newer = await createRun(PLACES, { createdAt: new Date('2026-02-01') });
  await createRun({ 'beds.csv': [createBedRow(0)] });

  const firstPage = (await operator.get('/v1/staff/imports?q=PLACES&limit=1')).body;
  const secondPage = (
    await operator.get(`/v1/staff/imports?q=PLACES&cursor=${firstPage.nextCursor}`)
  ).body;
  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual([
    newer.id,
    older.id,
  ]);
});

test('each action is audited', async () => {
  const { id, path } = await createRun(PLACES);
  await operator.delete(path);
  const entries = await server.db
    .select()
    .from(auditEntries)
    .where(eq(auditEntries.targetId, id))
    .orderBy(auditEntries.id);
  expect(entries.map(({ action }) => action)).toEqual([
    'import.create',
    'import.upload',
    'import.discard',
  ]);
});

test('an editor cannot create a run', async () => {
  const editor = await createUser(server, { role: 'editor' });
  expect((await editor.post('/v1/staff/imports')).status).toBe(403);
});
