import type { DeletionQuery, DeletionRequest } from '@salpim/contract/deletion-staff';
import type { Page } from '@salpim/contract/schemas';
import type { User } from '@salpim/contract/user';
import { getErasureTime } from '@salpim/domain/deletion';
import { and, eq, isNotNull } from 'drizzle-orm';
import { requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
import { users } from '../../db/schema/users';
import { findUser, lockUser } from '../account/user.service';
import { assertNotLastOperator, matchPerson } from '../people/people.service';

const keyset = createKeyset('asc', {
  deletionRequestedAt: users.deletionRequestedAt,
  id: users.id,
});

/** A repeated request keeps the date of the first. */
export function requestDeletion({ db, clock }: Services, userId: string): Promise<User> {
  return db.transaction(async (tx) => {
    await assertNotLastOperator(tx, userId);
    const user = requireFound(await lockUser(tx, userId));
    if (user.deletionRequestedAt) return user;
    const now = clock.now();
    await tx.update(users).set({ deletionRequestedAt: now }).where(eq(users.id, userId));
    return { ...user, deletionRequestedAt: now.toISOString() };
  });
}

export async function cancelDeletion(db: Executor, userId: string): Promise<User> {
  await db.update(users).set({ deletionRequestedAt: null }).where(eq(users.id, userId));
  return requireFound(await findUser(db, eq(users.id, userId)));
}

function toDeletionRequest(row: typeof users.$inferSelect): DeletionRequest {
  const { id, email, nickname, role } = row;
  const requestedAt = requireFound(row.deletionRequestedAt).toISOString();
  return { id, email, nickname, role, requestedAt, erasureDueAt: getErasureTime(requestedAt) };
}

export async function listDeletionRequests(
  db: Executor,
  { q, cursor, limit }: DeletionQuery,
): Promise<Page<DeletionRequest>> {
  const rows = await db
    .select()
    .from(users)
    .where(and(isNotNull(users.deletionRequestedAt), matchPerson(q), keyset.getCondition(cursor)))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, toDeletionRequest);
}
