import type { Question } from '@salpim/contract/questions';
import {
  ACTIVE_STATUSES,
  getCurrentStatus,
  getExpiryCutoff,
  isOverdue,
  type QuestionStatus,
} from '@salpim/domain/question';
import {
  and,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNotNull,
  lte,
  not,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import { requireFound } from '../../common/http-error';
import type { Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
import { answers } from '../../db/schema/answers';
import { questions } from '../../db/schema/questions';
import { users } from '../../db/schema/users';
import { findTokenMatches } from '../../db/token-search';

const { searchTokens, ...otherColumns } = getTableColumns(questions);
/** Omits `searchTokens`, which is large and only ever filtered on. */
export const QUESTION_COLUMNS = otherColumns;

const { id, createdAt, answeredAt, priority } = questions;

type QuestionKeyset = ReturnType<
  typeof createKeyset<'id' | 'createdAt' | 'answeredAt' | 'priority'>
>;
export type QuestionOrder = 'newest' | 'oldest' | 'recentlyAnswered' | 'moderation';

export const QUESTION_ORDERS: Record<QuestionOrder, QuestionKeyset> = {
  newest: createKeyset('desc', { createdAt, id }),
  oldest: createKeyset('asc', { createdAt, id }),
  recentlyAnswered: createKeyset('desc', { answeredAt, id }),
  moderation: createKeyset('asc', { priority, createdAt, id }),
};

export const IS_LISTED = and(eq(questions.isPublic, true), isNotNull(answeredAt));

function selectQuestions(db: Executor) {
  return (
    db
      .select({ ...QUESTION_COLUMNS, authorName: users.nickname })
      .from(questions)
      // An anonymous author's nickname is never read, so no response can contain it.
      .leftJoin(users, and(eq(users.id, questions.authorId), not(questions.anonymous)))
  );
}

export type QuestionRow = Awaited<ReturnType<typeof selectQuestions>>[number];

export async function getQuestionRow(db: Executor, questionId: string): Promise<QuestionRow> {
  const [row] = await selectQuestions(db).where(eq(id, questionId));
  return requireFound(row);
}

interface QuestionSelection {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
  tsquery?: string;
}

export async function listQuestionRows(
  db: Executor,
  { tsquery, ...selection }: QuestionSelection,
): Promise<QuestionRow[]> {
  const condition =
    tsquery === undefined
      ? selection.where
      : await findTokenMatches(db, {
          ...selection,
          tsquery,
          from: questions,
          idColumn: id,
          tokensColumn: searchTokens,
        });
  return selectQuestions(db)
    .where(condition)
    .orderBy(...selection.orderBy)
    .limit(selection.limit);
}

export function matchExpired(now: Date): SQL | undefined {
  return and(inArray(questions.status, ACTIVE_STATUSES), lte(createdAt, getExpiryCutoff(now)));
}

/** The SQL counterpart of `getCurrentStatus`. */
export function matchStatus(status: QuestionStatus, now: Date): SQL | undefined {
  const hasStoredStatus = eq(questions.status, status);
  if (status === 'closed') return or(hasStoredStatus, matchExpired(now));
  if (status === 'rejected') return hasStoredStatus;
  return and(hasStoredStatus, gt(createdAt, getExpiryCutoff(now)));
}

/** Matches public questions that the doctor neither asked nor answered. */
export function matchAnswerableBy(db: Executor, doctorId: string): SQL | undefined {
  const ownAnswer = db
    .select({ questionId: answers.questionId })
    .from(answers)
    .where(and(eq(answers.questionId, id), eq(answers.doctorId, doctorId)));
  return and(
    eq(questions.isPublic, true),
    sql`${questions.authorId} is distinct from ${doctorId}`,
    // OFFSET 0 prevents a join that compares each question with all the doctor's answers.
    sql`not exists (${ownAnswer} offset 0)`,
  );
}

export function toQuestion(row: QuestionRow, viewerId: string | undefined, now: Date): Question {
  const isMine = row.authorId === viewerId;
  return {
    id: row.id,
    authorId: isMine || !row.anonymous ? row.authorId : null,
    authorName: row.authorName,
    isMine,
    specialty: row.specialty,
    title: row.title,
    body: row.body,
    ageBand: row.ageBand,
    sex: row.sex,
    anonymous: row.anonymous,
    status: getCurrentStatus(row, now),
    rejectionReason: row.rejectionReason,
    isPublic: row.isPublic,
    isWithdrawn: row.withdrawnAt !== null,
    isHidden: row.hiddenAt !== null,
    isUrgent: row.isUrgent,
    isOverdue: isOverdue(row, now),
    answerCount: row.answerCount,
    createdAt: row.createdAt.toISOString(),
    answeredAt: row.answeredAt?.toISOString() ?? null,
  };
}
