import { answerErrors, type Answer } from '@salpim/contract/answers';
import { commonErrors } from '@salpim/contract/errors';
import type { User } from '@salpim/contract/user';
import { getNextStatus } from '@salpim/domain/question';
import { and, eq, ne, sql } from 'drizzle-orm';
import { HttpError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { getOnlyRow } from '../../db/rows';
import { answers, helpfulMarks } from '../../db/schema/answers';
import { createNotification } from '../notifications/notifications.service';
import {
  lockQuestion,
  syncAnswerState,
  type LockedQuestion,
} from '../questions/question-state.service';
import { getAnswerRow, toAnswer } from './answers.repo';

function assertAnswerable(question: LockedQuestion, doctor: User, now: Date): void {
  if (!question.isPublic) throw new HttpError(commonErrors.not_found);
  if (question.authorId === doctor.id) throw new HttpError(answerErrors.own_question);
  if (question.specialty !== doctor.doctor?.specialty) {
    throw new HttpError(answerErrors.specialty_mismatch);
  }
  if (!getNextStatus(question, 'answer', now)) throw new HttpError(answerErrors.question_closed);
}

export function createAnswer(
  { db, clock }: Services,
  doctor: User,
  questionId: string,
  body: string,
): Promise<Answer> {
  const { realName, specialty, hospitalId } = requireFound(doctor.doctor);
  return db.transaction(async (tx) => {
    const question = await lockQuestion(tx, questionId);
    const now = clock.now();
    assertAnswerable(question, doctor, now);

    const [answer] = await tx
      .insert(answers)
      .values({
        questionId,
        doctorId: doctor.id,
        doctorName: realName,
        specialty,
        hospitalId: Number(hospitalId),
        body,
        createdAt: now,
      })
      .onConflictDoNothing({ target: [answers.questionId, answers.doctorId] })
      .returning({ id: answers.id });
    if (!answer) throw new HttpError(answerErrors.already_answered);

    await syncAnswerState(tx, question, now);
    if (question.authorId) {
      await createNotification(tx, {
        userId: question.authorId,
        kind: 'question_answered',
        targetId: questionId,
        createdAt: now,
      });
    }
    return toAnswer(await getAnswerRow(tx, answer.id, doctor.id), doctor.id);
  });
}

/** A correction is allowed after the question closes, because the answer stays public. */
export async function correctAnswer(
  { db, clock }: Services,
  doctor: User,
  answerId: string,
  body: string,
): Promise<Answer> {
  const answer = await getAnswerRow(db, answerId, doctor.id);
  if (answer.doctorId !== doctor.id) throw new HttpError(commonErrors.forbidden);
  if (answer.hiddenAt) throw new HttpError(answerErrors.answer_hidden);

  await db
    .update(answers)
    .set({ body, editedAt: clock.now(), needsEvidence: true, version: sql`${answers.version} + 1` })
    .where(and(eq(answers.id, answerId), ne(answers.body, body)));
  return toAnswer(await getAnswerRow(db, answerId, doctor.id), doctor.id);
}

export function setHelpfulMark(
  { db, clock }: Services,
  user: User,
  answerId: string,
  { isMarkedHelpful }: { isMarkedHelpful: boolean },
) {
  return db.transaction(async (tx) => {
    const answer = await getAnswerRow(tx, answerId, user.id);
    if (answer.hiddenAt) throw new HttpError(commonErrors.not_found);
    if (answer.doctorId === user.id) throw new HttpError(answerErrors.own_answer);

    const { rowCount } = isMarkedHelpful
      ? await tx
          .insert(helpfulMarks)
          .values({ answerId, userId: user.id, createdAt: clock.now() })
          .onConflictDoNothing()
      : await tx
          .delete(helpfulMarks)
          .where(and(eq(helpfulMarks.answerId, answerId), eq(helpfulMarks.userId, user.id)));
    const countChange = (rowCount ?? 0) * (isMarkedHelpful ? 1 : -1);
    const rows = await tx
      .update(answers)
      .set({ helpfulCount: sql`${answers.helpfulCount} + ${countChange}` })
      .where(eq(answers.id, answerId))
      .returning({ helpfulCount: answers.helpfulCount });
    return { ...getOnlyRow(rows), isMarkedHelpful };
  });
}

export async function setAnswerHidden(
  tx: Executor,
  question: LockedQuestion,
  answerId: string,
  { isHidden, now }: { isHidden: boolean; now: Date },
): Promise<void> {
  await tx
    .update(answers)
    .set({ hiddenAt: isHidden ? now : null })
    .where(eq(answers.id, answerId));
  await syncAnswerState(tx, question, now);
}
