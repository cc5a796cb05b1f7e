import { z } from 'zod';
import { createTextSchema } from './schemas';
import { withMessage } from './validation';

export const CONTENT_STATUSES = ['draft', 'published'] as const;
export const contentStatusSchema = z.enum(CONTENT_STATUSES);
export type ContentStatus = z.output<typeof contentStatusSchema>;

const REFERENCE_LENGTH = { min: 1, max: 500 };

/** Each reference reads "Publisher. Title. https://…". */
export const referencesSchema = z.array(createTextSchema(REFERENCE_LENGTH)).max(20);

/** The version that the editor loaded. A write with a stale version gets `edit_conflict`. */
export const versionSchema = z.int32().min(1);

export function createTranslationsSchema<Translation extends z.ZodType>(translation: Translation) {
  return z.object({ ko: translation.optional(), en: translation.optional() }).refine(
    (translations) => Object.values(translations).some(Boolean),
    withMessage({
      ko: '한국어나 영어 중 하나는 작성해 주세요.',
      en: 'Write it in Korean, English or both.',
    }),
  );
}

export const provenanceSchema = z.object({
  /** The later of the first publication and the last edit. */
  updatedAt: z.iso.datetime(),
  /** True for model-written content until an editor marks it reviewed. */
  isModelWritten: z.boolean(),
  reviewedAt: z.iso.datetime().nullable(),
  references: z.array(z.string()),
});
export type Provenance = z.output<typeof provenanceSchema>;
