import { index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';
import { users } from './users';

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  failedAttemptCount: integer().notNull().default(0),
  expiresAt: instantColumn().notNull(),
});

/** One row for each issued token pair. Pairs that descend from one sign-in share a `sessionId`. */
export const sessionTokens = pgTable(
  'session_tokens',
  {
    refreshTokenHash: text().primaryKey(),
    accessTokenHash: text().notNull(),
    sessionId: uuid().notNull(),
    /** Null after erasure, so that a phone that was offline throughout can be told to clear its data. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    issuedAt: instantColumn().notNull(),
    rotatedAt: instantColumn(),
  },
  (table) => [
    uniqueIndex().on(table.accessTokenHash),
    index().on(table.sessionId),
    index().on(table.userId),
    index().on(table.issuedAt),
  ],
);
