import { hasAccess } from '@salpim/contract/access';
import { commonErrors } from '@salpim/contract/errors';
import {
  questionErrors,
  type Question,
  type QuestionDetail,
  type QuestionInput,
} from '@salpim/contract/questions';
import type { User } from '@salpim/contract/user';
import { getKoreaDate, getKoreaDayStart } from '@salpim/domain/korea-time';
import { DAILY_QUESTION_LIMIT, getNextStatus } from '@salpim/domain/question';
import { and, eq, gte } from 'drizzle-orm';
import { HttpError } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { getOnlyRow } from '../../db/rows';
import { questions } from '../../db/schema/questions';
import { users } from '../../db/schema/users';
import { listQuestionAnswers } from '../answers/answer-lists.service';
import { lockQuestion, updateQuestion, type LockedQuestion } from './question-state.service';
import { deriveQuestionColumns } from './question-text.service';
import { getQuestionRow, toQuestion } from './questions.repo';

async function findRepeatedQuestionId(
  tx: Executor,
  authorId: string,
  input: QuestionInput,
): Promise<string | undefined> {
  if (!input.idempotencyKey) return undefined;
  const [existing] = await tx
    .select({ id: questions.id, title: questions.title, body: questions.body })
    .from(questions)
    .where(
      and(eq(questions.authorId, authorId), eq(questions.idempotencyKey, input.idempotencyKey)),
    );
  if (existing && (existing.title !== input.title || existing.body !== input.body)) {
    throw new HttpError(questionErrors.question_key_reused);
  }
  return existing?.id;
}

async function insertQuestion(
  tx: Executor,
  authorId: string,
  input: QuestionInput,
  now: Date,
): Promise<string> {
  const dayStart = getKoreaDayStart(getKoreaDate(now));
  const todayCount = await tx.$count(
    questions,
    and(eq(questions.authorId, authorId), gte(questions.createdAt, dayStart)),
  );
  if (todayCount >= DAILY_QUESTION_LIMIT) throw new HttpError(questionErrors.daily_question_limit);

  const rows = await tx
    .insert(questions)
    .values({ ...input, ...deriveQuestionColumns(input), authorId, createdAt: now })
    .returning({ id: questions.id });
  return getOnlyRow(rows).id;
}

export function createQuestion(
  { db, clock }: Services,
  author: User,
  input: QuestionInput,
): Promise<Question> {
  return db.transaction(async (tx) => {
    // The lock serialises one author's submissions, which makes the daily count exact.
    await tx
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, author.id))
      .for('no key update');
    const now = clock.now();
    const questionId =
      (await findRepeatedQuestionId(tx, author.id, input)) ??
      (await insertQuestion(tx, author.id, input, now));
    return toQuestion(await getQuestionRow(tx, questionId), author.id, now);
  });
}

function assertVisible(question: LockedQuestion, viewer: User | null): void {
  const isPrivileged =
    viewer !== null && (question.authorId === viewer.id || hasAccess(viewer, 'operator'));
  if (!question.isPublic && !isPrivileged) throw new HttpError(commonErrors.not_found);
}

export async function getQuestion(
  { db, clock }: Services,
  viewer: User | null,
  questionId: string,
): Promise<QuestionDetail> {
  const row = await getQuestionRow(db, questionId);
  assertVisible(row, viewer);
  const answers = await listQuestionAnswers(db, questionId, viewer?.id);
  return { ...toQuestion(row, viewer?.id, clock.now()), answers };
}

/** Closes the author's question, and optionally withdraws it from view. Safe to repeat. */
export async function closeQuestion(
  services: Services,
  author: User,
  questionId: string,
  { shouldWithdraw }: { shouldWithdraw: boolean },
): Promise<QuestionDetail> {
  await services.db.transaction(async (tx) => {
    const question = await lockQuestion(tx, questionId);
    assertVisible(question, author);
    if (question.authorId !== author.id) throw new HttpError(commonErrors.forbidden);
    const now = services.clock.now();
    await updateQuestion(tx, questionId, {
      status: getNextStatus(question, 'close', now) ?? question.status,
      withdrawnAt: question.withdrawnAt ?? (shouldWithdraw ? now : null),
    });
  });
  return getQuestion(services, author, questionId);
}
