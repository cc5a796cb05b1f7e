import { defineEndpoint } from './endpoint';
import { userSchema } from './user';

export const accountEndpoints = {
  getMe: defineEndpoint({
    method: 'GET',
    path: '/v1/me',
    summary: 'Get the signed-in user',
    access: 'account',
    response: userSchema,
  }),
};
