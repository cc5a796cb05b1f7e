import { toSearchKey } from '@salpim/domain/text';
import { getOrCreate } from '../maps';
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

/** Returns each pair of adjacent UTF-16 code units as one integer, which hashes faster than a string. */
function listBigrams(text: string): number[] {
  const bigrams: number[] = [];
  for (let index = 1; index < text.length; index++) {
    bigrams.push((text.charCodeAt(index - 1) << 16) | text.charCodeAt(index));
  }
  return bigrams;
}

/** An inverted index of bigrams, which unlike trigrams cover two-syllable Korean words. */
export function createNameIndex() {
  const allEntries: IndexEntry[] = [];
  const entriesByBigram = new Map<number, IndexEntry[]>();

  return {
    addEntry(entry: IndexEntry): void {
      allEntries.push(entry);
      for (const bigram of [...listBigrams(entry.nameKey), ...listBigrams(entry.nameInitials)]) {
        const entries = getOrCreate(entriesByBigram, bigram, () => []);
        if (entries.at(-1) !== entry) entries.push(entry);
      }
    },

    /** Returns a superset of the matches: the entries that contain the pattern's rarest bigram. */
    listCandidates({ key }: NamePattern): IndexEntry[] {
      return listBigrams(key)
        .map((bigram) => entriesByBigram.get(bigram) ?? [])
        .reduce(
          (shortest, entries) => (entries.length < shortest.length ? entries : shortest),
          allEntries,
        );
    },
  };
}

export type NameIndex = ReturnType<typeof createNameIndex>;
