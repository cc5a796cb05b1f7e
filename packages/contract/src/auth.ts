import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { defineErrors } from './errors';
import { okSchema } from './schemas';
import { emailSchema, nicknameSchema, userSchema } from './user';
import { withMessage } from './validation';

export const signInCodeSchema = z
  .string()
  .trim()
  .refine(
    (code) => /^\d{6}$/.test(code),
    withMessage({ ko: '숫자 6자리를 입력해 주세요.', en: 'Enter the six digits.' }),
  );

export const signInSchema = z.object({
  email: emailSchema,
  code: signInCodeSchema,
  nickname: nicknameSchema.optional(),
  /**
   * True once the terms, the handling of health data and the minimum age are all confirmed. Apps
   * send false until then, which gets `sign_up_required` for any account with no recorded consent.
   * If it is omitted, an operator created on the command line signs in without consenting.
   */
  consent: z.boolean().optional(),
});
export type SignInInput = z.output<typeof signInSchema>;

const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.output<typeof sessionSchema>;

const refreshTokenBodySchema = z.object({ refreshToken: z.string().min(1).max(500) });

export const authEndpoints = {
  requestCode: defineEndpoint({
    method: 'POST',
    path: '/v1/auth/code',
    summary: 'Mail a six-digit sign-in code',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: okSchema,
  }),
  signIn: defineEndpoint({
    method: 'POST',
    path: '/v1/auth/sign-in',
    summary: 'Exchange a mailed code for tokens, creating the account if needed',
    access: 'public',
    body: signInSchema,
    response: sessionSchema,
  }),
  refresh: defineEndpoint({
    method: 'POST',
    path: '/v1/auth/refresh',
    summary: 'Rotate a refresh token',
    access: 'public',
    body: refreshTokenBodySchema,
    response: sessionSchema,
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/v1/auth/sign-out',
    summary: 'End the session that a refresh token belongs to',
    access: 'public',
    body: refreshTokenBodySchema,
    response: okSchema,
  }),
};

export const authErrors = defineErrors({
  code_invalid: {
    status: 422,
    ko: '인증번호가 틀렸거나 만료됐어요. 다시 확인하거나 새 번호를 받아 주세요.',
    en: 'That code is wrong or has expired. Check it or ask for a new one.',
  },
  sign_up_required: {
    status: 422,
    ko: '가입하려면 닉네임과 동의가 필요해요.',
    en: 'A nickname and your consent are needed to create an account.',
  },
  account_erased: { status: 401, ko: '삭제된 계정이에요.', en: 'This account has been erased.' },
  mail_failed: {
    status: 503,
    ko: '메일을 보내지 못했어요. 주소를 확인하고 다시 시도해 주세요.',
    en: 'We could not send the e-mail. Check the address and try again.',
  },
});
