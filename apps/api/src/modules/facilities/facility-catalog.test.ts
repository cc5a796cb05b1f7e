import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { createFacility } from '../../../test/facilities';
import { createDisease } from '../../../test/library';
import { startServerForTest } from '../../../test/vitest-server';
import { replaceDatabaseName, withConnection } from '../../db/provision';
import { diseases } from '../../db/schema/library';
import { bumpFacilityRevision } from './facility-revision.service';

const POLL_OPTIONS = { timeout: 30_000 };

async function searchNames(server) {
  return (await server.guest.get('/v1/facilities')).body.items.map((item) => item.name);
}

async function refreshTerms({ services: { facilityCatalog } }) {
  await facilityCatalog.refresh();
  return facilityCatalog.getSnapshot().terms;
}

function setDatabaseReachable(databaseUrl: string, isReachable: boolean) {
  const name = new URL(databaseUrl).pathname.slice(1);
  return withConnection(replaceDatabaseName(databaseUrl, 'postgres'), async (client) => {
    await client.query(`ALTER DATABASE ${name} ALLOW_CONNECTIONS ${isReachable}`);
    if (isReachable) return;
    await client.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1',
      [name],
    );
  });
}

test('a second server picks up a change by itself', async () => {
  const server = await startServerForTest();
  const secondServer = await startServerForTest({
    env: { DATABASE_URL: server.settings.DATABASE_URL },
  });

  await createFacility(server, { name: '새의원' });

  await expect.poll(() => searchNames(secondServer), POLL_OPTIONS).toEqual(['새의원']);
});

test('a server answers searches during a database outage and catches up after it', async () => {
  const server = await startServerForTest();
  const { DATABASE_URL } = server.settings;
  await createFacility(server, { name: '옛의원' });

  await setDatabaseReachable(DATABASE_URL, false);
  await expect.poll(() => server.logLines.join(), POLL_OPTIONS).toContain('refresh failed');
  expect(await searchNames(server)).toEqual(['옛의원']);

  await setDatabaseReachable(DATABASE_URL, true);
  await server.db.execute(sql`UPDATE facilities SET name = '새의원'`);
  await bumpFacilityRevision(server.db);
  await expect.poll(() => searchNames(server), POLL_OPTIONS).toEqual(['새의원']);
});

test('searches see the previous index until a rebuild is complete', async () => {
  const server = await startServerForTest();
  await createFacility(server, { name: '옛의원' });

  await withConnection(server.settings.DATABASE_URL, async (client) => {
    // The rebuild reads stations last, so this lock pauses it after it has read every facility.
    await client.query('BEGIN; LOCK TABLE stations');
    const creation = createFacility(server, { name: '새의원' });
    const countBlockedQueries = async () =>
      (
        await client.query(
          'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))',
        )
      ).rowCount;
    await expect.poll(countBlockedQueries, POLL_OPTIONS).toBeGreaterThan(0);

    expect(await searchNames(server)).toEqual(['옛의원']);

    await client.query('COMMIT');
    await creation;
  });
  expect(await searchNames(server)).toEqual(['옛의원', '새의원']);
});

test('a refresh keeps the term dictionary while no disease changes', async () => {
  const server = await startServerForTest();
  await createDisease(server);

  expect(await refreshTerms(server)).toBe(await refreshTerms(server));
});

test('a refresh reloads the term dictionary after a disease is updated', async () => {
  const server = await startServerForTest();
  const { translations } = await createDisease(server);
  await refreshTerms(server);

  await server.db.update(diseases).set({ specialty: 'urology' });

  expect((await refreshTerms(server)).findSpecialty(translations.en.name)).toBe('urology');
});
