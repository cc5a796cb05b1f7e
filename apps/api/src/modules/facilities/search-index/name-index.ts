import { toSearchKey } from '@salpim/domain/text';

export interface NameKeys {
  text: string;
  initials: string;
}

export interface NamePattern {
  type: 'substring' | 'initials' | 'exact';
  key: string;
}

const INITIALS_PATTERN = /^[ㄱ-ㅎ]+$/;
// Marks both ends of a name. Search keys contain no whitespace, so it cannot occur inside one.
const BOUNDARY = ' ';

export function parseNamePattern(text: string): NamePattern {
  const key = toSearchKey(text);
  return { type: INITIALS_PATTERN.test(key) ? 'initials' : 'substring', key };
}

export function matchesName(name: NameKeys, { type, key }: NamePattern): boolean {
  if (type === 'exact') return name.text === key;
  return (type === 'initials' ? name.initials : name.text).includes(key);
}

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
  const allRows: number[] = [];
  const rowsByNgram = new Map<number, number[]>();

  return {
    addRow(row: number, { text, initials }: NameKeys): void {
      allRows.push(row);
      for (const ngram of listNgrams(BOUNDARY + text + BOUNDARY + initials)) {
        const rows = rowsByNgram.get(ngram);
        if (!rows) rowsByNgram.set(ngram, [row]);
        else if (rows[rows.length - 1] !== row) rows.push(row);
      }
    },

    /** Returns the rows with the pattern's rarest n-gram, in insertion order. Not all of them match. */
    listCandidateRows({ type, key }: NamePattern): number[] {
      return listNgrams(type === 'exact' ? BOUNDARY + key + BOUNDARY : key)
        .map((ngram) => rowsByNgram.get(ngram) ?? [])
        .reduce((shortest, rows) => (rows.length < shortest.length ? rows : shortest), allRows);
    },
  };
}

export type NameIndex = ReturnType<typeof createNameIndex>;
