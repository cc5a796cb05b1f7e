import { authEndpoints } from '@salpim/contract/auth';
import { defineRoute, OK } from '../../common/route';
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
];
