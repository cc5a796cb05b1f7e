import { commonErrors } from '@salpim/contract/errors';
import type { User } from '@salpim/contract/user';
import { ERASURE_DELAY_MS } from '@salpim/domain/deletion';
import { eq, inArray, lte, sql } from 'drizzle-orm';
import { hashWithSecret } from '../../common/hash';
import { HttpError } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { signInCodes } from '../../db/schema/auth';
import { rateLimits } from '../../db/schema/rate-limits';
import { users } from '../../db/schema/users';
import { anonymizeAuditTarget, recordAuditEntry } from '../audit/audit.service';
import { cancelRequestedOrders } from '../gifts/orders.service';
import { enqueueMail } from '../outbox/outbox.service';
import { eraseQuestionData } from '../questions/personal-data.service';

const RESULT_MAILS = {
  ko: {
    subject: '[살핌] 계정 삭제를 마쳤어요',
    body: '요청하신 대로 프로필, 약과 복용 기록, 포인트를 삭제했어요. 공개된 질문과 답변은 작성자 정보 없이 남아요.\n\n이 메일을 보낸 뒤에는 이메일 주소도 보관하지 않아요. 같은 주소로 언제든 새로 가입할 수 있어요.',
  },
  en: {
    subject: '[Salpim] Your account has been erased',
    body: 'As you asked, we have erased your profile, medicines, dose history and points. Public questions and answers remain, without their author.\n\nWe do not keep your address after sending this e-mail. You can sign up with it again at any time.',
  },
};

/** Rows that are not handled here are deleted or detached by their foreign key to `users`. */
async function deleteAccountRows(
  tx: Executor,
  user: Pick<User, 'id' | 'email' | 'language'>,
  now: Date,
): Promise<void> {
  await cancelRequestedOrders(tx, user.id, now);
  await eraseQuestionData(tx, user.id);
  await anonymizeAuditTarget(tx, user.id);
  await tx.delete(users).where(eq(users.id, user.id));
  await enqueueMail(tx, { ...RESULT_MAILS[user.language], recipient: user.email, createdAt: now });
}

/** Deletes the rows that are keyed by a hash of `subjects`, and so have no foreign key. */
async function deleteHashedRows({ db, settings }: Services, subjects: string[]): Promise<void> {
  const hashes = subjects.map((subject) => hashWithSecret(settings.AUTH_SECRET, subject));
  await db.delete(signInCodes).where(inArray(signInCodes.emailHash, hashes));
  // A key is "<limit name>:<hash>".
  await db.delete(rateLimits).where(inArray(sql`split_part(${rateLimits.key}, ':', 2)`, hashes));
}

interface Erasure {
  userId: string;
  /** The latest request time that qualifies. */
  requestCutoff: Date;
  actorId?: string;
}

/** Returns false if the request was cancelled or the account is already erased. */
async function eraseAccount(
  services: Services,
  { userId, requestCutoff, actorId }: Erasure,
): Promise<boolean> {
  const now = services.clock.now();
  const erasedEmail = await services.db.transaction(async (tx) => {
    // This lock also holds back inserts that reference the user.
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user?.deletionRequestedAt || user.deletionRequestedAt > requestCutoff) return undefined;
    await deleteAccountRows(tx, user, now);
    await recordAuditEntry(tx, { actorId, action: 'user.erase', at: now });
    return user.email;
  });
  if (!erasedEmail) return false;

  // After the commit, because a sign-in locks its code before its user and could deadlock.
  await deleteHashedRows(services, [erasedEmail, userId]);
  return true;
}

export async function eraseAccountEarly(
  services: Services,
  actorId: string,
  userId: string,
): Promise<void> {
  const wasErased = await eraseAccount(services, {
    userId,
    actorId,
    requestCutoff: services.clock.now(),
  });
  if (!wasErased) throw new HttpError(commonErrors.edit_conflict);
}

export async function eraseDueAccounts(services: Services, signal?: AbortSignal): Promise<void> {
  const requestCutoff = new Date(services.clock.now().getTime() - ERASURE_DELAY_MS);
  const dueAccounts = await services.db
    .select({ userId: users.id })
    .from(users)
    .where(lte(users.deletionRequestedAt, requestCutoff))
    .orderBy(users.deletionRequestedAt);

  for (const { userId } of dueAccounts) {
    if (signal?.aborted) return;
    // One failing account must not block the others. The next run retries it.
    await eraseAccount(services, { userId, requestCutoff }).catch((error: unknown) =>
      services.logger.error({ error }, 'account was not erased'),
    );
  }
}
