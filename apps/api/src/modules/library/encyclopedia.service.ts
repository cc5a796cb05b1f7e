import type { Disease, DiseaseSummary, SpecialtyIndex } from '@salpim/contract/library';
import type { Language } from '@salpim/domain/language';
import { SPECIALTIES, type Specialty } from '@salpim/domain/specialties';
import { toSearchKey } from '@salpim/domain/text';
import { resolveTranslation } from '@salpim/domain/translations';
import { and, count, eq, inArray } from 'drizzle-orm';
import { requireFound } from '../../common/http-error';
import { toProvenance } from '../../common/provenance';
import type { Executor } from '../../db/client';
import { articles, diseases, videos } from '../../db/schema/library';
import { isPublished, orderByIds } from './content-sql';
import {
  ARTICLE_SUMMARY_COLUMNS,
  DISEASE_SUMMARY_COLUMNS,
  toArticleSummary,
  toDiseaseSummary,
  toVideoSummary,
  VIDEO_SUMMARY_COLUMNS,
} from './summaries';

export async function listSpecialtyCounts(db: Executor) {
  const rows = await db
    .select({ specialty: diseases.specialty, diseaseCount: count() })
    .from(diseases)
    .where(isPublished(diseases))
    .groupBy(diseases.specialty);
  return {
    items: SPECIALTIES.flatMap((specialty) => rows.filter((row) => row.specialty === specialty)),
  };
}

/** Labels that differ only in spacing or case are one symptom. */
function groupBySymptom(summaries: DiseaseSummary[]): SpecialtyIndex['symptoms'] {
  const groups = new Map<string, SpecialtyIndex['symptoms'][number]>();
  for (const { id, symptoms } of summaries) {
    for (const name of symptoms) {
      const group = groups.get(toSearchKey(name)) ?? { name, diseaseIds: [] };
      if (!group.diseaseIds.includes(id)) group.diseaseIds.push(id);
      groups.set(toSearchKey(name), group);
    }
  }
  return [...groups.values()];
}

export async function getSpecialtyIndex(
  db: Executor,
  specialty: Specialty,
  language: Language,
): Promise<SpecialtyIndex> {
  const rows = await db
    .select(DISEASE_SUMMARY_COLUMNS)
    .from(diseases)
    .where(and(isPublished(diseases), eq(diseases.specialty, specialty)));
  const collator = new Intl.Collator(language);
  const summaries = rows
    .map((row) => toDiseaseSummary(row, language))
    .sort((first, second) => collator.compare(first.name, second.name));
  const symptoms = groupBySymptom(summaries).sort(
    (first, second) =>
      second.diseaseIds.length - first.diseaseIds.length ||
      collator.compare(first.name, second.name),
  );
  return { diseases: summaries, symptoms };
}

export async function getDisease(db: Executor, id: string, language: Language): Promise<Disease> {
  const [found] = await db
    .select()
    .from(diseases)
    .where(and(eq(diseases.id, id), isPublished(diseases)));
  const row = requireFound(found);
  const [articleRows, videoRows] = await Promise.all([
    db
      .select(ARTICLE_SUMMARY_COLUMNS)
      .from(articles)
      .where(and(inArray(articles.id, row.relatedArticleIds), isPublished(articles)))
      .orderBy(orderByIds(articles, row.relatedArticleIds)),
    db
      .select(VIDEO_SUMMARY_COLUMNS)
      .from(videos)
      .where(and(inArray(videos.id, row.relatedVideoIds), isPublished(videos)))
      .orderBy(orderByIds(videos, row.relatedVideoIds)),
  ]);
  return {
    id,
    specialty: row.specialty,
    ...resolveTranslation(row.translations, language),
    ...toProvenance(row),
    relatedArticleIds: articleRows.map((article) => article.id),
    relatedVideoIds: videoRows.map((video) => video.id),
    relatedArticles: articleRows.map((article) => toArticleSummary(article, language)),
    relatedVideos: videoRows.map((video) => toVideoSummary(video, language)),
  };
}
