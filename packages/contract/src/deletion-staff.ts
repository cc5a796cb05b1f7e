import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import {
  createListSchema,
  idParamsSchema,
  okSchema,
  pageQuerySchema,
  searchTextSchema,
} from './schemas';
import { userSchema } from './user';

const deletionRequestSchema = userSchema
  .pick({ id: true, email: true, nickname: true, role: true })
  .extend({ requestedAt: z.iso.datetime(), erasureDueAt: z.iso.datetime() });
export type DeletionRequest = z.output<typeof deletionRequestSchema>;

const deletionQuerySchema = pageQuerySchema.extend({
  /** The start of an e-mail address or nickname, or a whole user id. */
  q: searchTextSchema.optional(),
});
export type DeletionQuery = z.output<typeof deletionQuerySchema>;

export const deletionStaffEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/deletions',
    summary: 'List pending deletion requests, oldest first',
    access: 'operator',
    query: deletionQuerySchema,
    response: createListSchema(deletionRequestSchema),
  }),
  erase: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/deletions/:id/erase',
    summary: 'Erase an account that is pending deletion, ahead of its due date',
    access: 'operator',
    params: idParamsSchema,
    response: okSchema,
  }),
};
