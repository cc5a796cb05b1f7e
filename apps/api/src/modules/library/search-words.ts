// Korean spacing varies by writer, so any two characters of a word may have a separator between them.
const OPTIONAL_SEPARATOR = "[ '’·-]?";

// The search columns hold JSON text, in which a line break reads "\n".
const WORD_START = String.raw`(^|[^a-z]|\\n)`;

const HURTS = '아(?:[프픈플픔픕]|파(?!트))';

/** Matches "<body part> hurts" as people say it: 머리가 아파요, 허리 아픔, 배아플때. */
const PAIN_PHRASE_PATTERN = new RegExp(`([가-힣]+?)[이가]? *${HURTS}[가-힣]*(?: 때)?`, 'g');

const PAIN_NAMES = new Map([
  ['머리', '두통'],
  ['배', '복통'],
  ['이', '치통'],
]);

/** Patterns for words that editors and readers choose differently. */
const SYNONYM_PATTERNS = new Map<string, string>([
  ['발열', '열'],
  ['통증', `(통증|${HURTS})`],
  ...Array.from(
    PAIN_NAMES,
    ([bodyPart, name]) => [name, `(${name}|[" ]${bodyPart}가? ?${HURTS})`] as const,
  ),
  ['수면', '(수면|불면|잠)'],
]);

/** Words that describe the question, not its subject, as in "감기 증상" or "symptoms of flu". */
const STOP_WORDS = new Set([
  ...['증상', '초기', '초기증상', '원인', '치료', '치료법', '방법'],
  ...['symptoms', 'signs', 'causes', 'treatment', 'of', 'for', 'the', 'and', 'or', 'my'],
]);

/** Words hold only letters and digits, so they need no escaping in a regular expression. */
function splitWords(text: string): string[] {
  const words =
    text
      .toLowerCase()
      .replace(
        PAIN_PHRASE_PATTERN,
        (_phrase, bodyPart: string) => PAIN_NAMES.get(bodyPart) ?? `${bodyPart} 통증`,
      )
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return keywords.length > 0 ? keywords : words;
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
      : (SYNONYM_PATTERNS.get(word) ?? joinCharacters(word)),
  );
}

export function toPhrasePattern(text: string): string {
  return joinCharacters(splitWords(text).join(''));
}
