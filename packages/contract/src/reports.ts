import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createTextSchema, facilityIdSchema, idSchema } from './schemas';
import { withMessage } from './validation';

export const REPORT_TARGET_TYPES = ['question', 'answer', 'facility'] as const;
export const REPORT_STATUSES = ['open', 'resolved'] as const;
export const REPORT_DETAIL_LENGTH = { min: 0, max: 500 };

const CONTENT_REASONS = ['misinformation', 'advertising', 'personal-data', 'abuse'] as const;
const FACILITY_REASONS = ['wrong-hours', 'wrong-phone', 'wrong-location', 'closed-down'] as const;
export const REPORT_REASONS = [...CONTENT_REASONS, ...FACILITY_REASONS, 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const reportTargetSchema = z.discriminatedUnion('targetType', [
  z.object({ targetType: z.enum(['question', 'answer']), targetId: idSchema }),
  z.object({ targetType: z.literal('facility'), targetId: facilityIdSchema }),
]);
export type ReportTarget = z.output<typeof reportTargetSchema>;

export function listReportReasons(targetType: ReportTarget['targetType']): ReportReason[] {
  return [...(targetType === 'facility' ? FACILITY_REASONS : CONTENT_REASONS), 'other'];
}

export const reportFormSchema = z
  .object({
    reason: z.enum(REPORT_REASONS),
    detail: createTextSchema(REPORT_DETAIL_LENGTH).default(''),
  })
  .refine(
    ({ reason, detail }) => reason !== 'other' || detail !== '',
    withMessage({ ko: '어떤 문제인지 적어 주세요.', en: 'Tell us what is wrong.' }, ['detail']),
  );

const reportInputSchema = reportTargetSchema
  .and(reportFormSchema)
  .refine(
    ({ targetType, reason }) => listReportReasons(targetType).includes(reason),
    withMessage(
      { ko: '이 대상에 맞는 사유를 골라 주세요.', en: 'Choose a reason that applies here.' },
      ['reason'],
    ),
  );
export type ReportInput = z.output<typeof reportInputSchema>;

export const reportSchema = z.object({
  id: z.string(),
  targetType: z.enum(REPORT_TARGET_TYPES),
  targetId: z.string(),
  reason: z.enum(REPORT_REASONS),
  detail: z.string(),
  status: z.enum(REPORT_STATUSES),
  createdAt: z.iso.datetime(),
});
export type Report = z.output<typeof reportSchema>;

export const reportEndpoints = {
  create: defineEndpoint({
    method: 'POST',
    path: '/v1/reports',
    summary: 'Report a question, an answer or wrong information about a place',
    access: 'member',
    body: reportInputSchema,
    response: reportSchema,
    status: 201,
  }),
};
