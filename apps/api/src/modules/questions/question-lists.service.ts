import type {
  InboxQuery,
  MyQuestionsQuery,
  QuestionListQuery,
  QuestionSummary,
} from '@salpim/contract/questions';
import type { Page } from '@salpim/contract/schemas';
import type { User } from '@salpim/contract/user';
import { and, eq, type SQL } from 'drizzle-orm';
import { requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { questions } from '../../db/schema/questions';
import { findFirstAnswers } from '../answers/answer-lists.service';
import { toQuestionTsquery } from './question-text.service';
import {
  IS_LISTED,
  listQuestionRows,
  matchAnswerableBy,
  matchStatus,
  QUESTION_ORDERS,
  toQuestion,
  type QuestionOrder,
  type QuestionRow,
} from './questions.repo';

export async function listQuestionPage(
  db: Executor,
  order: QuestionOrder,
  condition: SQL | undefined,
  { q, specialty, cursor, limit }: QuestionListQuery,
): Promise<Page<QuestionRow>> {
  const keyset = QUESTION_ORDERS[order];
  const tsquery = q ? toQuestionTsquery(q, specialty) : undefined;
  const hasSpecialty = specialty && !q ? eq(questions.specialty, specialty) : undefined;
  const rows = await listQuestionRows(db, {
    where: and(condition, hasSpecialty, keyset.getCondition(cursor)),
    orderBy: keyset.orderBy,
    limit: limit + 1,
    tsquery,
  });
  return keyset.toPage(rows, limit, (row) => row);
}

export async function toQuestionSummaries(
  { db, clock }: Services,
  rows: QuestionRow[],
  viewerId?: string,
): Promise<QuestionSummary[]> {
  const answeredIds = rows.filter((row) => row.answerCount > 0).map((row) => row.id);
  const firstAnswers = await findFirstAnswers(db, answeredIds);
  const now = clock.now();
  return rows.map((row) => ({
    ...toQuestion(row, viewerId, now),
    firstAnswer: firstAnswers.get(row.id) ?? null,
  }));
}

export async function listAnsweredQuestions(
  services: Services,
  query: QuestionListQuery,
): Promise<Page<QuestionSummary>> {
  const page = await listQuestionPage(services.db, 'recentlyAnswered', IS_LISTED, query);
  return { ...page, items: await toQuestionSummaries(services, page.items) };
}

export async function listOwnQuestions(
  services: Services,
  author: User,
  query: MyQuestionsQuery,
): Promise<Page<QuestionSummary>> {
  const condition = and(
    eq(questions.authorId, author.id),
    query.status && matchStatus(query.status, services.clock.now()),
  );
  const page = await listQuestionPage(services.db, 'newest', condition, query);
  return { ...page, items: await toQuestionSummaries(services, page.items, author.id) };
}

/** Oldest first, which puts overdue questions at the top. */
export async function listInboxQuestions(
  services: Services,
  doctor: User,
  query: InboxQuery,
): Promise<Page<QuestionSummary>> {
  const { db, clock } = services;
  const { specialty } = requireFound(doctor.doctor);
  const condition = and(
    eq(questions.specialty, specialty),
    matchStatus(query.status, clock.now()),
    matchAnswerableBy(db, doctor.id),
  );
  const page = await listQuestionPage(db, 'oldest', condition, { ...query, specialty });
  return { ...page, items: await toQuestionSummaries(services, page.items, doctor.id) };
}
