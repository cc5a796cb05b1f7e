import type { Leaflet, Product } from '@salpim/contract/leaflets';
import { toSearchKey } from '@salpim/domain/text';
import { eq, like, sql } from 'drizzle-orm';
import { requireFound } from '../../common/http-error';
import type { Executor } from '../../db/client';
import { toContainsPattern } from '../../db/rows';
import { leaflets } from '../../db/schema/leaflets';

const MAX_SUGGESTIONS = 8;

const productColumns = {
  id: leaflets.id,
  name: leaflets.name,
  company: leaflets.company,
  ingredients: leaflets.ingredients,
};

/** Ranks earlier matches first, then shorter names. The table is small enough to scan. */
export async function suggestProducts(db: Executor, text: string): Promise<Product[]> {
  const searchKey = toSearchKey(text);
  if (!searchKey) return [];
  return db
    .select(productColumns)
    .from(leaflets)
    .where(like(leaflets.searchKey, toContainsPattern(searchKey)))
    .orderBy(
      sql`strpos(${leaflets.searchKey}, ${searchKey})`,
      sql`length(${leaflets.searchKey})`,
      leaflets.id,
    )
    .limit(MAX_SUGGESTIONS);
}

export async function getLeaflet(db: Executor, id: string): Promise<Leaflet> {
  const [leaflet] = await db
    .select({
      ...productColumns,
      sections: leaflets.sections,
      source: leaflets.source,
      sourceDate: leaflets.sourceDate,
    })
    .from(leaflets)
    .where(eq(leaflets.id, id));
  return requireFound(leaflet);
}
