import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { LibraryTable } from '../../db/schema/library';

// Korean spacing varies by writer, so any two characters of a word may have a separator between them.
const OPTIONAL_SEPARATOR = "[ '’·-]?";

// The search columns hold JSON text, in which a line break reads "\n".
const WORD_START = String.raw`(^|[^a-z]|\\n)`;

/** Words hold only letters and digits, so they need no escaping in a regular expression. */
function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}

function joinCharacters(word: string): string {
  return Array.from(word).join(OPTIONAL_SEPARATOR);
}

/**
 * Returns one pattern for each word of `text`, valid in both PostgreSQL and JavaScript. Korean
 * matches anywhere, since words compound. English matches the start of a word, in the singular:
 * "flu" must not find "reflux".
 */
export function toWordPatterns(text: string): string[] {
  return [...new Set(splitWords(text))].map((word) =>
    /^[a-z]/.test(word)
      ? WORD_START + joinCharacters(word.replace(/(?<=[a-z]{3})s$/, ''))
      : joinCharacters(word),
  );
}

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
  const phrase = joinCharacters(splitWords(text).join(''));
  return [
    sql`${searchTitles} ~* ${`"${phrase}"`} desc`,
    sql`${searchTitles} ~* ${`"${phrase}`} desc`,
    sql`(${matchesEveryWord(searchTitles, text)})::boolean desc`,
    sql`${searchTitles}, ${id}`,
  ];
}
