import type { LocalizedText } from '@salpim/domain/language';
import { z } from 'zod';

interface ErrorTemplate extends LocalizedText {
  status: 401 | 403 | 404 | 409 | 413 | 422 | 429 | 500 | 503;
}

export interface ErrorDefinition extends ErrorTemplate {
  code: string;
}

/** Builds error definitions whose `code` is their key. */
export function defineErrors<Code extends string>(templates: Record<Code, ErrorTemplate>) {
  const entries = Object.entries<ErrorTemplate>(templates).map(([code, template]) => [
    code,
    { code, ...template },
  ]);
  return Object.fromEntries(entries) as Record<Code, ErrorDefinition>;
}

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Messages by dotted field path. */
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

export const commonErrors = defineErrors({
  unauthenticated: { status: 401, ko: '로그인이 필요해요.', en: 'Please sign in.' },
  forbidden: {
    status: 403,
    ko: '이 작업을 할 권한이 없어요.',
    en: 'You are not allowed to do this.',
  },
  doctor_unverified: {
    status: 403,
    ko: '면허 확인을 마친 의사만 답변할 수 있어요.',
    en: 'Only doctors with a verified licence can answer.',
  },
  deletion_pending: {
    status: 403,
    ko: '삭제 대기 중인 계정이에요. 계속 쓰려면 삭제를 취소해 주세요.',
    en: 'This account is pending deletion. Cancel the deletion to keep using it.',
  },
  not_found: {
    status: 404,
    ko: '찾을 수 없어요. 삭제되었을 수 있어요.',
    en: 'Not found. It may have been removed.',
  },
  edit_conflict: {
    status: 409,
    ko: '다른 사람이 먼저 처리했어요. 새로 고친 뒤 확인해 주세요.',
    en: 'Someone else changed this first. Reload to see their change.',
  },
  body_too_large: { status: 413, ko: '보낸 내용이 너무 커요.', en: 'The request is too large.' },
  invalid_json: {
    status: 422,
    ko: '요청 본문이 올바른 JSON이 아니에요.',
    en: 'The request body is not valid JSON.',
  },
  invalid_input: {
    status: 422,
    ko: '입력한 내용을 확인해 주세요.',
    en: 'Please check what you entered.',
  },
  rate_limited: { status: 429, ko: '잠시 후 다시 시도해 주세요', en: 'Try again later' },
  internal_error: {
    status: 500,
    ko: '문제가 생겼어요. 다시 시도해 주세요.',
    en: 'Something went wrong. Please try again.',
  },
  service_unavailable: {
    status: 503,
    ko: '지금은 서비스를 이용할 수 없어요. 잠시 후 다시 시도해 주세요.',
    en: 'The service is unavailable right now. Please try again shortly.',
  },
});
