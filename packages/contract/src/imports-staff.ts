import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { defineErrors } from './errors';
import {
  createListSchema,
  createTextSchema,
  dateSchema,
  idParamsSchema,
  idSchema,
  instantSchema,
  okSchema,
  pageQuerySchema,
  searchTextSchema,
} from './schemas';

export const MAX_IMPORT_FILE_MB = 100;
export const MAX_IMPORT_FILE_BYTES = MAX_IMPORT_FILE_MB * 1024 * 1024;
const MAX_IMPORT_RUN_MB = 300;
export const MAX_IMPORT_RUN_BYTES = MAX_IMPORT_RUN_MB * 1024 * 1024;
export const MAX_IMPORT_RUN_FILES = 300;

export const IMPORT_STATUSES = [
  'draft',
  'previewing',
  'previewed',
  'applying',
  'applied',
  'failed',
] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

/** Poll a run while it has one of these statuses. */
export const ACTIVE_IMPORT_STATUSES: ImportStatus[] = ['previewing', 'applying'];

const localizedTextSchema = z.object({ ko: z.string(), en: z.string() });

const importSummarySchema = z.object({
  files: z.array(
    z.object({
      name: z.string(),
      layout: localizedTextSchema,
      /** Null when neither the file's name nor its rows give a date. */
      releaseDate: dateSchema.nullable(),
      rowCount: z.int(),
    }),
  ),
  changes: z.array(
    z.object({
      dataset: z.enum(['places', 'hours', 'screenings', 'stations', 'leaflets', 'samples']),
      label: localizedTextSchema,
      added: z.int(),
      changed: z.int(),
      unchanged: z.int(),
      /** Places are closed, never deleted. */
      removed: z.int(),
    }),
  ),
  notes: z.array(
    z.object({
      fileName: z.string(),
      code: z.string(),
      kind: z.enum(['skipped', 'unmatched', 'notice']),
      reason: localizedTextSchema,
      count: z.int(),
      examples: z.array(z.string()),
    }),
  ),
  hasChanges: z.boolean(),
});
export type ImportSummary = z.infer<typeof importSummarySchema>;

const importProgressSchema = z.object({
  /** The step under way, counted from 1. */
  step: z.int(),
  stepCount: z.int(),
  label: localizedTextSchema,
});
export type ImportProgress = z.infer<typeof importProgressSchema>;

const importRunListItemSchema = z.object({
  id: idSchema,
  status: z.enum(IMPORT_STATUSES),
  version: z.int(),
  files: z.array(z.object({ id: idSchema, name: z.string(), byteCount: z.int() })),
  progress: importProgressSchema.nullable(),
  failure: localizedTextSchema.nullable(),
  creatorNickname: z.string().nullable(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type ImportRunListItem = z.infer<typeof importRunListItemSchema>;

const importRunSchema = importRunListItemSchema.extend({ summary: importSummarySchema.nullable() });
export type ImportRun = z.infer<typeof importRunSchema>;

const importRunQuerySchema = pageQuerySchema.extend({
  status: z.enum(IMPORT_STATUSES).optional(),
  /** Part of a file name. */
  q: searchTextSchema.optional(),
});
export type ImportRunQuery = z.output<typeof importRunQuerySchema>;

export const importErrors = defineErrors({
  import_empty: { status: 422, ko: '파일을 먼저 올려 주세요.', en: 'Upload a file first.' },
  import_not_previewed: {
    status: 422,
    ko: '미리 보기를 먼저 실행해 주세요.',
    en: 'Run the preview first.',
  },
  import_busy: {
    status: 409,
    ko: '다른 가져오기가 진행 중이에요. 끝난 뒤 다시 시도해 주세요.',
    en: 'Another import is running. Try again when it has finished.',
  },
  import_too_large: {
    status: 413,
    ko: `한 번에 파일 ${MAX_IMPORT_RUN_FILES}개, 합계 ${MAX_IMPORT_RUN_MB}MB까지 가져올 수 있어요.`,
    en: `One import takes at most ${MAX_IMPORT_RUN_FILES} files and ${MAX_IMPORT_RUN_MB} MB.`,
  },
});

export const importStaffEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/imports',
    summary: 'List import runs, newest first',
    access: 'operator',
    query: importRunQuerySchema,
    response: createListSchema(importRunListItemSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/imports',
    summary: 'Create an empty import run',
    access: 'operator',
    response: importRunSchema,
    status: 201,
  }),
  get: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/imports/:id',
    summary: 'Read a run with its progress, summary or failure',
    access: 'operator',
    params: idParamsSchema,
    response: importRunSchema,
  }),
  discard: defineEndpoint({
    method: 'DELETE',
    path: '/v1/staff/imports/:id',
    summary: 'Discard a run that is neither active nor applied',
    access: 'operator',
    params: idParamsSchema,
    response: okSchema,
  }),
  uploadFile: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/imports/:id/files',
    summary: `Add a CSV or xlsx file of up to ${MAX_IMPORT_FILE_MB} MB, replacing one of the same name`,
    access: 'operator',
    params: idParamsSchema,
    query: z.object({ name: createTextSchema({ min: 1, max: 255 }) }),
    upload: true,
    maxBodyBytes: MAX_IMPORT_FILE_BYTES,
    response: importRunSchema,
    status: 201,
  }),
  removeFile: defineEndpoint({
    method: 'DELETE',
    path: '/v1/staff/imports/:id/files/:fileId',
    summary: 'Remove a file from a run',
    access: 'operator',
    params: idParamsSchema.extend({ fileId: idSchema }),
    response: importRunSchema,
  }),
  preview: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/imports/:id/preview',
    summary: 'Start a dry run',
    access: 'operator',
    params: idParamsSchema,
    response: importRunSchema,
    status: 202,
  }),
  apply: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/imports/:id/apply',
    summary: 'Start applying the previewed version of a run',
    access: 'operator',
    params: idParamsSchema,
    body: z.object({ version: z.int32() }),
    response: importRunSchema,
    status: 202,
  }),
};
