import { and, eq, not } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { questions } from '../../db/schema/questions';
import { eraseAnswerData, exportAnswerData } from '../answers/personal-data.service';
import { eraseReports, listOwnReports } from '../reports/reports.service';

export async function exportQuestionData(db: Executor, userId: string) {
  return {
    questions: await db
      .select({
        id: questions.id,
        specialty: questions.specialty,
        title: questions.title,
        body: questions.body,
        ageBand: questions.ageBand,
        sex: questions.sex,
        anonymous: questions.anonymous,
        status: questions.status,
        rejectionReason: questions.rejectionReason,
        createdAt: questions.createdAt,
        withdrawnAt: questions.withdrawnAt,
      })
      .from(questions)
      .where(eq(questions.authorId, userId))
      .orderBy(questions.createdAt),
    ...(await exportAnswerData(db, userId)),
    reports: await listOwnReports(db, userId),
  };
}

/** Keeps public questions, without author, age band or sex. Call before deleting the user. */
export async function eraseQuestionData(tx: Executor, userId: string): Promise<void> {
  const isAuthor = eq(questions.authorId, userId);
  await tx.delete(questions).where(and(isAuthor, not(questions.isPublic)));
  await tx
    .update(questions)
    .set({ authorId: null, anonymous: true, ageBand: null, sex: null, idempotencyKey: null })
    .where(isAuthor);
  await eraseAnswerData(tx, userId);
  await eraseReports(tx, userId);
}
