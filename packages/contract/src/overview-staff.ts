import { FACILITY_KINDS } from '@salpim/domain/facility';
import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { questionSchema } from './questions';
import { dailyQuestionStatisticsSchema, questionQueueCountsSchema } from './questions-staff';
import { specialtySchema } from './schemas';

/** A count is absent when the caller's role may not see its queue. */
const queueCountsSchema = questionQueueCountsSchema
  .extend({
    inboxQuestions: z.int(),
    pendingDoctors: z.int(),
    requestedOrders: z.int(),
    deletionRequests: z.int(),
  })
  .partial();
export type QueueCounts = z.output<typeof queueCountsSchema>;

const checkSchema = z.object({ needsAttention: z.boolean() });

const setupCheckSchema = z.discriminatedUnion('kind', [
  /** `releaseDate` is that of the oldest place list in use, or null when none was imported. */
  checkSchema.extend({
    kind: z.literal('places'),
    missingKinds: z.array(z.enum(FACILITY_KINDS)),
    releaseDate: z.iso.date().nullable(),
  }),
  checkSchema.extend({ kind: z.literal('doctors'), missingSpecialties: z.array(specialtySchema) }),
  checkSchema.extend({ kind: z.literal('articles'), publishedCount: z.int() }),
  checkSchema.extend({ kind: z.literal('encyclopedia'), publishedCount: z.int() }),
  /** `filledDayCount` counts the days from today up to the first one without a quiz. */
  checkSchema.extend({ kind: z.literal('quiz'), filledDayCount: z.int() }),
  checkSchema.extend({ kind: z.literal('gifts'), availableCount: z.int() }),
  checkSchema.extend({ kind: z.literal('holidays'), lastDate: z.iso.date().nullable() }),
]);
export type SetupCheck = z.output<typeof setupCheckSchema>;

const waitingQuestionSchema = questionSchema.pick({
  id: true,
  title: true,
  specialty: true,
  createdAt: true,
});
export type WaitingQuestion = z.output<typeof waitingQuestionSchema>;

const questionActivitySchema = z.object({
  oldestPending: waitingQuestionSchema.nullable(),
  oldestOpen: waitingQuestionSchema.nullable(),
  days: z.array(dailyQuestionStatisticsSchema),
});
export type QuestionActivity = z.output<typeof questionActivitySchema>;

export const overviewStaffEndpoints = {
  getQueueCounts: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/overview/queues',
    summary: 'Count the items in each queue that the caller may see',
    access: 'staff',
    response: queueCountsSchema,
  }),
  listSetupChecks: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/overview/checks',
    summary: 'List the set-up checks that the caller can act on',
    access: 'editor',
    response: z.object({ items: z.array(setupCheckSchema) }),
  }),
  getQuestionActivity: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/overview/questions',
    summary: 'Get the oldest waiting questions and the figures of the last 30 days',
    access: 'operator',
    response: questionActivitySchema,
  }),
};
