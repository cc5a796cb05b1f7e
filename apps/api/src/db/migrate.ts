import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { withConnection } from './provision';
import { getOnlyRow } from './rows';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('./migrations', import.meta.url));

/** In any other encoding, SQL string functions and patterns split or reject Hangul. */
async function assertUtf8Encoding(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ server_encoding: string }>('SHOW server_encoding');
  const encoding = getOnlyRow(rows).server_encoding;
  if (encoding === 'UTF8') return;
  throw new Error(
    `The database encoding is ${encoding}. Create it with ENCODING 'UTF8' TEMPLATE template0.`,
  );
}

/** Applies pending migrations. The advisory lock serialises servers that start together. */
export async function migrateDatabase(url: string): Promise<void> {
  await withConnection(url, async (client) => {
    await assertUtf8Encoding(client);
    await client.query("SELECT pg_advisory_lock(hashtext('salpim:migrate'))");
    await migrate(drizzle({ client }), { migrationsFolder: MIGRATIONS_DIRECTORY });
  });
}
