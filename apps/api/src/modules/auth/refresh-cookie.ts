import type { Session } from '@salpim/contract/auth';
import type { ConsoleSession } from '@salpim/contract/auth-staff';
import { commonErrors } from '@salpim/contract/errors';
import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { HttpError } from '../../common/http-error';
import { REFRESH_TOKEN_LIFETIME_MS } from './session.service';

const COOKIE_NAME = 'salpim_refresh';
const PLAIN_LOOPBACK_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

function getCookieOptions(context: Context) {
  // Behind a proxy the request URL may be loopback, but Origin is what the browser opened.
  const origin = context.req.header('Origin') ?? new URL(context.req.url).origin;
  return {
    path: '/v1/auth/console',
    httpOnly: true,
    sameSite: 'Strict',
    secure: !PLAIN_LOOPBACK_PATTERN.test(origin),
  } as const;
}

/** SameSite stops another site from sending the cookie, but not from having it replaced. */
export function rejectCrossSiteRequest(context: Context): void {
  if (context.req.header('Sec-Fetch-Site') === 'cross-site')
    throw new HttpError(commonErrors.forbidden);
}

export function readRefreshCookie(context: Context): string | undefined {
  return getCookie(context, COOKIE_NAME);
}

/** Sets the cookie and returns the session without its refresh token. */
export function moveRefreshTokenToCookie(
  context: Context,
  { refreshToken, ...session }: Session,
): ConsoleSession {
  setCookie(context, COOKIE_NAME, refreshToken, {
    ...getCookieOptions(context),
    maxAge: REFRESH_TOKEN_LIFETIME_MS / 1000,
  });
  return session;
}

export function deleteRefreshCookie(context: Context): void {
  deleteCookie(context, COOKIE_NAME, getCookieOptions(context));
}
