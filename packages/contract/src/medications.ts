import { MARK_STATUSES, MAX_MARK_COUNT } from '@salpim/domain/medications/dose-log';
import { MAX_REVISION_COUNT, MEDICATION_KINDS } from '@salpim/domain/medications/medication';
import { SYNC_BATCH_SIZE } from '@salpim/domain/medications/replica';
import { UTC_OFFSET_MINUTES } from '@salpim/domain/medications/streak';
import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { leafletIdSchema } from './leaflets';
import { createTextSchema, dateSchema, idSchema, type LengthRange } from './schemas';
import { isStorableText, UNSTORABLE_MESSAGE, withMessage } from './validation';

export const MEDICATION_NAME_LENGTH = { min: 1, max: 200 };
export const DOSE_TEXT_LENGTH = { min: 0, max: 50 };
export const MEMO_LENGTH = { min: 0, max: 500 };
export const MAX_TIMES_PER_DAY = 6;
export const MAX_MEDICATION_COUNT = 200;

// Checked here as well as for the whole request, so that it refuses one record and not its batch.
function createRecordTextSchema(length: LengthRange) {
  return createTextSchema(length).refine(isStorableText, withMessage(UNSTORABLE_MESSAGE));
}

const hasNoDuplicates = (values: unknown[]) => new Set(values).size === values.length;

const epochMsSchema = z.int().min(0).max(Date.UTC(2200, 0));
const clockTimeSchema = z.iso.time({ precision: -1 });
const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);

export const medicationScheduleSchema = z
  .object({
    doseText: createRecordTextSchema(DOSE_TEXT_LENGTH),
    times: z
      .array(clockTimeSchema)
      .min(1)
      .max(MAX_TIMES_PER_DAY)
      .refine(
        hasNoDuplicates,
        withMessage({ ko: '같은 시간이 두 번 들어 있어요.', en: 'The same time is listed twice.' }),
      )
      .overwrite((times) => [...times].sort()),
    daysOfWeek: z
      .array(z.int().min(0).max(6))
      .refine(
        (weekdays) => weekdays.length > 0,
        withMessage({ ko: '요일을 하나 이상 골라 주세요.', en: 'Choose at least one day.' }),
      )
      .refine(hasNoDuplicates)
      .overwrite((weekdays) => [...weekdays].sort()),
    startDate: dateSchema,
    endDate: dateSchema.nullable(),
    active: z.boolean(),
  })
  .refine(
    ({ startDate, endDate }) => endDate === null || endDate >= startDate,
    withMessage(
      { ko: '종료일이 시작일보다 빨라요.', en: 'The end date is before the start date.' },
      ['endDate'],
    ),
  );

export const supplySchema = z.object({
  unitCount: z.number().min(0).max(2000),
  unitsPerDose: z.number().min(0.25).max(200),
  countedAt: epochMsSchema,
});

export const medicationDetailsSchema = z.object({
  name: createRecordTextSchema(MEDICATION_NAME_LENGTH),
  kind: z.enum(MEDICATION_KINDS),
  memo: createRecordTextSchema(MEMO_LENGTH),
  product: z
    .object({
      id: leafletIdSchema,
      ingredients: z.array(createRecordTextSchema({ min: 1, max: 200 })).max(60),
    })
    .nullable(),
  supply: supplySchema.nullable(),
});

const revisionSchema = z.object({
  editedAt: epochMsSchema,
  effectiveAfter: localDateTimeSchema,
  schedule: medicationScheduleSchema,
});

const medicationRecordSchema = z.union([
  z.object({ id: idSchema, deletedAt: localDateTimeSchema }),
  medicationDetailsSchema.extend({
    id: idSchema,
    editedAt: epochMsSchema,
    revisions: z.array(revisionSchema).min(1).max(MAX_REVISION_COUNT),
  }),
]);

const doseLogSchema = z.object({
  medicationId: idSchema,
  date: dateSchema,
  time: clockTimeSchema,
  marks: z
    .array(z.object({ loggedAt: epochMsSchema, status: z.enum(MARK_STATUSES) }))
    .min(1)
    .max(MAX_MARK_COUNT),
});

/** An invalid record parses as null, so that the rest of its batch is still stored. */
function createBatchSchema<Item extends z.ZodType>(item: Item, maxLength: number) {
  return z
    .array(z.union([item, z.unknown().transform(() => null)]))
    .max(maxLength)
    .default([]);
}

const syncCursorSchema = z.object({ medications: z.int().min(0), doseLogs: z.int().min(0) });
export type SyncCursor = z.output<typeof syncCursorSchema>;
export const INITIAL_SYNC_CURSOR: SyncCursor = { medications: 0, doseLogs: 0 };

const syncRequestSchema = z.object({
  /** The account that the phone's records belong to. Any other caller is refused. */
  userId: idSchema.optional(),
  cursor: syncCursorSchema.default(INITIAL_SYNC_CURSOR),
  utcOffsetMinutes: z.int().min(UTC_OFFSET_MINUTES.min).max(UTC_OFFSET_MINUTES.max),
  medications: createBatchSchema(medicationRecordSchema, SYNC_BATCH_SIZE.medications),
  doseLogs: createBatchSchema(doseLogSchema, SYNC_BATCH_SIZE.doseLogs),
});
export type SyncRequest = z.output<typeof syncRequestSchema>;

const recordResultSchema = z.enum([
  'accepted',
  'invalid',
  'limit_reached',
  'unknown_medication',
  'future_dose',
]);
export type RecordResult = z.output<typeof recordResultSchema>;

const streakSchema = z.object({
  startDate: dateSchema,
  firstSeenDates: z.record(z.string(), dateSchema),
  lastAwardDate: dateSchema.nullable(),
});
export type Streak = z.output<typeof streakSchema>;

const syncResponseSchema = z.object({
  /** One result for each record of the request, in its order. */
  results: z.object({
    medications: z.array(recordResultSchema),
    doseLogs: z.array(recordResultSchema),
  }),
  medications: z.array(medicationRecordSchema),
  doseLogs: z.array(doseLogSchema),
  cursor: syncCursorSchema,
  hasMore: z.boolean(),
  streak: streakSchema,
  pointsEarned: z.int(),
  serverTime: epochMsSchema,
});
export type SyncResponse = z.output<typeof syncResponseSchema>;

export const medicationEndpoints = {
  sync: defineEndpoint({
    method: 'POST',
    path: '/v1/medications/sync',
    summary: 'Merge changed medicines and dose logs, and read a page of changes after the cursor',
    access: 'member',
    body: syncRequestSchema,
    // A full batch of the largest valid records is under 2 MB.
    maxBodyBytes: 2 * 1024 * 1024,
    response: syncResponseSchema,
  }),
};
