import { accountErrors } from '@salpim/contract/account';
import { commonErrors } from '@salpim/contract/errors';
import type { PeopleQuery, Person, RoleChange } from '@salpim/contract/people-staff';
import { idSchema, type Page } from '@salpim/contract/schemas';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { HttpError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Database, Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
import { getOnlyRow } from '../../db/rows';
import { users } from '../../db/schema/users';
import { lockUser } from '../account/user.service';
import { recordAuditEntry } from '../audit/audit.service';

const INITIAL_OPERATOR_NICKNAME = 'Operator';

const keyset = createKeyset('desc', { createdAt: users.createdAt, id: users.id });

function toPerson(row: typeof users.$inferSelect): Person {
  return {
    id: row.id,
    email: row.email,
    nickname: row.nickname,
    role: row.role,
    pointBalance: row.pointBalance,
    createdAt: row.createdAt.toISOString(),
    deletionRequestedAt: row.deletionRequestedAt?.toISOString() ?? null,
  };
}

/** Matches a user id, or a prefix of an address or nickname: a substring could use no index. */
export function matchPerson(searchText: string | undefined): SQL | undefined {
  if (!searchText) return undefined;
  if (idSchema.safeParse(searchText).success) return eq(users.id, searchText);
  return or(
    sql`starts_with(${users.email}, lower(${searchText}))`,
    sql`starts_with(lower(${users.nickname}), lower(${searchText}))`,
  );
}

export async function listPeople(
  db: Executor,
  { q, role, cursor, limit }: PeopleQuery,
): Promise<Page<Person>> {
  const rows = await db
    .select()
    .from(users)
    .where(and(matchPerson(q), role && eq(users.role, role), keyset.getCondition(cursor)))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, toPerson);
}

/**
 * Throws if `userId` is the only operator who is not pending deletion. Call it before locking user
 * rows. Its lock lasts until commit, so two operators cannot each leave in reliance on the other.
 */
export async function assertNotLastOperator(tx: Executor, userId: string): Promise<void> {
  await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('salpim:operators'))`);
  const operators = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'operator'), isNull(users.deletionRequestedAt)));
  if (operators.length === 1 && operators[0]?.id === userId)
    throw new HttpError(accountErrors.last_operator);
}

export function changeRole(
  { db, clock }: Services,
  actorId: string,
  userId: string,
  change: RoleChange,
): Promise<Person> {
  return db.transaction(async (tx) => {
    if (change.role !== 'operator') await assertNotLastOperator(tx, userId);
    const user = requireFound(await lockUser(tx, userId));
    if (user.role !== change.expectedRole) throw new HttpError(commonErrors.edit_conflict);

    const role = change.role === 'member' && user.doctor?.licenceVerified ? 'doctor' : change.role;
    const rows = await tx.update(users).set({ role }).where(eq(users.id, userId)).returning();
    await recordAuditEntry(tx, {
      actorId,
      action: 'user.change_role',
      targetId: userId,
      details: { from: user.role, to: role },
      at: clock.now(),
    });
    return toPerson(getOnlyRow(rows));
  });
}

/** Creates the account if needed, with no recorded consent, so that the apps ask for it. */
export async function appointOperator(db: Database, email: string, now: Date): Promise<void> {
  await db.transaction(async (tx) => {
    const user = getOnlyRow(
      await tx
        .insert(users)
        .values({ email, nickname: INITIAL_OPERATOR_NICKNAME, role: 'operator', createdAt: now })
        .onConflictDoUpdate({ target: users.email, set: { role: 'operator' } })
        .returning(),
    );
    if (user.deletionRequestedAt) {
      throw new Error(`${email} is pending deletion. Its owner must cancel the deletion first.`);
    }
    await recordAuditEntry(tx, { action: 'user.appoint_operator', targetId: user.id, at: now });
  });
}
