// A run of Hangul, or a run of other letters and digits: "비타민D를" is 비타민, d and 를.
// Lone jamo are skipped, because a keyboard emits them in the middle of composing a syllable.
const WORD_PATTERN = /[가-힣]+|(?:(?!\p{Script=Hangul})[\p{L}\p{N}])+/gu;
const MIN_PREFIX_LENGTH = 2;
const MAX_PREFIX_LENGTH = 16;

const KOREAN_STEM_LENGTH = 2;
const ENGLISH_STEM_LENGTH = 4;
const ONE_SYLLABLE_NOUN_PATTERN =
  /^([눈코귀입목배등팔손발열암약잠피뼈땀혀턱위간폐점])(에서|[이가은는을를에도])?$/;
const KOREAN_STOP_STEMS = new Set(
  (
    '너무 자꾸 계속 자주 요즘 갑자 많이 조금 정말 혹시 그냥 언제 어떤 어떻 얼마 무슨 무엇 질문 문의 궁금 괜찮 ' +
    '있어 있나 있는 있을 없어 없나 하나 해야 해도 해요 할까 하는 하면 되나 될까 돼요 가야 병원 같아 나요 나는 ' +
    '생겼 생겨 먹어 먹고 먹으 받아 아파 아프 심해 좋을 좋은 않아 제가 저는 때문'
  ).split(' '),
);
const ENGLISH_STOP_WORDS = new Set(
  (
    'about after and any are been before but can could did doctor does for from get had has have ' +
    'help how keep keeps long many much need normal not often only question safe see should still ' +
    'take than that the there this very was what when which while why will with worry would you your'
  ).split(' '),
);

function splitWords(text: string): string[] {
  return text.normalize('NFKC').toLowerCase().match(WORD_PATTERN) ?? [];
}

function isKorean(word: string): boolean {
  return /^[가-힣]/.test(word);
}

function getPrefix(word: string, length: number): string {
  return Array.from(word).slice(0, length).join('');
}

/**
 * Returns the tokens to index. Korean attaches particles and compounds freely, so every syllable
 * and pair of syllables is a token. Other words are indexed by their prefixes.
 */
export function getDocumentTokens(text: string): string[] {
  const tokens = new Set<string>();
  for (const word of splitWords(text)) {
    if (isKorean(word)) {
      for (let index = 0; index < word.length; index++) {
        tokens.add(word.charAt(index)).add(word.slice(index, index + 2));
      }
    } else {
      const maxLength = Math.min(word.length, MAX_PREFIX_LENGTH);
      for (let length = Math.min(MIN_PREFIX_LENGTH, maxLength); length <= maxLength; length++) {
        tokens.add(getPrefix(word, length));
      }
    }
  }
  return [...tokens];
}

/** Covers a word with the fewest pairs of syllables, so that 허리통증 also finds 허리 통증. */
function getCoveringPairs(word: string): string[] {
  return Array.from({ length: Math.ceil(word.length / 2) }, (_, pairIndex) =>
    word.slice(0, (pairIndex + 1) * 2).slice(-2),
  );
}

/** Returns the tokens that a document must all have to match `query`. */
export function getQueryTokens(query: string): string[] {
  const tokens = splitWords(query).flatMap((word) =>
    isKorean(word) ? getCoveringPairs(word) : getPrefix(word, MAX_PREFIX_LENGTH),
  );
  return [...new Set(tokens)];
}

function getStem(word: string): string | undefined {
  if (!isKorean(word)) {
    return word.length < 3 || ENGLISH_STOP_WORDS.has(word)
      ? undefined
      : getPrefix(word, ENGLISH_STEM_LENGTH);
  }
  const noun = ONE_SYLLABLE_NOUN_PATTERN.exec(word)?.[1];
  if (noun) return noun;
  const stem = word.slice(0, KOREAN_STEM_LENGTH);
  return stem.length < KOREAN_STEM_LENGTH || KOREAN_STOP_STEMS.has(stem) ? undefined : stem;
}

/** Returns approximate stems of the words that carry a title's topic. */
export function getKeywords(title: string): string[] {
  return [...new Set(splitWords(title).flatMap((word) => getStem(word) ?? []))];
}
