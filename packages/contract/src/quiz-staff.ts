import { z } from 'zod';
import { contentStatusSchema, referencesSchema, versionSchema } from './content';
import { defineEndpoint } from './endpoint';
import { defineErrors } from './errors';
import { diseaseStaffEndpoints } from './library-staff';
import { CHOICE_COUNT, choiceIndexSchema, quizErrors } from './quiz';
import {
  createListSchema,
  createTextSchema,
  dateSchema,
  flagSchema,
  idParamsSchema,
  languageSchema,
  okSchema,
  pageQuerySchema,
  searchTextSchema,
} from './schemas';
import { withMessage } from './validation';

export const QUIZ_TEXT_LENGTHS = {
  question: { min: 1, max: 200 },
  choice: { min: 1, max: 120 },
  explanation: { min: 1, max: 1000 },
};

const quizTextSchema = z.object({
  question: createTextSchema(QUIZ_TEXT_LENGTHS.question),
  choices: z
    .array(createTextSchema(QUIZ_TEXT_LENGTHS.choice))
    .min(CHOICE_COUNT.min)
    .max(CHOICE_COUNT.max),
  explanation: createTextSchema(QUIZ_TEXT_LENGTHS.explanation),
});
export type QuizText = z.output<typeof quizTextSchema>;

const quizFieldsSchema = quizTextSchema.extend({
  /** The language of `question`, `choices` and `explanation`. */
  language: languageSchema.default('ko'),
  /** The same item in the other language. */
  translation: quizTextSchema.optional(),
  correctIndex: choiceIndexSchema,
  date: dateSchema.nullable().default(null),
  references: referencesSchema.default([]),
  status: contentStatusSchema.default('published'),
  isReviewed: z.boolean().default(false),
});

export const quizItemInputSchema = quizFieldsSchema
  .refine(
    (item) => item.correctIndex < item.choices.length,
    withMessage(quizErrors.quiz_choice_unknown, ['correctIndex']),
  )
  .refine(
    (item) => !item.translation || item.translation.choices.length === item.choices.length,
    withMessage(
      {
        ko: '두 언어의 보기 수가 같아야 해요.',
        en: 'Both languages need the same number of choices.',
      },
      ['translation', 'choices'],
    ),
  );
export type QuizItemInput = z.output<typeof quizItemInputSchema>;

const quizItemSchema = quizFieldsSchema.extend({
  id: z.string(),
  version: versionSchema,
  isModelWritten: z.boolean(),
});
export type QuizItem = z.output<typeof quizItemSchema>;

const quizItemQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.optional(),
  status: contentStatusSchema.optional(),
  isDated: flagSchema.optional(),
});
export type QuizItemQuery = z.output<typeof quizItemQuerySchema>;

const calendarRangeSchema = z.object({
  from: dateSchema,
  dayCount: z.coerce.number<number>().int().min(1).max(93),
});
export type CalendarRange = z.output<typeof calendarRangeSchema>;

const itemRoute = {
  path: '/v1/staff/quiz-items/:id',
  access: 'editor',
  params: idParamsSchema,
} as const;

export const quizStaffEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/quiz-items',
    summary: 'Search quiz items, newest first',
    access: 'editor',
    query: quizItemQuerySchema,
    response: createListSchema(quizItemSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/quiz-items',
    summary: 'Create a quiz item, which is live on its date unless it is a draft',
    access: 'editor',
    body: quizItemInputSchema,
    response: quizItemSchema,
    status: 201,
  }),
  publishMany: defineEndpoint({
    ...diseaseStaffEndpoints.publishMany,
    path: '/v1/staff/quiz-items/publish',
    summary: 'Publish several quiz items, or none if any of them has changed',
  }),
  get: defineEndpoint({
    ...itemRoute,
    method: 'GET',
    summary: 'Get a quiz item',
    response: quizItemSchema,
  }),
  update: defineEndpoint({
    ...itemRoute,
    method: 'PUT',
    summary: 'Replace a quiz item',
    body: quizItemInputSchema.safeExtend({ version: versionSchema }),
    response: quizItemSchema,
  }),
  delete: defineEndpoint({
    ...itemRoute,
    method: 'DELETE',
    summary: 'Delete a quiz item that nobody has answered',
    query: diseaseStaffEndpoints.delete.query,
    response: okSchema,
  }),
  getCalendar: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/quiz-calendar',
    summary: 'List the items dated within a range',
    access: 'editor',
    query: calendarRangeSchema,
    response: createListSchema(quizItemSchema),
  }),
  fillCalendar: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/quiz-calendar/fill',
    summary: 'Give the empty days of a range, from today on, to published undated items',
    access: 'editor',
    body: calendarRangeSchema,
    response: z.object({ filledDayCount: z.int(), emptyDayCount: z.int() }),
  }),
};

export const quizStaffErrors = defineErrors({
  quiz_date_taken: {
    status: 422,
    ko: '그 날짜에는 이미 퀴즈가 있어요.',
    en: 'Another quiz item already has this date.',
  },
  quiz_has_attempts: {
    status: 422,
    ko: '이미 푼 사람이 있어 날짜, 보기 수, 정답을 바꾸거나 삭제할 수 없어요.',
    en: 'People have answered this item, so it cannot be deleted and its date, number of choices and answer are fixed.',
  },
});
