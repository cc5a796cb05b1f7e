import { POINT_REASONS } from '@salpim/contract/points';
import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';
import { users } from './users';

export const pointEntries = pgTable(
  'point_entries',
  {
    id: idColumn(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    amount: integer().notNull(),
    reason: text({ enum: POINT_REASONS }).notNull(),
    /** Identifies the event within one user's ledger, so that it is booked once. */
    idempotencyKey: text().notNull(),
    at: instantColumn().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.idempotencyKey),
    index().on(table.userId, table.at, table.id),
  ],
);
