import type { Executor } from '../../db/client';
import { auditEntries } from '../../db/schema/audit';

/** Call in the transaction that performs the action, so that the two commit together. */
export async function recordAuditEntry(
  tx: Executor,
  entry: typeof auditEntries.$inferInsert,
): Promise<void> {
  await tx.insert(auditEntries).values(entry);
}
