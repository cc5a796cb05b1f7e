import { tsImport } from 'tsx/esm/api';
import { TEST_ACCOUNTS } from '../../dev/test-accounts';

/** The seed imports JSON files, which Playwright's own module loader refuses. */
export async function seedServer(server) {
  const { seedSampleData } = await tsImport('../../dev/seed/seed.ts', import.meta.url);
  await seedSampleData(server.services);
}

export async function findTestAccount(server, accountName: string) {
  const { rows } = await server.db.$client.query('select id from users where email = $1', [
    TEST_ACCOUNTS[accountName].email,
  ]);
  return rows[0];
}
