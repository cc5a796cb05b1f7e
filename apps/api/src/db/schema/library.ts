import { PLAYBACK_KINDS, type Article, type Disease, type Video } from '@salpim/contract/library';
import { SPECIALTIES } from '@salpim/domain/specialties';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createContentColumns } from './content-columns';

type DiseaseTranslation = Pick<
  Disease,
  'name' | 'aliases' | 'symptoms' | 'overview' | 'care' | 'seekCare'
>;
type ArticleTranslation = Pick<Article, 'title' | 'summary' | 'body'>;
type VideoTranslation = Pick<Video, 'title' | 'description'>;

/**
 * The values of `fields` in every language, as the text of one JSON array. Searches read this
 * short column instead of decompressing each row's translations.
 */
function createSearchColumn(...fields: string[]) {
  const arrays = fields.map((field) => `jsonb_path_query_array(translations, '$.*.${field}[*]')`);
  return text()
    .notNull()
    .generatedAlwaysAs(sql.raw(`(${arrays.join(' || ')})::text`));
}

// Public lists page by `published_at`, which a cursor cannot hold as null.
const HAS_PUBLICATION_DATE = sql`status = 'draft' or published_at is not null`;

export const diseases = pgTable(
  'diseases',
  {
    ...createContentColumns<DiseaseTranslation>(),
    specialty: text({ enum: SPECIALTIES }).notNull(),
    /** In display order. Readers skip the ids of deleted items. */
    relatedArticleIds: uuid().array().notNull().default([]),
    relatedVideoIds: uuid().array().notNull().default([]),
    searchTitles: createSearchColumn('name', 'aliases'),
    searchDetails: createSearchColumn('symptoms'),
  },
  (table) => [index().on(table.status, table.specialty), index().on(table.createdAt, table.id)],
);

export const articles = pgTable(
  'articles',
  {
    ...createContentColumns<ArticleTranslation>(),
    specialty: text({ enum: SPECIALTIES }),
    featured: boolean().notNull().default(false),
    isMedicationGuide: boolean().notNull().default(false),
    guideAliases: text().array().notNull().default([]),
    searchTitles: createSearchColumn('title'),
    searchDetails: createSearchColumn('summary'),
  },
  (table) => [
    index().on(table.status, table.publishedAt, table.id),
    index().on(table.createdAt, table.id),
    check('articles_publication_date', HAS_PUBLICATION_DATE),
  ],
);

export const videos = pgTable(
  'videos',
  {
    ...createContentColumns<VideoTranslation>(),
    specialty: text({ enum: SPECIALTIES }),
    streamUrl: text().notNull(),
    playback: text({ enum: PLAYBACK_KINDS }).notNull().default('stream'),
    durationSec: integer().notNull(),
    tags: text().array().notNull().default([]),
    searchTitles: createSearchColumn('title'),
    searchDetails: createSearchColumn('description'),
  },
  (table) => [
    index().on(table.status, table.publishedAt, table.id),
    index().on(table.createdAt, table.id),
    check('videos_publication_date', HAS_PUBLICATION_DATE),
  ],
);

export type LibraryTable = typeof diseases | typeof articles | typeof videos;
