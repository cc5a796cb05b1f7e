import type { Report, ReportInput, ReportTarget } from '@salpim/contract/reports';
import type { User } from '@salpim/contract/user';
import { getDocumentTokens } from '@salpim/domain/search-tokens';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { requireFound } from '../../common/http-error';
import type { RateLimit } from '../../common/rate-limiter';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { getOnlyRow } from '../../db/rows';
import { answers } from '../../db/schema/answers';
import { facilities } from '../../db/schema/facilities';
import { questions } from '../../db/schema/questions';
import { reports } from '../../db/schema/reports';
import { toTsvector } from '../../db/token-search';

const REPORT_LIMIT: RateLimit = { name: 'report', points: 30, durationSec: 3600 };

export function toReport(row: Omit<typeof reports.$inferSelect, 'searchTokens'>): Report {
  return {
    id: row.id,
    targetType: row.targetType,
    targetId: row.answerId ?? row.questionId ?? String(row.facilityId),
    reason: row.reason,
    detail: row.detail,
    status: row.status,
    createdAt: row.createdAt.toISOString(),
  };
}

export function matchOpenReports({ targetType, targetId }: ReportTarget): SQL | undefined {
  const targetColumns = {
    question: reports.questionId,
    answer: reports.answerId,
    facility: reports.facilityId,
  };
  return and(
    eq(reports.status, 'open'),
    eq(reports.targetType, targetType),
    eq(targetColumns[targetType], targetId),
  );
}

/** Only public content can be reported, so a report cannot confirm that other content exists. */
function selectTarget(db: Executor, { targetType, targetId }: ReportTarget) {
  const isPublic = eq(questions.isPublic, true);
  switch (targetType) {
    case 'question':
      return db
        .select({ title: questions.title, questionId: questions.id })
        .from(questions)
        .where(and(eq(questions.id, targetId), isPublic));
    case 'answer':
      return db
        .select({ title: questions.title, questionId: questions.id, answerId: answers.id })
        .from(answers)
        .innerJoin(questions, eq(questions.id, answers.questionId))
        .where(and(eq(answers.id, targetId), isNull(answers.hiddenAt), isPublic));
    case 'facility':
      return db
        .select({ title: facilities.name, facilityId: facilities.id })
        .from(facilities)
        .where(eq(facilities.id, Number(targetId)));
  }
}

/** Repeating an open report word for word returns the first one. */
export async function createReport(
  { db, clock, rateLimiter }: Services,
  reporter: User,
  input: ReportInput,
): Promise<Report> {
  await rateLimiter.consumeShared(REPORT_LIMIT, reporter.id);
  const [target] = await selectTarget(db, input);
  const { title, ...targetIds } = requireFound(target);
  const { targetType, reason, detail } = input;

  const [duplicate] = await db
    .select()
    .from(reports)
    .where(
      and(
        matchOpenReports(input),
        eq(reports.reporterId, reporter.id),
        eq(reports.reason, reason),
        eq(reports.detail, detail),
      ),
    );
  if (duplicate) return toReport(duplicate);

  const rows = await db
    .insert(reports)
    .values({
      ...targetIds,
      targetType,
      reason,
      detail,
      reporterId: reporter.id,
      createdAt: clock.now(),
      searchTokens: toTsvector(getDocumentTokens(`${title}\n${detail}`)),
    })
    .returning();
  return toReport(getOnlyRow(rows));
}

export async function listOwnReports(db: Executor, reporterId: string): Promise<Report[]> {
  const rows = await db
    .select()
    .from(reports)
    .where(eq(reports.reporterId, reporterId))
    .orderBy(reports.createdAt);
  return rows.map(toReport);
}

export async function eraseReports(tx: Executor, reporterId: string): Promise<void> {
  await tx.delete(reports).where(eq(reports.reporterId, reporterId));
}
