import { toSearchKey } from '@salpim/domain/text';
import type { IndexEntry } from './index-entry';

export interface NamePattern {
  /** The entry field in which `key` must occur. */
  field: 'nameKey' | 'nameInitials';
  key: string;
}

const INITIALS_PATTERN = /^[ㄱ-ㅎ]+$/;

export function parseNamePattern(text: string): NamePattern {
  const key = toSearchKey(text);
  return { field: INITIALS_PATTERN.test(key) ? 'nameInitials' : 'nameKey', key };
}

export function matchesName(entry: IndexEntry, { field, key }: NamePattern): boolean {
  return entry[field].includes(key);
}

// Marks both ends of a name. Search keys contain no whitespace, so it cannot occur inside one.
const BOUNDARY = ' ';

/** Returns each UTF-16 code unit and each adjacent pair as an integer, which hashes quickly. */
function listNgrams(text: string): number[] {
  const ngrams: number[] = [];
  for (let index = 0; index < text.length; index++) {
    const codeUnit = text.charCodeAt(index);
    ngrams.push(codeUnit);
    if (index > 0) ngrams.push((text.charCodeAt(index - 1) << 16) | codeUnit);
  }
  return ngrams;
}

/** An inverted index of unigrams and bigrams, which unlike trigrams cover short Korean words. */
export function createNameIndex() {
  const allEntries: IndexEntry[] = [];
  const entriesByNgram = new Map<number, IndexEntry[]>();

  function listEntriesWithRarestNgram(text: string): IndexEntry[] {
    return listNgrams(text)
      .map((ngram) => entriesByNgram.get(ngram) ?? [])
      .reduce(
        (shortest, entries) => (entries.length < shortest.length ? entries : shortest),
        allEntries,
      );
  }

  return {
    addEntry(entry: IndexEntry): void {
      allEntries.push(entry);
      for (const ngram of listNgrams(BOUNDARY + entry.nameKey + BOUNDARY + entry.nameInitials)) {
        const entries = entriesByNgram.get(ngram);
        if (!entries) entriesByNgram.set(ngram, [entry]);
        else if (entries[entries.length - 1] !== entry) entries.push(entry);
      }
    },

    /** Returns a superset of the entries that match, in insertion order. */
    listCandidates: ({ key }: NamePattern) => listEntriesWithRarestNgram(key),

    listExactMatches: ({ key }: NamePattern) =>
      listEntriesWithRarestNgram(BOUNDARY + key + BOUNDARY).filter(
        (entry) => entry.nameKey === key,
      ),
  };
}

export type NameIndex = ReturnType<typeof createNameIndex>;
