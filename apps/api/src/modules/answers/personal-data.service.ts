import { eq, inArray, sql } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { answers, evidenceNotes, helpfulMarks } from '../../db/schema/answers';

export async function exportAnswerData(db: Executor, userId: string) {
  const { id, questionId, body, createdAt, editedAt } = answers;
  return {
    answers: await db
      .select({ id, questionId, body, createdAt, editedAt })
      .from(answers)
      .where(eq(answers.doctorId, userId))
      .orderBy(createdAt),
    helpfulMarks: await db
      .select({ answerId: helpfulMarks.answerId, createdAt: helpfulMarks.createdAt })
      .from(helpfulMarks)
      .where(eq(helpfulMarks.userId, userId))
      .orderBy(helpfulMarks.createdAt),
  };
}

/** Answers and evidence notes stay, without their author. Helpful marks are taken back. */
export async function eraseAnswerData(tx: Executor, userId: string): Promise<void> {
  const isOwnMark = eq(helpfulMarks.userId, userId);
  const markedAnswerIds = tx
    .select({ id: helpfulMarks.answerId })
    .from(helpfulMarks)
    .where(isOwnMark);
  await tx
    .update(answers)
    .set({ helpfulCount: sql`${answers.helpfulCount} - 1` })
    .where(inArray(answers.id, markedAnswerIds));
  await tx.delete(helpfulMarks).where(isOwnMark);
  await tx
    .update(answers)
    .set({ doctorId: null, doctorName: null })
    .where(eq(answers.doctorId, userId));
  await tx.update(evidenceNotes).set({ editorId: null }).where(eq(evidenceNotes.editorId, userId));
}
