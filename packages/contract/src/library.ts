import { z } from 'zod';
import { provenanceSchema } from './content';
import { defineEndpoint } from './endpoint';
import {
  createListSchema,
  flagSchema,
  idParamsSchema,
  languageSchema,
  pageQuerySchema,
  searchTextSchema,
  specialtySchema,
} from './schemas';

/** `stream` is a media file or playlist. `embed` is the web page of an embedded player. */
export const PLAYBACK_KINDS = ['stream', 'embed'] as const;

/** `language` differs from the request's when the content has no translation in it. */
const localizedItemSchema = z.object({ id: z.string(), language: languageSchema });

const articleSummarySchema = localizedItemSchema.extend({
  title: z.string(),
  summary: z.string(),
  specialty: specialtySchema.nullable(),
  isMedicationGuide: z.boolean(),
  publishedAt: z.iso.datetime(),
});
export type ArticleSummary = z.output<typeof articleSummarySchema>;

const articleSchema = articleSummarySchema.extend({
  /** Markdown. */
  body: z.string(),
  ...provenanceSchema.shape,
});
export type Article = z.output<typeof articleSchema>;

/** A guide with no aliases is a general one. */
const medicationGuideSchema = articleSummarySchema.extend({ guideAliases: z.array(z.string()) });
export type MedicationGuide = z.output<typeof medicationGuideSchema>;

const videoSummarySchema = localizedItemSchema.extend({
  title: z.string(),
  description: z.string(),
  specialty: specialtySchema.nullable(),
  durationSec: z.int(),
});
export type VideoSummary = z.output<typeof videoSummarySchema>;

const videoSchema = videoSummarySchema.extend({
  /** Absolute, or root-relative to the API. */
  streamUrl: z.string(),
  playback: z.enum(PLAYBACK_KINDS),
  tags: z.array(z.string()),
  ...provenanceSchema.shape,
});
export type Video = z.output<typeof videoSchema>;

const diseaseSummarySchema = localizedItemSchema.extend({
  name: z.string(),
  aliases: z.array(z.string()),
  specialty: specialtySchema,
  symptoms: z.array(z.string()),
});
export type DiseaseSummary = z.output<typeof diseaseSummarySchema>;

const diseaseSchema = diseaseSummarySchema.extend({
  /** Markdown. */
  overview: z.string(),
  /** Markdown. */
  care: z.string(),
  seekCare: z.object({
    routine: z.array(z.string()),
    today: z.array(z.string()),
    emergency: z.array(z.string()),
  }),
  relatedArticleIds: z.array(z.string()),
  relatedVideoIds: z.array(z.string()),
  relatedArticles: z.array(articleSummarySchema),
  relatedVideos: z.array(videoSummarySchema),
  ...provenanceSchema.shape,
});
export type Disease = z.output<typeof diseaseSchema>;

const specialtyIndexSchema = z.object({
  /** Sorted by name. */
  diseases: z.array(diseaseSummarySchema),
  /** The most common symptom comes first. */
  symptoms: z.array(z.object({ name: z.string(), diseaseIds: z.array(z.string()) })),
});
export type SpecialtyIndex = z.output<typeof specialtyIndexSchema>;

const librarySearchResultSchema = z.object({
  /** Matched by name or alias. */
  diseases: z.array(diseaseSummarySchema),
  /** The other diseases whose symptoms match. The matching symptoms are listed first. */
  diseasesBySymptom: z.array(diseaseSummarySchema),
  articles: z.array(articleSummarySchema),
  videos: z.array(videoSummarySchema),
});
export type LibrarySearchResult = z.output<typeof librarySearchResultSchema>;

const articleQuerySchema = pageQuerySchema.extend({
  featured: flagSchema.optional(),
  isMedicationGuide: flagSchema.optional(),
});
export type ArticleQuery = z.output<typeof articleQuerySchema>;

export const libraryEndpoints = {
  listSpecialties: defineEndpoint({
    method: 'GET',
    path: '/v1/encyclopedia',
    summary: 'List the specialties that have published diseases',
    access: 'public',
    response: createListSchema(z.object({ specialty: specialtySchema, diseaseCount: z.int() })),
  }),
  getSpecialtyIndex: defineEndpoint({
    method: 'GET',
    path: '/v1/encyclopedia/:specialty',
    summary: 'Browse a specialty by disease and by symptom',
    access: 'public',
    params: z.object({ specialty: specialtySchema }),
    response: specialtyIndexSchema,
  }),
  getDisease: defineEndpoint({
    method: 'GET',
    path: '/v1/diseases/:id',
    summary: 'Get a disease with its related articles and videos',
    access: 'public',
    params: idParamsSchema,
    response: diseaseSchema,
  }),
  listArticles: defineEndpoint({
    method: 'GET',
    path: '/v1/articles',
    summary: 'List articles, newest first',
    access: 'public',
    query: articleQuerySchema,
    response: createListSchema(articleSummarySchema),
  }),
  getArticle: defineEndpoint({
    method: 'GET',
    path: '/v1/articles/:id',
    summary: 'Get an article',
    access: 'public',
    params: idParamsSchema,
    response: articleSchema,
  }),
  listMedicationGuides: defineEndpoint({
    method: 'GET',
    path: '/v1/medication-guides',
    summary: 'List every medication guide with the names that it matches',
    access: 'public',
    response: createListSchema(medicationGuideSchema),
  }),
  listVideos: defineEndpoint({
    method: 'GET',
    path: '/v1/videos',
    summary: 'List videos, newest first',
    access: 'public',
    query: pageQuerySchema,
    response: createListSchema(videoSummarySchema),
  }),
  getVideo: defineEndpoint({
    method: 'GET',
    path: '/v1/videos/:id',
    summary: 'Get a video',
    access: 'public',
    params: idParamsSchema,
    response: videoSchema,
  }),
  search: defineEndpoint({
    method: 'GET',
    path: '/v1/search',
    summary: 'Search diseases, symptoms, articles and videos in either language',
    access: 'public',
    query: z.object({ q: searchTextSchema.default('') }),
    response: librarySearchResultSchema,
  }),
};
