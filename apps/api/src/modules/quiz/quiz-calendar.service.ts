import type { CalendarRange, QuizItem } from '@salpim/contract/quiz-staff';
import { addDaysToDate, getKoreaDate } from '@salpim/domain/korea-time';
import { and, between, eq, isNull, sql } from 'drizzle-orm';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { quizItems } from '../../db/schema/quiz';
import { recordAuditEntry } from '../audit/audit.service';
import { toQuizItem } from './quiz-item-mapping';

export async function listCalendarItems(
  db: Executor,
  { from, dayCount }: CalendarRange,
): Promise<QuizItem[]> {
  const rows = await db
    .select()
    .from(quizItems)
    .where(between(quizItems.date, from, addDaysToDate(from, dayCount - 1)))
    .orderBy(quizItems.date);
  return rows.map(toQuizItem);
}

async function listEmptyDates(
  tx: Executor,
  range: CalendarRange,
  today: string,
): Promise<string[]> {
  const takenDates = new Set((await listCalendarItems(tx, range)).map((item) => item.date));
  return Array.from({ length: range.dayCount }, (_, index) =>
    addDaysToDate(range.from, index),
  ).filter((date) => date >= today && !takenDates.has(date));
}

export function fillQuizCalendar(
  { db, clock }: Services,
  actorId: string | null,
  range: CalendarRange,
) {
  const at = clock.now();
  return db.transaction(async (tx) => {
    // Blocks other writers, which could take one of the empty dates. Reads are not blocked.
    await tx.execute(sql`lock table ${quizItems} in exclusive mode`);
    const emptyDates = await listEmptyDates(tx, range, getKoreaDate(at));
    const undatedItems = await tx
      .select({ id: quizItems.id })
      .from(quizItems)
      .where(and(isNull(quizItems.date), eq(quizItems.status, 'published')))
      .orderBy(quizItems.createdAt, quizItems.id)
      .limit(emptyDates.length);

    const ids = undatedItems.map((item) => item.id);
    await tx
      .update(quizItems)
      .set({ date: sql`assignment.date`, version: sql`${quizItems.version} + 1` })
      .from(
        sql`unnest(${sql.param(ids)}::uuid[], ${sql.param(emptyDates)}::date[]) as assignment (id, date)`,
      )
      .where(eq(quizItems.id, sql`assignment.id`));

    const result = { filledDayCount: ids.length, emptyDayCount: emptyDates.length - ids.length };
    if (ids.length > 0)
      await recordAuditEntry(tx, { actorId, action: 'quiz.schedule', details: result, at });
    return result;
  });
}
