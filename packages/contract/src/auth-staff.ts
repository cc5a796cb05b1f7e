import { z } from 'zod';
import { signInSchema } from './auth';
import { defineEndpoint } from './endpoint';
import { okSchema } from './schemas';
import { userSchema } from './user';

const consoleSessionSchema = z.object({ accessToken: z.string(), user: userSchema });
export type ConsoleSession = z.output<typeof consoleSessionSchema>;

/** Browser variants of `authEndpoints`. The refresh token travels only in an HttpOnly cookie. */
export const consoleAuthEndpoints = {
  signIn: defineEndpoint({
    method: 'POST',
    path: '/v1/auth/console/sign-in',
    summary: 'Exchange a mailed code for an access token and a refresh cookie',
    access: 'public',
    body: signInSchema,
    response: consoleSessionSchema,
  }),
  refresh: defineEndpoint({
    method: 'POST',
    path: '/v1/auth/console/refresh',
    summary: 'Rotate the refresh cookie',
    access: 'public',
    response: consoleSessionSchema,
  }),
  signOut: defineEndpoint({
    method: 'POST',
    path: '/v1/auth/console/sign-out',
    summary: 'End the session of the refresh cookie',
    access: 'public',
    response: okSchema,
  }),
};
