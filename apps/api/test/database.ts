import { randomBytes } from 'node:crypto';
import { migrateDatabase } from '../src/db/migrate';
import {
  createDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
  withConnection,
} from '../src/db/provision';

/** Creates a throwaway database on the server at DATABASE_URL. */
export async function createTestDatabase({ migrate = true } = {}) {
  const name = `salpim_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), name);
  await createDatabase(url);
  if (migrate) await migrateDatabase(url);
  return {
    name,
    url,
    async drop() {
      await withConnection(replaceDatabaseName(url, 'postgres'), (client) =>
        client.query(`DROP DATABASE ${name} WITH (FORCE)`),
      );
    },
  };
}
