import type { ContentListItem, ContentQuery, ContentState } from '@salpim/contract/library-staff';
import type { Page } from '@salpim/contract/schemas';
import { LANGUAGES, type Language } from '@salpim/domain/language';
import { resolveTranslation } from '@salpim/domain/translations';
import { and, inArray, isNotNull, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/client';
import { createKeyset } from '../../db/keyset';
import { equalsIfDefined } from '../../db/rows';
import type { LibraryTable } from '../../db/schema/library';
import { orderByIds } from './content-sql';
import { matchesContent } from './search-text';

type LibraryRow = LibraryTable['$inferSelect'];

export function toContentState(row: LibraryRow): ContentState {
  return {
    id: row.id,
    version: row.version,
    status: row.status,
    isModelWritten: row.isModelWritten,
    reviewedAt: row.reviewedAt?.toISOString() ?? null,
    publishedAt: row.publishedAt?.toISOString() ?? null,
    updatedAt: row.updatedAt.toISOString(),
  };
}

function toListItem(row: LibraryRow, language: Language): ContentListItem {
  const translation = resolveTranslation<{ name: string } | { title: string }>(
    row.translations,
    language,
  );
  return {
    ...toContentState(row),
    title: 'name' in translation ? translation.name : translation.title,
    languages: LANGUAGES.filter((candidate) => row.translations[candidate]),
    specialty: row.specialty,
    ...('featured' in row && { featured: row.featured, isMedicationGuide: row.isMedicationGuide }),
    ...('durationSec' in row && { durationSec: row.durationSec }),
  };
}

export async function listContent(
  db: Executor,
  table: LibraryTable,
  { query, language }: { query: ContentQuery; language: Language },
  extraCondition?: SQL,
): Promise<Page<ContentListItem>> {
  const keyset = createKeyset('desc', { createdAt: table.createdAt, id: table.id });
  const rows = await db
    .select()
    .from(table)
    .where(
      and(
        query.q ? matchesContent(table, query.q) : undefined,
        equalsIfDefined(table.status, query.status),
        equalsIfDefined(table.specialty, query.specialty),
        equalsIfDefined(isNotNull(table.reviewedAt), query.isReviewed),
        extraCondition,
        keyset.getCondition(query.cursor),
      ),
    )
    .orderBy(...keyset.orderBy)
    .limit(query.limit + 1);
  return keyset.toPage(rows, query.limit, (row) => toListItem(row, language));
}

/** Keeps the order of `ids`, and skips those that do not exist. */
export async function listContentByIds(
  db: Executor,
  table: LibraryTable,
  ids: string[],
  language: Language,
): Promise<ContentListItem[]> {
  const rows = await db
    .select()
    .from(table)
    .where(inArray(table.id, ids))
    .orderBy(orderByIds(table, ids));
  return rows.map((row) => toListItem(row, language));
}
