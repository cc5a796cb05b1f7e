import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, onTestFinished, test, vi } from 'vitest';
import { migrateDatabase } from '../../src/db/migrate';
import { startJobs } from '../../src/jobs/start-jobs';
import { issueSession } from '../../src/modules/auth/session.service';
import { createTestDatabase } from '../database';
import { createFacility } from '../facilities';
import { createActiveMember } from '../personal-data';
import { startServerForFile, startServerForTest } from '../vitest-server';

const COMPARED_PATHS = [
  '/v1/me/export',
  '/v1/facilities?lat=37.5665&lng=126.978',
  '/v1/questions?q=rash',
  '/v1/gifts',
  '/v1/holidays',
];

const runProgram = promisify(execFile);
const server = await startServerForFile();

/** Returns 0 when the program is not installed. */
async function getMajorVersion(program: string): Promise<number> {
  const { stdout } = await runProgram(program, ['--version']).catch(() => ({ stdout: '0' }));
  return Number(stdout.match(/\d+/)[0]);
}

async function copyDatabase(sourceUrl: string, targetUrl: string) {
  const dump = await runProgram('pg_dump', ['--format=custom', sourceUrl], { encoding: 'buffer' });
  const restore = runProgram('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    '--dbname',
    targetUrl,
  ]);
  restore.child.stdin.end(dump.stdout);
  await restore;
}

function readResponses({ guest }, { accessToken }) {
  return Promise.all(
    COMPARED_PATHS.map(async (path) => {
      const { status, body } = await guest.get(path, { Authorization: `Bearer ${accessToken}` });
      expect(status).toBe(200);
      return body;
    }),
  );
}

test('a dump restored into a new database serves the same data', async ({ skip }) => {
  const { rows } = await server.db.$client.query('SHOW server_version');
  const serverVersion = parseInt(rows[0].server_version);
  // An older pg_dump refuses the server, and a newer pg_restore sets parameters that it lacks.
  for (const program of ['pg_dump', 'pg_restore'])
    skip(
      (await getMajorVersion(program)) !== serverVersion,
      `${program} ${serverVersion} is not on PATH`,
    );

  const { member } = await createActiveMember(server);
  const session = await issueSession(server.services, server.db, member.id);
  await (await startJobs(server.services)).stop();
  const database = await createTestDatabase({ migrate: false });
  onTestFinished(() => database.drop());

  await copyDatabase(server.settings.DATABASE_URL, database.url);
  await migrateDatabase(database.url);
  const { clock } = server;
  vi.spyOn(clock, 'now').mockReturnValue(clock.now());
  const restoredServer = await startServerForTest({ clock, env: { DATABASE_URL: database.url } });
  await (await startJobs(restoredServer.services)).stop();

  expect(await readResponses(restoredServer, session)).toEqual(
    await readResponses(server, session),
  );
  expect((await createFacility(restoredServer)).id).toBe((await createFacility(server)).id);
});
