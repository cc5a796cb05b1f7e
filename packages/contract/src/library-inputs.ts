import { z } from 'zod';
import { createTranslationsSchema, referencesSchema } from './content';
import { PLAYBACK_KINDS } from './library';
import { createTextSchema, idSchema, specialtySchema, type LengthRange } from './schemas';
import { withMessage } from './validation';

export const CONTENT_LENGTHS = {
  title: { min: 1, max: 120 },
  summary: { min: 1, max: 400 },
  body: { min: 1, max: 20_000 },
  section: { min: 1, max: 5000 },
  description: { min: 1, max: 2000 },
  sentence: { min: 1, max: 300 },
  label: { min: 1, max: 80 },
} satisfies Record<string, LengthRange>;

const MAX_VIDEO_DURATION_SEC = 6 * 60 * 60;

const removeDuplicates = (values: string[]) => [...new Set(values)];

function createTextListSchema(length: LengthRange, maxCount: number) {
  return z.array(createTextSchema(length)).max(maxCount).overwrite(removeDuplicates);
}

const titleSchema = createTextSchema(CONTENT_LENGTHS.title);
const warningSignsSchema = createTextListSchema(CONTENT_LENGTHS.sentence, 12).default([]);
const relatedIdsSchema = z.array(idSchema).max(12).overwrite(removeDuplicates).default([]);

export const diseaseInputSchema = z.object({
  specialty: specialtySchema,
  translations: createTranslationsSchema(
    z.object({
      name: titleSchema,
      aliases: createTextListSchema(CONTENT_LENGTHS.label, 20).default([]),
      symptoms: createTextListSchema(CONTENT_LENGTHS.label, 20).min(1),
      overview: createTextSchema(CONTENT_LENGTHS.section),
      care: createTextSchema(CONTENT_LENGTHS.section),
      seekCare: z
        .object({
          routine: warningSignsSchema,
          today: warningSignsSchema,
          emergency: warningSignsSchema,
        })
        .prefault({}),
    }),
  ),
  references: referencesSchema.default([]),
  relatedArticleIds: relatedIdsSchema,
  relatedVideoIds: relatedIdsSchema,
});
export type DiseaseInput = z.output<typeof diseaseInputSchema>;

export const articleInputSchema = z.object({
  specialty: specialtySchema.nullable().default(null),
  translations: createTranslationsSchema(
    z.object({
      title: titleSchema,
      summary: createTextSchema(CONTENT_LENGTHS.summary),
      body: createTextSchema(CONTENT_LENGTHS.body),
    }),
  ),
  references: referencesSchema.default([]),
  featured: z.boolean().default(false),
  isMedicationGuide: z.boolean().default(false),
  /** The product and ingredient names that a medication guide matches exactly. */
  guideAliases: createTextListSchema(CONTENT_LENGTHS.label, 100).default([]),
});
export type ArticleInput = z.output<typeof articleInputSchema>;

// iOS and Android block cleartext HTTP, so such an address would never play.
const httpsUrlSchema = z.url().regex(/^https:\/\//);
const ROOT_RELATIVE_PATH_PATTERN = /^\/[\w-][^\s\\]*$/;

const streamUrlSchema = z
  .string()
  .trim()
  .max(2000)
  .refine(
    (url) => ROOT_RELATIVE_PATH_PATTERN.test(url) || httpsUrlSchema.safeParse(url).success,
    withMessage({
      ko: 'https://로 시작하는 주소나 /로 시작하는 이 서버의 경로를 입력해 주세요.',
      en: 'Enter an address that starts with https://, or a path on this server that starts with /.',
    }),
  );

export const videoInputSchema = z.object({
  specialty: specialtySchema.nullable().default(null),
  translations: createTranslationsSchema(
    z.object({ title: titleSchema, description: createTextSchema(CONTENT_LENGTHS.description) }),
  ),
  references: referencesSchema.default([]),
  streamUrl: streamUrlSchema,
  playback: z.enum(PLAYBACK_KINDS).default('stream'),
  durationSec: z.int().min(1).max(MAX_VIDEO_DURATION_SEC),
  tags: createTextListSchema(CONTENT_LENGTHS.label, 12).default([]),
});
export type VideoInput = z.output<typeof videoInputSchema>;
