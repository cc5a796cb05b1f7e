import { randomUUID } from 'node:crypto';
import type { PointEntry } from '@salpim/contract/points';
import {
  MAX_ADJUSTED_BALANCE,
  pointErrors,
  type PointAdjustment,
} from '@salpim/contract/points-staff';
import type { Page, PageQuery } from '@salpim/contract/schemas';
import { and, eq, sql } from 'drizzle-orm';
import { createFieldError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
import { pointEntries } from '../../db/schema/points';
import { users } from '../../db/schema/users';
import { recordAuditEntry } from '../audit/audit.service';

const newestFirst = createKeyset('desc', { at: pointEntries.at, id: pointEntries.id });

/** Returns the balance and blocks other changes to it until the transaction ends. */
export async function lockPointBalance(tx: Executor, userId: string): Promise<number> {
  const [user] = await tx
    .select({ pointBalance: users.pointBalance })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return requireFound(user).pointBalance;
}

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

function toPointEntry({
  id,
  userId,
  amount,
  reason,
  at,
}: typeof pointEntries.$inferSelect): PointEntry {
  return { id, userId, amount, reason, at: at.toISOString() };
}

function selectEntries(db: Executor, userId: string, cursor?: string) {
  return db
    .select()
    .from(pointEntries)
    .where(and(eq(pointEntries.userId, userId), newestFirst.getCondition(cursor)))
    .orderBy(...newestFirst.orderBy);
}

export async function listPointEntries(
  db: Executor,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<PointEntry>> {
  const rows = await selectEntries(db, userId, cursor).limit(limit + 1);
  return newestFirst.toPage(rows, limit, toPointEntry);
}

export async function exportPointEntries(db: Executor, userId: string): Promise<PointEntry[]> {
  return (await selectEntries(db, userId)).map(toPointEntry);
}

export function adjustPoints(
  { db, clock }: Services,
  actorId: string,
  userId: string,
  { amount, idempotencyKey = randomUUID() }: PointAdjustment,
) {
  return db.transaction(async (tx) => {
    const currentBalance = await lockPointBalance(tx, userId);
    const ledgerKey = `admin:${idempotencyKey}`;
    const retryCount = await tx.$count(
      pointEntries,
      and(eq(pointEntries.userId, userId), eq(pointEntries.idempotencyKey, ledgerKey)),
    );
    if (retryCount > 0) return { pointBalance: currentBalance };

    const pointBalance = currentBalance + amount;
    if (pointBalance < 0 || pointBalance > MAX_ADJUSTED_BALANCE) {
      throw createFieldError('amount', pointErrors.balance_out_of_range);
    }
    const at = clock.now();
    await addPointEntry(tx, { userId, amount, reason: 'admin', idempotencyKey: ledgerKey, at });
    await recordAuditEntry(tx, {
      actorId,
      action: 'points.adjust',
      targetId: userId,
      details: { amount },
      at,
    });
    return { pointBalance };
  });
}
