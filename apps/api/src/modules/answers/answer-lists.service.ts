import type { Answer, ListedAnswer } from '@salpim/contract/answers';
import type { QuestionSummary } from '@salpim/contract/questions';
import type { Page, PageQuery } from '@salpim/contract/schemas';
import { and, eq, inArray, isNull, not, or, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { answers } from '../../db/schema/answers';
import { facilities } from '../../db/schema/facilities';
import { questions } from '../../db/schema/questions';
import { ANSWER_ORDERS, IS_PUBLIC_ANSWER, selectAnswers, toAnswer } from './answers.repo';

const EXCERPT_LENGTH = 160;

/** A hidden answer is listed only for its own doctor. */
export async function listQuestionAnswers(
  db: Executor,
  questionId: string,
  viewerId: string | undefined,
): Promise<Answer[]> {
  const isVisible = or(
    isNull(answers.hiddenAt),
    viewerId ? eq(answers.doctorId, viewerId) : undefined,
  );
  const rows = await selectAnswers(db, viewerId)
    .where(and(eq(answers.questionId, questionId), isVisible))
    .orderBy(...ANSWER_ORDERS.oldest.orderBy);
  return rows.map((row) => toAnswer(row, viewerId));
}

/** Returns a preview of each question's first visible answer, by question id. */
export async function findFirstAnswers(
  db: Executor,
  questionIds: string[],
): Promise<Map<string, QuestionSummary['firstAnswer']>> {
  if (questionIds.length === 0) return new Map();
  const rows = await db
    .selectDistinctOn([answers.questionId], {
      questionId: answers.questionId,
      doctorName: answers.doctorName,
      hospitalName: facilities.name,
      excerpt: sql<string>`left(${answers.body}, ${EXCERPT_LENGTH})`,
      hasEvidence: not(answers.needsEvidence).mapWith(Boolean),
    })
    .from(answers)
    .innerJoin(facilities, eq(facilities.id, answers.hospitalId))
    .where(and(inArray(answers.questionId, questionIds), isNull(answers.hiddenAt)))
    .orderBy(answers.questionId, ...ANSWER_ORDERS.oldest.orderBy);
  return new Map(rows.map(({ questionId, ...preview }) => [questionId, preview]));
}

async function listAnswerPage(
  db: Executor,
  condition: SQL | undefined,
  { cursor, limit }: PageQuery,
  viewerId?: string,
): Promise<Page<ListedAnswer>> {
  const keyset = ANSWER_ORDERS.newest;
  const rows = await selectAnswers(db, viewerId)
    .where(and(condition, keyset.getCondition(cursor)))
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, (row) => ({
    ...toAnswer(row, viewerId),
    questionTitle: row.question.title,
  }));
}

export function listOwnAnswers(
  db: Executor,
  doctorId: string,
  query: PageQuery,
): Promise<Page<ListedAnswer>> {
  const condition = and(eq(answers.doctorId, doctorId), eq(questions.isPublic, true));
  return listAnswerPage(db, condition, query, doctorId);
}

export function listFacilityAnswers(
  db: Executor,
  facilityId: string,
  query: PageQuery,
): Promise<Page<ListedAnswer>> {
  const condition = and(eq(answers.hospitalId, Number(facilityId)), IS_PUBLIC_ANSWER);
  return listAnswerPage(db, condition, query);
}
