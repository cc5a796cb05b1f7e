import { FACILITY_CATEGORIES, FACILITY_KINDS, SCREENINGS } from '@salpim/domain/facility';
import { REGIONS } from '@salpim/domain/regions';
import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { areaQuerySchema, facilitySearchQuerySchema, nameQuerySchema } from './facility-query';
import {
  createListSchema,
  facilityIdSchema,
  pageQuerySchema,
  searchTextSchema,
  specialtySchema,
} from './schemas';

const screeningsSchema = z.array(z.enum(SCREENINGS));

/** A list row. To keep lists small, an optional field is absent when false or empty. */
const facilitySummarySchema = z.object({
  id: facilityIdSchema,
  kind: z.enum(FACILITY_KINDS),
  category: z.enum(FACILITY_CATEGORIES),
  name: z.string(),
  address: z.string(),
  phone: z.string().nullable(),
  lat: z.number(),
  lng: z.number(),
  encodedSchedule: z
    .string()
    .optional()
    .describe(
      'Hours from Sunday to Saturday and on holidays, separated by ";". A field is empty when ' +
        'closed, "?" when not listed and "=" when equal to the previous field.',
    ),
  /** The specialties with a specialist on staff. */
  specialists: z.array(specialtySchema).optional(),
  sundayOpen: z.boolean().optional(),
  hasEmergencyRoom: z.boolean().optional(),
  isSample: z.boolean().optional(),
});
export type FacilitySummary = z.output<typeof facilitySummarySchema>;

const facilityResultSchema = facilitySummarySchema.extend({ distanceM: z.int() });
export type FacilityResult = z.output<typeof facilityResultSchema>;

const timeRangeSchema = z.object({ open: z.string(), close: z.string() });

const dataSourceSchema = z.object({
  subject: z.enum(['facility', 'hours', 'screenings', 'phone']),
  source: z.enum(['hira', 'nmc', 'district', 'nhis', 'operator', 'sample']),
  date: z.iso.date(),
});
export type FacilityDataSource = z.output<typeof dataSourceSchema>;

/** Assignable to both `FacilitySummary` and `OpeningSchedule`. */
export const facilitySchema = facilitySummarySchema
  .required({ specialists: true, sundayOpen: true, hasEmergencyRoom: true, isSample: true })
  .extend({
    /** The publisher's type name in Korean, such as 치과의원. */
    typeName: z.string().nullable(),
    website: z.string().nullable(),
    emergencyPhone: z.string().nullable(),
    specialties: z.array(specialtySchema),
    screenings: screeningsSchema,
    hours: z.array(timeRangeSchema.extend({ weekday: z.int() })),
    unknownWeekdays: z.array(z.int()),
    holidayHours: z.array(timeRangeSchema).nullable(),
    sundayNote: z.string().nullable(),
    holidayNote: z.string().nullable(),
    lunchNote: z.string().nullable(),
    bedCount: z.int().nullable(),
    departments: z.array(z.string()),
    sources: z.array(dataSourceSchema),
    /** Set once the facility has closed permanently. Searches omit it from then on. */
    closedAt: z.iso.datetime().nullable(),
    updatedAt: z.iso.datetime(),
  });
export type Facility = z.output<typeof facilitySchema>;

const areaSchema = z.object({
  type: z.enum(['area', 'station']),
  /** The full Korean name, such as "서울특별시 강남구 역삼동" or "강남역". */
  name: z.string(),
  /** The short name in the request's language, such as "역삼동" or "Yeoksam-dong". */
  label: z.string(),
  /** What distinguishes equal labels: the enclosing areas or a station's lines. May be empty. */
  detail: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Set when the text names a specialty or disease after the area, as in "역삼동 소아과". */
  specialty: specialtySchema.optional(),
});
export type Area = z.output<typeof areaSchema>;

const facilitySearchResponseSchema = z.object({
  items: z.array(facilityResultSchema),
  /** More facilities match than `items` holds. */
  isTruncated: z.boolean(),
  /** Facilities omitted only because their hours are not listed; if truncated, up to the last item. */
  unlistedHoursCount: z.int(),
  /** The specialty that `q` names, directly or through a disease. */
  matchedSpecialty: specialtySchema.nullable(),
  /** The areas and stations that `q` names exactly, best first. */
  matchedAreas: z.array(areaSchema),
  /** When `items` is empty: the nearest facilities in the country with `q` in their name. */
  fartherItems: z.array(facilityResultSchema),
});
export type FacilitySearchResponse = z.output<typeof facilitySearchResponseSchema>;

const suggestionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.enum(['specialty', 'disease']),
    label: z.string(),
    specialty: specialtySchema,
  }),
  areaSchema,
  facilityResultSchema.extend({ type: z.literal('facility') }),
]);
export type Suggestion = z.output<typeof suggestionSchema>;

const generalHospitalSchema = facilitySummarySchema.extend({
  region: z.enum(REGIONS).nullable(),
  bedCount: z.int().nullable(),
  departments: z.array(z.string()),
});
export type GeneralHospital = z.output<typeof generalHospitalSchema>;

const directoryQuerySchema = pageQuerySchema.extend({
  cursor: z
    .string()
    .regex(/^\d{1,7}$/)
    .optional(),
  region: z.enum(REGIONS).optional(),
  /** A name, address, department, specialty or disease. */
  q: searchTextSchema.optional(),
});
export type DirectoryQuery = z.output<typeof directoryQuerySchema>;

export const facilityParamsSchema = z.object({ id: facilityIdSchema });

export const facilityEndpoints = {
  search: defineEndpoint({
    method: 'GET',
    path: '/v1/facilities',
    summary: 'Search hospitals and pharmacies, nearest first',
    access: 'public',
    query: facilitySearchQuerySchema,
    response: facilitySearchResponseSchema,
  }),
  suggest: defineEndpoint({
    method: 'GET',
    path: '/v1/facilities/suggestions',
    summary: 'Suggest specialties, diseases, areas, stations and facilities',
    access: 'public',
    query: nameQuerySchema,
    response: createListSchema(suggestionSchema),
  }),
  lookup: defineEndpoint({
    method: 'GET',
    path: '/v1/facilities/lookup',
    summary: 'Find facilities by name anywhere in the country, best match first',
    access: 'public',
    query: nameQuerySchema,
    response: createListSchema(facilityResultSchema),
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/v1/facilities/:id',
    summary: 'Get a hospital or pharmacy',
    access: 'public',
    params: facilityParamsSchema,
    response: facilitySchema,
  }),
  searchAreas: defineEndpoint({
    method: 'GET',
    path: '/v1/areas',
    summary: 'Search areas and stations, best match first',
    access: 'public',
    query: areaQuerySchema,
    response: createListSchema(areaSchema),
  }),
  listGeneralHospitals: defineEndpoint({
    method: 'GET',
    path: '/v1/general-hospitals',
    summary: 'List general and advanced hospitals by region, largest first',
    access: 'public',
    query: directoryQuerySchema,
    response: createListSchema(generalHospitalSchema).extend({
      totalCount: z.int(),
      /** The matches of `q` in each region that has any, regardless of `region`. */
      regions: z.array(z.object({ region: z.enum(REGIONS), count: z.int() })),
    }),
  }),
};
