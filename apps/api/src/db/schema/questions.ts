import { AGE_BANDS, QUESTION_STATUSES } from '@salpim/domain/question';
import { SPECIALTIES } from '@salpim/domain/specialties';
import { SEXES } from '@salpim/domain/user';
import { sql } from 'drizzle-orm';
import {
  boolean,
  customType,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';
import { users } from './users';

export const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

export const questions = pgTable(
  'questions',
  {
    id: idColumn(),
    authorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    specialty: text({ enum: SPECIALTIES }).notNull(),
    status: text({ enum: QUESTION_STATUSES }).notNull().default('pending'),
    anonymous: boolean().notNull().default(true),
    isFlagged: boolean().notNull().default(false),
    isUrgent: boolean().notNull().default(false),
    /** The moderation queue lists lower values first. */
    priority: integer()
      .notNull()
      .generatedAlwaysAs(sql`case when is_urgent then 0 when is_flagged then 1 else 2 end`),
    isPublic: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql`approved_at is not null and withdrawn_at is null and hidden_at is null`,
      ),
    /** Like `answeredAt`, this ignores hidden answers. */
    answerCount: integer().notNull().default(0),
    createdAt: instantColumn().notNull(),
    approvedAt: instantColumn(),
    answeredAt: instantColumn(),
    withdrawnAt: instantColumn(),
    hiddenAt: instantColumn(),
    title: text().notNull(),
    body: text().notNull(),
    ageBand: text({ enum: AGE_BANDS }),
    sex: text({ enum: SEXES }),
    rejectionReason: text(),
    idempotencyKey: text(),
    /** Computed by the application, because PostgreSQL's parser cannot segment Korean. */
    searchTokens: tsvector().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.authorId, table.idempotencyKey)
      .where(sql`idempotency_key is not null`),
    index().on(table.authorId, table.createdAt, table.id),
    index().on(table.status, table.createdAt, table.id),
    index().on(table.specialty, table.status, table.createdAt, table.id),
    index().on(table.createdAt, table.answeredAt),
    index('questions_flagged_index')
      .on(table.status, table.createdAt, table.id)
      .where(sql`is_flagged`),
    index('questions_moderation_index')
      .on(table.priority, table.createdAt, table.id)
      .where(sql`status = 'pending'`),
    // Most questions are closed, but few recent ones are. Without this index the planner assumes an
    // even spread and scans past every active question.
    index('questions_closed_index')
      .on(table.createdAt, table.id)
      .where(sql`status = 'closed'`),
    index('questions_listed_index')
      .on(table.answeredAt, table.id)
      .where(sql`is_public and answered_at is not null`),
    index('questions_listed_by_specialty_index')
      .on(table.specialty, table.answeredAt, table.id)
      .where(sql`is_public and answered_at is not null`),
    // Every search scans the pending list, so it is kept small (the value is in kilobytes).
    index().using('gin', table.searchTokens).with({ gin_pending_list_limit: 64 }),
  ],
);
