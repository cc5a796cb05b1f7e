import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { defineErrors } from './errors';
import { pointEntrySchema } from './points';
import { createListSchema, idParamsSchema, idSchema, pageQuerySchema } from './schemas';
import { withMessage } from './validation';

const MAX_ADJUSTMENT = 100_000;
export const MAX_ADJUSTED_BALANCE = 10_000_000;

export const pointAdjustmentSchema = z.object({
  amount: z
    .int()
    .min(-MAX_ADJUSTMENT)
    .max(MAX_ADJUSTMENT)
    .refine(
      (amount) => amount !== 0,
      withMessage({ ko: '0이 아닌 수를 입력해 주세요.', en: 'Enter a number other than 0.' }),
    ),
  idempotencyKey: idSchema.optional(),
});
export type PointAdjustment = z.output<typeof pointAdjustmentSchema>;

export const pointStaffEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/people/:id/points',
    summary: "List a person's point entries",
    access: 'operator',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createListSchema(pointEntrySchema),
  }),
  adjust: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/people/:id/points',
    summary: 'Add or remove points',
    access: 'operator',
    params: idParamsSchema,
    body: pointAdjustmentSchema,
    response: z.object({ pointBalance: z.number().int() }),
  }),
};

export const pointErrors = defineErrors({
  balance_out_of_range: {
    status: 422,
    ko: '잔액은 0에서 10,000,000 포인트 사이여야 해요.',
    en: 'The balance must stay between 0 and 10,000,000 points.',
  },
});
