import type {
  EvidenceNoteInput,
  EvidenceQueueItem,
  EvidenceQueueQuery,
} from '@salpim/contract/answers-staff';
import { commonErrors } from '@salpim/contract/errors';
import { QUEUE_COUNT_LIMIT } from '@salpim/contract/questions-staff';
import type { Page } from '@salpim/contract/schemas';
import type { User } from '@salpim/contract/user';
import { and, eq, sql } from 'drizzle-orm';
import { HttpError } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { answers, evidenceNotes } from '../../db/schema/answers';
import { questions } from '../../db/schema/questions';
import { findTokenMatches } from '../../db/token-search';
import { recordAuditEntry } from '../audit/audit.service';
import { toQuestionTsquery } from '../questions/question-text.service';
import {
  ANSWER_ORDERS,
  getAnswerRow,
  IS_PUBLIC_ANSWER,
  QUESTION_JOIN,
  selectAnswers,
  toAnswer,
  type AnswerRow,
} from './answers.repo';

function toQueueItem(row: AnswerRow, editor: User): EvidenceQueueItem {
  return { ...toAnswer(row, editor.id), version: row.version, question: row.question };
}

/** Throws 404 unless the answer is public. */
export async function getEvidenceQueueItem(
  db: Executor,
  editor: User,
  answerId: string,
): Promise<EvidenceQueueItem> {
  const row = await getAnswerRow(db, answerId, editor.id);
  if (row.hiddenAt) throw new HttpError(commonErrors.not_found);
  return toQueueItem(row, editor);
}

/** `q` searches the text of the answers' questions. */
export async function listEvidenceQueue(
  { db }: Services,
  editor: User,
  { status, specialty, q, cursor, limit }: EvidenceQueueQuery,
): Promise<Page<EvidenceQueueItem>> {
  const needsEvidence = status === 'waiting';
  const keyset = needsEvidence ? ANSWER_ORDERS.oldest : ANSWER_ORDERS.newest;
  const where = and(
    IS_PUBLIC_ANSWER,
    eq(answers.needsEvidence, needsEvidence),
    specialty && eq(answers.specialty, specialty),
    keyset.getCondition(cursor),
  );
  const condition = q
    ? await findTokenMatches(db, {
        from: sql`${answers} join ${questions} on ${QUESTION_JOIN}`,
        idColumn: answers.id,
        tokensColumn: questions.searchTokens,
        tsquery: toQuestionTsquery(q),
        where,
        orderBy: keyset.orderBy,
        limit: limit + 1,
      })
    : where;
  const rows = await selectAnswers(db, editor.id)
    .where(condition)
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, (row) => toQueueItem(row, editor));
}

export function countEvidenceQueue(db: Executor): Promise<number> {
  const queue = db
    .select({ id: answers.id })
    .from(answers)
    .innerJoin(questions, QUESTION_JOIN)
    .where(and(IS_PUBLIC_ANSWER, eq(answers.needsEvidence, true)))
    .orderBy(answers.createdAt)
    .limit(QUEUE_COUNT_LIMIT);
  return db.$count(queue.as('queue'));
}

export function saveEvidenceNote(
  { db, clock }: Services,
  editor: User,
  answerId: string,
  { version, text, references }: EvidenceNoteInput,
): Promise<EvidenceQueueItem> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const answer = await getEvidenceQueueItem(tx, editor, answerId);

    const { rowCount } = await tx
      .update(answers)
      .set({ needsEvidence: false, version: sql`${answers.version} + 1` })
      .where(and(eq(answers.id, answer.id), eq(answers.version, version)));
    if (!rowCount) throw new HttpError(commonErrors.edit_conflict);

    const note = { editorId: editor.id, text, references, updatedAt: now };
    await tx
      .insert(evidenceNotes)
      .values({ ...note, answerId })
      .onConflictDoUpdate({ target: evidenceNotes.answerId, set: note });
    await recordAuditEntry(tx, {
      actorId: editor.id,
      action: 'answer.annotate',
      targetId: answerId,
      at: now,
    });
    return getEvidenceQueueItem(tx, editor, answerId);
  });
}
