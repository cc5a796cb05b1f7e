import type { Translations } from '@salpim/domain/translations';
import { eq, sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { LibraryTable } from '../../db/schema/library';

export function isPublished(table: LibraryTable): SQL {
  return eq(table.status, 'published');
}

/** Selects a translations column without `fields`, so that lists do not transfer long bodies. */
export function omitTranslationFields<Translation, Field extends keyof Translation & string>(
  column: AnyPgColumn<{ data: Translations<Translation> }>,
  fields: Field[],
): SQL<Translations<Omit<Translation, Field>>> {
  return sql`(
    select jsonb_object_agg(key, value - ${sql.param(fields)}::text[]) from jsonb_each(${column})
  )`;
}

export function orderByIds(table: LibraryTable, ids: string[]): SQL {
  return sql`array_position(${sql.param(ids)}::uuid[], ${table.id})`;
}
