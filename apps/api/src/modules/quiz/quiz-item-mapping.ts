import type { QuizItem, QuizItemInput } from '@salpim/contract/quiz-staff';
import { resolveTranslation } from '@salpim/domain/translations';
import type { quizItems } from '../../db/schema/quiz';

export type QuizItemRow = typeof quizItems.$inferSelect;

const OTHER_LANGUAGE = { ko: 'en', en: 'ko' } as const;

export function toQuizItem(row: QuizItemRow): QuizItem {
  const { id, version, date, correctIndex, references, status, isModelWritten } = row;
  const text = resolveTranslation(row.translations, 'ko');
  const translation = row.translations[OTHER_LANGUAGE[text.language]];
  return {
    ...text,
    translation,
    id,
    version,
    date,
    correctIndex,
    references,
    status,
    isModelWritten,
    isReviewed: row.reviewedAt !== null,
  };
}

export function toQuizColumns(input: QuizItemInput, now: Date, current?: QuizItemRow) {
  const { question, choices, explanation, language, date, correctIndex, references, status } =
    input;
  return {
    translations: {
      [language]: { question, choices, explanation },
      [OTHER_LANGUAGE[language]]: input.translation,
    },
    date,
    correctIndex,
    references,
    status,
    reviewedAt: input.isReviewed ? (current?.reviewedAt ?? now) : null,
    publishedAt: current?.publishedAt ?? (status === 'published' ? now : null),
    updatedAt: now,
  };
}
