import { AGE_BANDS, DAILY_QUESTION_LIMIT, QUESTION_STATUSES } from '@salpim/domain/question';
import { SEXES } from '@salpim/domain/user';
import { z } from 'zod';
import { answerSchema } from './answers';
import { defineEndpoint } from './endpoint';
import { defineErrors } from './errors';
import {
  createListSchema,
  createTextSchema,
  idParamsSchema,
  pageQuerySchema,
  searchTextSchema,
  specialtySchema,
} from './schemas';
import { withMessage } from './validation';

export const QUESTION_TITLE_LENGTH = { min: 5, max: 80 };
export const QUESTION_BODY_LENGTH = { min: 20, max: 2000 };

export const questionInputSchema = z.object({
  specialty: specialtySchema,
  title: createTextSchema(QUESTION_TITLE_LENGTH),
  body: createTextSchema(QUESTION_BODY_LENGTH),
  /** The patient's, who may not be the author. */
  ageBand: z.enum(AGE_BANDS).nullish(),
  sex: z.enum(SEXES).nullish(),
  anonymous: z.boolean().default(true),
  /** A request that repeats a key gets the question that the first one created. */
  idempotencyKey: z.string().min(1).max(100).optional(),
});
export type QuestionInput = z.output<typeof questionInputSchema>;

export const questionSchema = z.object({
  id: z.string(),
  /** For an anonymous question, only its author receives the id and nobody the name. */
  authorId: z.string().nullable(),
  authorName: z.string().nullable(),
  isMine: z.boolean(),
  specialty: specialtySchema,
  title: z.string(),
  body: z.string(),
  ageBand: z.enum(AGE_BANDS).nullable(),
  sex: z.enum(SEXES).nullable(),
  anonymous: z.boolean(),
  status: z.enum(QUESTION_STATUSES),
  rejectionReason: z.string().nullable(),
  /** Approved, and neither withdrawn by its author nor hidden by an operator. */
  isPublic: z.boolean(),
  isWithdrawn: z.boolean(),
  isHidden: z.boolean(),
  isUrgent: z.boolean(),
  isOverdue: z.boolean(),
  answerCount: z.number().int(),
  createdAt: z.iso.datetime(),
  answeredAt: z.iso.datetime().nullable(),
});
export type Question = z.output<typeof questionSchema>;

const questionSummarySchema = questionSchema.extend({
  firstAnswer: z
    .object({
      doctorName: z.string().nullable(),
      hospitalName: z.string(),
      excerpt: z.string(),
      hasEvidence: z.boolean(),
    })
    .nullable(),
});
export type QuestionSummary = z.output<typeof questionSummarySchema>;

const questionDetailSchema = questionSchema.extend({ answers: z.array(answerSchema) });
export type QuestionDetail = z.output<typeof questionDetailSchema>;

/** Questions are indexed by their words, so text with no letter or digit cannot be searched. */
const questionSearchSchema = searchTextSchema.refine(
  (text) => text === '' || /[\p{L}\p{N}]/u.test(text),
  withMessage({ ko: '글자나 숫자를 넣어 검색해 주세요.', en: 'Include a letter or a digit.' }),
);

export const questionListQuerySchema = pageQuerySchema.extend({
  specialty: specialtySchema.optional(),
  q: questionSearchSchema.optional(),
});
export type QuestionListQuery = z.output<typeof questionListQuerySchema>;

const myQuestionsQuerySchema = questionListQuerySchema.extend({
  status: z.enum(QUESTION_STATUSES).optional(),
});
export type MyQuestionsQuery = z.output<typeof myQuestionsQuerySchema>;

const inboxQuerySchema = pageQuerySchema.extend({
  /** `answered` lists the questions that can take a second opinion. */
  status: z.enum(['open', 'answered']).default('open'),
  q: questionSearchSchema.optional(),
});
export type InboxQuery = z.output<typeof inboxQuerySchema>;

const questionListSchema = createListSchema(questionSummarySchema);

export const questionEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/questions',
    summary: 'List or search answered questions, most recently answered first',
    access: 'public',
    query: questionListQuerySchema,
    response: questionListSchema,
  }),
  listSimilar: defineEndpoint({
    method: 'GET',
    path: '/v1/questions/similar',
    summary: 'Suggest answered questions whose titles resemble a title',
    access: 'public',
    query: z.object({ title: searchTextSchema }),
    response: questionListSchema,
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/v1/questions/:id',
    summary: 'Get a question with its answers and evidence notes',
    access: 'optional',
    params: idParamsSchema,
    response: questionDetailSchema,
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/v1/questions',
    summary: 'Ask a question, which then waits for moderation',
    access: 'member',
    body: questionInputSchema,
    response: questionSchema,
    status: 201,
  }),
  close: defineEndpoint({
    method: 'POST',
    path: '/v1/questions/:id/close',
    summary: "Close one's own question to further answers",
    access: 'member',
    params: idParamsSchema,
    response: questionDetailSchema,
  }),
  withdraw: defineEndpoint({
    method: 'POST',
    path: '/v1/questions/:id/withdraw',
    summary: "Withdraw one's own question from view",
    access: 'member',
    params: idParamsSchema,
    response: questionDetailSchema,
  }),
  listMine: defineEndpoint({
    method: 'GET',
    path: '/v1/me/questions',
    summary: "List one's own questions, newest first",
    access: 'member',
    query: myQuestionsQuerySchema,
    response: questionListSchema,
  }),
  listInbox: defineEndpoint({
    method: 'GET',
    path: '/v1/doctor/inbox',
    summary: 'List the questions that the doctor can answer, oldest first',
    access: 'doctor',
    query: inboxQuerySchema,
    response: questionListSchema,
  }),
};

export const questionErrors = defineErrors({
  daily_question_limit: {
    status: 422,
    ko: `질문은 하루에 ${DAILY_QUESTION_LIMIT}개까지 할 수 있어요. 자정이 지나면 다시 질문해 주세요.`,
    en: `You can ask ${DAILY_QUESTION_LIMIT} questions a day. Ask again after midnight, Korea time.`,
  },
  question_key_reused: {
    status: 422,
    ko: '다른 질문에 이미 쓴 idempotencyKey예요.',
    en: 'This idempotencyKey was already used for a different question.',
  },
});
