import { randomInt } from 'node:crypto';
import { authErrors, type Session, type SignInInput } from '@salpim/contract/auth';
import { MINUTE_MS } from '@salpim/domain/korea-time';
import type { Language } from '@salpim/domain/language';
import { eq, lte } from 'drizzle-orm';
import { hashWithSecret } from '../../common/hash';
import { createFieldError, HttpError } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { getOnlyRow } from '../../db/rows';
import { signInCodes } from '../../db/schema/auth';
import { users } from '../../db/schema/users';
import { issueSession } from './session.service';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_FAILED_ATTEMPTS = 5;

const SEND_LIMIT_BY_EMAIL = { name: 'send-email', points: 10, durationSec: 3600 };
const SEND_LIMIT_BY_CLIENT = { name: 'send-client', points: 200, durationSec: 3600 };
const GUESS_LIMIT_BY_EMAIL = { name: 'guess-email', points: 30, durationSec: 3600 };
const GUESS_LIMIT_BY_CLIENT = { name: 'guess-client', points: 600, durationSec: 3600 };

interface Caller {
  language: Language;
  clientAddress: string;
}

function composeCodeMail(code: string, language: Language) {
  return language === 'ko'
    ? {
        subject: '살핌 인증번호',
        text: `인증번호: ${code}\n\n10분 안에 입력해 주세요. 요청하지 않았다면 이 메일은 무시하셔도 돼요.`,
      }
    : {
        subject: 'Your Salpim sign-in code',
        text: `Your code: ${code}\n\nEnter it within 10 minutes. If you did not ask for it, you can ignore this e-mail.`,
      };
}

export async function sendSignInCode(
  services: Services,
  email: string,
  caller: Caller,
): Promise<void> {
  const { db, clock, mailer, settings, rateLimiter, logger } = services;
  await rateLimiter.consumeShared(SEND_LIMIT_BY_CLIENT, caller.clientAddress);
  await rateLimiter.consumeShared(SEND_LIMIT_BY_EMAIL, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await mailer.send({ to: email, ...composeCodeMail(code, caller.language) });
  } catch (error) {
    logger.error({ error }, 'sign-in code was not sent');
    throw new HttpError(authErrors.mail_failed);
  }

  // Stored after sending, so that a failed resend leaves the previous code valid.
  const row = {
    emailHash: hashWithSecret(settings.AUTH_SECRET, email),
    codeHash: hashWithSecret(settings.AUTH_SECRET, `${email}:${code}`),
    failedAttemptCount: 0,
    expiresAt: new Date(clock.now().getTime() + CODE_LIFETIME_MS),
  };
  await db
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHash, set: row });
}

/** Deletes the code and returns true when it matches; otherwise counts the failed attempt. */
async function consumeCode(
  { clock, settings }: Services,
  tx: Executor,
  { email, code }: SignInInput,
): Promise<boolean> {
  const isOwnCode = eq(signInCodes.emailHash, hashWithSecret(settings.AUTH_SECRET, email));
  const [row] = await tx.select().from(signInCodes).where(isOwnCode).for('update');
  if (!row || row.expiresAt <= clock.now() || row.failedAttemptCount >= MAX_FAILED_ATTEMPTS)
    return false;
  if (row.codeHash !== hashWithSecret(settings.AUTH_SECRET, `${email}:${code}`)) {
    await tx
      .update(signInCodes)
      .set({ failedAttemptCount: row.failedAttemptCount + 1 })
      .where(isOwnCode);
    return false;
  }
  await tx.delete(signInCodes).where(isOwnCode);
  return true;
}

async function findOrCreateUserId(
  tx: Executor,
  { email, nickname, consent }: SignInInput,
  language: Language,
  now: Date,
): Promise<string> {
  const [existing] = await tx.select().from(users).where(eq(users.email, email)).for('key share');
  if (existing && (existing.consentedAt || consent === undefined)) return existing.id;
  // Throwing rolls the transaction back, so the code stays valid for the sign-up request.
  if (!nickname || !consent) throw new HttpError(authErrors.sign_up_required);
  const signUp = { nickname, language, consentedAt: now };
  const rows = await tx
    .insert(users)
    .values({ ...signUp, email, createdAt: now })
    .onConflictDoUpdate({ target: users.email, set: signUp })
    .returning({ id: users.id });
  return getOnlyRow(rows).id;
}

export async function signIn(
  services: Services,
  input: SignInInput,
  caller: Caller,
): Promise<Session> {
  await services.rateLimiter.consumeShared(GUESS_LIMIT_BY_CLIENT, caller.clientAddress);
  await services.rateLimiter.consumeShared(GUESS_LIMIT_BY_EMAIL, input.email);

  const session = await services.db.transaction(async (tx) => {
    if (!(await consumeCode(services, tx, input))) return undefined;
    const userId = await findOrCreateUserId(tx, input, caller.language, services.clock.now());
    return issueSession(services, tx, userId);
  });
  if (!session) throw createFieldError('code', authErrors.code_invalid);

  await services.rateLimiter.resetShared(SEND_LIMIT_BY_EMAIL, input.email);
  await services.rateLimiter.resetShared(GUESS_LIMIT_BY_EMAIL, input.email);
  return session;
}

export async function purgeExpiredCodes({ db, clock }: Services): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
}
