import { findPhoneNumbersInText } from 'libphonenumber-js/max';
import { LinkifyIt } from 'linkify-it';

type FlagKind = 'phone' | 'link' | 'email' | 'resident-number';

/** `start` and `end` are UTF-16 offsets, as `String.prototype.slice` takes them. */
interface TextFlag {
  kind: FlagKind;
  start: number;
  end: number;
}

const RESIDENT_NUMBER_PATTERN =
  /(?<!\d)\d{2}(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01]) ?[-–]? ?[1-8][\d*]{6}(?!\d)/g;

// The library also accepts numbers without their trunk prefix, which would match rows of readings.
const DIALLED_NUMBER_PATTERN = /^(\(?[+0]|1[568]\d{2}[-. ]?\d{4}$)/;
const LEADING_UNIT_PATTERN = /^\s?((mg|mcg|ml|cc|g|iu|kcal|calories|steps)\b|칼로리|밀리|걸음)/i;

const linkify = new LinkifyIt({ fuzzyLink: true });

function findResidentNumbers(text: string): TextFlag[] {
  return Array.from(text.matchAll(RESIDENT_NUMBER_PATTERN), (match) => ({
    kind: 'resident-number',
    start: match.index,
    end: match.index + match[0].length,
  }));
}

function findLinks(text: string): TextFlag[] {
  // Korean particles attach without a space (naver.com에서), which would hide the domain's end.
  const matches = linkify.match(text.replace(/[가-힣ㄱ-ㅣ]/g, ' ')) ?? [];
  return matches.map((match) => ({
    kind: match.schema === 'mailto:' ? 'email' : 'link',
    start: match.index,
    end: match.lastIndex,
  }));
}

function findPhoneNumbers(text: string): TextFlag[] {
  return findPhoneNumbersInText(text, 'KR')
    .map(({ startsAt, endsAt }): TextFlag => ({ kind: 'phone', start: startsAt, end: endsAt }))
    .filter(({ start, end }) =>
      DIALLED_NUMBER_PATTERN.test(text.slice(start, end).normalize('NFKC')),
    )
    .filter(({ end }) => !LEADING_UNIT_PATTERN.test(text.slice(end)));
}

/** Returns the contact details and identifiers in `text`, in order and without overlaps. */
export function findTextFlags(text: string): TextFlag[] {
  const flags: TextFlag[] = [];
  for (const candidate of [
    ...findLinks(text),
    ...findResidentNumbers(text),
    ...findPhoneNumbers(text),
  ]) {
    const hasOverlap = flags.some(
      (flag) => flag.start < candidate.end && candidate.start < flag.end,
    );
    if (!hasOverlap) flags.push(candidate);
  }
  return flags.sort((first, second) => first.start - second.start);
}
