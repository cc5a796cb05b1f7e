import { getNextStatus } from '@salpim/domain/question';
import { and, count, eq, inArray, isNull, min } from 'drizzle-orm';
import { requireFound } from '../../common/http-error';
import type { Executor } from '../../db/client';
import { getOnlyRow } from '../../db/rows';
import { answers } from '../../db/schema/answers';
import { questions } from '../../db/schema/questions';
import { users } from '../../db/schema/users';
import { QUESTION_COLUMNS } from './questions.repo';

/** Every change of a question's state or answers takes this lock first. */
export async function lockQuestion(tx: Executor, questionId: string) {
  // Erasure locks the author before the question, and a notification needs the author's row.
  const authorId = tx
    .select({ id: questions.authorId })
    .from(questions)
    .where(eq(questions.id, questionId));
  await tx.select({ id: users.id }).from(users).where(inArray(users.id, authorId)).for('key share');

  const [question] = await tx
    .select(QUESTION_COLUMNS)
    .from(questions)
    .where(eq(questions.id, questionId))
    .for('no key update');
  return requireFound(question);
}

export type LockedQuestion = Awaited<ReturnType<typeof lockQuestion>>;

export async function updateQuestion(
  tx: Executor,
  questionId: string,
  changes: Partial<typeof questions.$inferInsert>,
): Promise<void> {
  await tx.update(questions).set(changes).where(eq(questions.id, questionId));
}

/** Call after an answer is added, hidden or restored. */
export async function syncAnswerState(
  tx: Executor,
  question: LockedQuestion,
  now: Date,
): Promise<void> {
  const totals = getOnlyRow(
    await tx
      .select({ answerCount: count(), answeredAt: min(answers.createdAt) })
      .from(answers)
      .where(and(eq(answers.questionId, question.id), isNull(answers.hiddenAt))),
  );
  const event = totals.answerCount > 0 ? 'answer' : 'hideLastAnswer';
  const status = getNextStatus(question, event, now) ?? question.status;
  await updateQuestion(tx, question.id, { ...totals, status });
}
