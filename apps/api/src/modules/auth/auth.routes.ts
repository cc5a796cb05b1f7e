import { authEndpoints } from '@salpim/contract/auth';
import { consoleAuthEndpoints } from '@salpim/contract/auth-staff';
import { commonErrors } from '@salpim/contract/errors';
import { HttpError } from '../../common/http-error';
import { defineRoute, OK } from '../../common/route';
import {
  deleteRefreshCookie,
  moveRefreshTokenToCookie,
  readRefreshCookie,
  rejectCrossSiteRequest,
} from './refresh-cookie';
import { endSession, refreshSession } from './session.service';
import { sendSignInCode, signIn } from './sign-in.service';

export const authRoutes = [
  defineRoute(authEndpoints.requestCode, async (services, request) => {
    await sendSignInCode(services, request.body.email, request);
    return OK;
  }),
  defineRoute(authEndpoints.signIn, (services, request) => signIn(services, request.body, request)),
  defineRoute(authEndpoints.refresh, (services, { body }) =>
    refreshSession(services, body.refreshToken),
  ),
  defineRoute(authEndpoints.signOut, async (services, { body }) => {
    await endSession(services, body.refreshToken);
    return OK;
  }),

  defineRoute(consoleAuthEndpoints.signIn, async (services, request) => {
    rejectCrossSiteRequest(request.context);
    const input = { ...request.body, consent: request.body.consent ?? false };
    return moveRefreshTokenToCookie(request.context, await signIn(services, input, request));
  }),
  defineRoute(consoleAuthEndpoints.refresh, async (services, { context }) => {
    const refreshToken = readRefreshCookie(context);
    if (!refreshToken) throw new HttpError(commonErrors.unauthenticated);
    return moveRefreshTokenToCookie(context, await refreshSession(services, refreshToken));
  }),
  defineRoute(consoleAuthEndpoints.signOut, async (services, { context }) => {
    const refreshToken = readRefreshCookie(context);
    if (refreshToken) {
      await endSession(services, refreshToken);
      deleteRefreshCookie(context);
    }
    return OK;
  }),
];
