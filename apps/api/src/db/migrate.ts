import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { withConnection } from './provision';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('./migrations', import.meta.url));

/** Applies pending migrations. The advisory lock serialises servers that start together. */
export async function migrateDatabase(url: string): Promise<void> {
  await withConnection(url, async (client) => {
    await client.query("SELECT pg_advisory_lock(hashtext('salpim:migrate'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
