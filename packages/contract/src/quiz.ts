import { z } from 'zod';
import { provenanceSchema } from './content';
import { defineEndpoint } from './endpoint';
import { defineErrors } from './errors';
import { idParamsSchema } from './schemas';

export const QUIZ_POINTS = 10;
export const CHOICE_COUNT = { min: 2, max: 4 };

export const choiceIndexSchema = z
  .int()
  .min(0)
  .max(CHOICE_COUNT.max - 1);

const quizResultSchema = z.object({
  choiceIndex: z.number().int(),
  correct: z.boolean(),
  correctIndex: z.number().int(),
  explanation: z.string(),
  pointsEarned: z.number().int(),
  provenance: provenanceSchema,
});
export type QuizResult = z.output<typeof quizResultSchema>;

const dailyQuizSchema = z.object({
  id: z.string(),
  date: z.iso.date(),
  question: z.string(),
  choices: z.array(z.string()),
  /** Null until the caller has made today's attempt. */
  result: quizResultSchema.nullable(),
});
export type DailyQuiz = z.output<typeof dailyQuizSchema>;

export const quizEndpoints = {
  getToday: defineEndpoint({
    method: 'GET',
    path: '/v1/quiz/today',
    summary: 'Get the quiz of the current Korean day',
    access: 'optional',
    response: dailyQuizSchema,
  }),
  attempt: defineEndpoint({
    method: 'POST',
    path: '/v1/quiz/:id/attempts',
    summary: "Answer today's quiz",
    access: 'member',
    params: idParamsSchema,
    body: z.object({ choiceIndex: choiceIndexSchema }),
    response: quizResultSchema,
    status: 201,
  }),
};

export const quizErrors = defineErrors({
  no_quiz_today: { status: 404, ko: '오늘은 퀴즈가 없어요.', en: 'There is no quiz today.' },
  quiz_not_live: {
    status: 422,
    ko: '오늘의 퀴즈가 아니에요. 새 퀴즈를 확인해 주세요.',
    en: "This is not today's quiz. Please open the new one.",
  },
  quiz_already_attempted: {
    status: 422,
    ko: '오늘의 퀴즈는 이미 풀었어요.',
    en: "You have already answered today's quiz.",
  },
  quiz_choice_unknown: {
    status: 422,
    ko: '보기 중에서 골라 주세요.',
    en: 'Pick one of the choices.',
  },
});
