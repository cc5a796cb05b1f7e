import { z } from 'zod';
import { versionSchema } from './content';
import { doctorApplicationSchema } from './doctors';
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
import { DOCTOR_STATUSES } from './user';

const staffDoctorSchema = doctorApplicationSchema.extend({
  /** The applicant's user id. */
  id: z.string(),
  email: z.string(),
  nickname: z.string(),
  version: z.number().int(),
});
export type StaffDoctor = z.output<typeof staffDoctorSchema>;

const doctorQuerySchema = pageQuerySchema.extend({
  /** Part of a real name or licence number. */
  q: searchTextSchema.optional(),
  status: z.enum(DOCTOR_STATUSES).optional(),
  specialty: specialtySchema.optional(),
});
export type DoctorQuery = z.output<typeof doctorQuerySchema>;

/** `version` is that of the application which the operator reviewed. */
const decisionSchema = z.object({ version: versionSchema });
export const reasonedDecisionSchema = decisionSchema.extend({
  reason: createTextSchema({ min: 1, max: 500 }),
});

const decisionEndpoint = {
  method: 'POST',
  access: 'operator',
  params: idParamsSchema,
  response: staffDoctorSchema,
} as const;

export const doctorStaffEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/doctors',
    summary: 'List doctor applications, oldest first',
    access: 'operator',
    query: doctorQuerySchema,
    response: createListSchema(staffDoctorSchema),
  }),
  verify: defineEndpoint({
    ...decisionEndpoint,
    path: '/v1/staff/doctors/:id/verify',
    summary: 'Verify a pending application',
    body: decisionSchema,
  }),
  refuse: defineEndpoint({
    ...decisionEndpoint,
    path: '/v1/staff/doctors/:id/refuse',
    summary: 'Refuse a pending application',
    body: reasonedDecisionSchema,
  }),
  revoke: defineEndpoint({
    ...decisionEndpoint,
    path: '/v1/staff/doctors/:id/revoke',
    summary: 'Revoke a verification',
    body: reasonedDecisionSchema,
  }),
};

export const doctorStaffErrors = defineErrors({
  self_verification: {
    status: 403,
    ko: '본인의 신청은 다른 운영자가 확인해야 해요.',
    en: 'Another operator must verify your own application.',
  },
});
