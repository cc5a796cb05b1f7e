import { FACILITY_KINDS, SCREENINGS } from '@salpim/domain/facility';
import { z } from 'zod';
import { createQueryListSchema, createQueryNumberSchema, queryInstantSchema } from './query-values';
import { flagSchema, searchTextSchema, specialtySchema } from './schemas';
import { withMessage } from './validation';

export const RADIUS_KM = { min: 1, max: 20, default: 3 } as const;
export const MAX_FACILITY_RESULTS = 200;

const latitudeSchema = createQueryNumberSchema(z.number().min(-90).max(90));
const longitudeSchema = createQueryNumberSchema(z.number().min(-180).max(180));

const boundingBoxSchema = createQueryListSchema(
  z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]).refine(
    ([west, south, east, north]) => west <= east && south <= north,
    withMessage({
      ko: '서, 남, 동, 북 순서로 입력해 주세요.',
      en: 'Give the edges as west, south, east, north.',
    }),
  ),
);

/** Without `kind`, both kinds match. The centre defaults to that of `bbox`, or Seoul City Hall. */
const scopeShape = {
  kind: z.enum(FACILITY_KINDS).optional(),
  lat: latitudeSchema.optional(),
  lng: longitudeSchema.optional(),
};

const INCOMPLETE_CENTER = withMessage(
  { ko: '위도와 경도를 함께 입력해 주세요.', en: 'Give lat and lng together.' },
  ['lat'],
);

function isCenterComplete({ lat, lng }: { lat?: number; lng?: number }): boolean {
  return (lat === undefined) === (lng === undefined);
}

export const facilitySearchQuerySchema = z
  .object({
    ...scopeShape,
    radiusKm: createQueryNumberSchema(z.number().min(RADIUS_KM.min).max(RADIUS_KM.max)).default(
      RADIUS_KM.default,
    ),
    /** Replaces `radiusKm`. Distances are still measured from the centre. */
    bbox: boundingBoxSchema.optional(),
    /** With no centre or `bbox`, an area or station named here becomes the centre. */
    q: searchTextSchema.optional(),
    sundayOpen: flagSchema.optional(),
    openNow: flagSchema.optional(),
    openAt: queryInstantSchema.optional(),
    // The remaining filters are ignored when `kind` is pharmacy.
    specialty: specialtySchema.optional(),
    /** A specialist in the searched specialty is on staff; with none searched, any specialist. */
    specialist: flagSchema.optional(),
    screening: createQueryListSchema(z.array(z.enum(SCREENINGS)).max(SCREENINGS.length)).optional(),
    general: flagSchema.optional(),
    emergency: flagSchema.optional(),
  })
  .refine(isCenterComplete, INCOMPLETE_CENTER);
export type FacilitySearchQuery = z.output<typeof facilitySearchQuerySchema>;

export const nameQuerySchema = z
  .object({
    ...scopeShape,
    q: searchTextSchema,
    /** The maximum number of facilities. */
    limit: createQueryNumberSchema(z.number().int().min(1).max(50)).default(10),
  })
  .refine(isCenterComplete, INCOMPLETE_CENTER);
export type NameQuery = z.output<typeof nameQuerySchema>;

export const areaQuerySchema = z.object({
  q: searchTextSchema.default(''),
  /** Keeps the areas centred in the box. Without `q`, lists its neighbourhoods and stations. */
  bbox: boundingBoxSchema.optional(),
});
export type AreaQuery = z.output<typeof areaQuerySchema>;
