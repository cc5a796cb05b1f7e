import { z } from 'zod';
import { answerSchema } from './answers';
import { versionSchema } from './content';
import { defineEndpoint } from './endpoint';
import { questionListQuerySchema, questionSchema } from './questions';
import { createListSchema, createTextSchema, idParamsSchema } from './schemas';

export const EVIDENCE_NOTE_LENGTH = { min: 10, max: 2000 };

export const evidenceNoteInputSchema = z.object({
  text: createTextSchema(EVIDENCE_NOTE_LENGTH),
  references: z
    .array(createTextSchema({ min: 1, max: 500 }))
    .min(1)
    .max(10),
  /** The answer's version that the editor read. A correction or another editor's note changes it. */
  version: versionSchema,
});
export type EvidenceNoteInput = z.output<typeof evidenceNoteInputSchema>;

const evidenceQueueItemSchema = answerSchema.extend({
  version: z.number().int(),
  question: questionSchema.pick({ title: true, body: true, ageBand: true, sex: true }),
});
export type EvidenceQueueItem = z.output<typeof evidenceQueueItemSchema>;

const evidenceQueueQuerySchema = questionListQuerySchema.extend({
  status: z.enum(['waiting', 'done']).default('waiting'),
});
export type EvidenceQueueQuery = z.output<typeof evidenceQueueQuerySchema>;

export const answerStaffEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/answers',
    summary: 'List answers waiting for an evidence note (oldest first) or done (newest first)',
    access: 'editor',
    query: evidenceQueueQuerySchema,
    response: createListSchema(evidenceQueueItemSchema),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/answers/:id',
    summary: 'Get a public answer with its question and current version',
    access: 'editor',
    params: idParamsSchema,
    response: evidenceQueueItemSchema,
  }),
  saveEvidenceNote: defineEndpoint({
    method: 'PUT',
    path: '/v1/staff/answers/:id/evidence-note',
    summary: "Add or revise an answer's evidence note",
    access: 'editor',
    params: idParamsSchema,
    body: evidenceNoteInputSchema,
    response: evidenceQueueItemSchema,
  }),
};
