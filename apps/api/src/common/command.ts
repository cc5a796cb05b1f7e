import { connectDatabase, type Database } from '../db/client';
import { migrateDatabase } from '../db/migrate';
import { ensureDatabase, getDatabaseUrl } from '../db/provision';

/** Runs a command-line action on the migrated database. Only the dev database is created if absent. */
export async function withDatabase(runAction: (db: Database) => Promise<void>): Promise<void> {
  const url = getDatabaseUrl();
  if (!process.env.DATABASE_URL) await ensureDatabase(url);
  await migrateDatabase(url);
  const db = connectDatabase(url);
  try {
    await runAction(db);
  } finally {
    await db.$client.end();
  }
}
