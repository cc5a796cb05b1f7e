import { z } from 'zod';
import { defineEndpoint } from './endpoint';
import { GIFT_CATEGORIES, giftOrderSchema, giftSchema, ORDER_STATUSES } from './gifts';
import {
  createListSchema,
  createTextSchema,
  flagSchema,
  idParamsSchema,
  okSchema,
  pageQuerySchema,
  searchTextSchema,
} from './schemas';

export const ORDER_MESSAGE_LENGTH = { min: 1, max: 500 };

const giftInputSchema = z.object({
  name: createTextSchema({ min: 1, max: 80 }),
  englishName: createTextSchema({ min: 0, max: 80 }).default(''),
  category: z.enum(GIFT_CATEGORIES).default('voucher'),
  cost: z.int().min(1).max(1_000_000),
  stock: z.int().min(0).max(1_000_000),
  active: z.boolean().default(true),
});
export type GiftInput = z.output<typeof giftInputSchema>;

const staffGiftSchema = giftSchema.extend({ englishName: z.string(), version: z.number().int() });
export type StaffGift = z.output<typeof staffGiftSchema>;

const staffOrderSchema = giftOrderSchema.extend({ nickname: z.string(), email: z.string() });
export type StaffGiftOrder = z.output<typeof staffOrderSchema>;

const giftQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema.optional(),
  active: flagSchema.optional(),
});
export type StaffGiftQuery = z.output<typeof giftQuerySchema>;

const orderQuerySchema = pageQuerySchema.extend({
  /** Part of a gift's name, or a member's whole e-mail address. */
  q: searchTextSchema.optional(),
  status: z.enum(ORDER_STATUSES).default('requested'),
});
export type StaffOrderQuery = z.output<typeof orderQuerySchema>;

const orderMessageSchema = z.object({ message: createTextSchema(ORDER_MESSAGE_LENGTH) });

export const giftStaffEndpoints = {
  list: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/gifts',
    summary: 'List the gift catalogue',
    access: 'operator',
    query: giftQuerySchema,
    response: createListSchema(staffGiftSchema),
  }),
  create: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/gifts',
    summary: 'Add a gift',
    access: 'operator',
    body: giftInputSchema,
    response: staffGiftSchema,
    status: 201,
  }),
  update: defineEndpoint({
    method: 'PUT',
    path: '/v1/staff/gifts/:id',
    summary: 'Edit a gift',
    access: 'operator',
    params: idParamsSchema,
    body: giftInputSchema.extend({ version: z.int32() }),
    response: staffGiftSchema,
  }),
  listOrders: defineEndpoint({
    method: 'GET',
    path: '/v1/staff/orders',
    summary: 'List gift orders: requested ones oldest first, others newest first',
    access: 'operator',
    query: orderQuerySchema,
    response: createListSchema(staffOrderSchema),
  }),
  sendOrder: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/orders/:id/send',
    summary: 'Send an order with its voucher code or message',
    access: 'operator',
    params: idParamsSchema,
    body: orderMessageSchema,
    response: okSchema,
  }),
  cancelOrder: defineEndpoint({
    method: 'POST',
    path: '/v1/staff/orders/:id/cancel',
    summary: 'Cancel an order, refund it and restock the gift',
    access: 'operator',
    params: idParamsSchema,
    body: orderMessageSchema.partial(),
    response: okSchema,
  }),
};
