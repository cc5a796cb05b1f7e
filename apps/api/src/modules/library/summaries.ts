import type { ArticleSummary, DiseaseSummary, VideoSummary } from '@salpim/contract/library';
import type { Language } from '@salpim/domain/language';
import { resolveTranslation } from '@salpim/domain/translations';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { articles, diseases, videos } from '../../db/schema/library';
import { omitTranslationFields } from './content-sql';

export const DISEASE_SUMMARY_COLUMNS = {
  id: diseases.id,
  specialty: diseases.specialty,
  translations: omitTranslationFields(diseases.translations, ['overview', 'care', 'seekCare']),
};
type DiseaseSummaryRow = SelectResultFields<typeof DISEASE_SUMMARY_COLUMNS>;

export const ARTICLE_SUMMARY_COLUMNS = {
  id: articles.id,
  specialty: articles.specialty,
  isMedicationGuide: articles.isMedicationGuide,
  publishedAt: articles.publishedAt,
  createdAt: articles.createdAt,
  translations: omitTranslationFields(articles.translations, ['body']),
};

export const VIDEO_SUMMARY_COLUMNS = {
  id: videos.id,
  specialty: videos.specialty,
  durationSec: videos.durationSec,
  publishedAt: videos.publishedAt,
  translations: videos.translations,
};

export function toDiseaseSummary(
  row: DiseaseSummaryRow,
  preferredLanguage: Language,
): DiseaseSummary {
  const { language, name, aliases, symptoms } = resolveTranslation(
    row.translations,
    preferredLanguage,
  );
  return { id: row.id, language, name, aliases, symptoms, specialty: row.specialty };
}

export function toArticleSummary(
  row: SelectResultFields<typeof ARTICLE_SUMMARY_COLUMNS>,
  preferredLanguage: Language,
): ArticleSummary {
  const { id, specialty, isMedicationGuide } = row;
  const { language, title, summary } = resolveTranslation(row.translations, preferredLanguage);
  const publishedAt = (row.publishedAt ?? row.createdAt).toISOString();
  return { id, language, title, summary, specialty, isMedicationGuide, publishedAt };
}

export function toVideoSummary(
  row: SelectResultFields<typeof VIDEO_SUMMARY_COLUMNS>,
  preferredLanguage: Language,
): VideoSummary {
  const { id, specialty, durationSec } = row;
  return { id, specialty, durationSec, ...resolveTranslation(row.translations, preferredLanguage) };
}
