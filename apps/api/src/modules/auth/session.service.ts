import { randomBytes, randomUUID } from 'node:crypto';
import type { Session } from '@salpim/contract/auth';
import { commonErrors } from '@salpim/contract/errors';
import type { User } from '@salpim/contract/user';
import { DAY_MS, MINUTE_MS } from '@salpim/domain/korea-time';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { hashWithSecret } from '../../common/hash';
import { HttpError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { sessionTokens } from '../../db/schema/auth';
import { users } from '../../db/schema/users';
import { findUser } from '../account/user.service';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;
const REUSE_GRACE_MS = MINUTE_MS;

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

function matchRefreshToken({ settings }: Services, refreshToken: string) {
  return eq(sessionTokens.refreshTokenHash, hashWithSecret(settings.AUTH_SECRET, refreshToken));
}

export async function endSession(services: Services, refreshToken: string): Promise<void> {
  const { db } = services;
  const session = db
    .select({ id: sessionTokens.sessionId })
    .from(sessionTokens)
    .where(matchRefreshToken(services, refreshToken));
  await db.delete(sessionTokens).where(inArray(sessionTokens.sessionId, session));
}

function canRotate(token: typeof sessionTokens.$inferSelect, now: Date): boolean {
  if (now.getTime() - token.issuedAt.getTime() >= REFRESH_TOKEN_LIFETIME_MS) return false;
  return !token.rotatedAt || now.getTime() - token.rotatedAt.getTime() < REUSE_GRACE_MS;
}

/** Issues a new pair. Reuse after the grace period signals theft and ends the whole session. */
export async function refreshSession(services: Services, refreshToken: string): Promise<Session> {
  const now = services.clock.now();
  const isPresentedToken = matchRefreshToken(services, refreshToken);
  const session = await services.db.transaction(async (tx) => {
    const [token] = await tx.select().from(sessionTokens).where(isPresentedToken).for('update');
    if (!token || !canRotate(token, now)) return undefined;
    await tx
      .update(sessionTokens)
      .set({ rotatedAt: token.rotatedAt ?? now })
      .where(isPresentedToken);
    return issueSession(services, tx, token.userId, token.sessionId);
  });
  if (session) return session;
  await endSession(services, refreshToken);
  throw new HttpError(commonErrors.unauthenticated);
}
