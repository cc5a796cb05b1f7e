import { z } from 'zod';
import { contentStatusSchema, versionSchema } from './content';
import { defineEndpoint } from './endpoint';
import { articleInputSchema, diseaseInputSchema, videoInputSchema } from './library-inputs';
import {
  createListSchema,
  flagSchema,
  idParamsSchema,
  idSchema,
  languageSchema,
  okSchema,
  pageQuerySchema,
  searchTextSchema,
  specialtySchema,
} from './schemas';

// Two bodies of the maximum length, in four-byte characters, with room for the other fields.
const MAX_CONTENT_BYTES = 256 * 1024;

const contentStateSchema = z.object({
  id: z.string(),
  version: versionSchema,
  status: contentStatusSchema,
  isModelWritten: z.boolean(),
  reviewedAt: z.iso.datetime().nullable(),
  publishedAt: z.iso.datetime().nullable(),
  updatedAt: z.iso.datetime(),
});
export type ContentState = z.output<typeof contentStateSchema>;

const contentListItemSchema = contentStateSchema.extend({
  /** The name of a disease, or the title of an article or video. */
  title: z.string(),
  languages: z.array(languageSchema),
  specialty: specialtySchema.nullable(),
  /** Articles only. */
  featured: z.boolean().optional(),
  isMedicationGuide: z.boolean().optional(),
  /** Videos only. */
  durationSec: z.int().optional(),
});
export type ContentListItem = z.output<typeof contentListItemSchema>;

const contentQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.optional(),
  status: contentStatusSchema.optional(),
  specialty: specialtySchema.optional(),
  isReviewed: flagSchema.optional(),
});
export type ContentQuery = z.output<typeof contentQuerySchema>;

/** An absent field keeps its current value. */
const requestedStateSchema = z.object({
  status: contentStatusSchema.optional(),
  isReviewed: z.boolean().optional(),
});
export type RequestedState = z.output<typeof requestedStateSchema>;

const stateChangeSchema = requestedStateSchema.extend({ version: versionSchema });
const articleStateChangeSchema = stateChangeSchema.extend({ featured: z.boolean().optional() });
export type ContentStateChange = z.output<typeof articleStateChangeSchema>;

const versionedIdSchema = z.object({ id: idSchema, version: versionSchema });
export type VersionedId = z.output<typeof versionedIdSchema>;

const staffDiseaseSchema = diseaseInputSchema.extend({
  ...contentStateSchema.shape,
  relatedArticles: z.array(contentListItemSchema),
  relatedVideos: z.array(contentListItemSchema),
});
export type StaffDisease = z.output<typeof staffDiseaseSchema>;

const staffArticleSchema = articleInputSchema.extend(contentStateSchema.shape);
export type StaffArticle = z.output<typeof staffArticleSchema>;

const staffVideoSchema = videoInputSchema.extend(contentStateSchema.shape);
export type StaffVideo = z.output<typeof staffVideoSchema>;

function defineContentEndpoints<InputShape extends z.ZodRawShape, Detail extends z.ZodType>(
  noun: 'disease' | 'article' | 'video',
  access: 'editor' | 'operator',
  input: z.ZodObject<InputShape>,
  detail: Detail,
) {
  const path = `/v1/staff/${noun}s` as const;
  const item = { path: `${path}/:id`, access, params: idParamsSchema } as const;
  return {
    list: defineEndpoint({
      method: 'GET',
      path,
      summary: `Search ${noun}s, drafts included, newest first`,
      // Editors list videos too, to relate them to a disease.
      access: 'editor',
      query: contentQuerySchema,
      response: createListSchema(contentListItemSchema),
    }),
    create: defineEndpoint({
      method: 'POST',
      path,
      summary: `Create one ${noun}, as a draft unless a status is given`,
      access,
      body: input.extend(requestedStateSchema.shape),
      maxBodyBytes: MAX_CONTENT_BYTES,
      response: detail,
      status: 201,
    }),
    publishMany: defineEndpoint({
      method: 'POST',
      path: `${path}/publish`,
      summary: `Publish several ${noun}s, or none if any of them has changed`,
      access,
      body: z.object({ items: z.array(versionedIdSchema).min(1).max(100) }),
      response: okSchema,
    }),
    get: defineEndpoint({
      ...item,
      method: 'GET',
      summary: `Get one ${noun} in every language`,
      response: detail,
    }),
    update: defineEndpoint({
      ...item,
      method: 'PUT',
      summary: `Replace the content of one ${noun}, and optionally its state`,
      body: input.extend(stateChangeSchema.shape),
      maxBodyBytes: MAX_CONTENT_BYTES,
      response: detail,
    }),
    changeState: defineEndpoint({
      ...item,
      method: 'PATCH',
      summary: `Publish or unpublish one ${noun}, or mark it reviewed`,
      body: stateChangeSchema,
      response: detail,
    }),
    delete: defineEndpoint({
      ...item,
      method: 'DELETE',
      summary: `Delete one ${noun}`,
      query: z.object({ version: z.coerce.number<number>().pipe(versionSchema) }),
      response: okSchema,
    }),
  };
}

export const diseaseStaffEndpoints = defineContentEndpoints(
  'disease',
  'editor',
  diseaseInputSchema,
  staffDiseaseSchema,
);

export const videoStaffEndpoints = defineContentEndpoints(
  'video',
  'operator',
  videoInputSchema,
  staffVideoSchema,
);

const articleEndpoints = defineContentEndpoints(
  'article',
  'editor',
  articleInputSchema,
  staffArticleSchema,
);

export const articleStaffEndpoints = {
  ...articleEndpoints,
  list: defineEndpoint({
    ...articleEndpoints.list,
    query: contentQuerySchema.extend({
      featured: flagSchema.optional(),
      isMedicationGuide: flagSchema.optional(),
    }),
  }),
  changeState: defineEndpoint({ ...articleEndpoints.changeState, body: articleStateChangeSchema }),
};
