import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { defineErrors } from './errors';
import { createListSchema, idParamsSchema, idSchema, pageQuerySchema } from './schemas';

export const GIFT_CATEGORIES = ['drink', 'food', 'health', 'voucher'] as const;
export const ORDER_STATUSES = ['requested', 'sent', 'cancelled'] as const;

export const giftSchema = z.object({
  id: z.string(),
  name: z.string(),
  category: z.enum(GIFT_CATEGORIES),
  cost: z.number().int(),
  stock: z.number().int(),
  active: z.boolean(),
});
export type Gift = z.output<typeof giftSchema>;

export const giftOrderSchema = z.object({
  id: z.string(),
  userId: z.string(),
  giftId: z.string(),
  giftName: z.string(),
  category: z.enum(GIFT_CATEGORIES),
  /** The points paid, whatever the gift costs now. */
  cost: z.number().int(),
  status: z.enum(ORDER_STATUSES),
  /** The voucher code or message of a sent order, or the reason for a cancellation. */
  message: z.string().nullable(),
  createdAt: z.iso.datetime(),
});
export type GiftOrder = z.output<typeof giftOrderSchema>;

const redemptionSchema = z.object({
  /** A retry with the same key returns the first request's order. */
  idempotencyKey: idSchema.optional(),
  /** The cost that the member saw. The order is refused if the gift now costs more. */
  maxCost: z.int().min(0).optional(),
});
export type Redemption = z.output<typeof redemptionSchema>;

export const giftEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/gifts',
    summary: 'List active gifts, cheapest first',
    access: 'public',
    query: pageQuerySchema,
    response: createListSchema(giftSchema),
  }),
  redeem: defineEndpoint({
    method: 'POST',
    path: '/v1/gifts/:id/orders',
    summary: 'Redeem a gift for points',
    access: 'member',
    params: idParamsSchema,
    body: redemptionSchema,
    response: giftOrderSchema,
    status: 201,
  }),
  listMyOrders: defineEndpoint({
    method: 'GET',
    path: '/v1/me/orders',
    summary: 'List my gift orders, newest first',
    access: 'member',
    query: pageQuerySchema,
    response: createListSchema(giftOrderSchema),
  }),
  cancelMyOrder: defineEndpoint({
    method: 'POST',
    path: '/v1/me/orders/:id/cancel',
    summary: 'Cancel my order before it is sent, for a refund',
    access: 'member',
    params: idParamsSchema,
    response: giftOrderSchema,
  }),
};

export const giftErrors = defineErrors({
  insufficient_points: {
    status: 422,
    ko: '포인트가 부족해요.',
    en: 'You do not have enough points for this gift.',
  },
  gift_out_of_stock: { status: 422, ko: '품절된 선물이에요.', en: 'This gift is out of stock.' },
  gift_unavailable: {
    status: 422,
    ko: '더 이상 교환할 수 없는 선물이에요.',
    en: 'This gift is no longer available.',
  },
  gift_cost_changed: {
    status: 422,
    ko: '필요한 포인트가 바뀌었어요. 다시 확인해 주세요.',
    en: 'The cost of this gift has changed. Please check it again.',
  },
  order_already_sent: {
    status: 409,
    ko: '이미 발송된 주문이에요.',
    en: 'This order has already been sent.',
  },
  order_already_cancelled: {
    status: 409,
    ko: '이미 취소된 주문이에요.',
    en: 'This order has already been cancelled.',
  },
});
