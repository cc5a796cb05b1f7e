import type { Question } from '@salpim/contract/questions';
import {
  type DailyQuestionStatistics,
  type QuestionQueueCounts,
} from '@salpim/contract/questions-staff';
import type { User } from '@salpim/contract/user';
import { addDaysToDate, getKoreaDate, getKoreaDayStart } from '@salpim/domain/korea-time';
import { getOverdueCutoff } from '@salpim/domain/question';
import { and, count, eq, gte, lte, sql, type SQL } from 'drizzle-orm';
import { requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import { countQueue } from '../../db/queue-count';
import { questions } from '../../db/schema/questions';
import { countEvidenceQueue } from '../answers/evidence.service';
import { countOpenReports } from '../reports/report-queue.service';
import {
  listQuestionRows,
  matchAnswerableBy,
  matchStatus,
  QUESTION_ORDERS,
  toQuestion,
} from './questions.repo';

const STATISTICS_DAY_COUNT = 30;

function matchWaiting(status: 'pending' | 'open', now: Date): SQL | undefined {
  return and(
    matchStatus(status, now),
    status === 'open' ? eq(questions.isPublic, true) : undefined,
  );
}

export async function getQuestionQueueCounts({
  db,
  clock,
}: Services): Promise<QuestionQueueCounts> {
  const now = clock.now();
  const isOpen = matchWaiting('open', now);
  const [pendingQuestions, openQuestions, overdueQuestions, answersWithoutEvidence, openReports] =
    await Promise.all([
      countQueue(db, questions.createdAt, matchWaiting('pending', now)),
      countQueue(db, questions.createdAt, isOpen),
      countQueue(
        db,
        questions.createdAt,
        and(isOpen, lte(questions.createdAt, getOverdueCutoff(now))),
      ),
      countEvidenceQueue(db),
      countOpenReports(db),
    ]);
  return { pendingQuestions, openQuestions, overdueQuestions, answersWithoutEvidence, openReports };
}

export function countInboxQuestions({ db, clock }: Services, doctor: User): Promise<number> {
  const { specialty } = requireFound(doctor.doctor);
  return countQueue(
    db,
    questions.createdAt,
    and(
      eq(questions.specialty, specialty),
      matchStatus('open', clock.now()),
      matchAnswerableBy(db, doctor.id),
    ),
  );
}

/** `pending` waits for an operator and `open` for a doctor. */
export async function findOldestWaitingQuestion(
  { db, clock }: Services,
  status: 'pending' | 'open',
): Promise<Question | null> {
  const now = clock.now();
  const [row] = await listQuestionRows(db, {
    where: matchWaiting(status, now),
    orderBy: QUESTION_ORDERS.oldest.orderBy,
    limit: 1,
  });
  return row ? toQuestion(row, undefined, now) : null;
}

/** Returns one entry for each of the last 30 Korean days, oldest first. */
export async function listDailyQuestionStatistics({
  db,
  clock,
}: Services): Promise<DailyQuestionStatistics[]> {
  const { createdAt, answeredAt } = questions;
  const firstDate = addDaysToDate(getKoreaDate(clock.now()), 1 - STATISTICS_DAY_COUNT);
  const startTime = getKoreaDayStart(firstDate);
  const medianDelay = sql`percentile_cont(0.5) within group (order by date_part('epoch', ${answeredAt} - ${createdAt}))`;
  const rows = await db
    .select({
      dayIndex: sql<number>`date_part('day', ${createdAt} - ${startTime}::timestamptz)::int`.as(
        'day_index',
      ),
      questionCount: count(),
      medianMinutes: sql<number | null>`round(${medianDelay} / 60)`,
    })
    .from(questions)
    .where(gte(createdAt, startTime))
    .groupBy(({ dayIndex }) => dayIndex);

  return Array.from({ length: STATISTICS_DAY_COUNT }, (_, dayIndex) => {
    const row = rows.find((candidate) => candidate.dayIndex === dayIndex);
    return {
      date: addDaysToDate(firstDate, dayIndex),
      questionCount: row?.questionCount ?? 0,
      medianMinutesToAnswer: row?.medianMinutes ?? null,
    };
  });
}
