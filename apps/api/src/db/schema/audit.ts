import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantColumn } from '../columns';
import { users } from './users';

export const auditEntries = pgTable(
  'audit_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** "<target type>.<verb>", such as "question.approve". */
    action: text().notNull(),
    targetId: text(),
    /** Never a user id or personal text: erasure clears only `actorId` and `targetId`. */
    details: jsonb().$type<Record<string, string | number | boolean | null>>(),
    at: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.actorId, table.id),
    index().on(table.targetId, table.id),
    index().on(table.action, table.id),
  ],
);
