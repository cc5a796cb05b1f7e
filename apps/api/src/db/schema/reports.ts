import { REPORT_REASONS, REPORT_STATUSES, REPORT_TARGET_TYPES } from '@salpim/contract/reports';
import { REPORT_RESOLUTIONS } from '@salpim/contract/reports-staff';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { idColumn, instantColumn } from '../columns';
import { answers } from './answers';
import { facilities } from './facilities';
import { questions, tsvector } from './questions';
import { users } from './users';

export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    reporterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    targetType: text({ enum: REPORT_TARGET_TYPES }).notNull(),
    /** The reported question, or the question of the reported answer. */
    questionId: uuid().references(() => questions.id, { onDelete: 'cascade' }),
    answerId: uuid().references(() => answers.id, { onDelete: 'cascade' }),
    facilityId: integer().references(() => facilities.id, { onDelete: 'cascade' }),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    detail: text().notNull(),
    status: text({ enum: REPORT_STATUSES }).notNull().default('open'),
    resolution: text({ enum: REPORT_RESOLUTIONS }),
    createdAt: instantColumn().notNull(),
    resolvedAt: instantColumn(),
    /** The tokens of `detail` and of the target's title or name. */
    searchTokens: tsvector().notNull(),
  },
  (table) => [
    index().on(table.status, table.createdAt, table.id),
    index().on(table.reporterId),
    index().on(table.questionId),
    index().on(table.answerId),
    index().on(table.facilityId),
    index().using('gin', table.searchTokens),
  ],
);
