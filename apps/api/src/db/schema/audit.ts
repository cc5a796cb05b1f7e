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
    /** Ids, counts and enum values only: entries outlive erased accounts. */
    details: jsonb().$type<Record<string, string | number | boolean | null>>(),
    at: instantColumn().notNull(),
  },
  (table) => [
    index().on(table.actorId),
    index().on(table.targetId),
    index().on(table.action, table.id),
  ],
);
