import { QUIZ_POINTS, quizErrors, type DailyQuiz, type QuizResult } from '@salpim/contract/quiz';
import { getKoreaDate } from '@salpim/domain/korea-time';
import type { Language } from '@salpim/domain/language';
import { resolveTranslation } from '@salpim/domain/translations';
import { and, eq } from 'drizzle-orm';
import { createFieldError, HttpError } from '../../common/http-error';
import { toProvenance } from '../../common/provenance';
import type { Services } from '../../common/services';
import type { Executor } from '../../db/client';
import { quizAttempts, quizItems } from '../../db/schema/quiz';
import { addPointEntry } from '../points/points.service';

function selectLiveItem(db: Executor, date: string) {
  return db
    .select()
    .from(quizItems)
    .where(and(eq(quizItems.date, date), eq(quizItems.status, 'published')));
}

function toQuizResult(
  item: typeof quizItems.$inferSelect,
  { choiceIndex, correct }: typeof quizAttempts.$inferSelect,
  language: Language,
): QuizResult {
  return {
    choiceIndex,
    correct,
    correctIndex: item.correctIndex,
    explanation: resolveTranslation(item.translations, language).explanation,
    pointsEarned: correct ? QUIZ_POINTS : 0,
    provenance: toProvenance(item),
  };
}

export async function getDailyQuiz(
  { db, clock }: Services,
  userId: string | undefined,
  language: Language,
): Promise<DailyQuiz> {
  const date = getKoreaDate(clock.now());
  const [item] = await selectLiveItem(db, date);
  if (!item) throw new HttpError(quizErrors.no_quiz_today);

  const [attempt] = userId
    ? await db
        .select()
        .from(quizAttempts)
        .where(and(eq(quizAttempts.userId, userId), eq(quizAttempts.date, date)))
    : [];
  const { question, choices } = resolveTranslation(item.translations, language);
  return {
    id: item.id,
    date,
    question,
    choices,
    result: attempt ? toQuizResult(item, attempt, language) : null,
  };
}

export function attemptQuiz(
  { db, clock }: Services,
  userId: string,
  { quizItemId, choiceIndex }: { quizItemId: string; choiceIndex: number },
  language: Language,
): Promise<QuizResult> {
  const at = clock.now();
  const date = getKoreaDate(at);
  return db.transaction(async (tx) => {
    // The lock keeps an editor from changing the answer while this attempt is marked.
    const [item] = await selectLiveItem(tx, date).for('key share');
    if (item?.id !== quizItemId) throw new HttpError(quizErrors.quiz_not_live);
    if (choiceIndex >= resolveTranslation(item.translations, language).choices.length) {
      throw createFieldError('choiceIndex', quizErrors.quiz_choice_unknown);
    }

    const correct = choiceIndex === item.correctIndex;
    const [attempt] = await tx
      .insert(quizAttempts)
      .values({ userId, date, quizItemId, choiceIndex, correct, at })
      .onConflictDoNothing()
      .returning();
    if (!attempt) throw new HttpError(quizErrors.quiz_already_attempted);
    if (correct) {
      await addPointEntry(tx, {
        userId,
        amount: QUIZ_POINTS,
        reason: 'quiz_correct',
        idempotencyKey: `quiz:${date}`,
        at,
      });
    }
    return toQuizResult(item, attempt, language);
  });
}

export function exportQuizAttempts(db: Executor, userId: string) {
  return db
    .select()
    .from(quizAttempts)
    .where(eq(quizAttempts.userId, userId))
    .orderBy(quizAttempts.date);
}
