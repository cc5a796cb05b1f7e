import { ROLES } from '@salpim/domain/user';
import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createListSchema, idParamsSchema, pageQuerySchema, searchTextSchema } from './schemas';
import { userSchema } from './user';

const personSchema = userSchema.pick({
  id: true,
  email: true,
  nickname: true,
  role: true,
  pointBalance: true,
  createdAt: true,
  deletionRequestedAt: true,
});
export type Person = z.output<typeof personSchema>;

const peopleQuerySchema = pageQuerySchema.extend({
  /** The start of an e-mail address or nickname, or a whole user id. */
  q: searchTextSchema.optional(),
  role: z.enum(ROLES).optional(),
});
export type PeopleQuery = z.output<typeof peopleQuerySchema>;

const roleChangeSchema = z.object({
  /** Only verification makes a doctor. A verified doctor who is set to `member` gets `doctor`. */
  role: z.enum(ROLES).exclude(['doctor']),
  /** The role that the operator saw. */
  expectedRole: z.enum(ROLES),
});
export type RoleChange = z.output<typeof roleChangeSchema>;

export const peopleStaffEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/people',
    summary: 'Search accounts, newest first',
    access: 'operator',
    query: peopleQuerySchema,
    response: createListSchema(personSchema),
  }),
  changeRole: defineEndpoint({
    method: 'PUT',
    path: '/v1/staff/people/:id/role',
    summary: 'Appoint or dismiss an editor or operator',
    access: 'operator',
    params: idParamsSchema,
    body: roleChangeSchema,
    response: personSchema,
  }),
};
