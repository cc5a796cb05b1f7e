import { commonErrors } from '@salpim/contract/errors';
import {
  reportStaffErrors,
  type ReportListQuery,
  type ReportResolution,
  type StaffReport,
} from '@salpim/contract/reports-staff';
import type { Page } from '@salpim/contract/schemas';
import type { User } from '@salpim/contract/user';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { HttpError, requireFound } from '../../common/http-error';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
import { countQueue } from '../../db/queue-count';
import { answers } from '../../db/schema/answers';
import { facilities } from '../../db/schema/facilities';
import { questions } from '../../db/schema/questions';
import { reports } from '../../db/schema/reports';
import { findTokenMatches, toSearchTsquery } from '../../db/token-search';
import { setAnswerHidden } from '../answers/answers.service';
import { recordAuditEntry } from '../audit/audit.service';
import { lockQuestion, updateQuestion } from '../questions/question-state.service';
import { matchOpenReports, toReport } from './reports.service';

const { searchTokens, ...reportColumns } = getTableColumns(reports);

function selectReports(db: Executor) {
  return db
    .select({
      ...reportColumns,
      title: sql<string>`coalesce(${questions.title}, ${facilities.name})`,
      text: sql<string>`coalesce(${answers.body}, ${questions.body}, ${facilities.address})`,
      questionHiddenAt: questions.hiddenAt,
      answerHiddenAt: answers.hiddenAt,
    })
    .from(reports)
    .leftJoin(questions, eq(questions.id, reports.questionId))
    .leftJoin(answers, eq(answers.id, reports.answerId))
    .leftJoin(facilities, eq(facilities.id, reports.facilityId));
}

function toStaffReport(row: Awaited<ReturnType<typeof selectReports>>[number]): StaffReport {
  const { title, text, questionId } = row;
  const hiddenAt = row.answerId ? row.answerHiddenAt : row.questionHiddenAt;
  return {
    ...toReport(row),
    resolution: row.resolution,
    resolvedAt: row.resolvedAt?.toISOString() ?? null,
    target: { title, text, questionId, isHidden: hiddenAt !== null },
  };
}

async function getReport(db: Executor, reportId: string): Promise<StaffReport> {
  const [row] = await selectReports(db).where(eq(reports.id, reportId));
  return toStaffReport(requireFound(row));
}

export async function listReports(
  { db }: Services,
  { status, targetType, q, cursor, limit }: ReportListQuery,
): Promise<Page<StaffReport>> {
  const keyset = createKeyset(status === 'open' ? 'asc' : 'desc', {
    createdAt: reports.createdAt,
    id: reports.id,
  });
  const where = and(
    eq(reports.status, status),
    targetType && eq(reports.targetType, targetType),
    keyset.getCondition(cursor),
  );
  const condition = q
    ? await findTokenMatches(db, {
        from: reports,
        idColumn: reports.id,
        tokensColumn: searchTokens,
        tsquery: toSearchTsquery(q),
        where,
        orderBy: keyset.orderBy,
        limit: limit + 1,
      })
    : where;
  const rows = await selectReports(db)
    .where(condition)
    .orderBy(...keyset.orderBy)
    .limit(limit + 1);
  return keyset.toPage(rows, limit, toStaffReport);
}

export function countOpenReports(db: Executor): Promise<number> {
  return countQueue(db, reports.createdAt, eq(reports.status, 'open'));
}

/** Hides or restores the reported question or answer. Returns false if it was already so. */
async function setTargetHidden(
  tx: Executor,
  report: StaffReport,
  { isHidden, now }: { isHidden: boolean; now: Date },
): Promise<boolean> {
  const { questionId } = report.target;
  if (!questionId) throw new HttpError(reportStaffErrors.facility_not_hideable);
  const question = await lockQuestion(tx, questionId);
  // Read again, because another operator may have held the lock.
  const { target } = await getReport(tx, report.id);
  if (target.isHidden === isHidden) return false;

  if (report.targetType === 'answer') {
    await setAnswerHidden(tx, question, report.targetId, { isHidden, now });
  } else {
    await updateQuestion(tx, questionId, { hiddenAt: isHidden ? now : null });
  }
  return true;
}

export function resolveReport(
  { db, clock }: Services,
  operator: User,
  reportId: string,
  resolution: ReportResolution,
): Promise<StaffReport> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const report = await getReport(tx, reportId);
    const isHidden = resolution === 'hidden';
    if (isHidden) await setTargetHidden(tx, report, { isHidden, now });

    const resolvedRows = await tx
      .update(reports)
      .set({ status: 'resolved', resolution, resolvedAt: now })
      .where(and(matchOpenReports(report), isHidden ? undefined : eq(reports.id, reportId)))
      .returning({ id: reports.id });
    if (!resolvedRows.some((row) => row.id === reportId)) {
      throw new HttpError(commonErrors.edit_conflict);
    }
    await recordAuditEntry(tx, {
      actorId: operator.id,
      action: isHidden ? `${report.targetType}.hide` : 'report.resolve',
      targetId: isHidden ? report.targetId : reportId,
      details: { resolution, reportCount: resolvedRows.length },
      at: now,
    });
    return getReport(tx, reportId);
  });
}

export function restoreReportedContent(
  { db, clock }: Services,
  operator: User,
  reportId: string,
): Promise<StaffReport> {
  const now = clock.now();
  return db.transaction(async (tx) => {
    const report = await getReport(tx, reportId);
    const wasChanged = await setTargetHidden(tx, report, { isHidden: false, now });
    if (!wasChanged) throw new HttpError(commonErrors.edit_conflict);
    await recordAuditEntry(tx, {
      actorId: operator.id,
      action: `${report.targetType}.restore`,
      targetId: report.targetId,
      at: now,
    });
    return getReport(tx, reportId);
  });
}
