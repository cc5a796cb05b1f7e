import type { Language, LocalizedText } from '@salpim/domain/language';
import type { z } from 'zod';

/** Options for `.refine()` that attach a user-facing message in both languages. */
export function withMessage(message: LocalizedText, path?: PropertyKey[]) {
  return { params: { message }, ...(path && { path }) };
}

const REQUIRED_MESSAGE = { ko: '꼭 입력해 주세요.', en: 'This is required.' };

export function describeMinimum(origin: string, minimum: number | bigint): LocalizedText {
  if (origin === 'array') {
    return { ko: `${minimum}개 이상 필요해요.`, en: `Add at least ${minimum}.` };
  }
  if (origin !== 'string') {
    return { ko: `${minimum} 이상이어야 해요.`, en: `Must be ${minimum} or more.` };
  }
  return minimum === 1
    ? REQUIRED_MESSAGE
    : { ko: `${minimum}자 이상 입력해 주세요.`, en: `Enter at least ${minimum} characters.` };
}

export function describeMaximum(origin: string, maximum: number | bigint): LocalizedText {
  if (origin === 'array') {
    return { ko: `${maximum}개까지 가능해요.`, en: `At most ${maximum} are allowed.` };
  }
  if (origin !== 'string') {
    return { ko: `${maximum} 이하여야 해요.`, en: `Must be ${maximum} or less.` };
  }
  return { ko: `${maximum}자까지 입력할 수 있어요.`, en: `Enter at most ${maximum} characters.` };
}

const FORMAT_MESSAGES: Record<string, LocalizedText> = {
  email: { ko: '이메일 주소를 확인해 주세요.', en: 'Enter a valid e-mail address.' },
  date: { ko: '날짜는 YYYY-MM-DD 형식이어야 해요.', en: 'Enter a date as YYYY-MM-DD.' },
  time: { ko: '시간은 HH:mm 형식이어야 해요.', en: 'Enter a time as HH:mm.' },
  url: { ko: '웹 주소를 확인해 주세요.', en: 'Enter a valid web address.' },
};

const INVALID_MESSAGE = { ko: '올바른 값이 아니에요.', en: 'This value is not valid.' };

function describeIssue(issue: z.core.$ZodRawIssue): LocalizedText {
  switch (issue.code) {
    case 'custom':
      return (issue.params?.message as LocalizedText | undefined) ?? INVALID_MESSAGE;
    case 'too_small':
      return describeMinimum(issue.origin, issue.minimum);
    case 'too_big':
      return describeMaximum(issue.origin, issue.maximum);
    case 'invalid_format':
      return FORMAT_MESSAGES[issue.format] ?? INVALID_MESSAGE;
    case 'invalid_value':
      return { ko: '항목을 선택해 주세요.', en: 'Choose one of the options.' };
    default:
      return issue.input === undefined ? REQUIRED_MESSAGE : INVALID_MESSAGE;
  }
}

/** Parse options for `safeParse` and `zodResolver`, so that forms and the server say the same. */
export function getParseOptions(language: Language) {
  return { error: (issue: z.core.$ZodRawIssue) => describeIssue(issue)[language] };
}

/** PostgreSQL cannot store NUL or an unpaired surrogate. */
export function isStorableText(text: string): boolean {
  return !/[\0\ud800-\udfff]/u.test(text);
}

export const UNSTORABLE_MESSAGE = {
  ko: '쓸 수 없는 문자가 들어 있어요.',
  en: 'This contains a character that is not allowed.',
};
