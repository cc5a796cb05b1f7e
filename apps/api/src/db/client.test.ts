import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../test/database';
import { startDatabaseProxy } from '../../test/tcp-proxy';
import { connectDatabase, REQUEST_POOL_OPTIONS } from './client';
import { isDatabaseUnavailable } from './errors';
import { withConnection } from './provision';

const database = await createTestDatabase({ migrate: false });
afterAll(() => database.drop());
await withConnection(database.url, (client) => client.query('CREATE TABLE notes (body text)'));

/** With one connection in the pool, each call inherits whatever the previous call left behind. */
async function connectThroughProxy() {
  const proxy = await startDatabaseProxy(database.url);
  const db = connectDatabase(proxy.url, { ...REQUEST_POOL_OPTIONS, max: 1, query_timeout: 700 });
  onTestFinished(() => proxy.stop());
  await db.execute(sql`DELETE FROM notes`);
  return { proxy, db };
}

test('a later transaction does not commit the writes of one that timed out', async () => {
  const { db } = await connectThroughProxy();
  await withConnection(database.url, async (lockHolder) => {
    await lockHolder.query('SELECT pg_advisory_lock(1)');
    const blockedTransaction = db.transaction(async (tx) => {
      await tx.execute(sql`INSERT INTO notes VALUES ('partial write')`);
      await tx.execute(sql`SELECT pg_advisory_xact_lock(1)`);
    });
    await expect(blockedTransaction).rejects.toSatisfy(isDatabaseUnavailable);
  });

  await db.transaction((tx) => tx.execute(sql`SELECT 1`));

  expect((await db.execute(sql`SELECT * FROM notes`)).rows).toEqual([]);
});

test.each(['begin', 'SELECT', 'commit'])(
  'a connection that stalls at %s is removed from the pool',
  async (statement) => {
    const { proxy, db } = await connectThroughProxy();
    proxy.stallConnections(statement);

    const transaction = db.transaction((tx) => tx.execute(sql`SELECT 1`));

    await expect(transaction).rejects.toSatisfy(isDatabaseUnavailable);
    expect(db.$client.totalCount).toBe(0);
  },
);

test('an application error rolls back and keeps the connection', async () => {
  const { db } = await connectThroughProxy();

  const transaction = db.transaction(async (tx) => {
    await tx.execute(sql`INSERT INTO notes VALUES ('partial write')`);
    throw new Error('Refused');
  });

  await expect(transaction).rejects.toThrow('Refused');
  expect(db.$client.idleCount).toBe(1);
  expect((await db.execute(sql`SELECT * FROM notes`)).rows).toEqual([]);
});

test.each([
  ['statement_timeout', '7s'],
  ['idle_in_transaction_session_timeout', '30s'],
  ['max_parallel_workers_per_gather', '0'],
  ['jit', 'off'],
])('request connections set %s to %s', async (name, expected) => {
  const { db } = await connectThroughProxy();

  const { rows } = await db.execute(sql`SELECT current_setting(${name}) AS value`);

  expect(rows).toEqual([{ value: expected }]);
});

test('withConnection rejects without an uncaught error when its connection drops', async () => {
  const proxy = await startDatabaseProxy(database.url);

  const result = withConnection(proxy.url, (client) => {
    proxy.stop();
    return client.query('SELECT 1');
  });

  await expect(result).rejects.toSatisfy(isDatabaseUnavailable);
});
