import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { LibraryTable } from '../../db/schema/library';
import { toPhrasePattern, toWordPatterns } from './search-words';

export function matchesEveryWord(target: SQLWrapper, text: string): SQL {
  return and(...toWordPatterns(text).map((pattern) => sql`${target} ~* ${pattern}`)) ?? sql`false`;
}

/** Matches titles and aliases, symptoms, summaries and descriptions, guide aliases and tags. */
export function matchesContent(table: LibraryTable, text: string): SQL {
  const targets: SQLWrapper[] = [table.searchTitles, table.searchDetails];
  if ('guideAliases' in table) targets.push(table.guideAliases);
  if ('tags' in table) targets.push(table.tags);
  return matchesEveryWord(sql`concat${targets}`, text);
}

/** Orders by a title or alias that equals `text`, then starts with it, then contains its words. */
export function orderByRelevance({ searchTitles, id }: LibraryTable, text: string): SQL[] {
  const phrase = toPhrasePattern(text);
  return [
    sql`${searchTitles} ~* ${`"${phrase}"`} desc`,
    sql`${searchTitles} ~* ${`"${phrase}`} desc`,
    sql`(${matchesEveryWord(searchTitles, text)})::boolean desc`,
    sql`${searchTitles}, ${id}`,
  ];
}
