import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { defineErrors } from './errors';
import {
  createListSchema,
  createTextSchema,
  facilityIdSchema,
  idParamsSchema,
  pageQuerySchema,
  specialtySchema,
} from './schemas';

export const ANSWER_LENGTH = { min: 50, max: 4000 };
export const answerInputSchema = z.object({ body: createTextSchema(ANSWER_LENGTH) });

const evidenceNoteSchema = z.object({
  id: z.string(),
  answerId: z.string(),
  /** Null once the editor's account is erased. */
  editorId: z.string().nullable(),
  text: z.string(),
  references: z.array(z.string()),
  updatedAt: z.iso.datetime(),
  /** The doctor corrected the answer after this note was saved. */
  isOutdated: z.boolean(),
});
export type EvidenceNote = z.output<typeof evidenceNoteSchema>;

export const answerSchema = z.object({
  id: z.string(),
  questionId: z.string(),
  /** Null, like `doctorName`, once the doctor's account is erased. */
  doctorId: z.string().nullable(),
  doctorName: z.string().nullable(),
  /** The specialty and hospital that the doctor had when writing. */
  specialty: specialtySchema,
  hospitalId: z.string(),
  hospitalName: z.string(),
  body: z.string(),
  helpfulCount: z.number().int(),
  isMarkedHelpful: z.boolean(),
  isMine: z.boolean(),
  isHidden: z.boolean(),
  createdAt: z.iso.datetime(),
  editedAt: z.iso.datetime().nullable(),
  evidenceNote: evidenceNoteSchema.nullable(),
});
export type Answer = z.output<typeof answerSchema>;

const listedAnswerSchema = answerSchema.extend({ questionTitle: z.string() });
export type ListedAnswer = z.output<typeof listedAnswerSchema>;

const helpfulStateSchema = answerSchema.pick({ helpfulCount: true, isMarkedHelpful: true });

export const answerEndpoints = {
  create: defineEndpoint({
    method: 'POST',
    path: '/v1/questions/:id/answers',
    summary: "Answer a question in the doctor's own specialty",
    access: 'doctor',
    params: idParamsSchema,
    body: answerInputSchema,
    response: answerSchema,
    status: 201,
  }),
  correct: defineEndpoint({
    method: 'PATCH',
    path: '/v1/answers/:id',
    summary: "Correct one's own answer, which returns it to the editor queue",
    access: 'doctor',
    params: idParamsSchema,
    body: answerInputSchema,
    response: answerSchema,
  }),
  markHelpful: defineEndpoint({
    method: 'PUT',
    path: '/v1/answers/:id/helpful',
    summary: 'Mark an answer as helpful',
    access: 'member',
    params: idParamsSchema,
    response: helpfulStateSchema,
  }),
  unmarkHelpful: defineEndpoint({
    method: 'DELETE',
    path: '/v1/answers/:id/helpful',
    summary: 'Take back a helpful mark',
    access: 'member',
    params: idParamsSchema,
    response: helpfulStateSchema,
  }),
  listMine: defineEndpoint({
    method: 'GET',
    path: '/v1/doctor/answers',
    summary: "List the doctor's own answers, newest first",
    access: 'doctor',
    query: pageQuerySchema,
    response: createListSchema(listedAnswerSchema),
  }),
  listForFacility: defineEndpoint({
    method: 'GET',
    path: '/v1/facilities/:id/answers',
    summary: "List the answers of a hospital's doctors, newest first",
    access: 'public',
    params: z.object({ id: facilityIdSchema }),
    query: pageQuerySchema,
    response: createListSchema(listedAnswerSchema),
  }),
};

export const answerErrors = defineErrors({
  already_answered: {
    status: 422,
    ko: '이미 답변한 질문이에요. 기존 답변을 수정할 수 있어요.',
    en: 'You have already answered this question. You can correct your answer.',
  },
  question_closed: {
    status: 422,
    ko: '마감된 질문에는 답변할 수 없어요.',
    en: 'This question is closed and takes no more answers.',
  },
  specialty_mismatch: {
    status: 403,
    ko: '본인 진료과의 질문에만 답변할 수 있어요.',
    en: 'You can only answer questions in your own specialty.',
  },
  own_question: {
    status: 403,
    ko: '본인이 쓴 질문에는 답변할 수 없어요.',
    en: 'You cannot answer your own question.',
  },
  own_answer: {
    status: 422,
    ko: '본인의 답변에는 표시할 수 없어요.',
    en: 'You cannot mark your own answer.',
  },
  answer_hidden: {
    status: 422,
    ko: '운영자가 숨긴 답변은 수정할 수 없어요.',
    en: 'This answer was hidden by an operator and cannot be changed.',
  },
});
