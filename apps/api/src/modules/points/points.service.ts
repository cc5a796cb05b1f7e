import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { pointEntries } from '../../db/schema/points';
import { users } from '../../db/schema/users';

/**
 * Books a ledger entry and updates the balance. Must run in a transaction. Returns false when the
 * entry's `idempotencyKey` was booked before.
 */
export async function addPointEntry(
  tx: Executor,
  entry: typeof pointEntries.$inferInsert,
): Promise<boolean> {
  const inserted = await tx
    .insert(pointEntries)
    .values(entry)
    .onConflictDoNothing()
    .returning({ id: pointEntries.id });
  if (inserted.length === 0) return false;
  await tx
    .update(users)
    .set({ pointBalance: sql`${users.pointBalance} + ${entry.amount}` })
    .where(eq(users.id, entry.userId));
  return true;
}
