import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createListSchema, idSchema, pageQuerySchema, searchTextSchema } from './schemas';
import { userSchema } from './user';

const auditEntrySchema = z.object({
  id: z.string(),
  /** Null for a job, a command or an erased account. */
  actor: userSchema.pick({ id: true, email: true, nickname: true }).nullable(),
  /** "<target type>.<verb>", such as "question.approve". */
  action: z.string(),
  targetId: z.string().nullable(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean()]).nullable()),
  at: z.iso.datetime(),
});
export type AuditEntry = z.output<typeof auditEntrySchema>;

const auditQuerySchema = pageQuerySchema.extend({
  action: searchTextSchema.optional(),
  actorId: idSchema.optional(),
  targetId: searchTextSchema.optional(),
});
export type AuditQuery = z.output<typeof auditQuerySchema>;

export const auditStaffEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/audit',
    summary: 'List audit entries, newest first',
    access: 'operator',
    query: auditQuerySchema,
    response: createListSchema(auditEntrySchema),
  }),
  listActions: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/audit/actions',
    summary: 'List the distinct actions in the audit log',
    access: 'operator',
    response: createListSchema(z.string()),
  }),
};
