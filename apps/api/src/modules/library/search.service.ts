import type { DiseaseSummary, LibrarySearchResult } from '@salpim/contract/library';
import type { Language } from '@salpim/domain/language';
import { and, not, type SQL } from 'drizzle-orm';
import type { PgSelect } from 'drizzle-orm/pg-core';
import type { Executor } from '../../db/client';
import { articles, diseases, videos, type LibraryTable } from '../../db/schema/library';
import { isPublished } from './content-sql';
import { matchesContent, matchesEveryWord, orderByRelevance } from './search-text';
import { toWordPatterns } from './search-words';
import {
  ARTICLE_SUMMARY_COLUMNS,
  DISEASE_SUMMARY_COLUMNS,
  toArticleSummary,
  toDiseaseSummary,
  toVideoSummary,
  VIDEO_SUMMARY_COLUMNS,
} from './summaries';

const MAX_RESULTS_PER_GROUP = 20;

function moveMatchingSymptomsFirst(disease: DiseaseSummary, text: string): DiseaseSummary {
  const pattern = new RegExp(toWordPatterns(text).join('|'), 'i');
  const matching = disease.symptoms.filter((symptom) => pattern.test(symptom));
  return { ...disease, symptoms: [...new Set([...matching, ...disease.symptoms])] };
}

export async function searchLibrary(
  db: Executor,
  text: string,
  language: Language,
): Promise<LibrarySearchResult> {
  const findBestRows = <Query extends PgSelect>(
    query: Query,
    table: LibraryTable,
    condition?: SQL,
  ) =>
    query
      .where(and(isPublished(table), condition, matchesContent(table, text)))
      .orderBy(...orderByRelevance(table, text))
      .limit(MAX_RESULTS_PER_GROUP);

  const selectDiseases = () => db.select(DISEASE_SUMMARY_COLUMNS).from(diseases).$dynamic();
  const matchesName = matchesEveryWord(diseases.searchTitles, text);
  const [nameRows, symptomRows, articleRows, videoRows] = await Promise.all([
    findBestRows(selectDiseases(), diseases, matchesName),
    findBestRows(selectDiseases(), diseases, not(matchesName)),
    findBestRows(db.select(ARTICLE_SUMMARY_COLUMNS).from(articles).$dynamic(), articles),
    findBestRows(db.select(VIDEO_SUMMARY_COLUMNS).from(videos).$dynamic(), videos),
  ]);
  return {
    diseases: nameRows.map((row) => toDiseaseSummary(row, language)),
    diseasesBySymptom: symptomRows.map((row) =>
      moveMatchingSymptomsFirst(toDiseaseSummary(row, language), text),
    ),
    articles: articleRows.map((row) => toArticleSummary(row, language)),
    videos: videoRows.map((row) => toVideoSummary(row, language)),
  };
}
