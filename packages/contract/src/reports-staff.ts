import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { defineErrors } from './errors';
import { REPORT_STATUSES, REPORT_TARGET_TYPES, reportSchema } from './reports';
import { createListSchema, idParamsSchema, pageQuerySchema, searchTextSchema } from './schemas';

/** `hidden` hides the question or answer. `corrected` records that a place's data was fixed. */
export const REPORT_RESOLUTIONS = ['dismissed', 'hidden', 'corrected'] as const;
export type ReportResolution = (typeof REPORT_RESOLUTIONS)[number];

// The reporter is omitted: the author of an anonymous question may be the one reporting.
const staffReportSchema = reportSchema.extend({
  resolution: z.enum(REPORT_RESOLUTIONS).nullable(),
  resolvedAt: z.iso.datetime().nullable(),
  target: z.object({
    /** The question's title or the place's name. */
    title: z.string(),
    /** The reported text or the place's address. */
    text: z.string(),
    questionId: z.string().nullable(),
    isHidden: z.boolean(),
  }),
});
export type StaffReport = z.output<typeof staffReportSchema>;

const reportListQuerySchema = pageQuerySchema.extend({
  status: z.enum(REPORT_STATUSES).default('open'),
  targetType: z.enum(REPORT_TARGET_TYPES).optional(),
  q: searchTextSchema.optional(),
});
export type ReportListQuery = z.output<typeof reportListQuerySchema>;

export const reportStaffEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/reports',
    summary: 'List open reports (oldest first) or resolved ones (newest first)',
    access: 'operator',
    query: reportListQuerySchema,
    response: createListSchema(staffReportSchema),
  }),
  resolve: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/reports/:id/resolve',
    summary: 'Resolve a report. Hiding also resolves the other open reports of the same content',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ resolution: z.enum(REPORT_RESOLUTIONS) }),
    response: staffReportSchema,
  }),
  restore: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/reports/:id/restore',
    summary: "Show a report's hidden question or answer again",
    access: 'operator',
    params: idParamsSchema,
    response: staffReportSchema,
  }),
};

export const reportStaffErrors = defineErrors({
  facility_not_hideable: {
    status: 422,
    ko: '병원과 약국은 숨길 수 없어요. 정보를 수정해 주세요.',
    en: 'A place cannot be hidden. Correct its details instead.',
  },
});
