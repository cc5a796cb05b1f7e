import { GIFT_CATEGORIES, ORDER_STATUSES } from '@salpim/contract/gifts';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';
import { users } from './users';

export const gifts = pgTable(
  'gifts',
  {
    id: idColumn(),
    name: text().notNull(),
    englishName: text().notNull().default(''),
    category: text({ enum: GIFT_CATEGORIES }).notNull().default('voucher'),
    cost: integer().notNull(),
    stock: integer().notNull(),
    active: boolean().notNull().default(true),
    /** Also rises with each change of stock, so that a stale form cannot restore sold items. */
    version: integer().notNull().default(1),
  },
  (table) => [check('gifts_stock_non_negative', sql`${table.stock} >= 0`)],
);

export const giftOrders = pgTable(
  'gift_orders',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    giftId: uuid()
      .notNull()
      .references(() => gifts.id),
    cost: integer().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull().default('requested'),
    message: text(),
    idempotencyKey: uuid(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.giftId, table.idempotencyKey),
    index().on(table.userId, table.createdAt, table.id),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.giftId, table.status, table.createdAt, table.id),
  ],
);
