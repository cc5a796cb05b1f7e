import { getQueryTokens } from '@salpim/domain/search-tokens';
import { inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Executor } from './client';

const SCANNED_ROWS_PER_RESULT = 150;
// With fewer matches than this among the first rows, the scan is unlikely to fill a page.
const DENSITY_PROBE = { rowCount: 600, matchCount: 5 };

// Tokens hold only letters, digits, "-" and ":", so quoting needs no escapes.
const quoteToken = (token: string) => `'${token}'`;

export function toTsvector(tokens: string[]): string {
  return tokens.map(quoteToken).join(' ');
}

/** Builds a tsquery that matches every token of at least one group. */
export function toTsquery(...tokenGroups: string[][]): string {
  return tokenGroups.map((tokens) => tokens.map(quoteToken).join(' & ')).join(' | ');
}

/** Returns "" for text with no letter or digit, which matches nothing. */
export function toSearchTsquery(searchText: string, requiredTokens: string[] = []): string {
  const tokens = getQueryTokens(searchText);
  return tokens.length > 0 ? toTsquery([...tokens, ...requiredTokens]) : '';
}

interface TokenSearch {
  from: SQLWrapper;
  idColumn: PgColumn;
  tokensColumn: PgColumn;
  tsquery: string;
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
}

/**
 * Returns a condition that selects the first `limit` matches.
 *
 * A GIN index yields matches in no order, which is slow for common words, and an ordered scan is
 * slow for rare ones. The planner cannot tell which a combination of words is. So a bounded ordered
 * scan runs first. If it does not fill the page, matches are sparse and the index is cheap.
 */
export async function findTokenMatches(db: Executor, search: TokenSearch): Promise<SQL> {
  const { from, idColumn, tokensColumn, tsquery, where = sql`true`, limit } = search;
  if (!tsquery) return sql`false`;
  const order = sql.join(search.orderBy, sql`, `);

  // `scanned` is read lazily and only once, so a failed probe ends the scan early.
  const scanned = await db.execute<{ id: string }>(sql`
    with scanned as materialized (
      select ${idColumn} as id, ${tokensColumn} @@ ${tsquery}::tsquery as is_match
      from ${from} where ${where} order by ${order} limit ${limit * SCANNED_ROWS_PER_RESULT}
    ), probe as (
      select from (select is_match from scanned limit ${DENSITY_PROBE.rowCount}) as first_rows
      where is_match limit ${DENSITY_PROBE.matchCount}
    )
    select id from scanned
    where is_match and (select count(*) from probe) = ${DENSITY_PROBE.matchCount} limit ${limit}`);
  const scannedIds = scanned.rows.map((row) => row.id);
  if (scannedIds.length === limit) return inArray(idColumn, scannedIds);

  // With no LIMIT, and the tsquery hidden in a subquery, the planner chooses the GIN index.
  const indexed = await db.execute<{ ids: string[] | null }>(sql`
    select (array_agg(${idColumn} order by ${order}))[1:${limit}] as ids
    from ${from} where ${where} and ${tokensColumn} @@ (select ${tsquery}::tsquery)`);
  return inArray(idColumn, indexed.rows[0]?.ids ?? []);
}
