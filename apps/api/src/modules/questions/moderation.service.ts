import { commonErrors } from '@salpim/contract/errors';
import type {
  ModeratedQuestion,
  ModerationQuery,
  SpecialtyChange,
} from '@salpim/contract/questions-staff';
import type { Page } from '@salpim/contract/schemas';
import type { User } from '@salpim/contract/user';
import { getNextStatus } from '@salpim/domain/question';
import { and, eq, inArray, not } from 'drizzle-orm';
import { HttpError } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { questions } from '../../db/schema/questions';
import { recordAuditEntry } from '../audit/audit.service';
import { createNotification } from '../notifications/notifications.service';
import { listQuestionPage } from './question-lists.service';
import { lockQuestion, updateQuestion } from './question-state.service';
import { inspectQuestionText, toQuestionTsvector } from './question-text.service';
import { getQuestionRow, matchStatus, toQuestion, type QuestionRow } from './questions.repo';

function toModeratedQuestion(row: QuestionRow, operator: User, now: Date): ModeratedQuestion {
  return {
    ...toQuestion(row, operator.id, now),
    ...inspectQuestionText(row),
    isFlagged: row.isFlagged,
  };
}

export async function listModeratedQuestions(
  { db, clock }: Services,
  operator: User,
  query: ModerationQuery,
): Promise<Page<ModeratedQuestion>> {
  const now = clock.now();
  const condition = and(
    eq(questions.status, query.status),
    query.flagged === undefined ? undefined : eq(questions.isFlagged, query.flagged),
  );
  const order = query.status === 'pending' ? 'moderation' : 'newest';
  const page = await listQuestionPage(db, order, condition, query);
  return { ...page, items: page.items.map((row) => toModeratedQuestion(row, operator, now)) };
}

/** Throws an edit conflict when the question has already left `pending`. */
async function lockForDecision(
  tx: Executor,
  questionId: string,
  decision: 'approve' | 'reject',
  now: Date,
) {
  const question = await lockQuestion(tx, questionId);
  const status = getNextStatus(question, decision, now);
  if (!status) throw new HttpError(commonErrors.edit_conflict);
  return { status, authorId: question.authorId };
}

export function approveQuestion(
  { db, clock }: Services,
  operator: User,
  questionId: string,
): Promise<ModeratedQuestion> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const { status } = await lockForDecision(tx, questionId, 'approve', now);
    await updateQuestion(tx, questionId, { status, approvedAt: now });
    await recordAuditEntry(tx, {
      actorId: operator.id,
      action: 'question.approve',
      targetId: questionId,
      at: now,
    });
    return toModeratedQuestion(await getQuestionRow(tx, questionId), operator, now);
  });
}

export function approveCleanQuestions(
  { db, clock }: Services,
  operator: User,
  questionIds: string[],
) {
  const now = clock.now();
  return db.transaction(async (tx) => {
    // Locking in id order keeps two overlapping batches from deadlocking.
    const cleanQuestions = tx
      .select({ id: questions.id })
      .from(questions)
      .where(
        and(
          inArray(questions.id, questionIds),
          matchStatus('pending', now),
          not(questions.isFlagged),
        ),
      )
      .orderBy(questions.id)
      .for('no key update');
    const approvedRows = await tx
      .update(questions)
      .set({ status: 'open', approvedAt: now })
      .where(inArray(questions.id, cleanQuestions))
      .returning({ id: questions.id });
    const approvedIds = approvedRows.map((row) => row.id);
    await recordAuditEntry(
      tx,
      approvedIds.map((targetId) => ({
        actorId: operator.id,
        action: 'question.approve',
        targetId,
        at: now,
      })),
    );
    return { approvedIds, skippedIds: questionIds.filter((id) => !approvedIds.includes(id)) };
  });
}

export function rejectQuestion(
  { db, clock }: Services,
  operator: User,
  questionId: string,
  rejectionReason: string,
): Promise<ModeratedQuestion> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const { status, authorId } = await lockForDecision(tx, questionId, 'reject', now);
    await updateQuestion(tx, questionId, { status, rejectionReason });
    await recordAuditEntry(tx, {
      actorId: operator.id,
      action: 'question.reject',
      targetId: questionId,
      at: now,
    });
    if (authorId) {
      await createNotification(tx, {
        userId: authorId,
        kind: 'question_rejected',
        targetId: questionId,
        createdAt: now,
      });
    }
    return toModeratedQuestion(await getQuestionRow(tx, questionId), operator, now);
  });
}

export function changeQuestionSpecialty(
  { db, clock }: Services,
  operator: User,
  questionId: string,
  { specialty, expectedSpecialty }: SpecialtyChange,
): Promise<ModeratedQuestion> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const question = await lockQuestion(tx, questionId);
    if (question.specialty !== expectedSpecialty) throw new HttpError(commonErrors.edit_conflict);
    const searchTokens = toQuestionTsvector({ ...question, specialty });
    await updateQuestion(tx, questionId, { specialty, searchTokens });
    await recordAuditEntry(tx, {
      actorId: operator.id,
      action: 'question.move',
      targetId: questionId,
      details: { from: expectedSpecialty, to: specialty },
      at: now,
    });
    return toModeratedQuestion(await getQuestionRow(tx, questionId), operator, now);
  });
}
