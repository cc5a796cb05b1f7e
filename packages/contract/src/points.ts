import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { createListSchema, pageQuerySchema } from './schemas';

export const POINT_REASONS = ['quiz_correct', 'dose_streak', 'redeem', 'admin'] as const;

export const pointEntrySchema = z.object({
  id: z.string(),
  userId: z.string(),
  /** A positive amount with the reason "redeem" is a refund. */
  amount: z.number().int(),
  reason: z.enum(POINT_REASONS),
  at: z.iso.datetime(),
});
export type PointEntry = z.output<typeof pointEntrySchema>;

export const pointEndpoints = {
  listMine: defineEndpoint({
    method: 'GET',
    path: '/v1/me/points',
    summary: 'List my point entries, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createListSchema(pointEntrySchema),
  }),
};
