import { FACILITY_KINDS, SCREENINGS } from '@salpim/domain/facility';
import { normalizePhone } from '@salpim/domain/phone';
import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { facilityParamsSchema, facilitySchema } from './facilities';
import { scheduleInputSchema } from './schedule-input';
import {
  createListSchema,
  facilityIdSchema,
  flagSchema,
  pageQuerySchema,
  searchTextSchema,
} from './schemas';
import { withMessage } from './validation';

export const OVERRIDE_FIELDS = ['phone', 'schedule', 'screenings'] as const;

const staffFacilitySchema = facilitySchema.extend({
  overriddenFields: z.array(z.enum(OVERRIDE_FIELDS)),
  /** 0 until the first edit. */
  version: z.int(),
});
export type StaffFacility = z.output<typeof staffFacilitySchema>;

const phoneSchema = z
  .string()
  .max(30)
  .overwrite((text) => normalizePhone(text) ?? text)
  .refine(
    (text) => normalizePhone(text) !== null,
    withMessage({
      ko: '지역번호를 포함한 전화번호를 입력해 주세요.',
      en: 'Enter a phone number with its area code.',
    }),
  );

/** An absent field stays as it is. Null removes the override, so the imported value applies again. */
export const facilityEditSchema = z.object({
  version: z.int().min(0).max(1_000_000_000),
  phone: phoneSchema.nullish(),
  schedule: scheduleInputSchema.nullish(),
  screenings: z.array(z.enum(SCREENINGS)).max(SCREENINGS.length).nullish(),
});
export type FacilityEdit = z.output<typeof facilityEditSchema>;

const staffFacilityQuerySchema = pageQuerySchema.extend({
  cursor: facilityIdSchema.optional(),
  /** Part of a name, its initial consonants, or an id. */
  q: searchTextSchema.optional(),
  kind: z.enum(FACILITY_KINDS).optional(),
  closed: flagSchema.optional(),
  overridden: flagSchema.optional(),
});
export type StaffFacilityQuery = z.output<typeof staffFacilityQuerySchema>;

export const facilityStaffEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/facilities',
    summary: 'Search facilities, closed ones included',
    access: 'operator',
    query: staffFacilityQuerySchema,
    response: createListSchema(staffFacilitySchema),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/facilities/:id',
    summary: 'Get a facility for editing',
    access: 'operator',
    params: facilityParamsSchema,
    response: staffFacilitySchema,
  }),
  update: defineEndpoint({
    method: 'PATCH',
    path: '/v1/staff/facilities/:id',
    summary: "Override a facility's hours, phone or screenings",
    access: 'operator',
    params: facilityParamsSchema,
    body: facilityEditSchema,
    response: staffFacilitySchema,
  }),
};
