import type { AuditEntry, AuditQuery } from '@salpim/contract/audit-staff';
import type { Page } from '@salpim/contract/schemas';
import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
import { auditEntries } from '../../db/schema/audit';
import { users } from '../../db/schema/users';

type NewAuditEntry = typeof auditEntries.$inferInsert;

const keyset = createKeyset('desc', { id: auditEntries.id });

/** Call in the transaction that performs the action, so that the two commit together. */
export async function recordAuditEntry(
  tx: Executor,
  entries: NewAuditEntry | NewAuditEntry[],
): Promise<void> {
  const rows = [entries].flat();
  if (rows.length > 0) await tx.insert(auditEntries).values(rows);
}

/** Keeps the entries about an account that is being erased, without its id. */
export async function anonymizeAuditTarget(tx: Executor, userId: string): Promise<void> {
  await tx.update(auditEntries).set({ targetId: null }).where(eq(auditEntries.targetId, userId));
}

export async function listAuditEntries(
  db: Executor,
  { action, actorId, targetId, cursor, limit }: AuditQuery,
): Promise<Page<AuditEntry>> {
  const rows = await db
    .select({
      id: auditEntries.id,
      actor: { id: users.id, email: users.email, nickname: users.nickname },
      action: auditEntries.action,
      targetId: auditEntries.targetId,
      details: auditEntries.details,
      at: auditEntries.at,
    })
    .from(auditEntries)
    .leftJoin(users, eq(users.id, auditEntries.actorId))
    .where(
      and(
        action ? eq(auditEntries.action, action) : undefined,
        actorId ? eq(auditEntries.actorId, actorId) : undefined,
        targetId ? eq(auditEntries.targetId, targetId) : undefined,
        keyset.getCondition(cursor),
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, (row) => ({
    ...row,
    id: String(row.id),
    details: row.details ?? {},
    at: row.at.toISOString(),
  }));
}

/** A loose index scan: one probe for each action, where DISTINCT would read the whole log. */
export async function listAuditActions(db: Executor): Promise<Page<string>> {
  const { rows } = await db.execute<{ action: string }>(sql`
    WITH RECURSIVE actions AS (
      SELECT min(action) AS action FROM ${auditEntries}
      UNION ALL
      SELECT (SELECT min(action) FROM ${auditEntries} WHERE action > actions.action)
      FROM actions WHERE action IS NOT NULL
    )
    SELECT action FROM actions WHERE action IS NOT NULL`);
  return { items: rows.map((row) => row.action) };
}
