import { randomBytes, randomUUID } from 'node:crypto';
import { authErrors, type Session } from '@salpim/contract/auth';
import { commonErrors } from '@salpim/contract/errors';
import type { User } from '@salpim/contract/user';
import { DAY_MS, MINUTE_MS } from '@salpim/domain/korea-time';
import { and, eq, gt, inArray, isNull, lte } from 'drizzle-orm';
import { hashWithSecret } from '../../common/hash';
import { HttpError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { sessionTokens } from '../../db/schema/auth';
import { users } from '../../db/schema/users';
import { findUser } from '../account/user.service';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;
const REUSE_GRACE_MS = MINUTE_MS;
const PURGE_BATCH_SIZE = 5000;

function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export async function issueSession(
  { clock, settings }: Services,
  tx: Executor,
  userId: string,
  sessionId: string = randomUUID(),
): Promise<Session> {
  const accessToken = generateToken();
  const refreshToken = generateToken();
  await tx.insert(sessionTokens).values({
    accessTokenHash: hashWithSecret(settings.AUTH_SECRET, accessToken),
    refreshTokenHash: hashWithSecret(settings.AUTH_SECRET, refreshToken),
    sessionId,
    userId,
    issuedAt: clock.now(),
  });
  const user = requireFound(await findUser(tx, eq(users.id, userId)));
  return { accessToken, refreshToken, user };
}

export function findUserByAccessToken(
  { db, clock, settings }: Services,
  accessToken: string,
): Promise<User | undefined> {
  const earliestIssueTime = new Date(clock.now().getTime() - ACCESS_TOKEN_LIFETIME_MS);
  const tokenOwner = db
    .select({ userId: sessionTokens.userId })
    .from(sessionTokens)
    .where(
      and(
        eq(sessionTokens.accessTokenHash, hashWithSecret(settings.AUTH_SECRET, accessToken)),
        gt(sessionTokens.issuedAt, earliestIssueTime),
      ),
    );
  return findUser(db, inArray(users.id, tokenOwner));
}

/** Finds a token and locks its owner, so that a rotation cannot outlive a concurrent sign-out. */
async function lockSessionToken({ settings }: Services, tx: Executor, refreshToken: string) {
  const isPresentedToken = eq(
    sessionTokens.refreshTokenHash,
    hashWithSecret(settings.AUTH_SECRET, refreshToken),
  );
  const tokenOwner = tx
    .select({ id: sessionTokens.userId })
    .from(sessionTokens)
    .where(isPresentedToken);
  await tx
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, tokenOwner))
    .for('no key update');
  const [token] = await tx.select().from(sessionTokens).where(isPresentedToken);
  return token;
}

async function deleteSession(tx: Executor, sessionId: string): Promise<void> {
  await tx.delete(sessionTokens).where(eq(sessionTokens.sessionId, sessionId));
}

export async function endSession(services: Services, refreshToken: string): Promise<void> {
  await services.db.transaction(async (tx) => {
    const token = await lockSessionToken(services, tx, refreshToken);
    if (token) await deleteSession(tx, token.sessionId);
  });
}

function canRotate(token: typeof sessionTokens.$inferSelect, now: Date): boolean {
  if (now.getTime() - token.issuedAt.getTime() >= REFRESH_TOKEN_LIFETIME_MS) return false;
  return !token.rotatedAt || now.getTime() - token.rotatedAt.getTime() < REUSE_GRACE_MS;
}

/** Issues a new pair. Reuse after the grace period signals theft and ends the whole session. */
export async function refreshSession(services: Services, refreshToken: string): Promise<Session> {
  const now = services.clock.now();
  const session = await services.db.transaction(async (tx) => {
    const token = await lockSessionToken(services, tx, refreshToken);
    if (!token) return undefined;
    if (!token.userId) throw new HttpError(authErrors.account_erased);
    if (!canRotate(token, now)) {
      await deleteSession(tx, token.sessionId);
      return undefined;
    }
    // Reuse within the grace period issues sibling tokens. Using one rotates them all, so that a
    // session never forks into two lasting chains.
    if (!token.rotatedAt) {
      await tx
        .update(sessionTokens)
        .set({ rotatedAt: now })
        .where(and(eq(sessionTokens.sessionId, token.sessionId), isNull(sessionTokens.rotatedAt)));
    }
    return issueSession(services, tx, token.userId, token.sessionId);
  });
  if (!session) throw new HttpError(commonErrors.unauthenticated);
  return session;
}

export async function purgeExpiredTokens({ db, clock }: Services): Promise<void> {
  const expiredBatch = db
    .select({ hash: sessionTokens.refreshTokenHash })
    .from(sessionTokens)
    .where(lte(sessionTokens.issuedAt, new Date(clock.now().getTime() - REFRESH_TOKEN_LIFETIME_MS)))
    .limit(PURGE_BATCH_SIZE);
  let deletedCount;
  do {
    const result = await db
      .delete(sessionTokens)
      .where(inArray(sessionTokens.refreshTokenHash, expiredBatch));
    deletedCount = result.rowCount;
  } while (deletedCount === PURGE_BATCH_SIZE);
}
