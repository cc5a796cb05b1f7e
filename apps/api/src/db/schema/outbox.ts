import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';
import { users } from './users';

/** Mail awaiting delivery. A row is deleted once it is sent or has expired. */
export const outboxMails = pgTable(
  'outbox_mails',
  {
    id: idColumn(),
    /** Null for the mail that reports an erasure. */
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    recipient: text().notNull(),
    subject: text().notNull(),
    body: text().notNull(),
    createdAt: instantColumn().notNull(),
    nextAttemptAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.nextAttemptAt), index().on(table.userId)],
);
