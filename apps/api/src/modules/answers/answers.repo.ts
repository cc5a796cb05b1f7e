import type { Answer } from '@salpim/contract/answers';
import { and, eq, exists, getTableColumns, isNull, sql } from 'drizzle-orm';
import { requireFound } from '../../common/http-error';
import type { Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
import { answers, evidenceNotes, helpfulMarks } from '../../db/schema/answers';
import { facilities } from '../../db/schema/facilities';
import { questions } from '../../db/schema/questions';

const sortColumns = { createdAt: answers.createdAt, id: answers.id };
export const ANSWER_ORDERS = {
  newest: createKeyset('desc', sortColumns),
  oldest: createKeyset('asc', sortColumns),
};

export const QUESTION_JOIN = eq(questions.id, answers.questionId);
export const IS_PUBLIC_ANSWER = and(isNull(answers.hiddenAt), eq(questions.isPublic, true));

export function selectAnswers(db: Executor, viewerId: string | undefined) {
  const { title, body, ageBand, sex } = questions;
  const isMarkedHelpful = viewerId
    ? exists(
        db
          .select()
          .from(helpfulMarks)
          .where(and(eq(helpfulMarks.answerId, answers.id), eq(helpfulMarks.userId, viewerId))),
      )
    : sql`false`;
  return db
    .select({
      ...getTableColumns(answers),
      question: { title, body, ageBand, sex },
      hospitalName: facilities.name,
      note: evidenceNotes,
      isMarkedHelpful: isMarkedHelpful.mapWith(Boolean),
    })
    .from(answers)
    .innerJoin(questions, QUESTION_JOIN)
    .innerJoin(facilities, eq(facilities.id, answers.hospitalId))
    .leftJoin(evidenceNotes, eq(evidenceNotes.answerId, answers.id));
}

export type AnswerRow = Awaited<ReturnType<typeof selectAnswers>>[number];

/** Throws 404 unless the answer's question is public. The answer itself may be hidden. */
export async function getAnswerRow(
  db: Executor,
  answerId: string,
  viewerId: string,
): Promise<AnswerRow> {
  const [row] = await selectAnswers(db, viewerId).where(
    and(eq(answers.id, answerId), eq(questions.isPublic, true)),
  );
  return requireFound(row);
}

export function toAnswer({ note, ...row }: AnswerRow, viewerId: string | undefined): Answer {
  return {
    id: row.id,
    questionId: row.questionId,
    doctorId: row.doctorId,
    doctorName: row.doctorName,
    specialty: row.specialty,
    hospitalId: String(row.hospitalId),
    hospitalName: row.hospitalName,
    body: row.body,
    helpfulCount: row.helpfulCount,
    isMarkedHelpful: row.isMarkedHelpful,
    isMine: row.doctorId === viewerId,
    isHidden: row.hiddenAt !== null,
    createdAt: row.createdAt.toISOString(),
    editedAt: row.editedAt?.toISOString() ?? null,
    evidenceNote: note && {
      id: note.id,
      answerId: note.answerId,
      editorId: note.editorId,
      text: note.text,
      references: note.references,
      updatedAt: note.updatedAt.toISOString(),
      isOutdated: row.needsEvidence,
    },
  };
}
