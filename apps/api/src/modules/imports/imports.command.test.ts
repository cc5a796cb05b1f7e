import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createPlaceRows, formatCsv } from '../../../test/import-files';
import { clearImportedTables } from '../../../test/imports';
import { startServerForFile } from '../../../test/vitest-server';
import { facilities } from '../../db/schema/facilities';

const CLI_PATH = fileURLToPath(new URL('../../cli.ts', import.meta.url));

const server = await startServerForFile();
const directory = await mkdtemp(join(tmpdir(), 'salpim-import-'));
await mkdir(join(directory, 'hira-2024-03'));
await writeFile(join(directory, 'hira-2024-03/places.csv'), formatCsv(createPlaceRows(2)));
await writeFile(join(directory, 'hira-2024-03/manual.pdf'), '%PDF');
await writeFile(join(directory, 'prices.csv'), 'name,price\napple,3\n');

beforeEach(() => clearImportedTables(server));
afterAll(() => rm(directory, { recursive: true }));

function runImport(...args: string[]) {
  const env = { ...process.env, DATABASE_URL: server.settings.DATABASE_URL, INIT_CWD: directory };
  return promisify(execFile)(process.execPath, ['--import=tsx', CLI_PATH, 'import', ...args], {
    env,
  });
}

test("imports a directory given relative to the caller's", async () => {
  const { stdout } = await runImport('hira-2024-03');
  expect(stdout).toContain('places.csv: HIRA places, 2024-03-01, 2 rows');
  expect(await server.db.$count(facilities)).toBe(2);
});

test('--dry-run prints the counts and writes nothing', async () => {
  const { stdout } = await runImport('--dry-run', 'hira-2024-03');
  expect(stdout).toContain('Places: 2 added, 0 changed, 0 unchanged, 0 closed');
  expect(await server.db.$count(facilities)).toBe(0);
});

test.each([
  ['prices.csv', 'prices.csv: No known header'],
  ['absent.csv', 'absent.csv: The file or directory does not exist'],
])('%s fails the whole run', async (path, message) => {
  await expect(runImport('hira-2024-03', path)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(message),
  });
  expect(await server.db.$count(facilities)).toBe(0);
});
