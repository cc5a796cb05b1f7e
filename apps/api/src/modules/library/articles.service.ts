import type {
  Article,
  ArticleQuery,
  ArticleSummary,
  MedicationGuide,
} from '@salpim/contract/library';
import type { Page } from '@salpim/contract/schemas';
import type { Language } from '@salpim/domain/language';
import { resolveTranslation } from '@salpim/domain/translations';
import { and, eq, type SQL } from 'drizzle-orm';
import { requireFound } from '../../common/http-error';
import { toProvenance } from '../../common/provenance';
import type { Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
import { equalsIfDefined } from '../../db/rows';
import { articles } from '../../db/schema/library';
import { isPublished } from './content-sql';
import { ARTICLE_SUMMARY_COLUMNS, toArticleSummary } from './summaries';

const keyset = createKeyset('desc', { publishedAt: articles.publishedAt, id: articles.id });

export function matchesArticleFlags(
  flags: Pick<ArticleQuery, 'featured' | 'isMedicationGuide'>,
): SQL | undefined {
  return and(
    equalsIfDefined(articles.featured, flags.featured),
    equalsIfDefined(articles.isMedicationGuide, flags.isMedicationGuide),
  );
}

export async function listArticles(
  db: Executor,
  query: ArticleQuery,
  language: Language,
): Promise<Page<ArticleSummary>> {
  const rows = await db
    .select(ARTICLE_SUMMARY_COLUMNS)
    .from(articles)
    .where(
      and(isPublished(articles), matchesArticleFlags(query), keyset.getCondition(query.cursor)),
    )
    .orderBy(...keyset.orderBy)
    .limit(query.limit + 1);
  return keyset.toPage(rows, query.limit, (row) => toArticleSummary(row, language));
}

export async function listMedicationGuides(
  db: Executor,
  language: Language,
): Promise<Page<MedicationGuide>> {
  const rows = await db
    .select({ ...ARTICLE_SUMMARY_COLUMNS, guideAliases: articles.guideAliases })
    .from(articles)
    .where(and(isPublished(articles), eq(articles.isMedicationGuide, true)))
    .orderBy(...keyset.orderBy);
  return {
    items: rows.map((row) => ({
      ...toArticleSummary(row, language),
      guideAliases: row.guideAliases,
    })),
  };
}

export async function getArticle(db: Executor, id: string, language: Language): Promise<Article> {
  const [found] = await db
    .select()
    .from(articles)
    .where(and(eq(articles.id, id), isPublished(articles)));
  const row = requireFound(found);
  const { body } = resolveTranslation(row.translations, language);
  return { ...toArticleSummary(row, language), ...toProvenance(row), body };
}
