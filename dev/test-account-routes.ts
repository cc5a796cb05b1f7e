import type { Database } from '@salpim/api/db/client';
import { users } from '@salpim/api/db/schema/users';
import { inArray } from 'drizzle-orm';
import { Hono } from 'hono';
import { TEST_ACCOUNTS } from './test-accounts';

/** Lists the test accounts that exist in this database, for the preview's one-click sign-in. */
export function createTestAccountRoutes(db: Database) {
  const accounts = Object.values(TEST_ACCOUNTS);
  const emails = accounts.map((account) => account.email);
  return new Hono().get('/', async (context) => {
    const rows = await db
      .select({ email: users.email })
      .from(users)
      .where(inArray(users.email, emails));
    return context.json(accounts.filter(({ email }) => rows.some((row) => row.email === email)));
  });
}
