import { QUESTION_STATUSES } from '@salpim/domain/question';
import { URGENCIES } from '@salpim/domain/urgency';
import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { questionListQuerySchema, questionSchema } from './questions';
import {
  createListSchema,
  createTextSchema,
  flagSchema,
  idParamsSchema,
  idSchema,
  specialtySchema,
} from './schemas';

const REJECTION_REASON_LENGTH = { min: 2, max: 500 };
export const rejectionSchema = z.object({ reason: createTextSchema(REJECTION_REASON_LENGTH) });

/** `text.slice(start, end)` is the flagged part. Flags are in order and do not overlap. */
const textFlagSchema = z.object({
  kind: z.enum(['phone', 'link', 'email', 'resident-number']),
  start: z.number().int(),
  end: z.number().int(),
});

const moderatedQuestionSchema = questionSchema.extend({
  isFlagged: z.boolean(),
  titleFlags: z.array(textFlagSchema),
  bodyFlags: z.array(textFlagSchema),
  urgencies: z.array(z.enum(URGENCIES)),
});
export type ModeratedQuestion = z.output<typeof moderatedQuestionSchema>;

const moderationQuerySchema = questionListQuerySchema.extend({
  status: z.enum(QUESTION_STATUSES).default('pending'),
  flagged: flagSchema.optional(),
});
export type ModerationQuery = z.output<typeof moderationQuerySchema>;

const specialtyChangeSchema = z.object({
  specialty: specialtySchema,
  /** The specialty that the operator saw. A different stored value is an edit conflict. */
  expectedSpecialty: specialtySchema,
});
export type SpecialtyChange = z.output<typeof specialtyChangeSchema>;

export const questionStaffEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/questions',
    summary: 'List questions: pending ones by urgency, flags and age, others newest first',
    access: 'operator',
    query: moderationQuerySchema,
    response: createListSchema(moderatedQuestionSchema),
  }),
  approveMany: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/questions/approve',
    summary: 'Approve several questions, skipping any that is flagged or no longer pending',
    access: 'operator',
    body: z.object({ ids: z.array(idSchema).min(1).max(100) }),
    response: z.object({ approvedIds: z.array(z.string()), skippedIds: z.array(z.string()) }),
  }),
  approve: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/questions/:id/approve',
    summary: 'Open a pending question to doctors',
    access: 'operator',
    params: idParamsSchema,
    response: moderatedQuestionSchema,
  }),
  reject: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/questions/:id/reject',
    summary: 'Reject a pending question with a reason that its author sees',
    access: 'operator',
    params: idParamsSchema,
    body: rejectionSchema,
    response: moderatedQuestionSchema,
  }),
  changeSpecialty: defineEndpoint({
    method: 'PUT',
    path: '/v1/staff/questions/:id/specialty',
    summary: 'Move a question to another specialty',
    access: 'operator',
    params: idParamsSchema,
    body: specialtyChangeSchema,
    response: moderatedQuestionSchema,
  }),
};

/** Queue counts stop here, so that a backlog cannot slow down the menu that polls them. */
export const QUEUE_COUNT_LIMIT = 1000;

export const questionQueueCountsSchema = z.object({
  pendingQuestions: z.number().int(),
  openQuestions: z.number().int(),
  overdueQuestions: z.number().int(),
  answersWithoutEvidence: z.number().int(),
  openReports: z.number().int(),
});
export type QuestionQueueCounts = z.output<typeof questionQueueCountsSchema>;

export const dailyQuestionStatisticsSchema = z.object({
  /** The Korean calendar day on which the questions were asked. */
  date: z.iso.date(),
  questionCount: z.number().int(),
  medianMinutesToAnswer: z.number().nullable(),
});
export type DailyQuestionStatistics = z.output<typeof dailyQuestionStatisticsSchema>;
